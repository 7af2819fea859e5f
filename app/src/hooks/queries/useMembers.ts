import type { Role } from '@lahira/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@api/client';
import { queryKeys } from '@api/queryKeys';
import { changeRole, fetchMembers, removeMember, replaceJoinCode } from '@api/services/facilityApi';
import { useSession } from '@context/SessionContext';

export function useMembers() {
  const { client } = useSession();
  return useQuery({ queryKey: queryKeys.members, queryFn: () => fetchMembers(client), gcTime: 0 });
}

export function useMemberChanges() {
  const { client, sync } = useSession();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (change: (api: ApiClient) => Promise<unknown>) => change(client),
    onSuccess: () =>
      Promise.all([queryClient.invalidateQueries({ queryKey: queryKeys.members }), sync.syncNow()]),
  });
  return {
    replaceJoinCode: () => mutate(replaceJoinCode),
    changeRole: (memberId: string, role: Role) => mutate((api) => changeRole(api, memberId, role)),
    remove: (memberId: string) => mutate((api) => removeMember(api, memberId)),
  };
}
