import { toIso } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import type { Draft } from '@db/saveDrafts';
import { useSave } from '@hooks/queries/useSave';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import { useConfirmDoubts } from '../entry/questions/useConfirmDoubts';
import { useConfirmTime } from '../entry/questions/useConfirmTime';
import { useDuplicates } from '../entry/questions/useDuplicates';
import type { ConfirmOrder } from './useConfirmOrder';

/** One tap records that something has just happened, when her hands are needed elsewhere. */
export function useRecordNow(
  labour: LocalLabour,
  what: string,
  draftAt: (time: string) => Draft,
  confirmOrder: ConfirmOrder = async () => [],
): () => void {
  const { format } = useLocale();
  const { now } = useServices();
  const { guardAgainstDoubleTap } = useOverlays();
  const { save, offerUndo } = useSave(labour.case.id);
  const { dropsAsDuplicate } = useDuplicates(labour);
  const confirmTime = useConfirmTime(labour);
  const confirmDoubts = useConfirmDoubts(labour);

  return useAction(async () => {
    const confirmed = await confirmTime(now());
    if (!confirmed) {
      return;
    }
    const draft = draftAt(toIso(confirmed.time));
    if (!(await confirmDoubts(draft))) {
      return;
    }
    const corrections = await confirmOrder(toIso(confirmed.time));
    if (corrections) {
      const saved = await save(draft, ...confirmed.drafts, ...corrections);
      guardAgainstDoubleTap();
      if (!(await dropsAsDuplicate(saved.first))) {
        offerUndo(`${what} ${format.clock(confirmed.time)}`, saved);
      }
    }
  }).run;
}
