import { groupBy } from '@lahira/domain';
import { draftsToMoveBack, forgetMovedTimes, type MovedEntry } from '@db/movedTimes';
import type { Session } from './openSession';

/** Ends the notice for the entries that she was shown. Those in `moveBack` get their stamps again. */
export async function confirmMovedTimes(
  { db, save }: Session,
  shown: MovedEntry[],
  moveBack: MovedEntry[],
): Promise<void> {
  for (const [caseId, entries] of groupBy(moveBack, (entry) => entry.caseId)) {
    await save(caseId, entries.flatMap(draftsToMoveBack));
  }
  await forgetMovedTimes(db, shown);
}
