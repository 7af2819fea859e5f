import { compact } from '@lahira/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { mayHoldOnlyCopy } from '@db/onlyCopy';
import { countWaiting } from '@db/readOutbox';
import type { SignIn } from '@session/credentials';
import type { Workplace } from '@session/openWorkplace';
import { workplaceOf } from '@session/withSyncedDetails';
import { useAuth } from '../useAuth';
import { useSyncStatus } from '../useSyncStatus';

async function readKept(workplaces: Pick<Workplace, 'db'>[]) {
  const kept = { writes: 0, everything: false };
  for (const { db } of workplaces) {
    kept.writes += await countWaiting(db);
    kept.everything ||= await mayHoldOnlyCopy(db);
  }
  return kept;
}

/**
 * What signing out here and `elsewhere` would keep. It is read at once, and again after a sync that
 * starts now.
 */
export function useKeptAtSignOut(elsewhere: SignIn[]) {
  const session = useSession();
  const { otherWorkplaces } = useAuth();
  const [workplaces] = useState(() =>
    compact([session, ...elsewhere.map((signIn) => workplaceOf(signIn, otherWorkplaces))]),
  );
  const failure = useSyncStatus('failure');
  const [hasTriedToSync, setHasTriedToSync] = useState(false);
  const { data, refetch } = useQuery({
    queryKey: queryKeys.keptAtSignOut,
    queryFn: () => readKept(workplaces),
    gcTime: 0,
  });

  useEffect(() => session.sync.status.subscribe(() => refetch()), [session.sync, refetch]);
  useEffect(() => {
    Promise.all(workplaces.map(({ sync }) => sync.syncNow()))
      .then(() => refetch())
      .then(() => setHasTriedToSync(true));
  }, [workplaces, refetch]);

  return { kept: data, hasSynced: hasTriedToSync && !failure };
}
