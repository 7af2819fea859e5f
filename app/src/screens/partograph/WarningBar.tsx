import { isUnresolved, lateWarningsOf } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { warningAppearance } from '@components/warningAppearance';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useRefer } from '@hooks/useRefer';
import { useIsLargeText } from '@hooks/useTextScale';
import { useTheme } from '@hooks/useTheme';
import { describeRisks } from '@text/describeCase';
import { summaryOfWarning, titleOfWarning } from '@text/describeWarning';
import { VARIANTS } from '@theme/colors';
import { layout } from '@theme/layout';
import { radius, space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import { useUnresolvedWarnings } from '../handover/useUnresolvedWarnings';

function LiveWarnings({ labour }: LabourProps) {
  const locale = useLocale();
  const { words } = locale;
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const now = useNow();
  const [top, ...others] = useUnresolvedWarnings(labour);
  const caseId = labour.case.id;
  const refer = useRefer(labour, top);
  // In large text a long list of findings would leave no room for her chart.
  const captionLines = useIsLargeText() ? 2 : undefined;
  if (!top) {
    return null;
  }

  const { variant, icon } = warningAppearance(top);
  const { background, foreground } = VARIANTS[variant];
  const othersOpen = others.filter(({ state }) => state === 'open').length;
  const coversOpenOnes = top.state === 'acknowledged' && othersOpen > 0;
  return (
    <View style={[layout.columns, styles.row]}>
      <Touchable
        onPress={() => navigate('Warnings', { caseId })}
        style={[layout.row, styles.bar, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} size={20} />
        <View style={layout.fill}>
          <View style={layout.row}>
            <Text variant="label" color={foreground} numberOfLines={2} style={layout.fill}>
              {titleOfWarning(top, words)}
            </Text>
            {coversOpenOnes && (
              <View>
                <Badge variant="danger" label={words.warnings.countOpen(othersOpen)} />
              </View>
            )}
            {!coversOpenOnes && others.length > 0 && (
              <Text variant="label" color={foreground}>{`+${others.length}`}</Text>
            )}
          </View>
          <Text variant="caption" color={foreground} numberOfLines={captionLines}>
            {joinParts([
              summaryOfWarning(top, labour.case, now, locale),
              top.state === 'acknowledged' && words.warnings.acknowledged,
              top.state === 'open' && top.urgent && words.warnings.urgent,
            ])}
          </Text>
        </View>
      </Touchable>
      {top.urgent && refer && (
        <Button size="sm" variant="inverse" label={words.warnings.refer} onPress={refer} />
      )}
    </View>
  );
}

function PastWarnings({ labour }: LabourProps) {
  const { words } = useLocale();
  const { navigate } = useNavigation();
  const { warnings } = useAssessment(labour);
  return (
    warnings.length > 0 && (
      <Button
        size="sm"
        variant="neutral"
        icon="time"
        label={words.warnings.history(warnings.length)}
        onPress={() => navigate('Warnings', { caseId: labour.case.id })}
        style={styles.row}
      />
    )
  );
}

/** Her most pressing warning and her risk factors. Once her care has ended, they are history. */
export function WarningBar({ labour }: LabourProps) {
  const { words } = useLocale();
  const { warnings, milestones } = useAssessment(labour);
  const now = useNow();
  const isLive = milestones.closedAt === undefined || lateWarningsOf(labour, now).length > 0;
  const barNamesRisks = isLive && warnings.find(isUnresolved)?.ruleCode === 'admission_risk';
  const risks = barNamesRisks ? labour.case.riskNotes : describeRisks(labour.case, words);
  const riskColor = isLive ? 'warning' : 'textSecondary';

  return (
    <>
      {isLive ? <LiveWarnings labour={labour} /> : <PastWarnings labour={labour} />}
      {risks !== '' && (
        <View style={[layout.row, styles.risks]}>
          <Icon name="warning" color={riskColor} size={14} />
          <Text variant="caption" color={riskColor} numberOfLines={1} style={layout.fill}>
            {risks}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.xs },
  risks: { paddingHorizontal: space.sm },
  bar: {
    flex: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
