import { randomBytes } from 'node:crypto';
import { sql, type OperationNodeSource } from 'kysely';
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

/** Statements given `alongside` go in the same round trip to the database. */
export async function advanceCounter(
  transaction: Database,
  facilityId: string,
  counter: number,
  alongside: OperationNodeSource[] = [],
): Promise<Head> {
  const head = { counter, commitId: randomBytes(9).toString('base64url') };
  const noteCommit = transaction.insertInto('commits').values({ facilityId, id: head.commitId });
  const steps = [noteCommit, ...alongside].map(
    (step, index) => sql`${sql.id(`step${index}`)} as (${step})`,
  );
  await sql`
    with ${sql.join(steps)}
    update facilities set counter = ${counter}, "commitId" = ${head.commitId} where id = ${facilityId}
  `.execute(transaction);
  return head;
}

export async function takeNumber(transaction: Database, facilityId: string): Promise<number> {
  const { counter } = await lockFacility(transaction, facilityId);
  await advanceCounter(transaction, facilityId, counter + 1);
  return counter + 1;
}
