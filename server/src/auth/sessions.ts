import { createHash, randomBytes } from 'node:crypto';
import { DAY, type NewSession, type VerifyReply } from '@lahira/domain';
import type { Context } from '../context';
import { findMemberships, type Membership } from '../facility/findMemberships';
import { ApiError } from '../http/ApiError';
import { signAccessToken } from './accessTokens';

export const IDLE_LIMIT = 90 * DAY;

function hashToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

async function startSession(
  context: Context,
  authId: string,
  membership?: Membership,
): Promise<NewSession> {
  const { db, now } = context;
  const user = membership?.user ?? null;
  const facility = membership?.facility ?? null;
  const refreshToken = randomBytes(32).toString('base64url');
  // Short, because it travels in every request's token.
  const id = randomBytes(12).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      id,
      authId,
      userId: user?.id,
      refreshHash: hashToken(refreshToken),
      lastUsedAt: new Date(now()),
    })
    .execute();
  const accessToken = await signAccessToken(context, id, user?.role);
  return { accessToken, refreshToken, user, facility };
}

/** One session for each membership. Only a sign-in code starts one: a token cannot get another. */
export async function startSessions(
  context: Context,
  email: string,
  addsMembership = false,
): Promise<VerifyReply> {
  const account = await context.db
    .insertInto('accounts')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const memberships = await findMemberships(context.db, account.id);
  const main = addsMembership ? undefined : memberships[0];
  const others = memberships.filter((membership) => membership !== main);
  const start = (membership?: Membership) => startSession(context, account.id, membership);
  return { ...(await start(main)), otherSessions: await Promise.all(others.map(start)) };
}

/** The refresh token does not rotate, since a lost reply would sign a midwife out during a labour. */
export async function refreshSession(context: Context, refreshToken: string): Promise<string> {
  const { db, now } = context;
  const session = await db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'lastUsedAt', 'role', 'removedAt'])
    .where('refreshHash', '=', hashToken(refreshToken))
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));

  // A former member's token can only send her last writes, so her lapsed session gets one too.
  if (!session.removedAt) {
    if (now() - session.lastUsedAt.getTime() >= IDLE_LIMIT) {
      throw new ApiError('unauthorized');
    }
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: new Date(now()) })
      .where('id', '=', session.id)
      .execute();
  }
  return signAccessToken(context, session.id, session.role ?? undefined);
}

export async function endSession({ db }: Context, refreshToken: string): Promise<void> {
  await db.deleteFrom('sessions').where('refreshHash', '=', hashToken(refreshToken)).execute();
}
