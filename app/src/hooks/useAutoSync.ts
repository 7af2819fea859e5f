import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@context/SessionContext';
import { refreshCases } from './queries/refreshCases';
import { useIsForeground } from './useIsForeground';
import { useLocale } from './useLocale';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';

/** Ties the sync loop to the connection, the app's state, the screens and the failure toast. */
export function useAutoSync(): void {
  const { sync, syncedChanges } = useSession();
  const { connectivity } = useServices();
  const { showToastIfNoneShown } = useOverlays();
  const { words } = useLocale();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();

  useEffect(
    () => syncedChanges.subscribe(({ caseIds }) => refreshCases(queryClient, caseIds)),
    [syncedChanges, queryClient],
  );
  useEffect(() => connectivity.watch(sync.setOnline), [connectivity, sync]);
  useEffect(() => {
    if (isForeground) {
      return sync.keepSyncing();
    }
    // Going to the background: send the readings of a round that was left unfinished.
    sync.syncNow();
  }, [sync, isForeground]);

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
