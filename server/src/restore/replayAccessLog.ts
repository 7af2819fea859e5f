import { open } from 'node:fs/promises';
import { trueFirst } from '@lahira/domain';
import type { Database } from '../db/tables';
import { parseLoggedAccess, type MemberAccess } from '../facility/accessLog';
import { removeMember } from '../facility/endMembership';
import { changeRole, currentMembers, keepsACoordinator } from '../facility/members';

interface Replayed {
  repeated: MemberAccess[];
  /** Each would have left its facility with no coordinator. */
  skipped: MemberAccess[];
}

/** The last entry for each member. Each API process has its own log, so time gives the order. */
async function readLatestAccess(logFiles: string[]): Promise<MemberAccess[]> {
  const logged: MemberAccess[] = [];
  for (const logFile of logFiles) {
    for await (const line of (await open(logFile)).readLines()) {
      const access = parseLoggedAccess(line);
      if (access) {
        logged.push(access);
      }
    }
  }
  const oldestFirst = logged.sort((a, b) => a.at - b.at);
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

const isCoordinator = ({ role, removed }: MemberAccess) => role === 'coordinator' && !removed;

/** Repeats the removals and role changes that the server's logs hold and the database lacks. */
export async function replayAccessLog(db: Database, logFiles: string[]): Promise<Replayed> {
  // Coordinators are appointed first, so that those whom they replaced can go.
  const latest = (await readLatestAccess(logFiles)).sort((a, b) =>
    trueFirst(isCoordinator(a), isCoordinator(b)),
  );

  const replayed: Replayed = { repeated: [], skipped: [] };
  for (const access of latest) {
    const { facilityId, userId, role, removed, at } = access;
    if (!(await wasLost(db, access))) {
      continue;
    }
    if (!(await keepsACoordinator(db, facilityId, { id: userId, role, removed }))) {
      replayed.skipped.push(access);
      continue;
    }
    if (removed) {
      await removeMember(db, facilityId, userId, new Date(at));
    } else {
      await changeRole(db, facilityId, userId, role);
    }
    replayed.repeated.push(access);
  }
  return replayed;
}
