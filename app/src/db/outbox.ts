import {
  caseIdOf,
  DAY,
  toIso,
  type Entity,
  type SyncedRecord,
  type Write,
  type WriteResult,
} from '@lahira/domain';
import { v7 as uuid } from 'uuid';
import type { Database, Statement } from '@services/database';

/**
 * Only this file changes a write's state:
 * - `pending`: waiting to be pushed.
 * - `answered`: accepted, but no pull has brought its record back yet.
 * - `sent`: done, and kept in case the server is restored.
 * - `resend`: a sent write that a restored server may lack.
 * - `conflict`, `denied`: waiting for her decision.
 */
export type WriteState = 'pending' | 'answered' | 'sent' | 'resend' | 'conflict' | 'denied';

/** A server restored from a dump this old gets back what it lost. */
const KEEP_SENT_WRITES = 30 * DAY;

export function queueWrite(write: Omit<Write, 'writeId'>, copy: SyncedRecord): Statement {
  const ids = [caseIdOf(copy), write.entity, write.id];
  // A further edit of a record that is in conflict waits for her choice too.
  const state = `CASE
    WHEN EXISTS (SELECT 1 FROM outbox WHERE state = 'conflict' AND caseId = ? AND entity = ? AND id = ?)
    THEN 'conflict' ELSE 'pending' END`;
  return [
    `INSERT INTO outbox (writeId, caseId, entity, id, write, copy, state)
     VALUES (?, ?, ?, ?, ?, ?, ${state})`,
    [uuid(), ...ids, JSON.stringify(write), JSON.stringify(copy), ...ids],
  ];
}

function storeResult(result: WriteResult): Statement {
  const { writeId } = result;
  if (result.status === 'ok') {
    return [
      "UPDATE outbox SET state = CASE state WHEN 'resend' THEN 'sent' ELSE 'answered' END WHERE writeId = ?",
      [writeId],
    ];
  }
  if (result.status === 'conflict') {
    return ["UPDATE outbox SET state = 'conflict' WHERE writeId = ?", [writeId]];
  }
  // A status from a newer server also ends here, so that she sees the write.
  return [
    "UPDATE outbox SET state = 'denied', reason = ? WHERE writeId = ?",
    [result.reason ?? result.status, writeId],
  ];
}

export function storeResults(db: Database, results: WriteResult[]): Promise<void> {
  return db.batch(results.map(storeResult));
}

/** Dated by the server, since a wrong clock on the phone would delete sent writes too early. */
export function markAnsweredAsSent(serverTime: string): Statement[] {
  const keptSince = toIso(Date.parse(serverTime) - KEEP_SENT_WRITES);
  return [
    ["UPDATE outbox SET state = 'sent', sentAt = ? WHERE state = 'answered'", [serverTime]],
    ["DELETE FROM outbox WHERE state = 'sent' AND sentAt < ?", [keptSince]],
  ];
}

export function dropConflict(entity: Entity, id: string): Statement {
  return ["DELETE FROM outbox WHERE state = 'conflict' AND entity = ? AND id = ?", [entity, id]];
}

export function dismissDenied(db: Database, writeId: string): Promise<void> {
  return db.batch([["DELETE FROM outbox WHERE state = 'denied' AND writeId = ?", [writeId]]]);
}

/** For a restored server. It ignores the writes that it still has, and derives its warnings again. */
export function requeueSentWrites(db: Database): Promise<void> {
  return db.batch([
    ["UPDATE outbox SET state = 'resend' WHERE state = 'sent'", []],
    ["UPDATE outbox SET state = 'pending' WHERE state = 'answered'", []],
    ["DELETE FROM records WHERE entity = 'warning'", []],
  ]);
}

/**
 * A write that came before the record it needs is tried again once more of its case has arrived.
 * Her later writes to that record are sent again too, so that they still come last.
 */
export async function requeueEarlyWrites(
  db: Database,
  arrivedCaseIds: Set<string>,
): Promise<Statement[]> {
  const rows = await db.select<{ writeId: string; caseId: string }>(
    `SELECT DISTINCT later.writeId, later.caseId FROM outbox early
     JOIN outbox later
       ON later.position >= early.position AND later.entity = early.entity AND later.id = early.id
     WHERE early.state = 'denied' AND early.reason = 'unknown_record'`,
  );
  return rows
    .filter(({ caseId }) => arrivedCaseIds.has(caseId))
    .map(({ writeId }) => [
      "UPDATE outbox SET state = 'pending', reason = NULL, writeId = ? WHERE writeId = ?",
      [uuid(), writeId],
    ]);
}
