import { diagnosisSchema, searchDiagnoses, text } from '@lahira/domain';
import { z } from 'zod';
import { requireMember } from '../auth/callers';
import type { Routes } from '../context';

export const diagnosisRoutes: Routes = async (server, context) => {
  server.get(
    '/diagnoses',
    {
      schema: {
        querystring: z.object({ q: text('line').default('') }),
        response: { 200: z.array(diagnosisSchema) },
      },
    },
    async (request) => {
      await requireMember(context, request);
      return searchDiagnoses(request.query.q);
    },
  );
};
