import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { fetchAudit } from '@api/services/recordsApi';
import { useSession } from '@context/SessionContext';

export function useAudit(caseId: string) {
  const { client } = useSession();
  return useQuery({
    queryKey: queryKeys.audit(caseId),
    queryFn: () => fetchAudit(client, caseId),
    gcTime: 0,
  });
}
