import { profileSchema } from '@lahira/domain';
import { z } from 'zod';
import { requireMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { logAccess } from './accessLog';
import { leaveFacility } from './endMembership';
import { changeProfile } from './members';

export const ownMembershipRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireMember(context, request));
  const { db, now } = context;
  const response = { 204: z.undefined() };

  server.put(
    '/facility/profile',
    { schema: { body: profileSchema, response } },
    async (request, reply) => {
      const { id, facilityId } = callerOf(request);
      await changeProfile(db, facilityId, id, request.body);
      return reply.status(204).send();
    },
  );

  server.post('/facility/leave', { schema: { response } }, async (request, reply) => {
    const { id, facilityId } = callerOf(request);
    await leaveFacility(db, facilityId, id, new Date(now()));
    await logAccess(context, request.log, id);
    return reply.status(204).send();
  });
};
