import { sum } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useLocale } from '@hooks/useLocale';
import { describeOutcomes } from '@text/describeReport';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { ReportCard } from './ReportCard';
import { ShareBar } from './ShareBar';
import type { ReportPartProps } from './useOpenReportCases';

export function OutcomeChart({ report, onOpen }: ReportPartProps) {
  const { words, format } = useLocale();
  const closed = sum(Object.values(report.outcomes));
  return (
    <ReportCard title={words.report.outcomes} basis={words.report.outcomesBasis}>
      {describeOutcomes(report, words).map(({ tag, label, count }) => (
        <Touchable key={tag} onPress={() => onOpen(label, { tag })} style={styles.outcome}>
          <View style={layout.row}>
            <Text variant="label" style={layout.fill}>
              {label}
            </Text>
            <Text testID="report-count" variant="value">
              {format.number(count)}
            </Text>
          </View>
          <ShareBar part={count} whole={closed} />
        </Touchable>
      ))}
    </ReportCard>
  );
}

const styles = StyleSheet.create({ outcome: { gap: space.xs, paddingVertical: space.xs } });
