import type { SyncedRecord, Write } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import type { WriteState } from './outbox';

export interface QueuedWrite {
  write: Write;
  /** The whole record after the write. In a conflict, after her latest write to that record. */
  copy: SyncedRecord;
  authorId: string;
  state: WriteState;
  /** Why it was denied. */
  reason?: string;
  /** The fields that the server held back, where it applied the rest. */
  heldFields?: string[];
}

interface OutboxRow {
  writeId: string;
  write: string;
  copy: string;
  authorId: string;
  state: WriteState;
  reason: string | null;
  heldFields: string | null;
}

export function writeOf({ write, writeId }: Pick<OutboxRow, 'write' | 'writeId'>): Write {
  return { writeId, ...JSON.parse(write) };
}

const LATEST_COPY = `SELECT later.copy FROM outbox later
  WHERE later.position >= outbox.position AND later.entity = outbox.entity AND later.id = outbox.id
    AND later.state <> 'denied'
  ORDER BY later.position DESC LIMIT 1`;

/** Must run before answered writes are dropped, or a conflict would show values that she has corrected. */
export function keepLatestCopyInConflicts(): Statement {
  return [`UPDATE outbox SET copy = (${LATEST_COPY}) WHERE state = 'conflict'`, []];
}

export async function unsyncedWrites(db: Database, caseId: string): Promise<QueuedWrite[]> {
  const rows = await db.select<OutboxRow>(
    `SELECT writeId, write, authorId, state, reason, heldFields,
       CASE state WHEN 'conflict' THEN (${LATEST_COPY}) ELSE copy END AS copy
     FROM outbox
     WHERE caseId = ? ORDER BY position`,
    [caseId],
  );
  return rows.map((row) => ({
    write: writeOf(row),
    copy: JSON.parse(row.copy),
    authorId: row.authorId,
    state: row.state,
    reason: row.reason ?? undefined,
    heldFields: row.heldFields ? JSON.parse(row.heldFields) : undefined,
  }));
}

/** Writes that are unsent or undecided. Signing out keeps them. */
export async function countWaiting(db: Database): Promise<number> {
  const rows = await db.select(
    "SELECT position FROM outbox WHERE state IN ('pending', 'conflict', 'denied')",
  );
  return rows.length;
}

/** Records in conflict, and denied writes. */
export async function countUndecided(db: Database): Promise<number> {
  const rows = await db.select(
    `SELECT id FROM outbox WHERE state = 'conflict'
     UNION SELECT writeId FROM outbox WHERE state = 'denied'`,
  );
  return rows.length;
}

export async function caseIdsOfWrites(db: Database, writes: Write[]): Promise<string[]> {
  const rows = await db.select<{ caseId: string }>(
    `SELECT DISTINCT caseId FROM outbox WHERE writeId IN (${writes.map(() => '?').join()})`,
    writes.map(({ writeId }) => writeId),
  );
  return rows.map(({ caseId }) => caseId);
}

export async function caseIdsWithWrites(db: Database, state: WriteState): Promise<string[]> {
  const rows = await db.select<{ caseId: string }>(
    'SELECT DISTINCT caseId FROM outbox WHERE state = ?',
    [state],
  );
  return rows.map(({ caseId }) => caseId);
}
