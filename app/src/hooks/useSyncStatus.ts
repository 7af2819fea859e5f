import { isAhead } from '@lahira/domain';
import { useStore } from 'zustand';
import { useSession } from '@context/SessionContext';
import type { SyncStatus } from '@sync/createSyncLoop';
import { useNow } from './useNow';
import { useServices } from './useServices';

export function useSyncStatus<Name extends keyof SyncStatus>(name: Name): SyncStatus[Name] {
  return useStore(useSession().sync.status, (status) => status[name]);
}

/** True when the phone's clock is earlier than its last sync. It works offline. */
export function useHasClockGoneBack(): boolean {
  const now = useNow();
  return useStore(useSession().sync.status, ({ syncedAt = 0 }) => isAhead(syncedAt, now));
}

/** The clock that a form checks times against. One that has gone back sets no bound. */
export function useLatestPossibleTime(): () => number {
  const { now } = useServices();
  return useHasClockGoneBack() ? () => Infinity : now;
}
