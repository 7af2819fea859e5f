import { reportQuerySchema, reportSchema } from '@lahira/domain';
import { requireCoordinator } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { buildReport } from './buildReport';
import { readMonth } from './readMonth';

export const reportRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireCoordinator(context, request));

  server.get(
    '/facility/report',
    { schema: { querystring: reportQuerySchema, response: { 200: reportSchema } } },
    async (request) => {
      const { facilityId } = callerOf(request);
      return buildReport(await readMonth(context.db, facilityId, request.query.month));
    },
  );
};
