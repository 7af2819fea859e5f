import type { Report } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { space } from '@theme/metrics';

const MAX_BAR_HEIGHT = 80;

export function TrendChart({
  report,
  onChooseMonth,
}: {
  report: Report;
  onChooseMonth(month: string): void;
}) {
  const { words, format } = useLocale();
  const { colors } = useTheme();
  const maxCases = Math.max(1, ...report.trend.map(({ cases }) => cases));

  return (
    <Card title={words.report.trend}>
      <View style={styles.chart}>
        {report.trend.map(({ month, cases }) => (
          <Touchable
            key={month}
            aria-label={`${format.month(month)}: ${cases}`}
            onPress={() => onChooseMonth(month)}
            style={styles.month}>
            <Text variant="label">{format.number(cases)}</Text>
            <View
              style={[
                styles.bar,
                {
                  height: (MAX_BAR_HEIGHT * cases) / maxCases,
                  backgroundColor: month === report.month ? colors.primary : colors.borderStrong,
                },
              ]}
            />
            <Text variant="caption" color="textSecondary">
              {format.month(month, { month: 'short' })}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  bar: { width: space.lg, minHeight: 2, borderRadius: space.xs },
});
