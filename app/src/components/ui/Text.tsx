import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import { MAX_TEXT_SCALE, textStyles } from '@theme/typography';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
