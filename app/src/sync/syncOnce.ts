import { toIso, type Facility, type PullReply } from '@lahira/domain';
import type { ApiClient } from '@api/client';
import { pullChanges, pushWrites } from '@api/services/recordsApi';
import { markFullPullStarted, needsFullPull } from '@db/identity';
import { hasWritesToSend, nextPush } from '@db/nextPush';
import { requeueSentWrites, storeResults } from '@db/outbox';
import { caseIdsOfWrites } from '@db/readOutbox';
import { storePage } from '@db/storePage';
import { errorCodeOf } from '@errors/AppError';
import type { Database } from '@services/database';
import type { ByteBudget } from './createByteBudget';
import type { CursorStore } from './cursorStore';

export interface SyncParts {
  db: Database;
  client: ApiClient;
  cursorStore: CursorStore;
  budget: ByteBudget;
  now(): number;
  /** Tells the screens that these cases, or the members, have changed. */
  announce(caseIds: string[]): void;
  announceFacility(facility: Facility): void;
}

/** The writes take up to half of the call's bytes, and the page that comes back the rest. */
async function push(
  { db, client, budget, now, announce }: SyncParts,
  cursor?: string,
): Promise<PullReply | undefined> {
  const half = budget.bytes() / 2;
  const { writes, bytes } = await nextPush(db, half);
  const maxBytes = budget.bytes() - Math.min(bytes, half);
  const { results, changes } = await budget
    .measure(() => pushWrites(client, { sentAt: toIso(now()), cursor, maxBytes, writes }))
    .catch((error: unknown) => {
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

function pull({ client, budget }: SyncParts, since?: string): Promise<PullReply> {
  return budget.measure(() => pullChanges(client, { since, maxBytes: budget.bytes() }));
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
  let hasWrites = await hasWritesToSend(parts.db);
  while (hasWrites || !page || page.hasMore) {
    const { cursor } = await parts.cursorStore.read();
    page = await (hasWrites ? push(parts, cursor) : pull(parts, cursor));
    if (page) {
      await savePage(parts, page);
    }
    hasWrites = await hasWritesToSend(parts.db);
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
