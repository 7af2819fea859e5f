import { randomBytes } from 'node:crypto';
import type { Database } from '../db/tables';

/** How far a facility's changes have got. */
export interface Head {
  counter: number;
  /** Random, because a server restored from a dump gives out the same numbers again. */
  commitId: string;
}

export function headOf(db: Database, facilityId: string) {
  return db.selectFrom('facilities').select(['counter', 'commitId']).where('id', '=', facilityId);
}

/** Writers to one facility take turns, so numbers commit in order and a pull skips none. */
export function lockFacility(transaction: Database, facilityId: string): Promise<Head> {
  return headOf(transaction, facilityId).forNoKeyUpdate().executeTakeFirstOrThrow();
}

export async function advanceCounter(
  transaction: Database,
  facilityId: string,
  counter: number,
): Promise<Head> {
  const head = { counter, commitId: randomBytes(9).toString('base64url') };
  await transaction
    .with('committed', (db) => db.insertInto('commits').values({ facilityId, id: head.commitId }))
    .updateTable('facilities')
    .set(head)
    .where('id', '=', facilityId)
    .execute();
  return head;
}

export async function takeNumber(transaction: Database, facilityId: string): Promise<number> {
  const { counter } = await lockFacility(transaction, facilityId);
  await advanceCounter(transaction, facilityId, counter + 1);
  return counter + 1;
}
