import {
  handedOverReplySchema,
  handOverDecisionSchema,
  handOverResultSchema,
} from '@lahira/domain';
import { requireCoordinator } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { decideOnWrites } from './decideOnWrites';
import { listHandedOver } from './handedOverWrites';

export const handedOverRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireCoordinator(context, request));

  server.get(
    '/facility/handed-over',
    { schema: { response: { 200: handedOverReplySchema } } },
    async (request) => listHandedOver(context.db, callerOf(request).facilityId),
  );

  server.post(
    '/facility/handed-over',
    { schema: { body: handOverDecisionSchema, response: { 200: handOverResultSchema } } },
    async (request) => decideOnWrites(context, callerOf(request), request.body),
  );
};
