import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { TONES, type Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { radius, space } from '@theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} color={ink} size={14} />}
      <Text variant="caption" color={ink} numberOfLines={1} style={styles.label}>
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
