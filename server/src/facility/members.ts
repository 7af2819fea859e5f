import type { MembersReply, Role } from '@lahira/domain';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { allocateSeq } from '../sync/commits';
import { replaceJoinCode } from './joinCodes';

function currentMembers(db: Database, facilityId: string) {
  return db.selectFrom('users').where('facilityId', '=', facilityId).where('removedAt', 'is', null);
}

export async function listMembers(db: Database, facilityId: string): Promise<MembersReply> {
  const users = await currentMembers(db, facilityId)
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

async function changeMember(
  transaction: Database,
  facilityId: string,
  userId: string,
  change: { role: Role } | { removedAt: Date },
): Promise<void> {
  // This locks the facility, so two coordinators cannot remove each other at once.
  const seq = await allocateSeq(transaction, facilityId);
  await transaction
    .updateTable('users')
    .set({ ...change, seq })
    .where('facilityId', '=', facilityId)
    .where('id', '=', userId)
    .where('removedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  await currentMembers(transaction, facilityId)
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

/** Also replaces the join code, so that the removed member cannot join again with it. */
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
