import { useState } from 'react';
import { useWard } from '@context/WardContext';
import type { LocalLabour } from '@db/localLabour';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { EntrySheet } from './EntrySheet';
import type { Typed } from './inputs';
import { typedOf } from './readEntry';
import { stepOfEntry, type EditableEntry } from './steps';
import { useRecordEntry } from './useRecordEntry';

interface Props {
  labour: LocalLabour;
  entry: EditableEntry;
  close(): void;
}

export function EditSheet({ labour, entry, close }: Props) {
  const { words, format } = useLocale();
  const { sync } = useWard();
  const { offerUndo } = useSave(labour.case.id);
  const record = useRecordEntry(labour, entry);
  const takenAt = entry.entity === 'observation' ? entry.record.takenAt : entry.record.givenAt;
  const [time, setTime] = useState<number | undefined>(Date.parse(takenAt));
  const step = stepOfEntry(entry);

  async function save(typed: Typed): Promise<void> {
    const recorded = await record(step, typed, time);
    if (recorded) {
      close();
      offerUndo(words.entry.saved(recorded.description), recorded);
      sync.syncNow();
    }
  }

  return (
    <EntrySheet
      labour={labour}
      step={step}
      correcting={typedOf(entry, format)}
      progress={words.common.edit}
      time={time}
      onChooseTime={setTime}
      onSave={save}
      onClose={close}
    />
  );
}
