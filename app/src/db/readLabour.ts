import type { Database } from '@services/database';
import { toLocalLabour, type LocalLabour, type StoredRecord } from './localLabour';
import { unsyncedWrites } from './outbox';

async function readWhere(
  db: Database,
  caseId: string,
  condition: string,
): Promise<LocalLabour | undefined> {
  // Her writes are read first. The other way round, a pull in between would hide one from both.
  const queuedWrites = await unsyncedWrites(db, caseId);
  const rows = await db.select<{ entity: StoredRecord['entity']; record: string }>(
    `SELECT entity, record FROM records WHERE caseId = ? ${condition}`,
    [caseId],
  );
  return toLocalLabour(
    rows.map(({ entity, record }) => ({ entity, record: JSON.parse(record) })),
    queuedWrites,
  );
}

export function readLabour(db: Database, caseId: string): Promise<LocalLabour | undefined> {
  return readWhere(db, caseId, '');
}

/** Who she is and how it ended, without reading every observation. */
export function readLabourOutline(db: Database, caseId: string): Promise<LocalLabour | undefined> {
  return readWhere(db, caseId, "AND entity IN ('case', 'outcome', 'birth', 'referral', 'warning')");
}
