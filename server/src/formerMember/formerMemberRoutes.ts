import {
  decisionResultSchema,
  entriesDecisionSchema,
  formerMemberEntriesSchema,
} from '@lahira/domain';
import { requireCoordinator } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { decideOnWrites } from './decideOnWrites';
import { listFormerMemberEntries } from './formerMemberWrites';

export const formerMemberRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireCoordinator(context, request));

  server.get(
    '/facility/former-member-entries',
    { schema: { response: { 200: formerMemberEntriesSchema } } },
    async (request) => listFormerMemberEntries(context.db, callerOf(request).facilityId),
  );

  server.post(
    '/facility/former-member-entries',
    { schema: { body: entriesDecisionSchema, response: { 200: decisionResultSchema } } },
    async (request) => decideOnWrites(context, callerOf(request), request.body),
  );
};
