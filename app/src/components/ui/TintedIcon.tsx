import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS, type Variant } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { radius, space } from '@theme/metrics';
import { Icon } from './Icon';

/** An icon on a tinted square, at the start of a row or a card. */
export function TintedIcon({ name, variant = 'soft' }: { name: IconName; variant?: Variant }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <View style={[styles.square, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={foreground} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { padding: space.sm, borderRadius: radius.control } });
