import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { countUndecided } from '@db/readOutbox';

export function useUndecidedCount(): number {
  const { db } = useSession();
  return useQuery({ queryKey: queryKeys.undecided, queryFn: () => countUndecided(db) }).data ?? 0;
}
