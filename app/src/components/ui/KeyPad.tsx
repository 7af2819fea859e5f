import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@hooks/useTextScale';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS, type Variant } from '@theme/colors';
import { radius, size } from '@theme/metrics';
import { memoButton } from './memoButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Key {
  label: string;
  isChosen: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface Props {
  label: string;
  showsLabel?: boolean;
  keys: Key[];
  /** Without it, the keys share one row by the length of their labels. */
  columns?: number;
  variant?: Variant;
}

interface KeyButtonProps extends Key {
  columns?: number;
  variant: Variant;
  textVariant: 'label' | 'value';
}

const KeyButton = memoButton(
  ({ label, isChosen, isDisabled, onPress, columns, variant, textVariant }: KeyButtonProps) => {
    const { colors } = useTheme();
    const { background, foreground } = VARIANTS[isChosen ? 'primary' : variant];
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          styles.key,
          columns ? { width: `${Math.floor(1000 / columns) / 10}%` } : styles.fitted,
        ]}>
        <View style={[styles.face, { backgroundColor: colors[background] }]}>
          <Text variant={textVariant} color={foreground} align="center">
            {label}
          </Text>
        </View>
      </Touchable>
    );
  },
);

export function KeyPad({ label, showsLabel, keys, columns, variant = 'neutral' }: Props) {
  const longestValue = useIsLargeText() ? 3 : 4;
  const textVariant = keys.some((key) => key.label.length > longestValue) ? 'label' : 'value';
  return (
    <View role="radiogroup" aria-label={label} style={styles.pad}>
      {showsLabel && (
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
      {keys.map((key) => (
        <KeyButton
          key={key.label}
          {...key}
          columns={columns}
          variant={variant}
          textVariant={textVariant}
        />
      ))}
    </View>
  );
}

// The gap is padding inside each key, so that seven 48 dp keys fit across a 360 dp phone.
const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  label: { width: '100%', paddingHorizontal: 5 },
  key: { padding: 2 },
  fitted: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    minHeight: size.touch - 4,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
