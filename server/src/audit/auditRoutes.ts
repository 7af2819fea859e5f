import { auditReplySchema, idSchema, writeSchema, type AuditEntry } from '@lahira/domain';
import { z } from 'zod';
import { requireMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Routes } from '../context';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { auditParts } from './auditParts';

async function readAudit(db: Database, facilityId: string, caseId: string): Promise<AuditEntry[]> {
  const log = await db
    .selectFrom('writeLog')
    .innerJoin('users', 'users.id', 'writeLog.userId')
    .select([
      'write',
      'before',
      'result',
      'late',
      'userId',
      'users.name as userName',
      'editedAt',
      'receivedAt',
    ])
    .where('writeLog.facilityId', '=', facilityId)
    .where('caseId', '=', caseId)
    .orderBy('position')
    .execute();

  return log.flatMap(({ write: sent, before, result, editedAt, receivedAt, ...entry }) => {
    const write = writeSchema.parse(JSON.parse(sent));
    return auditParts(write, before, result).map((part) => ({
      ...entry,
      ...part,
      writeId: write.writeId,
      entity: write.entity,
      id: write.id,
      before: before ?? undefined,
      late: entry.late && part.status === 'ok',
      editedAt: editedAt.toISOString(),
      receivedAt: receivedAt.toISOString(),
    }));
  });
}

export const auditRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireMember(context, request));

  server.get(
    '/cases/:id/audit',
    { schema: { params: z.object({ id: idSchema }), response: { 200: auditReplySchema } } },
    async (request) => {
      const { facilityId } = callerOf(request);
      const entries = await readAudit(context.db, facilityId, request.params.id);
      if (entries.length === 0) {
        throw new ApiError('not_found');
      }
      return entries;
    },
  );
};
