import { toIso } from '@lahira/domain';
import { sql } from 'kysely';
import type { Database } from '../db/tables';
import type { MemberAccess } from '../facility/accessLog';
import { endMembership } from '../facility/endMembership';
import { changeMember, currentMembers } from '../facility/members';
import { namedRemoval } from './namedRemoval';
import { readApiLog, type ApiLog } from './readApiLog';

/** What the operator knows of the time since the backup. */
export interface SinceBackup {
  logFiles: string[];
  /** Whose removal the logs may lack. Empty if nobody's, and undefined if she has not said. */
  removed?: string[];
}

/** The API wrote this time during a request, so its whole log has a line before it and one after. */
async function lastUseOf(db: Database): Promise<number | undefined> {
  const { usedAt } = await db
    .selectFrom('users')
    .select(sql<Date | null>`max(greatest("createdAt", "lastSyncAt"))`.as('usedAt'))
    .executeTakeFirstOrThrow();
  return usedAt?.getTime();
}

async function requireLogsFromBackup(db: Database, logs: ApiLog[]): Promise<void> {
  const at = await lastUseOf(db);
  if (at === undefined) {
    // The backup has no member.
    return;
  }
  const beginBefore = logs.some(({ firstLineAt }) => firstLineAt <= at);
  const endAfter = logs.some(({ lastLineAt }) => lastLineAt >= at);
  if (!beginBefore || !endAfter) {
    throw new Error(
      `A member who was removed since ${toIso(at)} would have access again. Give the API's logs ` +
        'from then on. If they are lost, name each with --removed EMAIL, or say --nobody-removed.',
    );
  }
}

/** Each API process has its own log, so time gives the order. */
function latestOfEachMember(all: MemberAccess[]): MemberAccess[] {
  const oldestFirst = [...all].sort((a, b) => a.at - b.at);
  return [...new Map(oldestFirst.map((access) => [access.userId, access])).values()];
}

async function wasLost(db: Database, access: MemberAccess): Promise<boolean> {
  const member = await currentMembers(db, access.facilityId)
    .select(['role', 'roleChangedAt'])
    .where('id', '=', access.userId)
    .executeTakeFirst();
  if (!member) {
    return false;
  }
  const hasNewerRole = member.roleChangedAt !== null && member.roleChangedAt.getTime() > access.at;
  return access.removed || (access.role !== member.role && !hasNewerRole);
}

/** The last coordinator goes too, although the backup may lack her successor. */
function repeat(db: Database, access: MemberAccess): Promise<void> {
  const { facilityId, userId, role, removed } = access;
  const at = new Date(access.at);
  return db.transaction().execute(async (transaction) => {
    if (removed) {
      await endMembership(transaction, facilityId, userId, at);
    } else {
      await changeMember(transaction, facilityId, userId, { role, roleChangedAt: at });
    }
  });
}

/**
 * Repeats the removals and role changes that the database lacks, and returns them. It throws, and
 * changes nothing, if it cannot tell who was removed.
 */
export async function repeatLostAccess(
  db: Database,
  { logFiles, removed }: SinceBackup,
  now: number,
): Promise<MemberAccess[]> {
  const logs = await Promise.all(logFiles.map(readApiLog));
  if (removed === undefined) {
    await requireLogsFromBackup(db, logs);
  }
  const logged = logs.flatMap(({ access }) => access);
  const named = await Promise.all((removed ?? []).map((name) => namedRemoval(db, name, now)));

  const repeated: MemberAccess[] = [];
  for (const access of latestOfEachMember([...logged, ...named])) {
    if (await wasLost(db, access)) {
      await repeat(db, access);
      repeated.push(access);
    }
  }
  return repeated;
}
