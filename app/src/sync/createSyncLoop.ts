import { MINUTE } from '@lahira/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { errorCodeOf, type AppErrorCode } from '@errors/AppError';
import { createQueue } from '@utils/createQueue';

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
  /** Syncs now and then on a timer, backing off while it fails. Returns a function that pauses it. */
  keepSyncing(): () => void;
  /** Prevents further syncs, and resolves when the one under way has ended. */
  stop(): Promise<void>;
}

const IDLE_INTERVAL = 15_000;
const FIRST_RETRY_DELAY = 5_000;
const MAX_RETRY_DELAY = 5 * MINUTE;

export function createSyncLoop(
  sync: () => Promise<{ serverTime: string }>,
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
      const backoff = Math.min(FIRST_RETRY_DELAY * 2 ** (failuresInARow - 1), MAX_RETRY_DELAY);
      timer = setTimeout(syncNow, failuresInARow > 0 ? backoff : IDLE_INTERVAL);
    }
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
      const hasReconnected = isOnline && !status.getState().isOnline;
      status.setState({ isOnline });
      if (hasReconnected) {
        syncNow();
      }
    },
    keepSyncing() {
      isRepeating = true;
      syncNow();
      return () => {
        isRepeating = false;
        clearTimeout(timer);
      };
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      return latestSync;
    },
  };
}
