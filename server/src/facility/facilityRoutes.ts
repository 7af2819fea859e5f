import {
  createFacilityRequestSchema,
  joinFacilityRequestSchema,
  membershipReplySchema,
} from '@lahira/domain';
import { requireSession } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import { memberRemovedError } from '../auth/removal';
import type { Routes } from '../context';
import { bindSessionToMembership, createFacility, joinFacility } from './enrol';

export const facilityRoutes: Routes = async (server, context) => {
  const response = { 200: membershipReplySchema };

  // A removed member must sign in again, so that the old facility's writes cannot reach a new one.
  const callerOf = guardRoutes(server, async (request) => {
    const caller = await requireSession(context, request);
    if (caller.member?.removedAt) {
      throw memberRemovedError(caller.member.hasLeft);
    }
    return caller;
  });

  server.get('/facility', { schema: { response } }, async (request) =>
    bindSessionToMembership(context, callerOf(request)),
  );

  server.post(
    '/facility',
    { schema: { body: createFacilityRequestSchema, response } },
    async (request) => {
      const caller = callerOf(request);
      await createFacility(context, caller, request.body);
      return bindSessionToMembership(context, caller);
    },
  );

  server.post(
    '/facility/join',
    { schema: { body: joinFacilityRequestSchema, response } },
    async (request) => {
      const caller = callerOf(request);
      await joinFacility(context, caller, request.body, request.ip);
      return bindSessionToMembership(context, caller);
    },
  );
};
