import type { Database, Statement } from '@services/database';

/**
 * A released step never changes: add the next one. Android 7 has SQLite 3.9, so no SQL in this
 * folder may use UPSERT, JSON, RETURNING, window functions or TRUE.
 */
const STEPS: string[][] = [
  [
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
  ],
];

export async function migrate(db: Database): Promise<void> {
  await db.batch([['CREATE TABLE IF NOT EXISTS migrations (step INTEGER PRIMARY KEY)', []]]);
  const done = await db.select('SELECT step FROM migrations');
  for (const step of STEPS.slice(done.length)) {
    const statements = [...step, 'INSERT INTO migrations DEFAULT VALUES'];
    await db.batch(statements.map((sql): Statement => [sql, []]));
  }
}

/** Random, and new whenever the database is made anew. */
export async function databaseIdOf(db: Database): Promise<string> {
  const [identity] = await db.select<{ id: string }>('SELECT id FROM identity');
  if (!identity) {
    throw new Error('The database has no identity');
  }
  return identity.id;
}
