import type { Report } from '@lahira/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { describeShare } from '@text/describeReport';
import { space } from '@theme/metrics';
import { ReportCard } from './ReportCard';

const MAX_BAR_HEIGHT = 96;
const MEASURES = ['cases', 'births', 'referrals', 'checksOnTime'] as const;
type Measure = (typeof MEASURES)[number];

interface Props {
  report: Report;
  onChooseMonth(month: string): void;
}

export function TrendChart({ report, onChooseMonth }: Props) {
  const { words, format } = useLocale();
  const { colors } = useTheme();
  const [measure, setMeasure] = useState<Measure>('cases');

  const bars = report.trend.map(({ month, checksOnTime, ...counts }) => {
    if (measure === 'checksOnTime') {
      return {
        month,
        label: describeShare(checksOnTime),
        part: checksOnTime.done,
        whole: checksOnTime.outOf,
      };
    }
    const highest = Math.max(...report.trend.map((totals) => totals[measure]));
    return { month, label: format.number(counts[measure]), part: counts[measure], whole: highest };
  });
  const labelOf = (option: Measure) =>
    option === 'checksOnTime' ? words.qualityFigures[option].title : words.reportCounts[option];

  return (
    <ReportCard title={words.report.trend} basis={labelOf(measure)}>
      <View style={styles.chart}>
        {bars.map(({ month, label, part, whole }) => (
          <Touchable
            key={month}
            aria-label={`${format.month(month)}: ${label}`}
            onPress={() => onChooseMonth(month)}
            style={styles.month}>
            <Text variant="caption">{label}</Text>
            <View style={[styles.track, { backgroundColor: colors.surfaceSecondary }]}>
              <View
                style={{
                  height: (MAX_BAR_HEIGHT * part) / Math.max(1, whole),
                  backgroundColor: month === report.month ? colors.primary : colors.borderStrong,
                }}
              />
            </View>
            <Text variant="caption" color="textSecondary">
              {format.month(month, { month: 'short' })}
            </Text>
          </Touchable>
        ))}
      </View>
      <ChoiceGroup
        label={words.report.measure}
        options={MEASURES}
        labelOf={labelOf}
        chosen={[measure]}
        onPress={setMeasure}
      />
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginBottom: space.md },
  month: { flex: 1, alignItems: 'center', gap: space.xs },
  track: {
    width: space.lg,
    height: MAX_BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: space.sm,
    overflow: 'hidden',
  },
});
