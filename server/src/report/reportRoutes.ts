import {
  registerPageSchema,
  registerQuerySchema,
  reportCasesQuerySchema,
  reportCasesSchema,
  reportQuerySchema,
  reportSchema,
} from '@lahira/domain';
import { requireCoordinator } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import type { Database } from '../db/tables';
import { buildReport } from './buildReport';
import { listCases } from './listCases';
import { findMonth, readMonth } from './readMonth';
import { readRegister } from './readRegister';
import { readTrend } from './readTrend';

export const reportRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireCoordinator(context, request));

  /** So that a push between two queries cannot make their answers disagree. */
  function inSnapshot<Reply>(read: (db: Database) => Promise<Reply>): Promise<Reply> {
    return context.db.transaction().setIsolationLevel('repeatable read').execute(read);
  }

  server.get(
    '/facility/report',
    { schema: { querystring: reportQuerySchema, response: { 200: reportSchema } } },
    (request) =>
      inSnapshot(async (db) => {
        const period = await findMonth(db, callerOf(request).facilityId, request.query.month);
        return buildReport(period.month, await readMonth(db, period), await readTrend(db, period));
      }),
  );

  server.get(
    '/facility/report/cases',
    { schema: { querystring: reportCasesQuerySchema, response: { 200: reportCasesSchema } } },
    async (request) => {
      const period = await findMonth(context.db, callerOf(request).facilityId, request.query.month);
      return listCases(await readMonth(context.db, period), request.query);
    },
  );

  server.get(
    '/facility/report/register',
    { schema: { querystring: registerQuerySchema, response: { 200: registerPageSchema } } },
    (request) =>
      inSnapshot(async (db) => {
        const period = await findMonth(db, callerOf(request).facilityId, request.query.month);
        return readRegister(db, period, request.query.after);
      }),
  );
};
