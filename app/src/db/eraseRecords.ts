import type { Database, Statement } from '@services/database';
import { dropAnswered } from './outbox';

/** Every other table is emptied, so that one added later is not forgotten. */
const KEPT_TABLES = [
  'android_metadata',
  'sqlite_sequence',
  'migrations',
  'identity',
  'carriedOver',
  'outbox',
  'caseIndex',
];

/** A case stays listed if it has stored records, or the write that creates it is still queued. */
const UNLIST_MISSING_CASES = `DELETE FROM caseIndex
  WHERE NOT EXISTS (SELECT 1 FROM records WHERE caseId = caseIndex.id)
    AND id NOT IN (SELECT id FROM outbox WHERE entity = 'case' AND instr(write, '"baseVersion":0') > 0)`;

/** Leaves only the writes that are unsent or undecided. */
export async function eraseSyncedRecords(db: Database): Promise<void> {
  const tables = await db.select<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  await db.batch([
    ...tables
      .filter(({ name }) => !KEPT_TABLES.includes(name))
      .map(({ name }): Statement => [`DELETE FROM ${name}`, []]),
    dropAnswered(),
    [UNLIST_MISSING_CASES, []],
    ['UPDATE identity SET doubtsServer = 0, needsFullPull = 0', []],
  ]);
  // Deleted rows stay readable in the file and its log until these run. Neither works in a batch.
  await db.select('VACUUM');
  await db.select('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** The server keeps these for a coordinator. Gives the cases that they were in. */
export async function eraseFormerMemberWrites(db: Database): Promise<string[]> {
  const rows = await db.select<{ caseId: string }>(
    "SELECT DISTINCT caseId FROM outbox WHERE reason = 'member_removed'",
  );
  if (rows.length > 0) {
    await db.batch([
      ["DELETE FROM outbox WHERE reason = 'member_removed'", []],
      [UNLIST_MISSING_CASES, []],
    ]);
  }
  return rows.map(({ caseId }) => caseId);
}
