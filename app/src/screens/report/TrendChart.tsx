import type { Report } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { Touch } from '@components/ui/Touch';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { space } from '@theme/metrics';

const TALLEST_BAR = 80;

export function TrendChart({
  report,
  onChooseMonth,
}: {
  report: Report;
  onChooseMonth(month: string): void;
}) {
  const { words, format } = useLocale();
  const { colors } = useTheme();
  const most = Math.max(1, ...report.trend.map(({ cases }) => cases));

  return (
    <Card title={words.report.trend}>
      <View style={styles.chart}>
        {report.trend.map(({ month, cases }) => (
          <Touch
            key={month}
            aria-label={`${format.month(month)}: ${cases}`}
            onPress={() => onChooseMonth(month)}
            style={styles.month}>
            <Text variant="label">{format.number(cases)}</Text>
            <View
              style={[
                styles.bar,
                {
                  height: (TALLEST_BAR * cases) / most,
                  backgroundColor: month === report.month ? colors.action : colors.outline,
                },
              ]}
            />
            <Text variant="caption" color="textSoft">
              {format.month(month, { month: 'short' })}
            </Text>
          </Touch>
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
