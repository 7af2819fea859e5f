import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { readRecordedDoses } from '@db/recordedDoses';

/** Read afresh each time that the drug sheet opens, so that no save has to wait for it. */
export function useRecordedDoses() {
  const { db } = useSession();
  return useQuery({
    queryKey: queryKeys.recordedDoses,
    queryFn: () => readRecordedDoses(db),
    gcTime: 0,
  });
}
