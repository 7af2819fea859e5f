import {
  compact,
  isBeingCorrected,
  isUnresolved,
  latestReading,
  twinNumberOf,
  unbornFetuses,
} from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DueChip } from '@components/DueChip';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { warningAppearance } from '@components/warningAppearance';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTheme } from '@hooks/useTheme';
import { describeRisks } from '@text/describeCase';
import { describeReading, describeValue } from '@text/describeReading';
import { titleOfWarning } from '@text/describeWarning';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import { useOpenEntry } from '../entry/useOpenEntry';
import { describeWho } from './describeWho';
import { useOpenCaseId } from './useOpenCaseId';

/** Every card has the same lines, so a new warning never pushes the cards below it down. */
export const CaseCard = memo(({ labour }: LabourProps) => {
  const locale = useLocale();
  const { words, format } = locale;
  const { navigate } = useNavigation();
  const assessment = useAssessment(labour);
  const now = useNow();
  const { colors } = useTheme();
  const caseRecord = labour.case;
  const isOpen = useOpenCaseId() === caseRecord.id;
  const { add } = useOpenEntry(caseRecord.id);

  const {
    stage,
    warnings,
    readings,
    milestones,
    bloodLossMl,
    due: [nextDue],
  } = assessment;
  const who = describeWho(caseRecord, locale);
  const worst = warnings.find(isUnresolved);
  const openCount = warnings.filter(({ state }) => state === 'open').length;
  const risks = describeRisks(caseRecord, words);
  const { admittedAt, lastBirthAt = admittedAt } = milestones;
  const since = stage === 'postnatal' ? lastBirthAt : admittedAt;
  const needsUpdate = labour.unknownRecords.length > 0;
  const unborn = unbornFetuses(labour);
  const dilation = unborn.length > 0 ? latestReading(assessment, 'dilation') : undefined;
  const heartRates = compact(unborn.map((fetus) => latestReading(assessment, 'fhr', fetus)));
  const latest = joinParts([
    dilation && describeValue(dilation, locale),
    heartRates.length > 0 &&
      `${words.shortTypes.fhr} ${heartRates.map((rate) => describeValue(rate, locale)).join(' / ')}`,
    bloodLossMl !== undefined && describeReading({ type: 'blood_loss', ml: bloodLossMl }, locale),
  ]);
  const last = readings.at(-1);

  return (
    <Card
      testID="case-card"
      style={[
        styles.card,
        isOpen && { borderColor: colors.primary, backgroundColor: colors.primaryLight },
      ]}>
      <Touchable
        onPress={() => navigate('Partograph', { caseId: caseRecord.id })}
        style={styles.summary}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="heading" numberOfLines={1}>
              {who}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {isBeingCorrected(labour)
                ? words.reopen.beingCorrected
                : joinParts([words.stages[stage], format.duration(now - since)])}
            </Text>
          </View>
          {nextDue && <DueChip due={nextDue} caseRecord={caseRecord} />}
        </View>
        {risks !== '' && (
          <Text
            variant="caption"
            color="warning"
            numberOfLines={1}>{`${words.fields.riskFactors}: ${risks}`}</Text>
        )}
        <View style={styles.findings}>
          <Text variant="label" numberOfLines={1}>
            {latest ||
              (last
                ? describeReading(last, locale, twinNumberOf(caseRecord, last.fetus))
                : words.caseList.noObservations)}
          </Text>
          <View style={layout.row}>
            {worst && (
              <Badge
                {...warningAppearance(worst)}
                label={joinParts([
                  worst.state === 'open' && openCount > 1 && String(openCount),
                  titleOfWarning(worst, words),
                ])}
              />
            )}
            {worst?.state === 'acknowledged' && openCount > 0 && (
              <View>
                <Badge variant="danger" icon="warning" label={String(openCount)} />
              </View>
            )}
            {needsUpdate && <Badge variant="info" icon="notice" label={words.common.needsUpdate} />}
            {!worst && !needsUpdate && (
              <Badge icon="ticked" label={words.caseList.noOpenWarnings} />
            )}
          </View>
        </View>
      </Touchable>
      {!isBeingCorrected(labour) && (
        <Button
          size="sm"
          label={words.entry.round}
          aria-label={words.caseList.roundFor(who)}
          onPress={() => add('round')}
          style={styles.round}
        />
      )}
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
