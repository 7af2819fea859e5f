import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { IconName } from '@theme/icons';
import { size, space } from '@theme/metrics';
import { fonts, MAX_TEXT_SCALE, textStyles } from '@theme/typography';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

export interface InputProps extends FieldProps, TextInputProps {
  unit?: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function Input({ label, error, isOptional, grow, unit, icon, ...input }: InputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} isOptional={isOptional} grow={grow}>
      <View style={useFieldBox(error, isFocused)}>
        {icon && <Icon name={icon} color="textSecondary" size={18} />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, input.multiline && styles.paragraph, { color: colors.text }]}
          {...input}
        />
        {unit !== undefined && (
          <Text variant="small" color="textSecondary">
            {unit}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
  },
  paragraph: { minHeight: 2 * size.touch, paddingVertical: space.md, textAlignVertical: 'top' },
});
