import type { LocalLabour } from '@db/localLabour';
import { useSave, type Saved } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import type { InputValues } from '@observations/inputs';
import { describeRecord } from '@text/describeRecord';
import { draftOf } from './entryDraft';
import type { EditableEntry, Step } from './steps';
import { useConfirmDoubts } from './questions/useConfirmDoubts';
import { useConfirmTime } from './questions/useConfirmTime';
import { useTimeBeforeBirth } from './questions/useTimeBeforeBirth';

export interface Recorded extends Saved {
  time: number;
  description: string;
}

/** Stores one entry, after any question that it raises. Undefined means that she backed out. */
export function useRecordEntry(labour: LocalLabour, editing?: EditableEntry) {
  const locale = useLocale();
  const { store } = useSave(labour.case.id);
  const timeOf = useTimeBeforeBirth(labour);
  const confirmTime = useConfirmTime(labour);
  const confirmDoubts = useConfirmDoubts(labour, editing?.record.id);

  return async (
    step: Step,
    values: InputValues,
    chosenTime?: number,
  ): Promise<Recorded | undefined> => {
    const time = await timeOf(step, chosenTime);
    const confirmed = time === undefined ? undefined : await confirmTime(time);
    if (!confirmed) {
      return undefined;
    }
    const draft = draftOf(step, values, confirmed.time, editing);
    if (!(await confirmDoubts(draft))) {
      return undefined;
    }
    const saved = await store(draft, ...confirmed.drafts);
    return {
      ...saved,
      time: confirmed.time,
      description: describeRecord(saved.first, locale, labour.case),
    };
  };
}
