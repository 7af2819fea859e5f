import { toIso, type Facility, type PullReply, type Write } from '@lahira/domain';
import type { ApiClient } from '@api/client';
import { pullChanges, pushWrites } from '@api/services/recordsApi';
import { markFullPullStarted, needsFullPull } from '@db/identity';
import { requeueSentWrites, storeResults } from '@db/outbox';
import { caseIdsOfWrites, writesToSend } from '@db/readOutbox';
import { storePage } from '@db/storePage';
import { errorCodeOf } from '@errors/AppError';
import type { Database } from '@services/database';
import type { CursorStore } from './cursorStore';

export interface SyncParts {
  db: Database;
  client: ApiClient;
  cursorStore: CursorStore;
  now(): number;
  /** Tells the screens that these cases, or the members, have changed. */
  announce(caseIds: string[]): void;
  announceFacility(facility: Facility): void;
}

/** About 30 kB, which a weak signal carries within the time-out. */
const WRITES_PER_PUSH = 100;

async function push(
  { db, client, now, announce }: SyncParts,
  writes: Write[],
  cursor?: string,
): Promise<PullReply | undefined> {
  const { results, changes } = await pushWrites(client, {
    sentAt: toIso(now()),
    cursor,
    writes,
  }).catch((error: unknown) => {
    if (errorCodeOf(error) !== 'member_removed') {
      throw error;
    }
    // The server has logged these. Push the rest too: the next pull fails, which wipes the phone.
    const handedOver = writes.map(
      ({ writeId }) => ({ writeId, status: 'denied', reason: 'member_removed' }) as const,
    );
    return { results: handedOver, changes: undefined };
  });
  await storeResults(db, results);
  announce(await caseIdsOfWrites(db, writes));
  return changes;
}

async function savePage(
  { db, cursorStore, announce, announceFacility }: SyncParts,
  page: PullReply,
): Promise<void> {
  const caseIds = await storePage(db, page);
  if (caseIds.length > 0 || page.members) {
    announce(caseIds);
  }
  if (page.facility) {
    announceFacility(page.facility);
  }
  await cursorStore.save({ cursor: page.cursor, syncedAt: Date.parse(page.serverTime) });
}

/** Her writes always go first, also between the pages of a long pull. */
async function pushAndPull(parts: SyncParts): Promise<PullReply> {
  let page: PullReply | undefined;
  let writes = await writesToSend(parts.db, WRITES_PER_PUSH);
  while (writes.length > 0 || !page || page.hasMore) {
    const { cursor } = await parts.cursorStore.read();
    page = await (writes.length > 0
      ? push(parts, writes, cursor)
      : pullChanges(parts.client, cursor));
    if (page) {
      await savePage(parts, page);
    }
    writes = await writesToSend(parts.db, WRITES_PER_PUSH);
  }
  return page;
}

async function pushAndPullOrRestart(parts: SyncParts): Promise<PullReply> {
  try {
    return await pushAndPull(parts);
  } catch (error) {
    if (errorCodeOf(error) !== 'unknown_cursor') {
      throw error;
    }
    // The server was restored from a dump, and has lost what came after it.
    await requeueSentWrites(parts.db);
    await parts.cursorStore.clear();
    return pushAndPull(parts);
  }
}

/** Pushes until the outbox is empty and pulls until nothing is left. Gives the last page. */
export async function syncOnce(parts: SyncParts): Promise<PullReply> {
  // The old cursor is used before a full pull too, because only it can reveal a restore.
  const page = await pushAndPullOrRestart(parts);
  if (!(await needsFullPull(parts.db))) {
    return page;
  }
  await parts.cursorStore.clear();
  await markFullPullStarted(parts.db);
  return pushAndPull(parts);
}
