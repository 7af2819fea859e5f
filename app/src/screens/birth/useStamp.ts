import { timeOfEntryMadeNow, toIso } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import type { Draft } from '@db/saveDrafts';
import { useSave } from '@hooks/queries/useSave';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import { useSettleTime } from '../entry/useSettleTime';

/** One tap records that something has just happened, when her hands are needed elsewhere. */
export function useStamp(
  labour: LocalLabour,
  what: string,
  draftAt: (time: string) => Draft,
): () => void {
  const { format } = useLocale();
  const { now } = useServices();
  const { guardAgainstDoubleTap } = useOverlays();
  const { save, offerUndo } = useSave(labour.case.id);
  const settleTime = useSettleTime(labour);

  return useAction(async () => {
    const settled = await settleTime(
      timeOfEntryMadeNow(now(), Date.parse(labour.case.admittedAt), []),
    );
    if (settled) {
      const saved = await save(draftAt(toIso(settled.time)), ...settled.drafts);
      guardAgainstDoubleTap();
      offerUndo(`${what} ${format.clock(settled.time)}`, saved);
    }
  }).run;
}
