import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { canMoveBack, readMovedEntries, type MovedEntry } from '@db/movedTimes';
import { confirmMovedTimes } from '@session/confirmMovedTimes';
import { refreshCases } from './refreshCases';

export { canMoveBack, type MovedEntry };

/** The entries that a wrong clock stamped, until she confirms their times. */
export function useMovedEntries() {
  const session = useSession();
  const queryClient = useQueryClient();
  const { data: entries = [] } = useQuery({
    queryKey: queryKeys.movedEntries,
    queryFn: () => readMovedEntries(session.db, session.user.id),
  });

  async function confirm(moveBack: MovedEntry[]): Promise<void> {
    await confirmMovedTimes(session, entries, moveBack);
    await refreshCases(queryClient, [...new Set(moveBack.map(({ caseId }) => caseId))]);
    session.sync.syncNow();
  }

  return { entries, confirm };
}
