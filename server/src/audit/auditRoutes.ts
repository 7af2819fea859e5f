import { Readable } from 'node:stream';
import { auditReplySchema, idSchema } from '@lahira/domain';
import { z } from 'zod';
import { requireMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { readAudit } from './readAudit';

async function* jsonArrayOf(batches: AsyncIterable<object[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    yield separator + batch.map((item) => JSON.stringify(item)).join(',');
    separator = ',';
  }
  yield ']';
}

/**
 * Typed as the array that the client gets. The handler returns it without waiting for it to be
 * sent, so that a phone on a weak signal does not keep its facility's turn.
 */
function streamedArray<Item extends object>(batches: AsyncIterable<Item[]>): Item[] {
  return Readable.from(jsonArrayOf(batches), { objectMode: false }) as unknown as Item[];
}

export const auditRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireMember(context, request));

  server.get(
    '/cases/:id/audit',
    { schema: { params: z.object({ id: idSchema }), response: { 200: auditReplySchema } } },
    async (request, reply) => {
      const { facilityId } = callerOf(request);
      const caseId = request.params.id;
      await context.db
        .selectFrom('writeLog')
        .select('position')
        .where('facilityId', '=', facilityId)
        .where('caseId', '=', caseId)
        .limit(1)
        .executeTakeFirstOrThrow(() => new ApiError('not_found'));
      reply.type('application/json; charset=utf-8');
      return streamedArray(readAudit(context.db, facilityId, caseId));
    },
  );
};
