import {
  isAfterBirth,
  latestReading,
  twinNumberOf,
  unbornFetuses,
  type ObservationType,
} from '@lahira/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { describeAge } from '@text/describeTime';
import { describeValue, flagged, nameOfType } from '@text/describeReading';
import { space } from '@theme/metrics';

const IN_LABOUR: ObservationType[] = [
  'fhr',
  'dilation',
  'contraction',
  'bp',
  'pulse',
  'temp',
  'liquor',
  'descent',
];
const AFTER_BIRTH: ObservationType[] = ['bp', 'pulse', 'temp'];

export function LatestValues({ labour }: LabourProps) {
  const locale = useLocale();
  const assessment = useAssessment(labour);
  const now = useNow();
  const latest = (isAfterBirth(assessment.stage) ? AFTER_BIRTH : IN_LABOUR).flatMap((type) =>
    (type === 'fhr' ? unbornFetuses(labour) : [1]).flatMap(
      (fetus) => latestReading(assessment, type, fetus) ?? [],
    ),
  );

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} testID="latest-values">
      {latest.map((reading) => {
        const isAbnormal = assessment.abnormalIds.has(reading.id);
        return (
          <View key={reading.id} accessible style={styles.value}>
            <Text variant="caption" color="textSecondary">
              {nameOfType(reading.type, locale.words, twinNumberOf(labour.case, reading.fetus))}
            </Text>
            <Text variant="value" color={isAbnormal ? 'danger' : 'text'}>
              {flagged(describeValue(reading, locale), isAbnormal)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeAge(now - reading.at, locale)}
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ value: { paddingHorizontal: space.sm } });
