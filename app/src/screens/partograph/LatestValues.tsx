import {
  isAfterBirth,
  latestReading,
  twinOf,
  unbornFetuses,
  type ObservationType,
} from '@lahira/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { describeAge } from '@i18n/describeTime';
import { describeValue, flagged, nameOfType } from '@i18n/describeReading';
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
  const judgement = useJudgement(labour);
  const now = useNow();
  const latest = (isAfterBirth(judgement.stage) ? AFTER_BIRTH : IN_LABOUR).flatMap((type) =>
    (type === 'fhr' ? unbornFetuses(labour) : [1]).flatMap(
      (fetus) => latestReading(judgement, type, fetus) ?? [],
    ),
  );

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} testID="latest-values">
      {latest.map((reading) => {
        const isAbnormal = judgement.abnormalIds.has(reading.id);
        return (
          <View key={reading.id} accessible style={styles.value}>
            <Text variant="caption" color="textSoft">
              {nameOfType(reading.type, locale.words, twinOf(labour.case, reading.fetus))}
            </Text>
            <Text variant="value" color={isAbnormal ? 'danger' : 'text'}>
              {flagged(describeValue(reading, locale), isAbnormal)}
            </Text>
            <Text variant="caption" color="textSoft">
              {describeAge(now - reading.at, locale)}
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ value: { paddingHorizontal: space.sm } });
