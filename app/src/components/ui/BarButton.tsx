import { StyleSheet } from 'react-native';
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
  icon: IconName;
  label: string;
  variant?: Variant;
}

/** An icon above its label, so that five fit across a small phone. */
export const BarButton = memoButton(({ icon, label, variant = 'soft', ...props }: Props) => {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  // With large text, only a label of several words can give up width without breaking a word.
  const canWrap = label.includes(' ');
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        variant === 'primary' && styles.main,
        canWrap && layout.shrink,
        { backgroundColor: colors[background] },
      ]}
      {...props}>
      <Icon name={icon} color={foreground} size={20} />
      <Text variant="caption" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', padding: space.xs, borderRadius: radius.control },
  main: { flexGrow: 3 },
});
