import { groupBy, type EntriesDecision, type FormerMemberEntry } from '@lahira/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@api/queryKeys';
import {
  decideOnFormerMemberEntries,
  fetchFormerMemberEntries,
} from '@api/services/formerMemberApi';
import { useSession } from '@context/SessionContext';

/** By case. Read again whenever sync brings a change, such as another coordinator's decision. */
export function useFormerMemberEntries() {
  const { client, syncedChanges } = useSession();
  const query = useQuery({
    queryKey: queryKeys.formerMemberEntries,
    queryFn: async () => [
      ...groupBy(await fetchFormerMemberEntries(client), ({ caseId }) => caseId),
    ],
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => syncedChanges.subscribe(() => refetch()), [syncedChanges, refetch]);
  return query;
}

export function useDecideOnFormerMemberEntries() {
  const { client, sync } = useSession();
  const queryClient = useQueryClient();
  return async (decision: EntriesDecision['decision'], entries: FormerMemberEntry[]) => {
    const result = await decideOnFormerMemberEntries(client, decision, entries);
    sync.syncNow();
    await queryClient.invalidateQueries({ queryKey: queryKeys.formerMemberEntries });
    return result;
  };
}
