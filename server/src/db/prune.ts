import { DAY } from '@lahira/domain';
import { sql } from 'kysely';
import { IDLE_LIMIT } from '../auth/sessions';
import type { Database } from './tables';

/** A phone that was away for longer pulls from the start. */
const KEEP_COMMITS = 90 * DAY;

/** Deletes whole ranges of `counter`, from the lowest, which `readCursor` relies on. */
async function pruneCommits(db: Database, olderThan: Date): Promise<void> {
  await sql`
    delete from commits
    using (
      select "facilityId", max(counter) as counter from commits
      where "createdAt" < ${olderThan} group by "facilityId"
    ) "oldestKept"
    where commits."facilityId" = "oldestKept"."facilityId" and commits.counter < "oldestKept".counter
  `.execute(db);
}

/** Deletes what is spent. Several processes may run it at once. */
export async function prune(db: Database, now: number): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', new Date(now)).execute();
  // A member's lapsed session stays: only it can tell her phone that she was removed.
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', new Date(now - IDLE_LIMIT))
    .where('userId', 'is', null)
    .execute();
  await pruneCommits(db, new Date(now - KEEP_COMMITS));
}
