import { isBeingCorrected, responsibilityOf } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useIsLargeText, useTextScale } from '@hooks/useTextScale';
import { useTheme } from '@hooks/useTheme';
import { describeParity, describeRisks } from '@text/describeCase';
import { describeDue } from '@text/describeDue';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { textStyles } from '@theme/typography';
import { joinParts } from '@utils/joinParts';
import { keepUnitsTogether } from '@utils/keepTogether';
import { useOpenEntry } from '../entry/useOpenEntry';
import { describeFindings, describeStay } from './card/cardTexts';
import { ProgressDrawing } from './card/ProgressDrawing';
import { WarningBand } from './card/WarningBand';
import { useSelectedCaseId } from './useSelectedCaseId';

interface Props extends LabourProps {
  /** Who she is, unlike any other card's. */
  title: string;
}

const { caption, label } = textStyles;
/** Room for her findings, and for what is due on two lines. */
const FINDINGS_HEIGHT = label.lineHeight + 2 * caption.lineHeight;
const ROUND_LABEL_WIDTH = 48;

/** Every card has the same lines, so a new warning never pushes the cards below it down. */
export const CaseCard = memo(({ labour, title }: Props) => {
  const locale = useLocale();
  const { words } = locale;
  const { navigate } = useNavigation();
  const assessment = useAssessment(labour);
  const now = useNow();
  const { colors } = useTheme();
  const textScale = useTextScale();
  const isLargeText = useIsLargeText();
  const { me, nameOf } = useColleagues();
  const { midwifeId } = responsibilityOf(labour);
  const caseRecord = labour.case;
  const isSelected = useSelectedCaseId() === caseRecord.id;
  const { add } = useOpenEntry(caseRecord.id);
  const [nextDue] = assessment.due;
  const risks = describeRisks(caseRecord, words);
  const bandHeight = caption.lineHeight * textScale + space.sm;
  const roundWidth = ROUND_LABEL_WIDTH * textScale + space.lg;

  return (
    <Card
      testID="case-card"
      style={[
        styles.card,
        isSelected && { borderColor: colors.primary, backgroundColor: colors.primaryLight },
      ]}>
      <Touchable onPress={() => navigate('Partograph', { caseId: caseRecord.id })}>
        <View style={styles.summary}>
          <View style={isLargeText ? styles.stageUnderTitle : layout.row}>
            <Text
              variant="heading"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={!isLargeText && layout.fill}>
              {title}
            </Text>
            {isBeingCorrected(labour) ? (
              <Badge variant="info" label={words.reopen.beingCorrected} />
            ) : (
              <Badge label={words.stages[assessment.stage]} />
            )}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {joinParts([
              describeParity(caseRecord),
              describeStay(assessment, now, locale),
              midwifeId !== me.id && words.handover.with(nameOf(midwifeId)),
            ])}
          </Text>
          {risks !== '' && (
            <Text variant="caption" color="warning" numberOfLines={1}>
              {`${words.fields.riskFactors}: ${risks}`}
            </Text>
          )}
          <View
            style={[
              layout.row,
              styles.findings,
              { minHeight: FINDINGS_HEIGHT * textScale, marginRight: roundWidth + space.xs },
            ]}>
            <ProgressDrawing assessment={assessment} />
            <View style={layout.fill}>
              <Text variant="label">{describeFindings(labour, assessment, locale)}</Text>
              {nextDue && (
                <Text
                  testID="due"
                  variant="caption"
                  color={nextDue.at > now ? 'textSecondary' : 'warning'}>
                  {keepUnitsTogether(describeDue(nextDue, caseRecord, now, locale))}
                </Text>
              )}
            </View>
          </View>
        </View>
        {!isBeingCorrected(labour) && <WarningBand assessment={assessment} />}
      </Touchable>
      {!isBeingCorrected(labour) && (
        <Button
          size="sm"
          variant={nextDue && nextDue.at <= now ? 'primary' : 'soft'}
          label={words.entry.round}
          aria-label={words.caseList.roundFor(title)}
          onPress={() => add('round')}
          style={[styles.round, { width: roundWidth, bottom: bandHeight + space.sm }]}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  summary: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: 6 },
  stageUnderTitle: { alignItems: 'flex-start' },
  findings: { marginTop: space.xs },
  round: { position: 'absolute', right: space.md, paddingHorizontal: 0 },
});
