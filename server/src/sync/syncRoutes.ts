import {
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@lahira/domain';
import { requireMember, requireMemberEvenIfRemoved } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { pushAfterRemoval } from '../formerMember/pushAfterRemoval';
import { pull } from './pull';
import { push } from './push';
import { updateLastSyncAt } from './updateLastSyncAt';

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
      if (member.removedAt) {
        return pushAfterRemoval(context, member, member.removedAt, request.body, request.log);
      }
      const reply = await push(context, member, request.body);
      await updateLastSyncAt(context, member);
      return reply;
    },
  );

  server.get(
    '/sync',
    {
      schema: {
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async (request) => {
      const member = callerOf(request);
      const reply = await pull(context, member.facilityId, request.query);
      await updateLastSyncAt(context, member);
      return reply;
    },
  );
};
