import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { hasUnknownRecords } from '@db/records';

export function useHasUnknownRecords(): boolean {
  const { db } = useSession();
  const { data = false } = useQuery({
    queryKey: queryKeys.unknownRecords,
    queryFn: () => hasUnknownRecords(db),
  });
  return data;
}
