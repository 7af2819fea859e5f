import { assembleLabour, FHIR_MEDIA_TYPE, fhirBundleOf, idSchema } from '@lahira/domain';
import { z } from 'zod';
import { requireCoordinator } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Context, Routes } from '../context';
import { recordsOf } from '../db/recordRows';
import { readFacility } from '../facility/facilityDetails';
import { ApiError } from '../http/ApiError';

const bundleSchema = z
  .looseObject({ resourceType: z.literal('Bundle') })
  .describe(`A FHIR R4 Bundle, sent as ${FHIR_MEDIA_TYPE}.`);

async function readBundle({ db, now }: Context, facilityId: string, caseId: string) {
  const rows = await recordsOf(db, facilityId)
    .select(['entity', 'record'])
    .where('caseId', '=', caseId)
    .execute();
  const labour = assembleLabour(rows);
  if (!labour || labour.case.deleted) {
    throw new ApiError('not_found');
  }

  const { facility } = await readFacility(db, facilityId);
  const members = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('facilityId', '=', facilityId)
    .execute();
  const findMember = (userId: string) => members.find(({ id }) => id === userId);
  return fhirBundleOf({ labour, facility, findMember, now: now() });
}

export const fhirRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireCoordinator(context, request));

  server.get(
    '/cases/:id/fhir',
    { schema: { params: z.object({ id: idSchema }), response: { 200: bundleSchema } } },
    async (request, reply) => {
      const bundle = await readBundle(context, callerOf(request).facilityId, request.params.id);
      reply.type(`${FHIR_MEDIA_TYPE}; charset=utf-8`);
      return bundle;
    },
  );
};
