import { diagnosisSchema, searchDiagnoses, text } from '@lahira/domain';
import { z } from 'zod';
import { requireMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';

export const diagnosisRoutes: Routes = async (server, context) => {
  guardRoutes(server, (request) => requireMember(context, request));

  server.get(
    '/diagnoses',
    {
      schema: {
        querystring: z.object({ q: text('line').default('') }),
        response: { 200: z.array(diagnosisSchema) },
      },
    },
    async (request) => {
      return searchDiagnoses(request.query.q);
    },
  );
};
