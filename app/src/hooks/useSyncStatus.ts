import { useStore } from 'zustand';
import { useSession } from '@context/SessionContext';
import type { SyncStatus } from '@sync/createSyncLoop';

export function useSyncStatus<Name extends keyof SyncStatus>(name: Name): SyncStatus[Name] {
  return useStore(useSession().sync.status, (status) => status[name]);
}
