import { idSchema, type WriteResult } from '@lahira/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { ownedWithId } from '../db/ownedWithId';
import type { Database } from '../db/tables';
import { PushRecords, type RecordRow } from './PushRecords';
import { namedCaseId, type IncomingWrite } from './incomingWrite';

/** In one statement: every case that the writes touch, whole, and any answer that one got before. */
export async function readForPush(
  transaction: Database,
  facilityId: string,
  incoming: IncomingWrite[],
) {
  const writeIds = incoming.flatMap(({ writeId }) => idSchema.safeParse(writeId).data ?? []);
  const ids = incoming.flatMap(({ write }) =>
    write ? [write.id, namedCaseId(write) ?? write.id] : [],
  );
  const records = transaction.selectFrom('records');
  const caseIds = records.select('caseId').where(ownedWithId(facilityId, 'id', [...new Set(ids)]));
  const cases = records
    .select(['entity', 'record', 'merge'])
    .where(ownedWithId(facilityId, 'caseId', sql`array${caseIds}`));
  const results = transaction
    .selectFrom('writeLog')
    .select('result')
    .where(ownedWithId(facilityId, 'writeId', writeIds));

  const { rows, logged } = await transaction
    .selectNoFrom([jsonArrayFrom(cases).as('rows'), jsonArrayFrom(results).as('logged')])
    .$castTo<{ rows: RecordRow[]; logged: { result: WriteResult }[] }>()
    .executeTakeFirstOrThrow();
  return {
    records: new PushRecords(rows),
    answered: new Map(logged.map(({ result }) => [result.writeId, result])),
  };
}
