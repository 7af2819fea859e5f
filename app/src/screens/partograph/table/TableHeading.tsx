import { Animated, StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { space } from '@theme/metrics';
import { tableStyles, type TableLayout } from './TableLayout';

export function TableHeading({ columns, timeWidth, pinned }: TableLayout) {
  const { words } = useLocale();
  const { colors } = useTheme();
  const tint = { backgroundColor: colors.surfaceSecondary, borderColor: colors.border };
  const heading = (title: string, width?: number) => (
    <Text
      key={title}
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      style={[styles.title, { width }]}>
      {title}
    </Text>
  );

  return (
    <View aria-hidden style={[tableStyles.row, tint]}>
      <Animated.View style={[tableStyles.pinned, tint, pinned]}>
        {heading(words.chart.time, timeWidth)}
      </Animated.View>
      {columns.map(({ title, width }) => heading(title, width))}
      <View style={styles.author}>{heading(words.entry.recordedBy)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: space.xs },
  author: { paddingHorizontal: space.sm },
});
