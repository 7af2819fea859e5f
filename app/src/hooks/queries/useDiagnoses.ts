import { searchDiagnoses, type Diagnosis } from '@lahira/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '@api/queryKeys';
import { fetchDiagnoses } from '@api/services/diagnosesApi';
import { useSession } from '@context/SessionContext';

/** The phone's own list answers at once. The server's, which may be newer, replaces it if it can. */
export function useDiagnoses(query: string): Diagnosis[] {
  const { client } = useSession();
  const onPhone = useMemo(() => searchDiagnoses(query), [query]);
  const { data } = useQuery({
    queryKey: queryKeys.diagnoses(query),
    queryFn: ({ signal }) => fetchDiagnoses(client, query, signal),
    enabled: query.trim() !== '',
    gcTime: 0,
  });
  return data ?? onPhone;
}
