import { groupBy, upgradedWriteFields, upgradeVersion1Case, type Write } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import { chunksOf } from '@utils/chunksOf';
import { insertRows } from '../insertRows';

const CASES_PER_READ = 50;

interface Row {
  caseId: string;
  entity: string;
  record: string;
  hasUnknownData: number;
}

/** Observations are most of a database, and are needed only to explain a warning. */
function readCases(db: Database, caseIds: string[]): Promise<Row[]> {
  return db.select(
    `SELECT caseId, entity, record, hasUnknownData FROM records AS wanted
     WHERE caseId IN (${caseIds.map(() => '?').join()}) AND (entity != 'observation'
       OR EXISTS (SELECT 1 FROM records WHERE caseId = wanted.caseId AND entity = 'warning'))`,
    caseIds,
  );
}

function changedRowsOf(rowsOfCase: [Row, ...Row[]]) {
  // The migration before this one flagged whole cases.
  const [{ caseId, hasUnknownData }] = rowsOfCase;
  const changed = upgradeVersion1Case(
    rowsOfCase.map(({ entity, record }) => ({ entity, record: JSON.parse(record) })),
  );
  return changed.map(({ entity, record }) => ({
    caseId,
    entity,
    id: record.id,
    record: JSON.stringify(record),
    hasUnknownData,
  }));
}

async function upgradeRecords(db: Database): Promise<Statement[]> {
  const cases = await db.select<{ caseId: string }>(
    "SELECT DISTINCT caseId FROM records WHERE entity IN ('acknowledgement', 'outcome')",
  );
  const caseIds = cases.map(({ caseId }) => caseId);
  const statements: Statement[] = [];
  for (const chunk of chunksOf(caseIds, CASES_PER_READ)) {
    const byCase = groupBy(await readCases(db, chunk), ({ caseId }) => caseId);
    statements.push(
      ...insertRows('records', [...byCase.values()].flatMap(changedRowsOf), 'REPLACE'),
    );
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
