import type { Database } from '@services/database';
import { toLocalLabour, type LocalLabour } from './localLabour';
import { unsyncedWrites } from './readOutbox';

async function readWhere(
  db: Database,
  caseId: string,
  condition: string,
): Promise<LocalLabour | undefined> {
  // Her writes are asked for first. The other way round, a pull in between would hide one from both.
  const [queuedWrites, rows] = await Promise.all([
    unsyncedWrites(db, caseId),
    db.select<{ entity: string; record: string; hasUnknownData: number }>(
      `SELECT entity, record, hasUnknownData FROM records WHERE caseId = ? ${condition}`,
      [caseId],
    ),
  ]);
  return toLocalLabour(
    rows.map((row) => ({
      entity: row.entity,
      record: JSON.parse(row.record),
      hasUnknownData: row.hasUnknownData === 1,
    })),
    queuedWrites,
  );
}

export function readLabour(db: Database, caseId: string): Promise<LocalLabour | undefined> {
  return readWhere(db, caseId, '');
}

/** Enough for a History card: no observations, drugs or notes. */
export function readLabourOutline(db: Database, caseId: string): Promise<LocalLabour | undefined> {
  return readWhere(
    db,
    caseId,
    "AND entity IN ('case', 'outcome', 'reopening', 'birth', 'referral', 'warning')",
  );
}
