import type { PushReply, pushRequestSchema } from '@lahira/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import type { CallingMember } from '../auth/callers';
import { memberRemovedError } from '../auth/removal';
import type { Context } from '../context';
import { logAccess } from '../facility/accessLog';
import { undoLeavingIfAlone } from '../facility/undoLeaving';
import { push } from '../sync/push';

/** Keeps her own writes for a coordinator, and tells her phone that her membership has ended. */
export async function pushAfterRemoval(
  context: Context,
  member: CallingMember,
  removedAt: Date,
  request: z.output<typeof pushRequestSchema>,
  log: FastifyBaseLogger,
): Promise<PushReply> {
  const { authorId = member.id, writes } = request;
  if (writes.length > 0 && authorId === member.id) {
    if (member.hasLeft && (await undoLeavingIfAlone(context.db, member, removedAt))) {
      await logAccess(context, log, member.id);
      return push(context, { ...member, removedAt: null }, request);
    }
    await push(context, member, request);
  }
  throw memberRemovedError(member.hasLeft);
}
