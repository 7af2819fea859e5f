import { notifyManager, QueryClient } from '@tanstack/react-query';

// By default screens hear of new data a timer later, and would draw a frame without her reading.
notifyManager.setScheduler(queueMicrotask);

/** Every failed mutation is reported, unless it has an `onError` of its own. */
export function createQueryClient(report: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Most queries read SQLite, which needs no network and is stale only when we say so.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0, onError: report },
    },
  });
}
