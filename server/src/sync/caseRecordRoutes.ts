import { caseRecordsSchema, idSchema, toIso } from '@lahira/domain';
import { z } from 'zod';
import { requireMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { recordsOf } from '../db/recordRows';
import { ApiError } from '../http/ApiError';

/** For a case that she wants before a long pull has reached it. */
export const caseRecordRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireMember(context, request));

  server.get(
    '/cases/:id/records',
    { schema: { params: z.object({ id: idSchema }), response: { 200: caseRecordsSchema } } },
    async (request) => {
      const serverTime = toIso(context.now());
      const records = await recordsOf(context.db, callerOf(request).facilityId)
        .select(['entity', 'record'])
        .where('caseId', '=', request.params.id)
        .execute();
      if (records.length === 0) {
        throw new ApiError('not_found');
      }
      return { serverTime, records };
    },
  );
};
