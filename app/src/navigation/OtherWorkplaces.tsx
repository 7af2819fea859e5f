import { useAuth } from '@hooks/useAuth';
import { useKeepSyncing } from '@hooks/useKeepSyncing';
import type { SyncLoop } from '@sync/createSyncLoop';

function KeepSyncing({ sync }: { sync: SyncLoop }) {
  useKeepSyncing(sync);
  return null;
}

/** Sends what members left when they signed out, whoever is signed in now. It draws nothing. */
export function OtherWorkplaces() {
  return useAuth().otherWorkplaces.map(({ facility, sync }) => (
    <KeepSyncing key={facility.getState().id} sync={sync} />
  ));
}
