import {
  isLastingRisk,
  isUnresolved,
  newbornOf,
  nextCheckFor,
  splitByBaby,
  twinNumberOf,
  type Warning,
} from '@lahira/domain';
import { View } from 'react-native';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { warningAppearance } from '@components/warningAppearance';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useRefer } from '@hooks/useRefer';
import { nameOfTwin } from '@text/describeBirth';
import { nameOfType } from '@text/describeReading';
import { describeResponses } from '@text/describeResponses';
import { describeWait } from '@text/describeTime';
import { describeLimit, titleOfWarning } from '@text/describeWarning';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';
import { useEscort } from '../handover/useEscort';
import { FindingLines } from './FindingLines';

interface WarningProps extends LabourProps {
  warning: Warning;
}

function NextCheck({ labour, warning }: WarningProps) {
  const locale = useLocale();
  const { words, format } = locale;
  const now = useNow();
  const next = nextCheckFor(warning, useAssessment(labour).due);
  const { hasLeftWithoutMe } = useEscort(labour);
  // Her baby may have stayed behind.
  const isPatientAway = hasLeftWithoutMe && newbornOf(warning) === undefined;
  if (!next || isPatientAway) {
    return null;
  }
  const name = nameOfType(next.type, words, twinNumberOf(labour.case, next.fetus));
  return (
    <Text variant="small">
      {`${words.warnings.nextCheck}: `}
      <Text variant="label">{joinParts([name, format.clock(next.at)])}</Text>
      {` (${describeWait(next.at - now, locale)})`}
    </Text>
  );
}

function ReferButton({ labour, warning }: WarningProps) {
  const { words } = useLocale();
  const refer = useRefer(labour, warning);
  if (!refer) {
    return null;
  }
  const fetus = newbornOf(warning);
  const twin = fetus === undefined ? undefined : nameOfTwin(labour.case, fetus, words);
  return (
    <Button
      grow
      variant={warning.urgent ? 'inverse' : 'neutral'}
      icon="refer"
      label={joinParts([words.warnings.refer, twin], ' ')}
      onPress={refer}
    />
  );
}

function StateBadge({ warning, isHistory }: { warning: Warning; isHistory: boolean }) {
  const { words, format } = useLocale();
  const now = useNow();
  const { state, urgent, resolvedAt } = warning;
  if (isUnresolved(warning) && isHistory) {
    return <Badge icon="time" label={words.warnings.unresolvedAtClosing} />;
  }
  if (isLastingRisk(warning)) {
    return <Badge icon="warning" label={words.fields.riskFactors} />;
  }
  return (
    <Badge
      {...warningAppearance(warning)}
      label={joinParts([
        words.warnings[state],
        resolvedAt !== undefined && format.moment(resolvedAt, now),
        isUnresolved(warning) && urgent && words.warnings.urgent,
      ])}
    />
  );
}

interface Props extends WarningProps {
  /** Her care has ended, so it calls for nothing. */
  isHistory: boolean;
  onAcknowledge(): void;
}

export function WarningCard({ labour, warning, isHistory, onAcknowledge }: Props) {
  const locale = useLocale();
  const words = locale.words.warnings;
  const { nameOf } = useColleagues();
  const now = useNow();

  const isLive = isUnresolved(warning) && !isHistory;
  // Each newborn has a referral, but unborn twins go with their mother.
  const referable = newbornOf(warning) === undefined ? [warning] : splitByBaby(warning);
  const responses = describeResponses(warning, labour, nameOf, now, locale);

  return (
    <Card testID={`warning-${warning.ruleCode}`}>
      <View style={layout.stack}>
        <View style={layout.row}>
          <StateBadge warning={warning} isHistory={isHistory} />
        </View>
        <Text variant="strong" role="heading">
          {titleOfWarning(warning, locale.words)}
        </Text>
        {splitByBaby(warning).map((own) => (
          <View key={own.first.id} style={layout.stack}>
            <FindingLines warning={own} caseRecord={labour.case} />
            {isLive && <NextCheck labour={labour} warning={own} />}
          </View>
        ))}
        <Text variant="small" color="textSecondary">
          {describeLimit(warning, locale)}
        </Text>
        {responses.length > 0 && <Text variant="small">{responses.join('\n')}</Text>}
      </View>
      {isLive && (
        <View style={layout.wrap}>
          {referable.map((own) => (
            <ReferButton key={own.first.id} labour={labour} warning={own} />
          ))}
          {warning.state === 'open' && (
            <Button grow variant="soft" label={words.acknowledge} onPress={onAcknowledge} />
          )}
        </View>
      )}
    </Card>
  );
}
