import type { Entry } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Badge } from '@components/ui/Badge';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { DetailRow } from '@components/ui/DetailRow';
import type { LabourProps } from '@components/WithLabour';
import { syncStatesOf } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSave } from '@hooks/queries/useSave';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { describeLateEntry } from '@text/describeLateEntry';
import { describeEntry } from '@text/describeRecord';
import { layout } from '@theme/layout';
import { useDeleteEntry } from '../entry/useDeleteEntry';
import { useOpenEntry } from '../entry/useOpenEntry';

interface Props extends LabourProps {
  entry: Entry;
  close(): void;
}

export function EntryCard({ labour, entry, close }: Props) {
  const locale = useLocale();
  const { words, format } = locale;
  const { navigate } = useNavigation();
  const { me, nameOf } = useColleagues();
  const caseId = labour.case.id;
  const { offerUndo } = useSave(caseId);
  const openEntry = useOpenEntry(caseId);
  const deleteEntry = useDeleteEntry(labour);

  const { id, recordedBy, updatedBy, late } = entry.record;
  const description = describeEntry(entry, labour, locale);
  const syncState = syncStatesOf(labour).get(id);
  const needsDecision = syncState === 'conflict' || syncState === 'denied';
  const mayChange =
    !labour.outcome && !needsDecision && (entry.entity !== 'note' || recordedBy === me.id);

  function edit(): void {
    close();
    if (entry.entity === 'birth') {
      navigate('Birth', { caseId, fetus: entry.record.fetus });
    } else if (entry.entity !== 'note') {
      openEntry.edit(entry);
    }
  }

  function decide(): void {
    close();
    navigate('SyncStatus');
  }

  const remove = useAction(async () => {
    const saved = await deleteEntry(entry);
    if (saved) {
      close();
      offerUndo(words.entry.deleted(description), saved);
    }
  });

  return (
    <Card title={description}>
      <View>
        <DetailRow label={words.entry.time} value={format.dateTime(entry.at)} />
        <DetailRow label={words.entry.recordedBy} value={nameOf(recordedBy)} />
        {updatedBy !== undefined && (
          <DetailRow label={words.entry.changedBy} value={nameOf(updatedBy)} />
        )}
      </View>
      <View style={layout.wrap}>
        <SyncMark state={syncState} />
        {late && <Badge label={describeLateEntry(entry, words)} />}
      </View>
      {needsDecision && <Button variant="info" label={words.sync.title} onPress={decide} />}
      {mayChange && (
        <View style={layout.columns}>
          <Button
            grow
            variant="neutral"
            icon="delete"
            label={words.common.delete}
            onPress={remove.run}
          />
          {entry.entity !== 'note' && (
            <Button grow variant="soft" icon="edit" label={words.common.edit} onPress={edit} />
          )}
        </View>
      )}
    </Card>
  );
}
