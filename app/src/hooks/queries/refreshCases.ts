import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';

/** Settles once every screen that shows these cases has read them again. */
export async function refreshCases(queryClient: QueryClient, caseIds: string[]): Promise<void> {
  const keys = [queryKeys.ward, ...caseIds.map(queryKeys.ofCase)];
  await Promise.all(
    keys.map(async (queryKey) => {
      // A first read that is under way would otherwise be kept, though it may predate the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
