import type { Case } from '@lahira/domain';
import { View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import type { OwnWrite } from '@db/outbox';
import { useOutboxActions } from '@hooks/queries/useOutboxActions';
import { useAction } from '@hooks/useAction';
import { useAsk } from '@hooks/useAsk';
import { useLocale } from '@hooks/useLocale';
import { describeWoman } from '@i18n/describeWoman';
import { layout } from '@theme/layout';
import { describeCopy } from './describeCopy';

export function RefusalCard({
  patient,
  refusal: { write, copy, reason },
}: {
  patient: Case;
  refusal: OwnWrite;
}) {
  const locale = useLocale();
  const { words, format } = locale;
  const outbox = useOutboxActions();
  const ask = useAsk();
  const description = describeCopy(write.entity, copy, locale);

  const dismiss = useAction(async () => {
    if (
      await ask.toConfirm({
        title: words.sync.dismiss,
        subtitle: description,
        message: words.sync.dismissMessage,
        yes: words.sync.dismiss,
      })
    ) {
      await outbox.dismiss(patient.id, write.writeId);
    }
  });

  return (
    <Card title={describeWoman(patient, words)}>
      <View style={layout.row}>
        <SyncMark state="denied" />
      </View>
      <View>
        <Text variant="value">{description}</Text>
        {reason && <Text variant="small">{words.denials[reason]}</Text>}
        <Text variant="small" color="textSoft">
          {format.dateTime(write.editedAt)}
        </Text>
      </View>
      <Button isSmall tone="neutral" label={words.sync.dismiss} onPress={dismiss.run} />
    </Card>
  );
}
