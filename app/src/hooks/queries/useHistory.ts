import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { HISTORY_PAGE_SIZE, readHistory, type HistoryFilter } from '@db/readHistory';

export function useHistory(filter: HistoryFilter) {
  const { db } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.history(filter),
    queryFn: ({ pageParam }) => readHistory(db, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < HISTORY_PAGE_SIZE ? undefined : pages.length),
    select: ({ pages }) => pages.flat(),
    // Its tab stays mounted, and a save at the bedside must not wait for it to be read again.
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // Every letter typed is a new query, and none is worth keeping.
    gcTime: 0,
  });
}
