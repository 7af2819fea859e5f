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
  const { sync, arrivals } = useSession();
  const { connectivity } = useServices();
  const { showToastIfFree } = useOverlays();
  const { words } = useLocale();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();

  useEffect(
    () => arrivals.subscribe(({ caseIds }) => refreshCases(queryClient, caseIds)),
    [arrivals, queryClient],
  );
  useEffect(() => connectivity.watch(sync.setOnline), [connectivity, sync]);
  useEffect(() => {
    if (isForeground) {
      return sync.keepSyncing();
    }
    // She may have put the phone away in the middle of a round.
    sync.syncNow();
  }, [sync, isForeground]);

  // Once for a run of failures, and not when the banner already says that there is no connection.
  useEffect(
    () =>
      sync.status.subscribe(({ failure, isOnline }, before) => {
        if (failure && failure !== 'member_removed' && !before.failure && isOnline) {
          showToastIfFree(words.sync.failed);
        }
      }),
    [sync, showToastIfFree, words],
  );
}
