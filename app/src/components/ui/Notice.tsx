import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS, type Variant } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { radius, size, space } from '@theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  variant?: Variant;
  icon?: IconName;
  /** Two lines take no more height than one, so that what is under it stays put. */
  isCompact?: boolean;
  action?: { label: string; onPress(): void };
}

/** A message on a tinted background, with an optional action. */
export function Notice({ message, variant = 'info', icon = 'notice', isCompact, action }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <View style={[layout.row, styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={18} />
      <Text
        role="alert"
        aria-live="polite"
        variant="label"
        color={foreground}
        style={isCompact ? layout.fill : styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress}>
          <Text variant="label" color={foreground} align="right" style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: size.touch, paddingHorizontal: space.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: space.sm },
  action: { textDecorationLine: 'underline' },
});
