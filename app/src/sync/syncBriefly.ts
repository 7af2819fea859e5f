import { sleep } from '@utils/sleep';
import type { SyncLoop } from './createSyncLoop';

const LONGEST_WAIT = 3_000;

/** Starts a sync, and waits for it only as long as she would wait for a button. */
export async function syncBriefly(sync: SyncLoop): Promise<void> {
  const waiting = new AbortController();
  await Promise.race([sync.syncNow(), sleep(LONGEST_WAIT, waiting.signal)]);
  waiting.abort();
}
