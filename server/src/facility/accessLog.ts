import { idSchema, ROLES } from '@lahira/domain';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';

const memberAccessSchema = z.object({
  facilityId: idSchema,
  userId: idSchema,
  role: z.enum(ROLES),
  removed: z.boolean(),
  at: z.number(),
});

/** What a member was allowed just after a change. */
export type MemberAccess = z.output<typeof memberAccessSchema>;

/** Matches within a line, since a log collector may add its own text around ours. */
const LOGGED_ACCESS = /"memberAccess":(\{[^{}]*\})/;

/** Call it after her membership or role has changed. A restore of the database leaves the log alone. */
export async function logAccess(
  { db, now }: Context,
  log: FastifyBaseLogger,
  userId: string,
): Promise<void> {
  const { facilityId, role, removedAt } = await db
    .selectFrom('users')
    .select(['facilityId', 'role', 'removedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const removed = removedAt !== null;
  const memberAccess: MemberAccess = { facilityId, userId, role, removed, at: now() };
  log.info({ memberAccess }, "A member's access changed");
}

/** Undefined for any other line of the log. */
export function parseLoggedAccess(line: string): MemberAccess | undefined {
  const json = LOGGED_ACCESS.exec(line)?.[1];
  return json ? memberAccessSchema.parse(JSON.parse(json)) : undefined;
}
