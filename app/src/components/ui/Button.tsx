import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { TONES, type Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { radius, space } from '@theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  label: string;
  /** A link has no ground of its own. */
  tone?: Tone | 'link';
  icon?: IconName;
  isBusy?: boolean;
  isSmall?: boolean;
  /** Takes up the room that is left in its row. */
  grows?: boolean;
}

export function Button({
  label,
  tone = 'action',
  icon,
  isBusy,
  isSmall,
  grows,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  const ink = tone === 'link' ? 'action' : TONES[tone].ink;
  const ground = tone !== 'link' && { backgroundColor: colors[TONES[tone].ground] };
  return (
    <Touch
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, ground, grows && styles.grows, style]}
      {...props}>
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={isSmall ? 18 : 20} />
      )}
      <Text variant={isSmall ? 'label' : 'strong'} color={ink} align="center" style={layout.shrink}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  grows: { flexGrow: 1, flexShrink: 1 },
});
