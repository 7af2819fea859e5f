import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/tables';

/** Each notification on it carries the id of a facility that has changed. */
export const COMMIT_CHANNEL = 'lahira_commits';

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

export function newCommitId(): string {
  return randomBytes(9).toString('base64url');
}

/** Every change that phones must learn of ends here. The caller must hold the facility's lock. */
export async function storeCommit(
  transaction: Database,
  facilityId: string,
  counter: number,
): Promise<LatestCommit> {
  const commitId = newCommitId();
  await transaction.insertInto('commits').values({ facilityId, id: commitId, counter }).execute();
  await transaction
    .updateTable('facilities')
    .set({ counter, commitId })
    .where('id', '=', facilityId)
    .execute();
  // PostgreSQL delivers this to every API process once the transaction commits.
  await sql`select pg_notify(${COMMIT_CHANNEL}, ${facilityId})`.execute(transaction);
  return { counter, commitId };
}

/** Locks the facility and returns its next `seq`. */
export async function allocateSeq(transaction: Database, facilityId: string): Promise<number> {
  const { counter } = await lockFacility(transaction, facilityId);
  const seq = counter + 1;
  await storeCommit(transaction, facilityId, seq);
  return seq;
}
