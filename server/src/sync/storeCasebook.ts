import { caseIdOf, type Write } from '@lahira/domain';
import { isAnyOf } from '../db/isAnyOf';
import type { Database } from '../db/tables';
import { Casebook } from './Casebook';
import { advanceCounter, type Head } from './counter';
import { namedCaseId } from './incomingWrite';

/** Reads, whole, every case that the writes name or whose records they change. */
export async function openCasebook(
  transaction: Database,
  facilityId: string,
  writes: Write[],
): Promise<Casebook> {
  const ids = writes.flatMap((write) => [write.id, namedCaseId(write) ?? write.id]);
  const records = transaction.selectFrom('records').where('facilityId', '=', facilityId);
  const rows = await records
    .select(['entity', 'record', 'merge'])
    .where('caseId', 'in', records.select('caseId').where(isAnyOf('id', [...new Set(ids)])))
    .execute();
  return new Casebook(rows);
}

/** Gives each changed record the facility's next number. */
export async function saveCasebook(
  transaction: Database,
  facilityId: string,
  head: Head,
  casebook: Casebook,
): Promise<Head> {
  const rows = casebook.changedRows().map((row, index) => ({
    ...row,
    facilityId,
    id: row.record.id,
    caseId: caseIdOf(row.record),
    seq: head.counter + index + 1,
  }));
  if (rows.length === 0) {
    return head;
  }
  await transaction
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['facilityId', 'id', 'entity']).doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        record: ref('excluded.record'),
        merge: ref('excluded.merge'),
      })),
    )
    .execute();
  return advanceCounter(transaction, facilityId, head.counter + rows.length);
}
