import type { Statement } from '@services/database';

const SQL = [
  // Version 1's writes get their author as they are carried over from her database.
  "ALTER TABLE outbox ADD COLUMN authorId TEXT NOT NULL DEFAULT ''",
  'CREATE TABLE carriedOver (userId TEXT PRIMARY KEY)',
  'ALTER TABLE identity ADD COLUMN doubtsServer INTEGER NOT NULL DEFAULT 0',
];

export async function authors(): Promise<Statement[]> {
  return SQL.map((sql) => [sql, []]);
}
