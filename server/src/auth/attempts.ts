import { DAY, HOUR, type ErrorCode } from '@lahira/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';

/** Counted in the database, so that they hold across processes. */
const ALLOWANCES = {
  unusedCodesByEmail: { most: 10, per: DAY, refusal: 'too_many_codes' },
  unusedCodesByNetwork: { most: 500, per: HOUR, refusal: 'too_many_requests' },
  wrongJoinCodesByAccount: { most: 5, per: HOUR, refusal: 'too_many_requests' },
  wrongJoinCodesByNetwork: { most: 30, per: HOUR, refusal: 'too_many_requests' },
} satisfies Record<string, { most: number; per: number; refusal: ErrorCode }>;

type Allowance = keyof typeof ALLOWANCES;

/** An attempt is counted before it is tried, so that a burst cannot outrun the count. */
export async function spendAttempt(
  { db, now }: Context,
  allowance: Allowance,
  who: string,
): Promise<void> {
  const { most, per, refusal } = ALLOWANCES[allowance];
  await db.deleteFrom('attempts').where('resetsAt', '<=', new Date(now())).execute();
  const counted = await db
    .insertInto('attempts')
    .values({ key: `${allowance}:${who}`, count: 1, resetsAt: new Date(now() + per) })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({ count: sql`attempts.count + 1` })
        .where('attempts.count', '<', most),
    )
    .returning('count')
    .executeTakeFirst();
  if (!counted) {
    throw new ApiError(refusal);
  }
}

export async function refundAttempt(
  { db }: Context,
  allowance: Allowance,
  who: string,
): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', `${allowance}:${who}`)
    .execute();
}
