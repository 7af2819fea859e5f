import type { Facility, User } from '@lahira/domain';
import type { Database } from '../db/tables';
import { readFacility } from './facilityDetails';

/** The facility that the account belongs to now, if it has one. */
export async function findMembership(
  db: Database,
  authId: string,
): Promise<{ user: User; facility: Facility } | undefined> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'name', 'regNumber', 'facilityId', 'role', 'createdAt'])
    .where('authId', '=', authId)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  if (!user) {
    return undefined;
  }
  const { facility, joinCode } = await readFacility(db, user.facilityId);
  return {
    user: {
      ...user,
      authId,
      regNumber: user.regNumber ?? undefined,
      createdAt: user.createdAt.toISOString(),
    },
    facility: {
      ...facility,
      joinCode: user.role === 'coordinator' ? joinCode : undefined,
    },
  };
}
