import { randomBytes } from 'node:crypto';
import type { Database } from '../db/tables';

/** The last transaction that wrote to a facility. */
export interface LatestCommit {
  /** The highest `seq` that the facility has given to a record or a member. */
  counter: number;
  /** Random, because a server restored from a dump gives out the same `seq` values again. */
  commitId: string;
}

function selectLatestCommit(db: Database, facilityId: string) {
  return db.selectFrom('facilities').select(['counter', 'commitId']).where('id', '=', facilityId);
}

export function readLatestCommit(db: Database, facilityId: string): Promise<LatestCommit> {
  return selectLatestCommit(db, facilityId).executeTakeFirstOrThrow();
}

/** One writer at a time for each facility, so `seq` values commit in order and a pull skips none. */
export function lockFacility(transaction: Database, facilityId: string): Promise<LatestCommit> {
  return selectLatestCommit(transaction, facilityId).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** The caller must hold the facility's lock. */
export async function storeCommit(
  transaction: Database,
  facilityId: string,
  counter: number,
): Promise<LatestCommit> {
  const commitId = randomBytes(9).toString('base64url');
  await transaction.insertInto('commits').values({ facilityId, id: commitId }).execute();
  await transaction
    .updateTable('facilities')
    .set({ counter, commitId })
    .where('id', '=', facilityId)
    .execute();
  return { counter, commitId };
}

/** Locks the facility and returns its next `seq`. */
export async function allocateSeq(transaction: Database, facilityId: string): Promise<number> {
  const { counter } = await lockFacility(transaction, facilityId);
  const seq = counter + 1;
  await storeCommit(transaction, facilityId, seq);
  return seq;
}
