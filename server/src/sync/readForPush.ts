import { idSchema } from '@lahira/domain';
import { anyOf } from '../db/anyOf';
import { recordsOf } from '../db/recordRows';
import type { Database, LoggedResult } from '../db/tables';
import { namedCaseId, type IncomingWrite } from './incomingWrite';
import { PushRecords } from './PushRecords';

/** Every record of every case that the writes touch. */
export async function readTouchedCases(
  transaction: Database,
  facilityId: string,
  incoming: IncomingWrite[],
): Promise<PushRecords> {
  const writes = incoming.map(({ write }) => write).filter((write) => write !== undefined);
  const namedCaseIds = writes.map(namedCaseId).filter((caseId) => caseId !== undefined);

  // An edit does not name its case, so that comes from the stored record.
  const edited = await recordsOf(transaction, facilityId)
    .select('caseId')
    .where('id', '=', anyOf(writes.map(({ id }) => id)))
    .execute();
  const caseIds = new Set([...namedCaseIds, ...edited.map(({ caseId }) => caseId)]);

  const rows = await recordsOf(transaction, facilityId)
    .select(['entity', 'record', 'merge'])
    .where('caseId', '=', anyOf([...caseIds]))
    .execute();
  return new PushRecords(rows);
}

/** The logged result of each write that the server has received before, by write id. */
export async function readEarlierResults(
  transaction: Database,
  facilityId: string,
  incoming: IncomingWrite[],
): Promise<Map<string, LoggedResult>> {
  const writeIds = incoming
    .map(({ writeId }) => writeId)
    .filter((writeId) => idSchema.safeParse(writeId).success);
  const log = await transaction
    .selectFrom('writeLog')
    .select('result')
    .where('facilityId', '=', facilityId)
    .where('writeId', '=', anyOf(writeIds))
    .execute();
  return new Map(log.map(({ result }) => [result.writeId, result]));
}
