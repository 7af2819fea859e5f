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
import type { Limiter } from '../http/createLimiter';
import { allocateSeq } from '../sync/commits';
import { findMemberships } from './findMemberships';
import { facilityIdByJoinCode, newJoinCode } from './joinCodes';
import { changeMember, coordinatorIds } from './members';

type NewUser = Omit<User, 'id' | 'createdAt'> & { role: Role; createdAt: Date };

/** Gives her id. One who is a member already keeps the membership that she has. */
async function addUser(transaction: Database, user: NewUser): Promise<string> {
  const seq = await allocateSeq(transaction, user.facilityId);
  const memberships = await findMemberships(transaction, user.authId);
  const existing = memberships.find(({ facility }) => facility.id === user.facilityId);
  if (existing) {
    return existing.user.id;
  }
  const newTo = await coordinatorIds(transaction, user.facilityId);
  const { id } = await transaction
    .insertInto('users')
    .values({ ...user, seq, newTo })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A session is bound once, and never moves to another membership of the same account. */
async function bindSession(db: Database, sessionId: string, userId: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ userId })
    .where('id', '=', sessionId)
    .where('userId', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('already_member'));
}

export function createFacility(
  { db, now }: Context,
  { authId, sessionId }: Caller,
  { facility, formerId, ...profile }: CreateFacilityRequest,
): Promise<void> {
  const createdAt = new Date(now());
  return db.transaction().execute(async (transaction) => {
    // She has set it up on another phone since this one signed in.
    const sameName = (await findMemberships(transaction, authId)).find(
      (membership) => membership.facility.name.toLowerCase() === facility.name.toLowerCase(),
    );
    if (sameName) {
      await bindSession(transaction, sessionId, sameName.user.id);
      return;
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
    const userId = await addUser(transaction, {
      ...profile,
      authId,
      facilityId: id,
      role: 'coordinator',
      createdAt,
    });
    await bindSession(transaction, sessionId, userId);
  });
}

export async function joinFacility(
  context: Context,
  { authId, sessionId }: Caller,
  { joinCode, ...profile }: JoinFacilityRequest,
  ip: string,
  limitJoins: Limiter,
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
  await limitJoins(facilityId, () =>
    context.db.transaction().execute(async (transaction) => {
      const userId = await addUser(transaction, user);
      await bindSession(transaction, sessionId, userId);
      // Checked again under the facility's lock: its last coordinator may have left meanwhile.
      await facilityIdByJoinCode(transaction, joinCode, context.now());
      // A restore can leave a facility with no coordinator. Only the operator then has its code.
      if ((await coordinatorIds(transaction, facilityId)).length === 0) {
        await changeMember(transaction, facilityId, userId, {
          role: 'coordinator',
          roleChangedAt: user.createdAt,
        });
      }
    }),
  );
}

/** A session that began before she had a facility is bound to her oldest membership. */
export async function membershipOfSession(
  context: Context,
  { authId, sessionId }: Caller,
): Promise<MembershipReply> {
  const { userId } = await context.db
    .selectFrom('sessions')
    .select('userId')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
  const memberships = await findMemberships(context.db, authId);
  const membership = userId ? memberships.find(({ user }) => user.id === userId) : memberships[0];
  if (!membership) {
    throw new ApiError('no_facility');
  }
  if (!userId) {
    await bindSession(context.db, sessionId, membership.user.id);
  }
  return {
    ...membership,
    accessToken: await signAccessToken(context, sessionId, membership.user.role),
  };
}
