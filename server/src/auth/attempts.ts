import { DAY, HOUR, type ErrorCode } from '@lahira/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';

/** Counted in the database, so that all API processes share them. The names are stored in keys. */
const ATTEMPT_LIMITS = {
  unusedCodesByEmail: { max: 10, windowMs: DAY, errorCode: 'too_many_codes' },
  unusedCodesByNetwork: { max: 500, windowMs: HOUR, errorCode: 'too_many_requests' },
  wrongJoinCodesByAccount: { max: 5, windowMs: HOUR, errorCode: 'too_many_requests' },
  wrongJoinCodesByNetwork: { max: 30, windowMs: HOUR, errorCode: 'too_many_requests' },
} satisfies Record<string, { max: number; windowMs: number; errorCode: ErrorCode }>;

type LimitName = keyof typeof ATTEMPT_LIMITS;

/** Throws at the limit. Call it before the attempt, so that parallel requests cannot exceed it. */
export async function countAttempt(
  { db, now }: Context,
  limitName: LimitName,
  clientKey: string,
): Promise<void> {
  const { max, windowMs, errorCode } = ATTEMPT_LIMITS[limitName];
  await db.deleteFrom('attempts').where('resetsAt', '<=', new Date(now())).execute();
  const counted = await db
    .insertInto('attempts')
    .values({ key: `${limitName}:${clientKey}`, count: 1, resetsAt: new Date(now() + windowMs) })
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
    .where('key', '=', `${limitName}:${clientKey}`)
    .execute();
}
