import { StyleSheet, TextInput, View } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { radius, size, space } from '@theme/metrics';
import { textStyles } from '@theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StepperBox {
  label: string;
  caption: string;
  value: string;
  onChange(typed: string): void;
  onFocus(): void;
}

interface Props {
  /** One value, or a pair such as systolic and diastolic. */
  boxes: StepperBox[];
  /** The label of the box that the buttons change. */
  activeLabel: string;
  onStep(direction: 1 | -1): void;
}

export function Stepper({ boxes, activeLabel, onStep }: Props) {
  const { colors } = useTheme();
  const { words } = useLocale();
  const buttonStyle = [styles.button, { backgroundColor: colors.primaryLight }];
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="subtract"
        color="primary"
        label={words.common.less(activeLabel)}
        onPress={() => onStep(-1)}
        style={buttonStyle}
      />
      {boxes.map(({ label, caption, value, onChange, onFocus }) => (
        <View key={label} style={styles.box}>
          <TextInput
            aria-label={label}
            value={value}
            onChangeText={onChange}
            onFocus={onFocus}
            keyboardType="decimal-pad"
            selectTextOnFocus
            allowFontScaling={false}
            style={[
              textStyles.entry,
              styles.input,
              {
                color: colors.text,
                borderColor: label === activeLabel ? colors.primary : colors.border,
              },
            ]}
          />
          <Text
            variant="caption"
            color={label === activeLabel ? 'primary' : 'textSecondary'}
            align="center"
            numberOfLines={1}>
            {caption}
          </Text>
        </View>
      ))}
      <IconButton
        icon="add"
        color="primary"
        label={words.common.more(activeLabel)}
        onPress={() => onStep(1)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  button: { width: size.stepper, height: size.stepper, borderRadius: radius.card },
  box: { flex: 1, marginHorizontal: 2 },
  input: {
    width: '100%',
    height: 54,
    padding: 0,
    borderBottomWidth: 2,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
