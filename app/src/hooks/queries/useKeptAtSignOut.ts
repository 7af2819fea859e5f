import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { mayHoldOnlyCopy } from '@db/onlyCopy';
import { countWaiting } from '@db/readOutbox';
import { useSyncStatus } from '../useSyncStatus';

/** What signing out would keep. It is read at once, and again after a sync that starts now. */
export function useKeptAtSignOut() {
  const { db, sync } = useSession();
  const failure = useSyncStatus('failure');
  const [hasTriedToSync, setHasTriedToSync] = useState(false);
  const { data, refetch } = useQuery({
    queryKey: queryKeys.keptAtSignOut,
    queryFn: async () => ({
      writes: await countWaiting(db),
      everything: await mayHoldOnlyCopy(db),
    }),
    gcTime: 0,
  });
  useEffect(() => sync.status.subscribe(() => refetch()), [sync, refetch]);
  useEffect(() => {
    sync
      .syncNow()
      .then(() => refetch())
      .then(() => setHasTriedToSync(true));
  }, [sync, refetch]);

  return { kept: data, hasSynced: hasTriedToSync && !failure };
}
