import { HOUR, MINUTE, type ErrorCode } from '@lahira/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';

/** Counted in the database, so that all API processes share them. The names are stored in keys. */
const ATTEMPT_LIMITS = {
  wrongCodesByEmail: { max: 5, windowMs: 15 * MINUTE, errorCode: 'locked' },
  // Every live code is one more that a guess can hit, so there are few.
  unusedCodesByEmail: { max: 5, windowMs: HOUR, errorCode: 'too_many_codes' },
  unusedCodesByNetwork: { max: 500, windowMs: HOUR, errorCode: 'too_many_requests' },
  wrongJoinCodesByAccount: { max: 5, windowMs: HOUR, errorCode: 'too_many_requests' },
  wrongJoinCodesByNetwork: { max: 30, windowMs: HOUR, errorCode: 'too_many_requests' },
} satisfies Record<string, { max: number; windowMs: number; errorCode: ErrorCode }>;

type LimitName = keyof typeof ATTEMPT_LIMITS;

function keyOf(limitName: LimitName, clientKey: string): string {
  return `${limitName}:${clientKey}`;
}

/** Throws at the limit. Call it before the attempt, so that parallel requests cannot exceed it. */
export async function countAttempt(
  { db, now }: Context,
  limitName: LimitName,
  clientKey: string,
): Promise<{ isLast: boolean }> {
  const { max, windowMs, errorCode } = ATTEMPT_LIMITS[limitName];
  await db.deleteFrom('attempts').where('resetsAt', '<=', new Date(now())).execute();
  const counted = await db
    .insertInto('attempts')
    .values({ key: keyOf(limitName, clientKey), count: 1, resetsAt: new Date(now() + windowMs) })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({ count: sql`attempts.count + 1` })
        .where('attempts.count', '<', max),
    )
    .returning('count')
    .executeTakeFirst();
  if (!counted) {
    throw new ApiError(errorCode);
  }
  return { isLast: counted.count === max };
}

/** For an attempt that turned out not to count against the limit. */
export async function undoAttempt(
  { db }: Context,
  limitName: LimitName,
  clientKey: string,
): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', keyOf(limitName, clientKey))
    .execute();
}

export async function clearAttempts(
  { db }: Context,
  limitName: LimitName,
  clientKey: string,
): Promise<void> {
  await db.deleteFrom('attempts').where('key', '=', keyOf(limitName, clientKey)).execute();
}

/** Makes the wait run from now, and not from the first attempt. */
export async function restartWindow(
  { db, now }: Context,
  limitName: LimitName,
  clientKey: string,
): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ resetsAt: new Date(now() + ATTEMPT_LIMITS[limitName].windowMs) })
    .where('key', '=', keyOf(limitName, clientKey))
    .execute();
}

/** Throws at the limit, and counts nothing. */
export async function requireAttemptsLeft(
  { db, now }: Context,
  limitName: LimitName,
  clientKey: string,
): Promise<void> {
  const { max, errorCode } = ATTEMPT_LIMITS[limitName];
  const attempts = await db
    .selectFrom('attempts')
    .select('count')
    .where('key', '=', keyOf(limitName, clientKey))
    .where('resetsAt', '>', new Date(now()))
    .executeTakeFirst();
  if (attempts && attempts.count >= max) {
    throw new ApiError(errorCode);
  }
}
