import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useWard } from '@context/WardContext';
import { countUndecided } from '@db/outbox';

export function useUndecidedCount(): number {
  const { db } = useWard();
  return useQuery({ queryKey: queryKeys.undecided, queryFn: () => countUndecided(db) }).data ?? 0;
}
