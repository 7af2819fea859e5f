import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';

export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // A first read that is under way would otherwise be kept, though it may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Resolves once every screen that shows these cases has read them again. */
export async function refreshCases(queryClient: QueryClient, caseIds: string[]): Promise<void> {
  // The report and the audit come over the network, which a save never waits for.
  refreshQueries(queryClient, queryKeys.reports);
  caseIds.forEach((caseId) => queryClient.invalidateQueries({ queryKey: queryKeys.audit(caseId) }));

  const keys = [queryKeys.lists, ...caseIds.map(queryKeys.labour)];
  await Promise.all(keys.map((queryKey) => refreshQueries(queryClient, queryKey)));
}

export async function refreshAfterSync(queryClient: QueryClient, caseIds: string[]): Promise<void> {
  await Promise.all([
    refreshQueries(queryClient, queryKeys.synced),
    refreshCases(queryClient, caseIds),
  ]);
}
