import { StyleSheet, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { radius, space } from '@theme/metrics';

export function ShareBar({ part, whole }: { part: number; whole: number }) {
  const { colors } = useTheme();
  const percent = whole === 0 ? 0 : (100 * part) / whole;
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceSecondary }]}>
      <View style={[styles.bar, { backgroundColor: colors.primary, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: space.sm, borderRadius: radius.pill } });
