import {
  changeRoleRequestSchema,
  facilityDetailsSchema,
  idSchema,
  joinCodeReplySchema,
  membersReplySchema,
} from '@lahira/domain';
import { z } from 'zod';
import { requireCoordinator } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { logAccess } from './accessLog';
import { removeMember } from './endMembership';
import { storeDetails } from './facilityDetails';
import { liveJoinCode, replaceJoinCode } from './joinCodes';
import { changeRole, dismissJoinNotice, listMembers } from './members';

export const memberRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireCoordinator(context, request));

  const { db, now } = context;
  const oneMember = { params: z.object({ id: idSchema }), response: { 204: z.undefined() } };

  server.get(
    '/facility/members',
    { schema: { response: { 200: membersReplySchema } } },
    async (request) => {
      const { facilityId } = callerOf(request);
      return db.transaction().execute(async (transaction) => ({
        ...(await liveJoinCode(transaction, facilityId, now())),
        members: await listMembers(transaction, facilityId),
      }));
    },
  );

  server.post(
    '/facility/join-code',
    { schema: { response: { 200: joinCodeReplySchema } } },
    async (request) => {
      const { facilityId } = callerOf(request);
      return db
        .transaction()
        .execute((transaction) => replaceJoinCode(transaction, facilityId, now()));
    },
  );

  server.patch(
    '/facility/members/:id',
    { schema: { ...oneMember, body: changeRoleRequestSchema } },
    async (request, reply) => {
      const { facilityId } = callerOf(request);
      await changeRole(db, facilityId, request.params.id, request.body.role);
      await logAccess(context, request.log, request.params.id);
      return reply.status(204).send();
    },
  );

  server.put(
    '/facility',
    { schema: { body: facilityDetailsSchema, response: { 204: z.undefined() } } },
    async (request, reply) => {
      const { facilityId } = callerOf(request);
      await db
        .transaction()
        .execute((transaction) =>
          storeDetails(transaction, facilityId, request.body, new Date(now())),
        );
      return reply.status(204).send();
    },
  );

  server.delete('/facility/members/:id/notice', { schema: oneMember }, async (request, reply) => {
    const { id, facilityId } = callerOf(request);
    await dismissJoinNotice(db, facilityId, request.params.id, id);
    return reply.status(204).send();
  });

  server.delete('/facility/members/:id', { schema: oneMember }, async (request, reply) => {
    const { facilityId } = callerOf(request);
    await removeMember(db, facilityId, request.params.id, new Date(now()));
    await logAccess(context, request.log, request.params.id);
    return reply.status(204).send();
  });
};
