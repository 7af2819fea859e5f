import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { TONES, type Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { radius, size, space } from '@theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A message on a tinted ground, with at most one thing to do about it. */
export function Notice({ message, tone = 'notice', icon = 'notice', action }: Props) {
  const { colors } = useTheme();
  const { ground, ink } = TONES[tone];
  return (
    <View style={[layout.row, styles.notice, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} color={ink} size={18} />
      <Text role="alert" aria-live="polite" variant="label" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touch onPress={action.onPress}>
          <Text variant="label" color={ink} align="right" style={styles.action}>
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: size.touch, paddingHorizontal: space.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: space.sm },
  action: { textDecorationLine: 'underline' },
});
