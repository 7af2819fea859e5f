import { groupBy, type HandedOverEntry, type HandOverDecision } from '@lahira/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@api/queryKeys';
import { decideOnHandedOver, fetchHandedOver } from '@api/services/handedOverApi';
import { useSession } from '@context/SessionContext';

/** By case. Read again whenever sync brings a change, such as another coordinator's decision. */
export function useHandedOver() {
  const { client, syncedChanges } = useSession();
  const query = useQuery({
    queryKey: queryKeys.handedOver,
    queryFn: async () => [...groupBy(await fetchHandedOver(client), ({ caseId }) => caseId)],
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => syncedChanges.subscribe(() => refetch()), [syncedChanges, refetch]);
  return query;
}

export function useDecideOnHandedOver() {
  const { client, sync } = useSession();
  const queryClient = useQueryClient();
  return async (decision: HandOverDecision['decision'], entries: HandedOverEntry[]) => {
    const result = await decideOnHandedOver(client, decision, entries);
    sync.syncNow();
    await queryClient.invalidateQueries({ queryKey: queryKeys.handedOver });
    return result;
  };
}
