import type { Member, PullReply } from '@lahira/domain';
import type { Database } from '../db/tables';
import { readFacility } from '../facility/facilityDetails';

async function changedMembers(db: Database, facilityId: string, since: number): Promise<Member[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'authId', 'name', 'regNumber', 'role', 'removedAt', 'newTo'])
    .select(({ selectFrom, fn }) =>
      selectFrom('formerMemberEntries')
        .select(fn.countAll<number>().as('count'))
        .whereRef('authorId', '=', 'users.id')
        .as('formerMemberEntries'),
    )
    .where('facilityId', '=', facilityId)
    .where('seq', '>', since)
    .execute();
  return users.map(({ authId, regNumber, removedAt, newTo, formerMemberEntries, ...user }) => ({
    ...user,
    regNumber: regNumber ?? undefined,
    removed: removedAt !== null,
    lostInRestore: authId === null ? true : undefined,
    newTo: newTo.length > 0 ? newTo : undefined,
    formerMemberEntries: formerMemberEntries || undefined,
  }));
}

/** The members and the facility's details, if they changed after `since`. From 0, all of them. */
export async function readFacilityChanges(
  db: Database,
  facilityId: string,
  since: number,
): Promise<Pick<PullReply, 'members' | 'facility'>> {
  const members = await changedMembers(db, facilityId, since);
  const { facility, detailsSeq } = await readFacility(db, facilityId);
  return {
    members: members.length > 0 ? members : undefined,
    facility: since === 0 || detailsSeq > since ? facility : undefined,
  };
}
