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
import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FadedEdge } from '@components/ui/FadedEdge';
import { memoButton } from '@components/ui/memoButton';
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
import { stepFor } from '../entry/steps';
import { useOpenEntry } from '../entry/useOpenEntry';

/** About as many as fit a small phone. */
const VALUES_IN_VIEW = 4;

interface ValueProps {
  name: string;
  value: string;
  age: number;
  isAbnormal: boolean;
  onPress(): void;
}

const LatestValue = memoButton(({ name, value, age, isAbnormal, onPress }: ValueProps) => {
  const locale = useLocale();
  const figure = flagged(value, isAbnormal);
  return (
    <Touchable
      aria-label={joinParts([name, figure, describeAge(age, locale)])}
      onPress={onPress}
      style={styles.value}>
      <Text variant="caption" color="textSecondary">
        {name}
      </Text>
      <Text variant="label" color={isAbnormal ? 'danger' : 'text'} style={styles.figure}>
        {figure}
      </Text>
      <Text variant="caption" color="textSecondary">
        {age < MINUTE ? describeAge(age, locale) : locale.format.duration(age)}
      </Text>
    </Touchable>
  );
});

/** A tap on a value adds the next reading of its type, for the same twin. */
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
  // An abnormal value must be among those in view.
  latest.sort((a, b) => trueFirst(isAbnormal(a), isAbnormal(b)));
  // The others are drawn just after the screen's first frame.
  const hasOpened = useDeferredValue(true, false);
  const drawn = hasOpened ? latest : latest.slice(0, VALUES_IN_VIEW);

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} testID="latest-values">
        {drawn.map((reading) => (
          <LatestValue
            key={`${reading.type} ${reading.fetus}`}
            name={nameOfType(reading.type, locale.words, twinNumberOf(labour.case, reading.fetus))}
            value={describeValue(reading, locale)}
            age={now - reading.at}
            isAbnormal={isAbnormal(reading)}
            onPress={() => add(stepFor(reading.type, reading.fetus, labour))}
          />
        ))}
      </ScrollView>
      <FadedEdge />
    </>
  );
}

const styles = StyleSheet.create({
  value: { paddingHorizontal: space.xs },
  // The margin brings the three lines within the height of a touch target.
  figure: { fontFamily: fonts.bold, marginVertical: -2 },
});
