import {
  caseIdOf,
  DAY,
  ENTITIES,
  givenFields,
  toIso,
  withoutFields,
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

interface DecidedWrite {
  write: Write;
  heldFields?: string[];
}

/** A server restored from a dump this old gets back what it lost. */
const KEEP_SENT_WRITES = 30 * DAY;

export function queueWrite(
  write: Omit<Write, 'writeId'>,
  copy: SyncedRecord,
  authorId: string,
): Statement {
  const ids = [caseIdOf(copy), write.entity, write.id];
  // A further edit of a record in conflict waits for her choice too. A birth's is merged by field.
  const state = `CASE
    WHEN EXISTS (SELECT 1 FROM outbox WHERE state = 'conflict' AND entity <> 'birth'
      AND caseId = ? AND entity = ? AND id = ?)
    THEN 'conflict' ELSE 'pending' END`;
  return [
    `INSERT INTO outbox (writeId, caseId, entity, id, write, copy, authorId, state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ${state})`,
    [uuid(), ...ids, JSON.stringify(write), JSON.stringify(copy), authorId, ...ids],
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
  const heldFields = result.heldFields ? JSON.stringify(result.heldFields) : null;
  if (result.status === 'conflict') {
    return [
      "UPDATE outbox SET state = 'conflict', heldFields = ? WHERE writeId = ?",
      [heldFields, writeId],
    ];
  }
  // A status from a newer server also ends here, so that she sees the write.
  return [
    "UPDATE outbox SET state = 'denied', reason = ?, heldFields = ? WHERE writeId = ?",
    [result.reason ?? result.status, heldFields, writeId],
  ];
}

export function storeResults(db: Database, results: WriteResult[]): Promise<void> {
  return db.batch(results.map(storeResult));
}

/** Dated by the server, since a wrong clock on the phone would delete sent writes too early. */
export function markAnsweredAsSent(serverTime: string): Statement[] {
  const keptSince = toIso(Date.parse(serverTime) - KEEP_SENT_WRITES);
  return [
    [
      "UPDATE outbox SET state = 'sent', sentAt = ? WHERE state = 'answered' OR (state = 'sent' AND sentAt IS NULL)",
      [serverTime],
    ],
    ["DELETE FROM outbox WHERE state = 'sent' AND sentAt < ?", [keptSince]],
  ];
}

/**
 * Forgets a write on which she has decided. If the server applied a part of it, that part is kept as
 * a sent write of its own, in case the server is restored.
 */
export function dropDecided({ write: { writeId, ...write }, heldFields }: DecidedWrite): Statement {
  const fields = heldFields ? withoutFields(write.fields, heldFields) : {};
  if (
    ENTITIES[write.entity].merge === 'user_chooses' ||
    Object.keys(givenFields(write.entity, fields)).length === 0
  ) {
    return ['DELETE FROM outbox WHERE writeId = ?', [writeId]];
  }
  return [
    "UPDATE outbox SET state = 'sent', reason = NULL, heldFields = NULL, writeId = ?, write = ? WHERE writeId = ?",
    [uuid(), JSON.stringify({ ...write, fields }), writeId],
  ];
}

export function dismissDenied(db: Database, denied: DecidedWrite): Promise<void> {
  return db.batch([dropDecided(denied)]);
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
