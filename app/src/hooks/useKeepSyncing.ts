import { useEffect } from 'react';
import type { SyncLoop } from '@sync/createSyncLoop';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Ties a sync loop to the connection and the app's state. */
export function useKeepSyncing(sync: SyncLoop): void {
  const { connectivity } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => connectivity.watch(sync.setOnline), [connectivity, sync]);
  useEffect(() => {
    if (isForeground) {
      return sync.keepSyncing();
    }
    // Going to the background: send the readings of a round that was left unfinished.
    sync.syncNow();
  }, [sync, isForeground]);
}
