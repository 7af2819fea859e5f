import type { Facility, PullReply } from '@lahira/domain';
import { pullChanges } from '@api/services/recordsApi';
import { markFullPullStarted, needsFullPull } from '@db/identity';
import { hasWritesToSend } from '@db/nextPush';
import { storePage } from '@db/storePage';
import { errorCodeOf } from '@errors/AppError';
import type { CursorStore } from './cursorStore';
import { prepareToPutBack } from './prepareToPutBack';
import { pushNext, type PushParts } from './pushNext';
import { putBackNext, putBackOpenCases } from './putBackNext';

export interface SyncParts extends PushParts {
  cursorStore: CursorStore;
  announceFacility(facility: Facility): void;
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

/** Her writes go before a pull, also between the pages of a long one. */
async function pushAndPull(parts: SyncParts): Promise<PullReply> {
  await putBackOpenCases(parts);
  let page: PullReply | undefined;
  let hasWrites = await hasWritesToSend(parts.db);
  while (hasWrites || !page || page.hasMore) {
    const { cursor } = await parts.cursorStore.read();
    page = await (hasWrites ? pushNext(parts, cursor) : pull(parts, cursor));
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
    await prepareToPutBack(parts.db, parts.cursorStore);
    // The first page brings the active cases, and what it brings unchanged need not be offered.
    await savePage(parts, await pull(parts));
    return pushAndPull(parts);
  }
}

/** Pushes, pulls and puts back until nothing is left. Gives the last page. */
export async function syncOnce(parts: SyncParts): Promise<PullReply> {
  // The old cursor is used before a full pull too, because only it can reveal a restore.
  let page = await pushAndPullOrRestart(parts);
  if (await needsFullPull(parts.db)) {
    await parts.cursorStore.clear();
    await markFullPullStarted(parts.db);
    page = await pushAndPull(parts);
  }
  while (await putBackNext(parts, 'all')) {
    page = await pushAndPull(parts);
  }
  return page;
}
