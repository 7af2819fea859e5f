import type { Statement } from '@services/database';

const SQL = [
  'CREATE TABLE identity (id TEXT NOT NULL)',
  'INSERT INTO identity VALUES (lower(hex(randomblob(16))))',
  `CREATE TABLE records (
      caseId TEXT NOT NULL,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      record TEXT NOT NULL,
      PRIMARY KEY (caseId, entity, id)
    )`,
  `CREATE TABLE caseIndex (
      id TEXT PRIMARY KEY,
      status TEXT NOT NULL,
      admittedAt TEXT NOT NULL,
      searchText TEXT NOT NULL
    )`,
  'CREATE INDEX casesByStatus ON caseIndex (status)',
  'CREATE INDEX casesByAdmission ON caseIndex (admittedAt, id, status, searchText)',
  'CREATE TABLE members (id TEXT PRIMARY KEY, member TEXT NOT NULL)',
  `CREATE TABLE outbox (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      writeId TEXT NOT NULL UNIQUE,
      caseId TEXT NOT NULL,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      write TEXT NOT NULL,
      copy TEXT NOT NULL,
      state TEXT NOT NULL,
      reason TEXT,
      sentAt TEXT
    )`,
  'CREATE INDEX outboxByState ON outbox (state, caseId)',
  'CREATE TABLE reminders (plan TEXT NOT NULL)',
];

export async function firstTables(): Promise<Statement[]> {
  return SQL.map((sql) => [sql, []]);
}
