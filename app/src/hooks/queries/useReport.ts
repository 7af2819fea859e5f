import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { fetchReport } from '@api/services/facilityApi';
import { useWard } from '@context/WardContext';

export function useReport(month: string) {
  const { client } = useWard();
  return useQuery({
    queryKey: queryKeys.report(month),
    queryFn: () => fetchReport(client, month),
    gcTime: 0,
  });
}
