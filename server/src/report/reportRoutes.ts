import { reportQuerySchema, reportSchema } from '@lahira/domain';
import { requireCoordinator } from '../auth/callers';
import type { Routes } from '../context';
import { buildReport } from './buildReport';
import { readMonth } from './readMonth';

export const reportRoutes: Routes = async (server, context) => {
  server.get(
    '/facility/report',
    { schema: { querystring: reportQuerySchema, response: { 200: reportSchema } } },
    async (request) => {
      const { facilityId } = await requireCoordinator(context, request);
      return buildReport(
        await readMonth(context.db, facilityId, request.query.month),
        context.now(),
      );
    },
  );
};
