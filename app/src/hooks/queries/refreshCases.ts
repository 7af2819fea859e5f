import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';

/** Resolves once every screen that shows these cases has read them again. */
export async function refreshCases(queryClient: QueryClient, caseIds: string[]): Promise<void> {
  async function refresh(queryKey: QueryKey): Promise<void> {
    // A first read that is under way would otherwise be kept, though it may predate the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  // The report and the audit come over the network, which a save never waits for.
  refresh(queryKeys.reports);
  caseIds.forEach((caseId) => queryClient.invalidateQueries({ queryKey: queryKeys.audit(caseId) }));

  await Promise.all([queryKeys.lists, ...caseIds.map(queryKeys.labour)].map(refresh));
}
