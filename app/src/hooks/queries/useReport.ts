import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { fetchReport } from '@api/services/facilityApi';
import { useSession } from '@context/SessionContext';

export function useReport(month: string) {
  const { client } = useSession();
  return useQuery({
    queryKey: queryKeys.report(month),
    queryFn: () => fetchReport(client, month),
    gcTime: 0,
  });
}
