import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { fetchAudit } from '@api/services/recordsApi';
import { useWard } from '@context/WardContext';

export function useAudit(caseId: string) {
  const { client } = useWard();
  return useQuery({
    queryKey: queryKeys.audit(caseId),
    queryFn: () => fetchAudit(client, caseId),
    gcTime: 0,
  });
}
