import { doubtsAbout, isReadingOrDrug, toEntry, type Labour } from '@lahira/domain';
import { useDialogs } from '@components/ui/useDialogs';
import { useSession } from '@context/SessionContext';
import type { Draft } from '@db/saveDrafts';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { describeCase } from '@text/describeCase';
import { describeRecord } from '@text/describeRecord';
import { describeDoubt } from './describeDoubt';
import { checkDraft } from '../entryDraft';

/** Asks about a reading or a drug that looks like a slip. False means do not save it. */
export function useConfirmDoubts(labour: Labour, replacedId?: string) {
  const locale = useLocale();
  const { now } = useServices();
  const { user } = useSession();
  const dialogs = useDialogs();

  return async (draft: Draft): Promise<boolean> => {
    const checked = checkDraft(draft, labour.case.id).entry;
    const entry = checked ? toEntry(checked) : undefined;
    if (!entry || !isReadingOrDrug(entry)) {
      return true;
    }
    const subtitle = describeCase(labour.case, locale.words);
    for (const doubt of doubtsAbout(entry, user.id, labour, now(), replacedId)) {
      const question = describeDoubt(doubt, describeRecord(entry, locale), now(), locale);
      if (!(await dialogs.confirm({ ...question, subtitle }))) {
        return false;
      }
    }
    return true;
  };
}
