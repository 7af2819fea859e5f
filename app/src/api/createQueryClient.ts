import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import type { ErrorLog, ErrorSource } from '@errors/createErrorLog';

// The default scheduler waits for a timer, so a screen would draw one frame with the old data.
notifyManager.setScheduler(queueMicrotask);

/** A failed query is only logged, because its screen shows the failure. */
export function createQueryClient(
  errorLog: ErrorLog,
  showError: (error: Error, source: ErrorSource) => void,
): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // The rest of a key can hold a name that was searched for.
      onError: (error, { queryKey }) => errorLog.record(`query ${queryKey[0]}`, error),
    }),
    defaultOptions: {
      // Most queries read SQLite, which needs no network and is stale only when we say so.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: {
        networkMode: 'always',
        gcTime: 0,
        onError: (error) => showError(error, 'mutation'),
      },
    },
  });
}
