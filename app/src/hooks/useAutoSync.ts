import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@context/SessionContext';
import { refreshAfterSync } from './queries/refreshCases';
import { useKeepSyncing } from './useKeepSyncing';
import { useLocale } from './useLocale';
import { useOverlays } from './useOverlays';

/** Keeps her workplace syncing, and ties it to the screens and the failure toast. */
export function useAutoSync(): void {
  const { sync, syncedChanges, client } = useSession();
  const { showToastIfNoneShown } = useOverlays();
  const { words } = useLocale();
  const queryClient = useQueryClient();

  useEffect(
    () => syncedChanges.subscribe(({ caseIds }) => refreshAfterSync(queryClient, caseIds)),
    [syncedChanges, queryClient],
  );
  useKeepSyncing(sync);

  // After she signs in again, without waiting out the old session's back-off.
  useEffect(() => {
    sync.syncNow();
  }, [sync, client]);

  // Toast only the first of several failures, and not while the offline banner is showing.
  useEffect(
    () =>
      sync.status.subscribe(({ failure, isOnline }, before) => {
        if (failure && failure !== 'member_removed' && !before.failure && isOnline) {
          showToastIfNoneShown(words.sync.failed);
        }
      }),
    [sync, showToastIfNoneShown, words],
  );
}
