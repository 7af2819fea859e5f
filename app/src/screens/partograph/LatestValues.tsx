import {
  compact,
  latestReading,
  OBSERVATIONS,
  twinNumberOf,
  typesInOrder,
  unbornFetuses,
} from '@lahira/domain';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { phaseOf, viewOf } from '@observations/observationViews';
import { describeValue, flagged, nameOfType } from '@text/describeReading';
import { describeAge } from '@text/describeTime';
import { space } from '@theme/metrics';
import { useOpenEntry } from '../entry/useOpenEntry';

/** A tap on a value adds the next reading of its type. */
export function LatestValues({ labour }: LabourProps) {
  const locale = useLocale();
  const assessment = useAssessment(labour);
  const now = useNow();
  const { add } = useOpenEntry(labour.case.id);
  const types = typesInOrder((type) => viewOf(type).latestValues[phaseOf(assessment.stage)]);
  const latest = types.flatMap((type) => {
    const fetuses = OBSERVATIONS[type].subject === 'fetus' ? unbornFetuses(labour) : [1];
    return compact(fetuses.map((fetus) => latestReading(assessment, type, fetus)));
  });

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} testID="latest-values">
      {latest.map((reading) => {
        const isAbnormal = assessment.abnormalIds.has(reading.id);
        return (
          <Touchable key={reading.id} onPress={() => add(reading.type)} style={styles.value}>
            <Text variant="caption" color="textSecondary">
              {nameOfType(reading.type, locale.words, twinNumberOf(labour.case, reading.fetus))}
            </Text>
            <Text variant="value" color={isAbnormal ? 'danger' : 'text'}>
              {flagged(describeValue(reading, locale), isAbnormal)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeAge(now - reading.at, locale)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ value: { paddingHorizontal: space.sm } });
