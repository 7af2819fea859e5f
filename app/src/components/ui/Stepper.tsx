import type { Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { useIsLargeText, useTextScale } from '@hooks/useTextScale';
import { useTheme } from '@hooks/useTheme';
import { radius, size, space } from '@theme/metrics';
import { MAX_TEXT_SCALE, textStyles } from '@theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StepperBox {
  label: string;
  caption: string;
  value: string;
  /** The next keys go to this box. */
  isActive: boolean;
  ref?: Ref<TextInput>;
  onChange(typed: string): void;
  onFocus(): void;
}

interface Props {
  /** One value, or a pair such as systolic and diastolic. */
  boxes: StepperBox[];
  /** The label of the box that the buttons change. */
  steppedLabel: string;
  onStep(direction: 1 | -1): void;
}

export function Stepper({ boxes, steppedLabel, onStep }: Props) {
  const { colors } = useTheme();
  const { words } = useLocale();
  const height = VALUE_HEIGHT * useTextScale();
  // Two large values of three digits leave room for only one column of buttons.
  const isStacked = useIsLargeText();
  const buttonStyle = [
    styles.button,
    { height: isStacked ? size.touch : size.stepper, backgroundColor: colors.primaryLight },
  ];
  const less = (
    <IconButton
      icon="subtract"
      color="primary"
      label={words.common.less(steppedLabel)}
      onPress={() => onStep(-1)}
      style={buttonStyle}
    />
  );
  const more = (
    <IconButton
      icon="add"
      color="primary"
      label={words.common.more(steppedLabel)}
      onPress={() => onStep(1)}
      style={buttonStyle}
    />
  );
  return (
    <View style={[styles.stepper, isStacked && styles.topAligned]}>
      {!isStacked && less}
      {boxes.map(({ label, caption, value, isActive, ref, onChange, onFocus }) => (
        <View key={label} style={styles.box}>
          <TextInput
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            onFocus={onFocus}
            keyboardType="decimal-pad"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[
              textStyles.entry,
              styles.input,
              {
                height,
                color: colors.text,
                borderColor: isActive ? colors.primary : colors.border,
              },
            ]}
          />
          <Text
            variant="caption"
            color={isActive ? 'primary' : 'textSecondary'}
            align="center"
            numberOfLines={1}>
            {caption}
          </Text>
        </View>
      ))}
      {isStacked ? (
        <View style={styles.stack}>
          {more}
          {less}
        </View>
      ) : (
        more
      )}
    </View>
  );
}

/** Stands in a stepper's place, on a sheet whose value is a choice. */
export function Readout({ value, caption }: { value?: string; caption: string }) {
  const { colors } = useTheme();
  const height = VALUE_HEIGHT * useTextScale();
  const isLargeText = useIsLargeText();
  return (
    <View aria-hidden style={isLargeText && styles.asTallAsStack}>
      <View style={[styles.readout, { height, borderColor: colors.primary }]}>
        <Text variant="heading" align="center" numberOfLines={1}>
          {value}
        </Text>
      </View>
      <Text variant="caption" color="primary" align="center" numberOfLines={1}>
        {caption}
      </Text>
    </View>
  );
}

const VALUE_HEIGHT = 54;

const STACK_HEIGHT = 2 * size.touch + 2;

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  topAligned: { alignItems: 'flex-start' },
  stack: { height: STACK_HEIGHT, justifyContent: 'space-between' },
  asTallAsStack: { minHeight: STACK_HEIGHT },
  button: { width: size.stepper, borderRadius: radius.card },
  box: { flex: 1, marginHorizontal: 2 },
  readout: { justifyContent: 'center', borderBottomWidth: 2 },
  input: {
    width: '100%',
    padding: 0,
    borderBottomWidth: 2,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
