import type { ListedMember, Profile, Role } from '@lahira/domain';
import { sql, type UpdateObject } from 'kysely';
import type { Database, Tables } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { allocateSeq } from '../sync/commits';

export function currentMembers(db: Database, facilityId: string) {
  return db.selectFrom('users').where('facilityId', '=', facilityId).where('removedAt', 'is', null);
}

export async function coordinatorIds(db: Database, facilityId: string): Promise<string[]> {
  const coordinators = await currentMembers(db, facilityId)
    .select('id')
    .where('role', '=', 'coordinator')
    .execute();
  return coordinators.map(({ id }) => id);
}

export async function listMembers(db: Database, facilityId: string): Promise<ListedMember[]> {
  const users = await currentMembers(db, facilityId)
    .innerJoin('accounts', 'accounts.id', 'users.authId')
    .select(['users.id', 'name', 'email', 'regNumber', 'role', 'createdAt', 'lastSyncAt'])
    .orderBy('name')
    .execute();
  return users.map(({ createdAt, ...user }) => ({
    ...user,
    regNumber: user.regNumber ?? undefined,
    joinedAt: createdAt.toISOString(),
    lastSyncAt: user.lastSyncAt?.toISOString(),
  }));
}

export async function changeMember(
  transaction: Database,
  facilityId: string,
  userId: string,
  change: UpdateObject<Tables, 'users'>,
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
}

export async function requireCoordinatorLeft(db: Database, facilityId: string): Promise<void> {
  if ((await coordinatorIds(db, facilityId)).length === 0) {
    throw new ApiError('last_coordinator');
  }
}

/** Whether the facility would still have a coordinator with this member changed so. */
export async function keepsACoordinator(
  db: Database,
  facilityId: string,
  changed: { id: string; role: Role; removed: boolean },
): Promise<boolean> {
  const isCoordinator = changed.role === 'coordinator' && !changed.removed;
  return isCoordinator || (await coordinatorIds(db, facilityId)).some((id) => id !== changed.id);
}

export function changeRole(
  db: Database,
  facilityId: string,
  userId: string,
  role: Role,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await changeMember(transaction, facilityId, userId, { role, roleChangedAt: sql`now()` });
    await requireCoordinatorLeft(transaction, facilityId);
  });
}

export function changeProfile(
  db: Database,
  facilityId: string,
  userId: string,
  { name, regNumber }: Profile,
): Promise<void> {
  const change = { name, regNumber: regNumber || null, profileChangedAt: sql<Date>`now()` };
  return db
    .transaction()
    .execute((transaction) => changeMember(transaction, facilityId, userId, change));
}

/** It works after she has left too: a stranger who joins, reads and leaves must still be noticed. */
export function dismissJoinNotice(
  db: Database,
  facilityId: string,
  userId: string,
  coordinatorId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const seq = await allocateSeq(transaction, facilityId);
    await transaction
      .updateTable('users')
      .set({ newTo: sql`array_remove("newTo", ${coordinatorId}::uuid)`, seq })
      .where('facilityId', '=', facilityId)
      .where('id', '=', userId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  });
}
