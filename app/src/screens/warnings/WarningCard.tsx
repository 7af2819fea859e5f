import { isUnresolved, nextCheckFor, twinNumberOf, type Warning } from '@lahira/domain';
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
import { nameOfType } from '@text/describeReading';
import { describeResponses } from '@text/describeResponses';
import { describeWait } from '@text/describeTime';
import { describeLimit, titleOfWarning } from '@text/describeWarning';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';
import { FindingLines } from './FindingLines';

interface Props extends LabourProps {
  warning: Warning;
  /** Her care has ended, so it calls for nothing. */
  isHistory: boolean;
  onAcknowledge(): void;
}

export function WarningCard({ labour, warning, isHistory, onAcknowledge }: Props) {
  const locale = useLocale();
  const {
    format,
    words: { warnings: words },
  } = locale;
  const refer = useRefer(labour, warning);
  const { nameOf } = useColleagues();
  const { due } = useAssessment(labour);
  const now = useNow();
  const { state, urgent, resolvedAt } = warning;

  const isLive = isUnresolved(warning) && !isHistory;
  const stoodAtClosing = isUnresolved(warning) && isHistory;
  const next = isLive ? nextCheckFor(warning, due) : undefined;
  const responses = describeResponses(warning, labour, nameOf, now, locale);

  return (
    <Card testID={`warning-${warning.ruleCode}`}>
      <View style={layout.stack}>
        <View style={layout.row}>
          {stoodAtClosing ? (
            <Badge icon="time" label={words.unresolvedAtClosing} />
          ) : (
            <Badge
              {...warningAppearance(warning)}
              label={joinParts([
                words[state],
                resolvedAt !== undefined && format.moment(resolvedAt, now),
                isLive && urgent && words.urgent,
              ])}
            />
          )}
        </View>
        <Text variant="strong" role="heading">
          {titleOfWarning(warning, locale.words)}
        </Text>
        <FindingLines warning={warning} caseRecord={labour.case} />
        {next && (
          <Text variant="small">
            {`${words.nextCheck}: `}
            <Text variant="label">{`${nameOfType(next.type, locale.words, twinNumberOf(labour.case, next.fetus))} · ${format.clock(next.at)}`}</Text>
            {` (${describeWait(next.at - now, locale)})`}
          </Text>
        )}
        <Text variant="small" color="textSecondary">
          {describeLimit(warning, locale)}
        </Text>
        {responses.length > 0 && <Text variant="small">{responses.join('\n')}</Text>}
      </View>
      {isLive && (
        <View style={layout.wrap}>
          {refer && (
            <Button
              grow
              variant={urgent ? 'inverse' : 'neutral'}
              icon="refer"
              label={words.refer}
              onPress={refer}
            />
          )}
          {state === 'open' && (
            <Button grow variant="soft" label={words.acknowledge} onPress={onAcknowledge} />
          )}
        </View>
      )}
    </Card>
  );
}
