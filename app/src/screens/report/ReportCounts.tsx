import type { Report } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { describeReport, type ReportLine } from '@text/describeReport';
import { radius, space } from '@theme/metrics';

export function ReportCounts({ report }: { report: Report }) {
  const { words, format } = useLocale();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const { counts, outcomes } = describeReport(report, words);
  const closed = Math.max(1, report.cases - report.active);

  const row = ({ tag, label, count }: ReportLine) => (
    <ListRow
      key={tag}
      title={label}
      trailing={
        <Text testID="report-count" variant="value">
          {format.number(count)}
        </Text>
      }
      onPress={() => navigate('ReportCases', { month: report.month, tag, label })}
    />
  );

  return (
    <>
      <Card isList>{counts.map(row)}</Card>
      <Card title={words.report.outcomes} style={styles.outcomes}>
        {outcomes.map((line) => (
          <View key={line.tag}>
            {row(line)}
            <View style={[styles.bar, { backgroundColor: colors.surfaceSecondary }]}>
              <View
                style={[
                  styles.bar,
                  { backgroundColor: colors.primary, width: `${(100 * line.count) / closed}%` },
                ]}
              />
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  outcomes: { gap: 0, paddingBottom: space.gutter },
  bar: { height: space.sm, borderRadius: radius.pill },
});
