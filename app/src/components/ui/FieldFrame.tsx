import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { describeProblem } from '@i18n/describeProblem';
import { layout } from '@theme/layout';
import { radius, size, space } from '@theme/metrics';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** A schema's `Problem` code. */
  problem?: string;
  isOptional?: boolean;
  /** Shares a row with other fields. */
  grows?: boolean;
}

/** A field's label above it and its error below. */
export function FieldFrame({
  label,
  problem,
  isOptional,
  grows,
  children,
}: PropsWithChildren<FieldProps>) {
  const locale = useLocale();
  return (
    <View style={[styles.frame, grows && layout.fill]}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="small" color="textSoft">{` (${locale.words.common.optional})`}</Text>
        )}
      </Text>
      {children}
      {problem !== undefined && (
        <Text role="alert" aria-live="polite" variant="label" color="notice">
          {describeProblem(problem, locale)}
        </Text>
      )}
    </View>
  );
}

/** The outline of a box that she types in or picks into. */
export function useFieldBox(problem?: string, isFocused = false): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const calmBorder = isFocused ? colors.action : colors.outline;
  const backgroundColor = problem ? colors.noticeSoft : colors.card;
  return [styles.box, { borderColor: problem ? colors.notice : calmBorder, backgroundColor }];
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
