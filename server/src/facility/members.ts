import type { MembersReply, Role } from '@lahira/domain';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { takeNumber } from '../sync/counter';
import { replaceJoinCode } from './joinCodes';

function presentMembers(db: Database, facilityId: string) {
  return db.selectFrom('users').where('facilityId', '=', facilityId).where('removedAt', 'is', null);
}

export async function listMembers(db: Database, facilityId: string): Promise<MembersReply> {
  const users = await presentMembers(db, facilityId)
    .select(['id', 'name', 'regNumber', 'role', 'lastSyncAt'])
    .orderBy('name')
    .execute();
  const { joinCode } = await db
    .selectFrom('facilities')
    .select('joinCode')
    .where('id', '=', facilityId)
    .executeTakeFirstOrThrow();
  const members = users.map((user) => ({
    ...user,
    regNumber: user.regNumber ?? undefined,
    lastSyncAt: user.lastSyncAt?.toISOString(),
  }));
  return { members, joinCode };
}

/** Taking a number locks the facility, so two coordinators cannot remove each other at once. */
async function changeMember(
  transaction: Database,
  facilityId: string,
  userId: string,
  change: { role: Role } | { removedAt: Date },
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ ...change, seq: await takeNumber(transaction, facilityId) })
    .where(
      'id',
      'in',
      presentMembers(transaction, facilityId).select('id').where('id', '=', userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  await presentMembers(transaction, facilityId)
    .select('id')
    .where('role', '=', 'coordinator')
    .executeTakeFirstOrThrow(() => new ApiError('last_coordinator'));
}

export function changeRole(
  db: Database,
  facilityId: string,
  userId: string,
  role: Role,
): Promise<void> {
  return db
    .transaction()
    .execute((transaction) => changeMember(transaction, facilityId, userId, { role }));
}

/** She knows the join code, so it goes with her. */
export function removeMember(
  db: Database,
  facilityId: string,
  userId: string,
  removedAt: Date,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await changeMember(transaction, facilityId, userId, { removedAt });
    await replaceJoinCode(transaction, facilityId);
  });
}
