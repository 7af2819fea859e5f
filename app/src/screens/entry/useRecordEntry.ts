import { doubtsAbout, isReadingOrDrug, toEntry } from '@lahira/domain';
import { useDialogs } from '@components/ui/useDialogs';
import type { LocalLabour } from '@db/localLabour';
import type { Draft } from '@db/saveDrafts';
import { useSave, type Saved } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import type { InputValues } from '@observations/inputs';
import { describeCase } from '@text/describeCase';
import { describeRecord } from '@text/describeRecord';
import { describeDoubt } from './describeDoubt';
import { checkDraft, draftOf } from './entryDraft';
import type { EditableEntry, Step } from './steps';
import { useConfirmTime } from './useConfirmTime';
import { useTimeBeforeBirth } from './useTimeBeforeBirth';

export interface Recorded extends Saved {
  time: number;
  description: string;
}

/** Stores one entry, after any question that it raises. Undefined means that she backed out. */
export function useRecordEntry(labour: LocalLabour, editing?: EditableEntry) {
  const locale = useLocale();
  const { words } = locale;
  const { now } = useServices();
  const { store } = useSave(labour.case.id);
  const timeOf = useTimeBeforeBirth(labour);
  const confirmTime = useConfirmTime(labour);
  const dialogs = useDialogs();

  async function confirmDoubts(draft: Draft): Promise<boolean> {
    const checked = checkDraft(draft, labour.case.id).entry;
    const entry = checked ? toEntry(checked) : undefined;
    if (!entry || !isReadingOrDrug(entry)) {
      return true;
    }
    for (const doubt of doubtsAbout(entry, labour, now(), editing?.record.id)) {
      const question = describeDoubt(doubt, describeRecord(entry, locale), now(), locale);
      if (!(await dialogs.confirm({ ...question, subtitle: describeCase(labour.case, words) }))) {
        return false;
      }
    }
    return true;
  }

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
    return { ...saved, time: confirmed.time, description: describeRecord(saved.first, locale) };
  };
}
