import { MINUTE, type Role } from '@lahira/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiClient } from '@api/client';
import { queryKeys } from '@api/queryKeys';
import {
  changeRole,
  dismissJoinNotice,
  fetchMembers,
  removeMember,
  replaceJoinCode,
} from '@api/services/facilityApi';
import { useSession } from '@context/SessionContext';
import { useIsForeground } from '../useIsForeground';

/** Read again whenever sync brings a change, and each minute in case the join code has expired. */
export function useMembers() {
  const { client, facility, syncedChanges } = useSession();
  const query = useQuery({
    queryKey: queryKeys.members,
    queryFn: () => fetchMembers(client),
    gcTime: 0,
    refetchInterval: useIsForeground() ? MINUTE : false,
  });
  const { refetch } = query;
  useEffect(() => facility.subscribe(() => refetch()), [facility, refetch]);
  useEffect(() => syncedChanges.subscribe(() => refetch()), [syncedChanges, refetch]);
  return query;
}

/** Returns a function that asks the server for the join code, and shows it too. */
export function useFetchJoinCode(): () => Promise<string> {
  const { client } = useSession();
  const queryClient = useQueryClient();
  return async () => {
    const reply = await fetchMembers(client);
    queryClient.setQueryData(queryKeys.members, reply);
    return reply.joinCode;
  };
}

export function useMemberChanges() {
  const { client, sync } = useSession();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: (change: (api: ApiClient) => Promise<unknown>) => change(client),
    onSuccess: () =>
      Promise.all([queryClient.invalidateQueries({ queryKey: queryKeys.members }), sync.syncNow()]),
  });
  return {
    isPending,
    dismissJoinNotice: (memberId: string) => mutate((api) => dismissJoinNotice(api, memberId)),
    replaceJoinCode: () => mutate(replaceJoinCode),
    changeRole: (memberId: string, role: Role) => mutate((api) => changeRole(api, memberId, role)),
    remove: (memberId: string) => mutate((api) => removeMember(api, memberId)),
  };
}
