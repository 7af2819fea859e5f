import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS, type Variant } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { radius, space } from '@theme/metrics';
import { Icon } from './Icon';
import { memoButton } from './memoButton';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** A ghost button has no background. */
  variant?: Variant | 'ghost';
  size?: 'sm' | 'md';
  icon?: IconName;
  loading?: boolean;
  /** Fills the space that is left in its row. */
  grow?: boolean;
}

export const Button = memoButton(
  ({ label, variant = 'primary', size = 'md', icon, loading, grow, style, ...props }: Props) => {
    const { colors } = useTheme();
    const foreground = variant === 'ghost' ? 'primary' : VARIANTS[variant].foreground;
    const backgroundColor = variant === 'ghost' ? undefined : colors[VARIANTS[variant].background];
    const isSmall = size === 'sm';
    return (
      <Touchable
        aria-label={label}
        aria-busy={loading}
        style={[styles.button, { backgroundColor }, grow && styles.grow, style]}
        {...props}>
        {loading && <ActivityIndicator color={colors[foreground]} />}
        {!loading && icon && <Icon name={icon} color={foreground} size={isSmall ? 18 : 20} />}
        <Text
          variant={isSmall ? 'label' : 'strong'}
          color={foreground}
          align="center"
          style={layout.shrink}>
          {label}
        </Text>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
