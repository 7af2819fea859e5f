import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';

export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // A first read that is under way would otherwise be kept, though it may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Resolves once every screen that shows this case has read it again. */
export function refreshLabour(queryClient: QueryClient, caseId: string): Promise<void> {
  // The audit comes over the network, which a save never waits for.
  queryClient.invalidateQueries({ queryKey: queryKeys.audit(caseId) });
  return refreshQueries(queryClient, queryKeys.labour(caseId));
}

/** What a change to any case can alter. Like the audit, the report is not waited for. */
export function refreshLists(queryClient: QueryClient): Promise<void> {
  refreshQueries(queryClient, queryKeys.reports);
  return refreshQueries(queryClient, queryKeys.lists);
}

export async function refreshCases(queryClient: QueryClient, caseIds: string[]): Promise<void> {
  const labours = caseIds.map((caseId) => refreshLabour(queryClient, caseId));
  await Promise.all([...labours, refreshLists(queryClient)]);
}

export async function refreshAfterSync(queryClient: QueryClient, caseIds: string[]): Promise<void> {
  await Promise.all([
    refreshQueries(queryClient, queryKeys.synced),
    refreshCases(queryClient, caseIds),
  ]);
}
