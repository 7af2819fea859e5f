import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { IconButton } from '@components/ui/IconButton';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { PIN_LENGTH } from '@session/pin';
import { VARIANTS } from '@theme/colors';
import { radius, space } from '@theme/metrics';

interface Props {
  message: string;
  isDisabled?: boolean;
  /** Called at the last digit. */
  onPin(pin: string): Promise<void>;
  onForgot?(): void;
}

export function PinPad({ message, isDisabled, onPin, onForgot }: Props) {
  const { pin: words } = useLocale().words;
  const { colors } = useTheme();
  const [digits, setDigits] = useState('');
  const submit = useAction((pin: string) => onPin(pin).finally(() => setDigits('')));

  function type(digit: string): void {
    const typed = digits + digit;
    setDigits(typed);
    if (typed.length === PIN_LENGTH) {
      submit.run(typed);
    }
  }

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isDisabled || submit.isRunning}
      onPress={() => type(digit)}
      style={styles.key}>
      <View style={[styles.face, { backgroundColor: colors[VARIANTS.neutral.background] }]}>
        <Text variant="heading">{digit}</Text>
      </View>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      <Text role="status" aria-live="polite" variant="strong" align="center">
        {message}
      </Text>
      <View accessible role="img" aria-label={words.typed(digits.length)} style={styles.dots}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              styles.dot,
              { borderColor: colors.primary },
              place < digits.length && { backgroundColor: colors.primary },
            ]}
          />
        ))}
      </View>
      <View style={styles.keys}>
        {[...'123456789'].map(digitKey)}
        <View style={styles.key}>
          {onForgot && <Button size="sm" variant="ghost" label={words.forgot} onPress={onForgot} />}
        </View>
        {digitKey('0')}
        <IconButton
          icon="erase"
          label={words.erase}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.md },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.gutter },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radius.pill },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.3%', padding: space.xs, justifyContent: 'center' },
  face: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
