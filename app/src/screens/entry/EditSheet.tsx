import { useState } from 'react';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import type { InputValues } from '@observations/inputs';
import { inputValuesOf } from './entryDraft';
import { EntrySheet } from './EntrySheet';
import { stepOfEntry, type EditableEntry, type Step } from './steps';
import { useRecordEntry } from './useRecordEntry';

interface Props {
  labour: LocalLabour;
  entry: EditableEntry;
  close(): void;
}

export function EditSheet({ labour, entry, close }: Props) {
  const { words, format } = useLocale();
  const { sync } = useSession();
  const { offerUndo } = useSave(labour.case.id);
  const record = useRecordEntry(labour, entry);
  const takenAt = entry.entity === 'observation' ? entry.record.takenAt : entry.record.givenAt;
  const [time, setTime] = useState<number | undefined>(Date.parse(takenAt));

  async function save(step: Step, values: InputValues): Promise<void> {
    const recorded = await record(step, values, time);
    if (recorded) {
      close();
      offerUndo(words.entry.saved(recorded.description), recorded);
      sync.syncNow();
    }
  }

  return (
    <EntrySheet
      labour={labour}
      step={stepOfEntry(entry)}
      correcting={inputValuesOf(entry, format)}
      progress={words.common.edit}
      time={time}
      onChooseTime={setTime}
      onSave={save}
      onClose={close}
    />
  );
}
