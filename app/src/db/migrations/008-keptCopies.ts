import type { Statement } from '@services/database';

const SQL = [
  'ALTER TABLE records ADD COLUMN pulledAt TEXT',
  `CREATE TABLE keptCopies (
      caseId TEXT NOT NULL,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      heldAt TEXT NOT NULL,
      record TEXT NOT NULL,
      refusedUserId TEXT,
      PRIMARY KEY (caseId, entity, id, heldAt)
    )`,
  // Version 1 kept its sent writes, to send them again after a restore.
  "DELETE FROM outbox WHERE state = 'sent'",
  "UPDATE outbox SET state = 'pending' WHERE state = 'resend'",
  'CREATE INDEX outboxByCase ON outbox (caseId)',
];

export async function keptCopies(): Promise<Statement[]> {
  return SQL.map((sql) => [sql, []]);
}
