import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { lastRestoreMark } from '../restore/restoreMark';
import type { LatestCommit } from './commits';

/** In the order in which they are sent. `notes` are those of the active cases. */
export const BACKLOG_STAGES = ['active', 'notes', 'history'] as const;
export type BacklogStage = (typeof BACKLOG_STAGES)[number];

/** Changes that were too many for one page, and are sent case by case. */
export interface Backlog {
  /** It holds the records whose `seq` is above `after` and at most `until`. */
  after: number;
  until: number;
  stage: BacklogStage;
  /** The last record of this stage that was sent. */
  last?: { caseId: string; seq: number };
}

export interface Cursor {
  /** The phone has every change up to this `seq`, apart from the backlog. */
  since: number;
  /** The facility's newest commit when the cursor was given out. */
  commitId: string;
  backlog?: Backlog;
}

/** For a phone that holds nothing. */
export const START: Cursor = { since: 0, commitId: '' };

const SEQ = '\\d{1,15}';
const UUID = '[\\da-f]{8}(-[\\da-f]{4}){3}-[\\da-f]{12}';
const BACKLOG = `${SEQ}[.]${SEQ}[.](${BACKLOG_STAGES.join('|')})([.]${UUID}[.]${SEQ})?`;
/** `since.commitId`, and then `.after.until.stage` and `.caseId.seq` if it has them. */
const CURSOR_FORMAT = new RegExp(`^${SEQ}[.][\\w-]+([.]${BACKLOG})?$`);
/** Version 1 gave these out during a first sync. */
const VERSION_1_HISTORY_FORMAT = new RegExp(`^${SEQ}[.][\\w-]+[.]${SEQ}$`);

export function isCaughtUp({ since, backlog }: Cursor, latest: LatestCommit): boolean {
  return since === latest.counter && backlog === undefined;
}

export function formatCursor({ since, commitId, backlog }: Cursor): string {
  const parts = [since, commitId];
  if (backlog) {
    parts.push(backlog.after, backlog.until, backlog.stage);
  }
  if (backlog?.last) {
    parts.push(backlog.last.caseId, backlog.last.seq);
  }
  return parts.join('.');
}

function parseCursor(text: string): Cursor {
  const [since, commitId = '', after, until, stage, caseId, seq] = text.split('.');
  if (VERSION_1_HISTORY_FORMAT.test(text)) {
    return {
      since: Number(since),
      commitId,
      backlog: { after: 0, until: Number(since), stage: 'active' },
    };
  }
  if (!CURSOR_FORMAT.test(text)) {
    throw new ApiError('unknown_cursor');
  }
  const cursor: Cursor = { since: Number(since), commitId };
  if (stage) {
    cursor.backlog = {
      after: Number(after),
      until: Number(until),
      stage: stage as BacklogStage,
      last: caseId ? { caseId, seq: Number(seq) } : undefined,
    };
  }
  return cursor;
}

/** Throws if this database never had the cursor's commit, as after a restore from backup. */
export async function readCursor(
  db: Database,
  facilityId: string,
  latest: LatestCommit,
  text: string,
): Promise<Cursor> {
  const cursor = parseCursor(text);
  if (cursor.commitId === latest.commitId) {
    return cursor;
  }
  const commits = db.selectFrom('commits').select('counter').where('facilityId', '=', facilityId);
  if (await commits.where('id', '=', cursor.commitId).executeTakeFirst()) {
    return cursor;
  }
  const oldestKept = await commits.orderBy('counter').limit(1).executeTakeFirstOrThrow();
  // A commit this old was pruned. Once a restore is marked, it may instead have been lost.
  if (cursor.since < oldestKept.counter && (await lastRestoreMark(db)) === undefined) {
    return START;
  }
  throw new ApiError('unknown_cursor');
}
