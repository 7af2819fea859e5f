import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import type { LatestCommit } from './commits';

export interface Cursor {
  /** The phone has every change up to this `seq`. */
  since: number;
  /** The facility's newest commit when the cursor was given out. */
  commitId: string;
  /** During a first sync: cases closed before this `seq` are still to come. */
  historyBefore?: number;
}

/** `since.commitId`, or `since.commitId.historyBefore`. */
const CURSOR_FORMAT = /^\d{1,15}\.[\w-]+(\.\d{1,15})?$/;

export function isCaughtUp({ since, historyBefore }: Cursor, latest: LatestCommit): boolean {
  return since === latest.counter && historyBefore === undefined;
}

export function formatCursor({ since, commitId, historyBefore }: Cursor): string {
  return historyBefore ? `${since}.${commitId}.${historyBefore}` : `${since}.${commitId}`;
}

function parseCursor(text: string): Cursor | undefined {
  if (!CURSOR_FORMAT.test(text)) {
    return undefined;
  }
  const [since, commitId = '', historyBefore] = text.split('.');
  return {
    since: Number(since),
    commitId,
    historyBefore: historyBefore === undefined ? undefined : Number(historyBefore),
  };
}

async function commitExists(db: Database, facilityId: string, id: string): Promise<boolean> {
  const commit = await db
    .selectFrom('commits')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('id', '=', id)
    .executeTakeFirst();
  return commit !== undefined;
}

/** Throws if this database never had the cursor's commit, as after a restore from backup. */
export async function readCursor(
  db: Database,
  facilityId: string,
  latest: LatestCommit,
  text: string,
): Promise<Cursor> {
  const cursor = parseCursor(text);
  if (!cursor) {
    throw new ApiError('unknown_cursor');
  }
  const { commitId } = cursor;
  const isKnown = commitId === latest.commitId || (await commitExists(db, facilityId, commitId));
  if (!isKnown) {
    throw new ApiError('unknown_cursor');
  }
  return cursor;
}
