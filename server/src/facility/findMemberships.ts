import type { Facility, User } from '@lahira/domain';
import type { Database } from '../db/tables';
import { readFacility } from './facilityDetails';

export interface Membership {
  user: User;
  facility: Facility;
}

/** The facilities that the account belongs to now, the oldest membership first. */
export async function findMemberships(db: Database, authId: string): Promise<Membership[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'name', 'regNumber', 'facilityId', 'role', 'createdAt'])
    .where('authId', '=', authId)
    .where('removedAt', 'is', null)
    .orderBy('createdAt')
    .execute();

  const memberships: Membership[] = [];
  for (const user of users) {
    const { facility, joinCode } = await readFacility(db, user.facilityId);
    memberships.push({
      user: {
        ...user,
        authId,
        regNumber: user.regNumber ?? undefined,
        createdAt: user.createdAt.toISOString(),
      },
      facility: { ...facility, joinCode: user.role === 'coordinator' ? joinCode : undefined },
    });
  }
  return memberships;
}
