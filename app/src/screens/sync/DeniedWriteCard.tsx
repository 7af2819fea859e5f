import type { Case } from '@lahira/domain';
import { View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import type { QueuedWrite } from '@db/readOutbox';
import { useOutboxActions } from '@hooks/queries/useOutboxActions';
import { useAction } from '@hooks/useAction';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { describeCase } from '@text/describeCase';
import { describeCode } from '@text/describeCode';
import { layout } from '@theme/layout';
import { describeCopy } from './describeCopy';

export function DeniedWriteCard({
  caseRecord,
  denied: { write, copy, reason },
}: {
  caseRecord: Case;
  denied: QueuedWrite;
}) {
  const locale = useLocale();
  const { words, format } = locale;
  const outbox = useOutboxActions();
  const dialogs = useDialogs();
  const description = describeCopy(write.entity, copy, locale);

  const dismiss = useAction(async () => {
    if (
      await dialogs.confirm({
        title: words.sync.dismiss,
        subtitle: description,
        message: words.sync.dismissMessage,
        yes: words.sync.dismiss,
      })
    ) {
      await outbox.dismiss(caseRecord.id, write.writeId);
    }
  });

  return (
    <Card title={describeCase(caseRecord, words)}>
      <View style={layout.row}>
        <SyncMark state="denied" />
      </View>
      <View>
        <Text variant="value">{description}</Text>
        {reason && <Text variant="small">{describeCode(words.denials, reason, words)}</Text>}
        <Text variant="small" color="textSecondary">
          {format.dateTime(write.editedAt)}
        </Text>
      </View>
      <Button size="sm" variant="neutral" label={words.sync.dismiss} onPress={dismiss.run} />
    </Card>
  );
}
