import type { WaitReply } from '@lahira/domain';
import { sleep } from '@utils/sleep';
import { createWaitLength } from './createWaitLength';

interface WatcherParts {
  waitForChange(query: { since: string; seconds: number }, signal: AbortSignal): Promise<WaitReply>;
  readCursor(): Promise<string>;
  hasWritesToSend(): Promise<boolean>;
  now(): number;
}

interface WatchedLoop {
  syncNow(): Promise<void>;
  /** Resolves when the sync under way, if any, has ended. */
  syncEnded(): Promise<void>;
  /** The server had nothing new at this time. */
  onUpToDate(serverTime: number): void;
  onError(error: unknown): void;
}

/** Starts a sync whenever there is something to pull or to push. */
export interface Watcher {
  /** Does nothing if it is watching already. */
  start(loop: WatchedLoop): void;
  stop(): void;
}

export const NO_WATCHER: Watcher = { start() {}, stop() {} };

/** How often the outbox is looked at, and the server asked where it cannot hold a request. */
const POLL_INTERVAL = 15_000;

export function createWatcher({
  waitForChange,
  readCursor,
  hasWritesToSend,
  now,
}: WatcherParts): Watcher {
  const waitLength = createWaitLength(now);
  let watching: AbortController | undefined;

  async function waitOnce(loop: WatchedLoop, signal: AbortSignal): Promise<void> {
    const startedAt = now();
    // The clock can be corrected backwards meanwhile.
    const elapsed = () => Math.max(0, now() - startedAt);
    const restOfInterval = () => sleep(POLL_INTERVAL - elapsed(), signal);
    try {
      const since = await readCursor();
      const reply = await waitForChange({ since, seconds: waitLength.seconds() }, signal);
      // Her own push also ends the wait, and its reply brings the same cursor.
      await loop.syncEnded();
      if (reply.cursor !== (await readCursor())) {
        await loop.syncNow();
      } else if (reply.cursor === since) {
        loop.onUpToDate(Date.parse(reply.serverTime));
        await restOfInterval();
      }
    } catch (error) {
      const lasted = elapsed();
      await restOfInterval();
      if (signal.aborted) {
        return;
      }
      loop.onError(error);
      // An ordinary sync tells whether anything is wrong. If it fails too, the loop stops the watcher.
      await loop.syncNow();
      if (!signal.aborted) {
        waitLength.failedAfter(lasted);
      }
    }
  }

  async function watchServer(loop: WatchedLoop, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await waitOnce(loop, signal);
    }
  }

  /** A round starts a sync only at its end, and she may be called away in the middle. */
  async function watchOutbox(loop: WatchedLoop, signal: AbortSignal): Promise<void> {
    await sleep(POLL_INTERVAL, signal);
    while (!signal.aborted) {
      if (await hasWritesToSend().catch(loop.onError)) {
        await loop.syncNow();
      }
      await sleep(POLL_INTERVAL, signal);
    }
  }

  return {
    start(loop) {
      if (!watching) {
        watching = new AbortController();
        watchServer(loop, watching.signal);
        watchOutbox(loop, watching.signal);
      }
    },
    stop() {
      watching?.abort();
      watching = undefined;
    },
  };
}
