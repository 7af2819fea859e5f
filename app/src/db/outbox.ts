import { caseIdOf, type SyncedRecord, type Write, type WriteResult } from '@lahira/domain';
import { v7 as uuid } from 'uuid';
import type { Database, Statement } from '@services/database';

/**
 * Only this file changes a write's state:
 * - `pending`: waiting to be pushed.
 * - `answered`: accepted, but no pull has brought its record back yet.
 * - `conflict`, `denied`: waiting for her decision.
 */
export type WriteState = 'pending' | 'answered' | 'conflict' | 'denied';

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

/** For a conflict that the server found in a copy that was put back. The write is never sent. */
export function queueConflict(
  write: Omit<Write, 'writeId'>,
  copy: SyncedRecord,
  chooserId: string,
): Statement[] {
  return [
    queueWrite(write, copy, chooserId),
    [
      "UPDATE outbox SET state = 'conflict' WHERE position = (SELECT max(position) FROM outbox)",
      [],
    ],
  ];
}

function storeResult(result: WriteResult): Statement {
  const { writeId } = result;
  if (result.status === 'ok') {
    return ["UPDATE outbox SET state = 'answered' WHERE writeId = ?", [writeId]];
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

/** For Practice, which has no server. Its writes stay in this state, and so show as saved. */
export function acceptWithoutSending(db: Database): Promise<void> {
  return db.batch([["UPDATE outbox SET state = 'answered' WHERE state = 'pending'", []]]);
}

export function dropAnswered(): Statement {
  return ["DELETE FROM outbox WHERE state = 'answered'", []];
}

/** Forgets a write on which she has decided. */
export function dropDecided({ write }: { write: Write }): Statement {
  return ['DELETE FROM outbox WHERE writeId = ?', [write.writeId]];
}

export function dismissDenied(db: Database, denied: { write: Write }): Promise<void> {
  return db.batch([dropDecided(denied)]);
}

/** For a restored server: the phone's copies lack these writes. It ignores those that it still has. */
export function requeueAnsweredWrites(db: Database): Promise<void> {
  return db.batch([["UPDATE outbox SET state = 'pending' WHERE state = 'answered'", []]]);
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
