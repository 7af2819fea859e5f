import type { Statement } from '@services/database';

const SQL = [
  'ALTER TABLE records ADD COLUMN hasUnknownData INTEGER NOT NULL DEFAULT 0',
  'CREATE INDEX unknownRecords ON records (caseId) WHERE hasUnknownData = 1',
  // Version 1 stored records unchecked. Flagged ones are checked when the database is opened.
  "UPDATE records SET hasUnknownData = 1 WHERE caseId IN (SELECT id FROM caseIndex WHERE status = 'active')",
  // Version 1 also dropped the lists that it did not know. A phone that has synced holds members.
  'ALTER TABLE identity ADD COLUMN needsFullPull INTEGER NOT NULL DEFAULT 0',
  'UPDATE identity SET needsFullPull = 1 WHERE EXISTS (SELECT 1 FROM members)',
  'ALTER TABLE outbox ADD COLUMN heldFields TEXT',
];

export async function unknownData(): Promise<Statement[]> {
  return SQL.map((sql) => [sql, []]);
}
