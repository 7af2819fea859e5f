import {
  caseIdOf,
  type DenialReason,
  type SyncedRecord,
  type Write,
  type WriteResult,
} from '@lahira/domain';
import { v7 as uuid } from 'uuid';
import type { Database, Statement } from '@services/database';

/**
 * A write is `pending` until the server answers. Once taken it is `answered`, and `sent` when a
 * pull has brought its record back. A sent write is kept, to `resend` to a restored server.
 */
type WriteState = 'pending' | 'answered' | 'sent' | 'resend' | 'conflict' | 'denied';

export interface QueuedWrite {
  write: Write;
  /** The whole record as she left it. */
  copy: SyncedRecord;
  state: WriteState;
  reason?: DenialReason;
}

interface OutboxRow {
  writeId: string;
  write: string;
  copy: string;
  state: WriteState;
  reason: DenialReason | null;
}

/** The writes that screens lay over the server's copies. */
export const IS_UNSYNCED = "state IN ('pending', 'answered', 'conflict', 'denied')";

function writeOf({ write, writeId }: Pick<OutboxRow, 'write' | 'writeId'>): Write {
  return { writeId, ...JSON.parse(write) };
}

export function queueWrite(write: Omit<Write, 'writeId'>, copy: SyncedRecord): Statement {
  const ids = [caseIdOf(copy), write.entity, write.id];
  // An edit of a copy that is in conflict joins it, and waits for her choice too.
  const state = `COALESCE(
    (SELECT state FROM outbox WHERE state = 'conflict' AND caseId = ? AND entity = ? AND id = ?),
    'pending')`;
  return [
    `INSERT INTO outbox (writeId, caseId, entity, id, write, copy, state)
     VALUES (?, ?, ?, ?, ?, ?, ${state})`,
    [uuid(), ...ids, JSON.stringify(write), JSON.stringify(copy), ...ids],
  ];
}

export async function unsyncedWrites(db: Database, caseId: string): Promise<QueuedWrite[]> {
  const rows = await db.select<OutboxRow>(
    `SELECT writeId, write, copy, state, reason FROM outbox
     WHERE ${IS_UNSYNCED} AND caseId = ? ORDER BY position`,
    [caseId],
  );
  return rows.map((row) => ({
    write: writeOf(row),
    copy: JSON.parse(row.copy),
    state: row.state,
    reason: row.reason ?? undefined,
  }));
}

export async function writesToSend(db: Database, most: number): Promise<Write[]> {
  const rows = await db.select<OutboxRow>(
    `SELECT writeId, write FROM outbox
     WHERE state IN ('pending', 'resend') ORDER BY position LIMIT ${most}`,
  );
  return rows.map(writeOf);
}

/** Writes that only this phone can still bring into the record. */
export async function countUnsent(db: Database): Promise<number> {
  const rows = await db.select(
    `SELECT position FROM outbox
     WHERE state IN ('pending', 'resend', 'conflict') OR reason = 'unknown_record'`,
  );
  return rows.length;
}

/** Records in conflict, and refused writes. */
export async function countUndecided(db: Database): Promise<number> {
  const rows = await db.select(
    `SELECT id FROM outbox WHERE state = 'conflict'
     UNION SELECT writeId FROM outbox WHERE state = 'denied'`,
  );
  return rows.length;
}

export function storeResults(db: Database, results: WriteResult[]): Promise<void> {
  const taken = "CASE state WHEN 'resend' THEN 'sent' ELSE 'answered' END";
  return db.batch(
    results.map((result): Statement => {
      const { status, writeId } = result;
      const reason = status === 'denied' ? result.reason : null;
      return status === 'ok'
        ? [`UPDATE outbox SET state = ${taken} WHERE writeId = ?`, [writeId]]
        : ['UPDATE outbox SET state = ?, reason = ? WHERE writeId = ?', [status, reason, writeId]];
    }),
  );
}

export function dismissDenied(db: Database, writeId: string): Promise<void> {
  return db.batch([["DELETE FROM outbox WHERE state = 'denied' AND writeId = ?", [writeId]]]);
}

export async function caseIdsOfWrites(db: Database, writes: Write[]): Promise<string[]> {
  const rows = await db.select<{ caseId: string }>(
    `SELECT DISTINCT caseId FROM outbox WHERE writeId IN (${writes.map(() => '?').join()})`,
    writes.map(({ writeId }) => writeId),
  );
  return rows.map(({ caseId }) => caseId);
}
