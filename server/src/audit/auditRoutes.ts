import { Readable } from 'node:stream';
import { auditQuerySchema, auditReplySchema, idSchema } from '@lahira/domain';
import { z } from 'zod';
import { requireMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { readAudit, readAuditPage } from './readAudit';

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

/** The position in the log after which to read. Throws for an unknown case or write. */
async function startPosition(
  db: Database,
  facilityId: string,
  caseId: string,
  afterWriteId?: string,
): Promise<number> {
  const notFound = () => new ApiError('not_found');
  const ofCase = db
    .selectFrom('writeLog')
    .select('position')
    .where('facilityId', '=', facilityId)
    .where('caseId', '=', caseId)
    .limit(1);
  if (afterWriteId) {
    const last = await ofCase.where('writeId', '=', afterWriteId).executeTakeFirstOrThrow(notFound);
    return last.position;
  }
  await ofCase.executeTakeFirstOrThrow(notFound);
  return 0;
}

export const auditRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireMember(context, request));

  server.get(
    '/cases/:id/audit',
    {
      schema: {
        params: z.object({ id: idSchema }),
        querystring: auditQuerySchema,
        response: { 200: auditReplySchema },
      },
    },
    async (request, reply) => {
      const { db } = context;
      const { facilityId } = callerOf(request);
      const caseId = request.params.id;
      const { after, maxBytes } = request.query;
      const position = await startPosition(db, facilityId, caseId, after);
      if (maxBytes !== undefined) {
        return readAuditPage(db, facilityId, caseId, position, maxBytes);
      }

      reply.type('application/json; charset=utf-8');
      return streamedArray(readAudit(db, facilityId, caseId, position));
    },
  );
};
