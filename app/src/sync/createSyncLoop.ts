import { MINUTE } from '@lahira/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { errorCodeOf, type AppErrorCode } from '@errors/AppError';
import { createQueue } from '@utils/createQueue';
import type { Watcher } from './createWatcher';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** By the server's clock. */
  syncedAt?: number;
  /** Why the last try failed, if it did. */
  failure?: AppErrorCode;
}

export interface SyncLoop {
  status: StoreApi<SyncStatus>;
  /** Resolves after a sync that began no earlier than the call. A failure goes into `status`. */
  syncNow(): Promise<void>;
  setOnline(isOnline: boolean): void;
  /** Syncs now and at each change, backing off while it fails. Returns a function that pauses it. */
  keepSyncing(): () => void;
  /** Prevents further syncs, and resolves when the one under way has ended. */
  stop(): Promise<void>;
}

const FIRST_RETRY_DELAY = 5_000;
const MAX_RETRY_DELAY = 5 * MINUTE;

export function createSyncLoop(
  sync: () => Promise<{ serverTime: string }>,
  watcher: Watcher,
  onError: (error: unknown) => void,
  syncedAt?: number,
): SyncLoop {
  const status = createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    syncedAt,
  }));
  const enqueue = createQueue();
  let latestSync = Promise.resolve();
  let isSyncQueued = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failuresInARow = 0;
  let isRepeating = false;
  let isStopped = false;
  // Not `status.isOnline`, which a sync sets even if it ends just after the signal was lost.
  let wasConnected = true;

  async function run(): Promise<void> {
    isSyncQueued = false;
    clearTimeout(timer);
    if (isStopped) {
      return;
    }
    status.setState({ isSyncing: true });
    try {
      const serverTime = Date.parse((await sync()).serverTime);
      failuresInARow = 0;
      status.setState({
        isSyncing: false,
        isOnline: true,
        failure: undefined,
        syncedAt: serverTime,
      });
    } catch (error) {
      onError(error);
      failuresInARow += 1;
      status.setState({ isSyncing: false, failure: isStopped ? undefined : errorCodeOf(error) });
    }
    if (isRepeating && !isStopped) {
      planNextSync();
    }
  }

  function planNextSync(): void {
    if (failuresInARow > 0) {
      watcher.stop();
      const backoff = Math.min(FIRST_RETRY_DELAY * 2 ** (failuresInARow - 1), MAX_RETRY_DELAY);
      timer = setTimeout(syncNow, backoff);
    } else {
      watcher.start({
        syncNow,
        syncEnded: () => latestSync,
        onUpToDate: (serverTime) => status.setState({ syncedAt: serverTime }),
        onError,
      });
    }
  }

  function pause(): void {
    isRepeating = false;
    clearTimeout(timer);
    watcher.stop();
  }

  function syncNow(): Promise<void> {
    if (!isSyncQueued) {
      isSyncQueued = true;
      latestSync = enqueue(run);
    }
    return latestSync;
  }

  return {
    status,
    syncNow,
    setOnline(isOnline) {
      const hasReconnected = isOnline && !wasConnected;
      wasConnected = isOnline;
      status.setState({ isOnline });
      if (hasReconnected) {
        // A request that began on the old network would never be answered.
        watcher.stop();
        syncNow();
      }
    },
    keepSyncing() {
      isRepeating = true;
      syncNow();
      return pause;
    },
    stop() {
      isStopped = true;
      pause();
      return latestSync;
    },
  };
}
