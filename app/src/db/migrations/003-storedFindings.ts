import { upgradedWriteFields, upgradeVersion1Case, type Write } from '@lahira/domain';
import type { Database, Statement } from '@services/database';

/** Observations are most of a database, and are needed only to explain a warning. */
const ROWS_TO_UPGRADE = `SELECT entity, record FROM records
  WHERE caseId = ? AND (entity != 'observation'
    OR EXISTS (SELECT 1 FROM records WHERE caseId = ? AND entity = 'warning'))`;

async function upgradeRecords(db: Database): Promise<Statement[]> {
  const cases = await db.select<{ caseId: string }>(
    "SELECT DISTINCT caseId FROM records WHERE entity IN ('acknowledgement', 'outcome')",
  );
  const statements: Statement[] = [];
  for (const { caseId } of cases) {
    const rows = await db.select<{ entity: string; record: string }>(ROWS_TO_UPGRADE, [
      caseId,
      caseId,
    ]);
    const changed = upgradeVersion1Case(
      rows.map(({ entity, record }) => ({ entity, record: JSON.parse(record) })),
    );
    for (const { entity, record } of changed) {
      statements.push([
        'UPDATE records SET record = ? WHERE caseId = ? AND entity = ? AND id = ?',
        [JSON.stringify(record), caseId, entity, record.id],
      ]);
    }
  }
  return statements;
}

async function upgradeOutbox(db: Database): Promise<Statement[]> {
  const rows = await db.select<{ position: number; write: string; copy: string }>(
    "SELECT position, write, copy FROM outbox WHERE entity IN ('acknowledgement', 'birth', 'outcome')",
  );
  const batch: Write[] = rows.map((row) => JSON.parse(row.write));
  return rows.map((row) => {
    const write: Write = JSON.parse(row.write);
    const changes = upgradedWriteFields(write, batch);
    const upgraded = { ...write, fields: { ...write.fields, ...changes } };
    const copy = { ...JSON.parse(row.copy), ...changes };
    return [
      'UPDATE outbox SET write = ?, copy = ? WHERE position = ?',
      [JSON.stringify(upgraded), JSON.stringify(copy), row.position],
    ];
  });
}

/** Gives acknowledgements their explicit findings, and closed cases their own warnings. */
export async function storedFindings(db: Database): Promise<Statement[]> {
  return [...(await upgradeRecords(db)), ...(await upgradeOutbox(db))];
}
