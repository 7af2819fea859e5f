import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { IconName } from '@theme/icons';
import { size, space } from '@theme/metrics';
import { fonts, LARGEST_TEXT_SCALE, textStyles } from '@theme/typography';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextBoxProps extends FieldProps, TextInputProps {
  unit?: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, problem, isOptional, grows, unit, icon, ...input }: TextBoxProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} problem={problem} isOptional={isOptional} grows={grows}>
      <View style={useFieldBox(problem, isFocused)}>
        {icon && <Icon name={icon} color="textSoft" size={18} />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          placeholderTextColor={colors.textSoft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, input.multiline && styles.paragraph, { color: colors.text }]}
          {...input}
        />
        {unit !== undefined && (
          <Text variant="small" color="textSoft">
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
