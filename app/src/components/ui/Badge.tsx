import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS, type Variant } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { radius, space } from '@theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  variant?: Variant;
  icon?: IconName;
}

export function Badge({ label, variant = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <Text variant="caption" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
