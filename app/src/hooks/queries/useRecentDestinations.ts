import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { readRecentDestinations } from '@db/recentDestinations';

/** Read afresh each time that a referral opens, so that no save has to wait for it. */
export function useRecentDestinations() {
  const { db } = useSession();
  return useQuery({
    queryKey: queryKeys.recentDestinations,
    queryFn: () => readRecentDestinations(db),
    gcTime: 0,
  });
}
