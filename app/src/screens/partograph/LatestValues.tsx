import {
  compact,
  latestReading,
  MINUTE,
  OBSERVATIONS,
  trueFirst,
  twinNumberOf,
  typesInOrder,
  unbornFetuses,
  type Reading,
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
import { fonts } from '@theme/typography';
import { joinParts } from '@utils/joinParts';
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

  const isAbnormal = ({ id }: Reading) => assessment.abnormalIds.has(id);
  // Only about four fit a small phone, and an abnormal one must be among them.
  latest.sort((a, b) => trueFirst(isAbnormal(a), isAbnormal(b)));

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} testID="latest-values">
      {latest.map((reading) => {
        const name = nameOfType(
          reading.type,
          locale.words,
          twinNumberOf(labour.case, reading.fetus),
        );
        const value = flagged(describeValue(reading, locale), isAbnormal(reading));
        const age = now - reading.at;
        return (
          <Touchable
            key={reading.id}
            aria-label={joinParts([name, value, describeAge(age, locale)])}
            onPress={() => add(reading.type)}
            style={styles.value}>
            <Text variant="caption" color="textSecondary">
              {name}
            </Text>
            <Text
              variant="label"
              color={isAbnormal(reading) ? 'danger' : 'text'}
              style={styles.figure}>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {age < MINUTE ? describeAge(age, locale) : locale.format.duration(age)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  value: { paddingHorizontal: space.xs },
  // The margin brings the three lines within the height of a touch target.
  figure: { fontFamily: fonts.bold, marginVertical: -2 },
});
