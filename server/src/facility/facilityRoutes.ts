import {
  createFacilityRequestSchema,
  joinFacilityRequestSchema,
  membershipReplySchema,
} from '@lahira/domain';
import { requireSession, type Caller } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import { memberRemovedError } from '../auth/removal';
import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { createJoinLimiter } from '../http/limitEachFacility';
import { createFacility, joinFacility, membershipOfSession } from './enrol';

/** A repeat after a lost reply is refused here, and the phone then asks for the membership. */
function requireNoMembership(caller: Caller): Caller {
  if (caller.member) {
    throw new ApiError('already_member');
  }
  return caller;
}

export const facilityRoutes: Routes = async (server, context) => {
  const limitJoins = createJoinLimiter();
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
    membershipOfSession(context, callerOf(request)),
  );

  server.post(
    '/facility',
    { schema: { body: createFacilityRequestSchema, response } },
    async (request) => {
      const caller = requireNoMembership(callerOf(request));
      await createFacility(context, caller, request.body);
      return membershipOfSession(context, caller);
    },
  );

  server.post(
    '/facility/join',
    { schema: { body: joinFacilityRequestSchema, response } },
    async (request) => {
      const caller = requireNoMembership(callerOf(request));
      await joinFacility(context, caller, request.body, request.ip, limitJoins);
      return membershipOfSession(context, caller);
    },
  );
};
