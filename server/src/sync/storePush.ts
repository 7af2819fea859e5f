import { caseIdOf } from '@lahira/domain';
import { sql } from 'kysely';
import type { Database } from '../db/tables';
import type { RecordRow } from './PushRecords';
import { advanceCounter, type Head } from './counter';
import type { LogEntry } from './processWrite';

/** In one statement: the log's new lines, and each changed record under the facility's next number. */
export async function storePush(
  transaction: Database,
  facilityId: string,
  head: Head,
  changed: RecordRow[],
  log: LogEntry[],
): Promise<Head> {
  if (log.length === 0) {
    return head;
  }
  const rows = changed.map((row, index) => ({
    ...row,
    facilityId,
    id: row.record.id,
    caseId: caseIdOf(row.record),
    seq: head.counter + index + 1,
  }));

  const storeRecords = sql`
    insert into records
    select * from json_populate_recordset(null::records, ${JSON.stringify(rows)})
    on conflict (id, entity, "facilityId")
    do update set seq = excluded.seq, record = excluded.record, merge = excluded.merge
  `;
  const storeLog = transaction.insertInto('writeLog').values(log);
  return advanceCounter(transaction, facilityId, head.counter + rows.length, [
    storeRecords,
    storeLog,
  ]);
}
