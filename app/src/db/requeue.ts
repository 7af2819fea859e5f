import { v7 as uuid } from 'uuid';
import type { Database, Statement } from '@services/database';

/** For a restored server. It ignores the writes that it still has, and derives its warnings anew. */
export function requeueSentWrites(db: Database): Promise<void> {
  return db.batch([
    ["UPDATE outbox SET state = 'resend' WHERE state = 'sent'", []],
    ["UPDATE outbox SET state = 'pending' WHERE state = 'answered'", []],
    ["DELETE FROM records WHERE entity = 'warning'", []],
  ]);
}

/**
 * A write that came before the record it needs is tried again once more of its case has arrived.
 * Her later writes to that record follow it again, so that they still come last.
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
