import { isUnresolved, latestReading, twinOf, unbornFetuses } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DueChip } from '@components/DueChip';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Pill } from '@components/ui/Pill';
import { Text } from '@components/ui/Text';
import { Touch } from '@components/ui/Touch';
import { warningLook } from '@components/warningLook';
import type { LabourProps } from '@components/WithLabour';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { describeReading, describeValue } from '@i18n/describeReading';
import { titleOfWarning } from '@i18n/describeWarning';
import { describeBed } from '@i18n/describeWoman';
import { joinParts } from '@i18n/joinParts';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { useOpenEntry } from '../entry/useOpenEntry';
import { initialsOf } from './initialsOf';

/** Every card has the same lines, so a new warning never pushes the cards below it down. */
export const CaseCard = memo(({ labour }: LabourProps) => {
  const locale = useLocale();
  const { words, format } = locale;
  const { navigate } = useNavigation();
  const judgement = useJudgement(labour);
  const now = useNow();
  const patient = labour.case;
  const { add } = useOpenEntry(patient.id);

  const {
    stage,
    warnings,
    readings,
    milestones,
    bloodLossMl,
    due: [nextDue],
  } = judgement;
  const who = joinParts([initialsOf(patient.patientName), describeBed(patient, words)]);
  const worst = warnings.find(isUnresolved);
  const openCount = warnings.filter(({ state }) => state === 'open').length;
  const unborn = unbornFetuses(labour);
  const dilation = unborn.length > 0 && latestReading(judgement, 'dilation');
  const heartRates = unborn.flatMap((fetus) => latestReading(judgement, 'fhr', fetus) ?? []);
  const latest = joinParts([
    dilation && describeValue(dilation, locale),
    heartRates.length > 0 &&
      `${words.shortTypes.fhr} ${heartRates.map((rate) => describeValue(rate, locale)).join(' / ')}`,
    bloodLossMl !== undefined && describeReading({ type: 'blood_loss', ml: bloodLossMl }, locale),
  ]);
  const last = readings.at(-1);

  return (
    <Card testID="case-card" style={styles.card}>
      <Touch onPress={() => navigate('Partograph', { caseId: patient.id })} style={styles.summary}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="heading" numberOfLines={1}>
              {who}
            </Text>
            <Text variant="small" color="textSoft" numberOfLines={1}>
              {joinParts([words.stages[stage], format.duration(now - milestones.admittedAt)])}
            </Text>
          </View>
          {nextDue && <DueChip due={nextDue} patient={patient} />}
        </View>
        <View style={styles.findings}>
          <Text variant="label" numberOfLines={1}>
            {latest ||
              (last
                ? describeReading(last, locale, twinOf(patient, last.fetus))
                : words.caseList.noObservations)}
          </Text>
          <View style={layout.row}>
            {worst ? (
              <Pill
                {...warningLook(worst)}
                label={joinParts([
                  openCount > 1 && String(openCount),
                  titleOfWarning(worst, words),
                ])}
              />
            ) : (
              <Pill icon="ticked" label={words.caseList.noOpenWarnings} />
            )}
          </View>
        </View>
      </Touch>
      <Button
        isSmall
        label={words.entry.round}
        aria-label={words.caseList.roundFor(who)}
        onPress={() => add('round')}
        style={styles.round}
      />
    </Card>
  );
});

const ROUND_WIDTH = 92;

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { padding: space.md, gap: space.sm },
  findings: { gap: space.xs, marginRight: ROUND_WIDTH + space.sm },
  round: { position: 'absolute', right: space.md, bottom: space.md, width: ROUND_WIDTH },
});
