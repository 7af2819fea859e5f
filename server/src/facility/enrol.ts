import type {
  CreateFacilityRequest,
  JoinFacilityRequest,
  MembershipReply,
  Role,
  User,
} from '@lahira/domain';
import { signAccessToken } from '../auth/accessTokens';
import { countAttempt, undoAttempt } from '../auth/attempts';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { allocateSeq } from '../sync/commits';
import { findMembership } from './findMembership';
import { facilityIdByJoinCode, newJoinCode } from './joinCodes';
import { coordinatorIds } from './members';

type NewUser = Omit<User, 'id' | 'createdAt'> & { role: Role; createdAt: Date };

async function addUser(transaction: Database, user: NewUser): Promise<void> {
  const seq = await allocateSeq(transaction, user.facilityId);
  const newTo = await coordinatorIds(transaction, user.facilityId);
  await transaction
    .insertInto('users')
    .values({ ...user, seq, newTo })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('already_member'));
}

export function createFacility(
  { db, now }: Context,
  { authId }: Caller,
  { facility, formerId, ...profile }: CreateFacilityRequest,
): Promise<void> {
  const createdAt = new Date(now());
  return db.transaction().execute(async (transaction) => {
    // First, so that a repeat after a lost reply is not told that her own facility exists.
    if (await findMembership(transaction, authId)) {
      throw new ApiError('already_member');
    }
    const { id } = await transaction
      .insertInto('facilities')
      .values({
        ...facility,
        ...(await newJoinCode(transaction, now())),
        id: formerId,
        createdAt,
        detailsChangedAt: createdAt,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('facility_exists'));
    await addUser(transaction, {
      ...profile,
      authId,
      facilityId: id,
      role: 'coordinator',
      createdAt,
    });
  });
}

export async function joinFacility(
  context: Context,
  { authId }: Caller,
  { joinCode, ...profile }: JoinFacilityRequest,
  ip: string,
): Promise<void> {
  await countAttempt(context, 'wrongJoinCodesByAccount', authId);
  await countAttempt(context, 'wrongJoinCodesByNetwork', ip);
  const facilityId = await facilityIdByJoinCode(context.db, joinCode, context.now());
  await undoAttempt(context, 'wrongJoinCodesByAccount', authId);
  await undoAttempt(context, 'wrongJoinCodesByNetwork', ip);

  const user: NewUser = {
    ...profile,
    authId,
    facilityId,
    role: 'midwife',
    createdAt: new Date(context.now()),
  };
  await context.db.transaction().execute(async (transaction) => {
    await addUser(transaction, user);
    // Checked again under the facility's lock: its last coordinator may have left meanwhile.
    await facilityIdByJoinCode(transaction, joinCode, context.now());
  });
}

/** A session is bound once, and never moves to a later membership of the same account. */
export async function bindSessionToMembership(
  context: Context,
  { authId, sessionId }: Caller,
): Promise<MembershipReply> {
  const membership = await findMembership(context.db, authId);
  if (!membership) {
    throw new ApiError('no_facility');
  }
  await context.db
    .updateTable('sessions')
    .set({ userId: membership.user.id })
    .where('id', '=', sessionId)
    .where('userId', 'is', null)
    .execute();
  return {
    ...membership,
    accessToken: await signAccessToken(context, sessionId, membership.user.role),
  };
}
