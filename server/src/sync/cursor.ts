import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import type { Head } from './counter';

export interface Cursor {
  /** The phone has every change up to this number. */
  since: number;
  /** The facility's newest commit when the cursor was given out. */
  commitId: string;
  /** During a first sync: cases closed before this number are still to come. */
  historyBefore?: number;
}

export function isCaughtUp({ since, historyBefore }: Cursor, head: Head): boolean {
  return since === head.counter && historyBefore === undefined;
}

export function writeCursor({ since, commitId, historyBefore }: Cursor): string {
  return historyBefore ? `${since}.${commitId}.${historyBefore}` : `${since}.${commitId}`;
}

function findCommit(db: Database, facilityId: string, id: string) {
  return db
    .selectFrom('commits')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Refuses a cursor from a commit that this database never saw, as after a restore. */
export async function readCursor(
  db: Database,
  facilityId: string,
  head: Head,
  text: string,
): Promise<Cursor> {
  const [, since, commitId, historyBefore] =
    /^(\d{1,15})\.([\w-]+)(?:\.(\d{1,15}))?$/.exec(text) ?? [];
  if (!commitId || (commitId !== head.commitId && !(await findCommit(db, facilityId, commitId)))) {
    throw new ApiError('unknown_cursor');
  }
  return {
    since: Number(since),
    commitId,
    historyBefore: historyBefore ? Number(historyBefore) : undefined,
  };
}
