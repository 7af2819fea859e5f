import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';

/** Resolves once every screen that shows these cases has read them again. */
export async function refreshCases(queryClient: QueryClient, caseIds: string[]): Promise<void> {
  // The audit comes over the network, which a save never waits for.
  caseIds.forEach((caseId) => queryClient.invalidateQueries({ queryKey: queryKeys.audit(caseId) }));

  const keys = [queryKeys.lists, ...caseIds.map(queryKeys.labour)];
  await Promise.all(
    keys.map(async (queryKey) => {
      // A first read that is under way would otherwise be kept, though it may predate the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
