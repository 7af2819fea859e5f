import type { Statement } from '@services/database';

const SQL = [
  'ALTER TABLE identity ADD COLUMN clockMark TEXT',
  'ALTER TABLE outbox ADD COLUMN clockMark TEXT',
  `CREATE TABLE movedTimes (
      caseId TEXT NOT NULL,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      field TEXT NOT NULL,
      stampedAt TEXT NOT NULL,
      movedTo TEXT NOT NULL,
      PRIMARY KEY (id, field)
    )`,
];

export async function clockCorrections(): Promise<Statement[]> {
  return SQL.map((sql) => [sql, []]);
}
