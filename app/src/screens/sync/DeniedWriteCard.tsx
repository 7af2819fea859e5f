import { View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import type { LabourProps } from '@components/WithLabour';
import type { QueuedWrite } from '@db/readOutbox';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useOutboxActions } from '@hooks/queries/useOutboxActions';
import { useAction } from '@hooks/useAction';
import { useGuardedAction } from '@hooks/useGuardedAction';
import { useLocale } from '@hooks/useLocale';
import { describeCase } from '@text/describeCase';
import { describeCode } from '@text/describeCode';
import { layout } from '@theme/layout';
import { useReopen } from '../reopen/useReopen';
import { describeCopy, describeDenied } from './describeCopy';

export function DeniedWriteCard({ labour, denied }: LabourProps & { denied: QueuedWrite }) {
  const { write, reason } = denied;
  const locale = useLocale();
  const { words, format } = locale;
  const { nameOf } = useColleagues();
  const outbox = useOutboxActions();
  const dialogs = useDialogs();
  const reopen = useReopen(labour);
  const { title, details } = describeDenied(denied, labour.case, locale, nameOf);
  const needsReopening = reason === 'case_closed' && labour.outcome !== undefined;
  // Sending her closing again replaces this one, which may be a colleague's that she never saw.
  const replaced =
    write.entity === 'outcome' ? (labour.outcome ?? labour.reopenedOutcome) : undefined;

  const sendAgain = useGuardedAction(() => outbox.sendAgain(denied, labour));
  const dismiss = useAction(async () => {
    const question = {
      title: words.sync.dismiss,
      subtitle: title,
      message: words.sync.dismissMessage,
      yes: words.sync.dismiss,
    };
    if (await dialogs.confirm(question)) {
      await outbox.dismiss(denied);
    }
  });

  return (
    <Card title={describeCase(labour.case, words)}>
      <View style={layout.row}>
        <SyncMark state="denied" />
      </View>
      <View>
        <Text variant="value">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="label">
            {detail}
          </Text>
        ))}
        {reason && <Text variant="small">{describeCode(words.denials, reason, words)}</Text>}
        {needsReopening && !reopen && (
          <Text variant="small">{words.denials.too_late_to_reopen}</Text>
        )}
        <Text variant="small" color="textSecondary">
          {format.dateTime(write.editedAt)}
        </Text>
      </View>
      {replaced && (
        <View>
          <Text variant="small" color="textSecondary">
            {words.decide.inRecord}
          </Text>
          <Text variant="label">{describeCopy('outcome', replaced, labour.case, locale)}</Text>
        </View>
      )}
      {needsReopening && reopen && (
        <Button size="sm" variant="soft" label={words.reopen.title} onPress={reopen} />
      )}
      {outbox.canSendAgain(denied, labour) && (
        <Button size="sm" variant="soft" label={words.decide.sendAgain} onPress={sendAgain.run} />
      )}
      <Button size="sm" variant="neutral" label={words.sync.dismiss} onPress={dismiss.run} />
    </Card>
  );
}
