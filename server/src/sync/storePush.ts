import { caseIdOf } from '@lahira/domain';
import { loggedWrite } from '../audit/loggedWrite';
import type { Database, Tables } from '../db/tables';
import { storeSummaries } from '../report/storeSummaries';
import { storeCommit, type LatestCommit } from './commits';
import type { LogEntry } from './processWrite';
import type { PushRecords } from './PushRecords';

/** Keeps an insert under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 500;

async function upsertRecords(transaction: Database, rows: Tables['records'][]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await transaction
      .insertInto('records')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) =>
        conflict.columns(['facilityId', 'id', 'entity']).doUpdateSet(({ ref }) => ({
          seq: ref('excluded.seq'),
          record: ref('excluded.record'),
          merge: ref('excluded.merge'),
        })),
      )
      .execute();
  }
}

/** Stores the log's new entries, and each changed record under the facility's next `seq`. */
export async function storePush(
  transaction: Database,
  facilityId: string,
  latest: LatestCommit,
  records: PushRecords,
  log: LogEntry[],
): Promise<LatestCommit> {
  const changed = records.changedRows();
  if (log.length === 0 && changed.length === 0) {
    return latest;
  }
  const rows = changed.map((row, index) => ({
    ...row,
    facilityId,
    id: row.record.id,
    caseId: caseIdOf(row.record),
    seq: latest.counter + index + 1,
  }));

  await upsertRecords(transaction, rows);
  await storeSummaries(transaction, facilityId, records.summaries);
  const entries = log.map((entry) => ({ ...entry, write: loggedWrite(entry.write) }));
  if (entries.length > 0) {
    await transaction.insertInto('writeLog').values(entries).execute();
  }
  return storeCommit(transaction, facilityId, latest.counter + rows.length);
}
