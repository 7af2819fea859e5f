import { idSchema } from '@lahira/domain';
import type { Database } from '../db/tables';
import type { MemberAccess } from '../facility/accessLog';

/** The removal of the member whom the operator names. Throws unless that is one membership. */
export async function namedRemoval(
  db: Database,
  emailOrUserId: string,
  now: number,
): Promise<MemberAccess> {
  const column = idSchema.safeParse(emailOrUserId).success ? 'users.id' : 'accounts.email';
  const memberships = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.authId')
    .innerJoin('facilities', 'facilities.id', 'users.facilityId')
    .select(['users.id as userId', 'facilityId', 'role', 'facilities.name as facilityName'])
    .where(column, '=', emailOrUserId.toLowerCase())
    .execute();

  const [membership] = memberships;
  if (!membership) {
    throw new Error(`The backup has no member ${emailOrUserId}. Leave out one who joined since.`);
  }
  if (memberships.length > 1) {
    const ids = memberships.map(({ userId, facilityName }) => `${userId} at ${facilityName}`);
    throw new Error(`Name ${emailOrUserId} by one of her user ids: ${ids.join(', ')}.`);
  }
  const { facilityId, userId, role } = membership;
  return { facilityId, userId, role, removed: true, at: now };
}
