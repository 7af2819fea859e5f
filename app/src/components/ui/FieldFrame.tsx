import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { describeValidationError } from '@text/describeValidationError';
import { layout } from '@theme/layout';
import { radius, size, space } from '@theme/metrics';
import { useScrollToError } from './FormScrollView';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** A validation code from a schema. */
  error?: string;
  isOptional?: boolean;
  /** Shares a row with other fields. */
  grow?: boolean;
}

/** A field's label above it and its error below. */
export function FieldFrame({
  label,
  error,
  isOptional,
  grow,
  children,
}: PropsWithChildren<FieldProps>) {
  const locale = useLocale();
  const frame = useScrollToError(error !== undefined);
  return (
    <View ref={frame} style={[styles.frame, grow && layout.fill]}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="small" color="textSecondary">{` (${locale.words.common.optional})`}</Text>
        )}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="label" color="info">
          {describeValidationError(error, locale)}
        </Text>
      )}
    </View>
  );
}

/** The outline of a text box or a picker. */
export function useFieldBox(error?: string, isFocused = false): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const normalBorder = isFocused ? colors.primary : colors.borderStrong;
  const backgroundColor = error ? colors.infoLight : colors.surface;
  return [styles.box, { borderColor: error ? colors.info : normalBorder, backgroundColor }];
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
