import { sql } from 'kysely';
import { recordsOf } from '../db/recordRows';
import type { Database } from '../db/tables';
import { replaceJoinCode } from './joinCodes';
import { changeMember, currentMembers, requireCoordinatorLeft } from './members';

/** It has no member, and no case other than deleted ones. */
async function isEmptyFacility(db: Database, facilityId: string): Promise<boolean> {
  const anyMember = await currentMembers(db, facilityId).select('id').limit(1).executeTakeFirst();
  const anyCase = await recordsOf(db, facilityId)
    .select('id')
    .where('entity', '=', 'case')
    .where(sql`record->>'deleted'`, 'is distinct from', 'true')
    .limit(1)
    .executeTakeFirst();
  return !anyMember && !anyCase;
}

/** Also replaces the join code, so that she cannot join again with it. */
export async function endMembership(
  transaction: Database,
  facilityId: string,
  userId: string,
  removedAt: Date,
): Promise<void> {
  await changeMember(transaction, facilityId, userId, { removedAt });
  await replaceJoinCode(transaction, facilityId, removedAt.getTime());
}

export function removeMember(
  db: Database,
  facilityId: string,
  userId: string,
  removedAt: Date,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await endMembership(transaction, facilityId, userId, removedAt);
    await requireCoordinatorLeft(transaction, facilityId);
  });
}

export function leaveFacility(
  db: Database,
  facilityId: string,
  userId: string,
  leftAt: Date,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await endMembership(transaction, facilityId, userId, leftAt);
    await transaction
      .updateTable('users')
      .set({ hasLeft: true })
      .where('id', '=', userId)
      .execute();
    if (!(await isEmptyFacility(transaction, facilityId))) {
      await requireCoordinatorLeft(transaction, facilityId);
    }
  });
}
