import { isUnresolved, type Finding, type Warning } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { warningAppearance } from '@components/warningAppearance';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { describeFinding, titleOfWarning } from '@text/describeWarning';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';
import { AcknowledgeSheet } from './AcknowledgeSheet';
import { lateWarningsOf } from './lateWarningsOf';

export function WarningCard({ labour, warning }: LabourProps & { warning: Warning }) {
  const locale = useLocale();
  const {
    format,
    words: { warnings: words },
  } = locale;
  const { navigate } = useNavigation();
  const { openSheet } = useOverlays();
  const { nameOf } = useColleagues();
  const now = useNow();
  const { state, urgent, first, worst, latest, resolvedAt, acknowledgement } = warning;

  const line = (finding: Finding, label?: string) => (
    <Text variant="small">
      {label !== undefined && `${label}: `}
      <Text variant="label">{describeFinding(finding, labour.case, locale)}</Text>
      {` · ${format.moment(finding.at, now)}`}
    </Text>
  );
  const acknowledge = () =>
    openSheet((close) => <AcknowledgeSheet labour={labour} warning={warning} close={close} />);
  const isLate = lateWarningsOf(labour, now).some(
    (late) => late.ruleCode === warning.ruleCode && late.first.id === first.id,
  );
  const canRefer = urgent && isUnresolved(warning);
  const canAcknowledge = state === 'open' && (!labour.outcome || isLate);

  return (
    <Card testID={`warning-${warning.ruleCode}`}>
      <View style={layout.stack}>
        <View style={layout.row}>
          <Badge
            {...warningAppearance(warning)}
            label={joinParts([
              words[state],
              resolvedAt !== undefined && format.moment(resolvedAt, now),
              canRefer && words.urgent,
            ])}
          />
        </View>
        <Text variant="strong" role="heading">
          {titleOfWarning(warning, locale.words)}
        </Text>
        {first.id === latest.id ? (
          line(first)
        ) : (
          <View>
            {line(first, words.first)}
            {worst.id !== first.id && worst.id !== latest.id && line(worst, words.worst)}
            {line(latest, words.latest)}
          </View>
        )}
        {acknowledgement && (
          <Text variant="small" color="textSecondary">
            {joinParts(
              [
                words.acknowledgedBy(
                  nameOf(acknowledgement.recordedBy),
                  format.moment(acknowledgement.acknowledgedAt, now),
                ),
                acknowledgement.note,
              ],
              ': ',
            )}
          </Text>
        )}
      </View>
      {(canRefer || canAcknowledge) && (
        <View style={layout.wrap}>
          {canRefer && (
            <Button
              grow
              variant="inverse"
              icon="refer"
              label={words.refer}
              onPress={() => navigate('Referral', { caseId: labour.case.id })}
            />
          )}
          {canAcknowledge && (
            <Button grow variant="soft" label={words.acknowledge} onPress={acknowledge} />
          )}
        </View>
      )}
    </Card>
  );
}
