import { entriesOf, isReadingOrDrug } from '@lahira/domain';
import { useState } from 'react';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import type { InputValues } from '@observations/inputs';
import { inputValuesOf } from './entryDraft';
import { EntrySheet } from './sheet/EntrySheet';
import { stepOfEntry, type EditableEntry, type Step } from './steps';
import { useRecordEntry } from './useRecordEntry';

interface Props {
  labour: LocalLabour;
  entry: EditableEntry;
  close(): void;
}

/** The entry's time may have been corrected since she opened it. */
function storedTimeOf(entry: EditableEntry, labour: LocalLabour): number {
  const entries = entriesOf(labour).filter(isReadingOrDrug);
  const stored = entries.find(({ record }) => record.id === entry.record.id) ?? entry;
  return Date.parse(
    stored.entity === 'observation' ? stored.record.takenAt : stored.record.givenAt,
  );
}

export function EditSheet({ labour, entry, close }: Props) {
  const { words, format } = useLocale();
  const { sync } = useSession();
  const { offerUndo } = useSave(labour.case.id);
  const record = useRecordEntry(labour, entry);
  const [chosen, setChosen] = useState<{ time?: number }>();
  const time = chosen ? chosen.time : storedTimeOf(entry, labour);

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
      onChooseTime={(picked) => setChosen({ time: picked })}
      onSave={save}
      onClose={close}
    />
  );
}
