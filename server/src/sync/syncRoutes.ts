import { MINUTE, pullReplySchema, pushReplySchema, pushRequestSchema } from '@lahira/domain';
import { z } from 'zod';
import { requireMember, requireMemberEvenIfRemoved, type CallingMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Context, Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { pull } from './pull';
import { push } from './push';

/** At most once a minute, so that an idle phone's pulls write nothing. */
async function updateLastSyncAt(
  { db, now }: Context,
  { id, lastSyncAt }: CallingMember,
): Promise<void> {
  if (!lastSyncAt || now() - lastSyncAt.getTime() >= MINUTE) {
    await db
      .updateTable('users')
      .set({ lastSyncAt: new Date(now()) })
      .where('id', '=', id)
      .execute();
  }
}

export const syncRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) =>
    request.method === 'POST'
      ? requireMemberEvenIfRemoved(context, request)
      : requireMember(context, request),
  );

  server.post(
    '/sync',
    { schema: { body: pushRequestSchema, response: { 200: pushReplySchema } } },
    async (request) => {
      const member = callerOf(request);
      const reply = await push(context, member, request.body);
      if (member.isRemoved) {
        throw new ApiError('member_removed');
      }
      await updateLastSyncAt(context, member);
      return reply;
    },
  );

  server.get(
    '/sync',
    {
      schema: {
        querystring: z.object({ since: z.string().max(200).optional() }),
        response: { 200: pullReplySchema },
      },
    },
    async (request) => {
      const member = callerOf(request);
      const reply = await pull(context, member.facilityId, request.query.since);
      await updateLastSyncAt(context, member);
      return reply;
    },
  );
};
