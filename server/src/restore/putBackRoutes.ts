import {
  compact,
  isEntity,
  putBackReplySchema,
  putBackRequestSchema,
  type HeldCopy,
  type PutBackResult,
} from '@lahira/domain';
import { requireMember, type CallingMember } from '../auth/callers';
import { guardRoutes } from '../auth/guardRoutes';
import type { Context, Routes } from '../context';
import { lockFacility } from '../sync/commits';
import { putBackDetails } from './putBackDetails';
import { putBackMember } from './putBackMember';
import { putBackRecords } from './putBackRecords';
import { lastRestoreMark } from './restoreMark';

function putBack(
  { db, now }: Context,
  sender: CallingMember,
  copies: HeldCopy[],
): Promise<PutBackResult[]> {
  return db.transaction().execute(async (transaction) => {
    await lockFacility(transaction, sender.facilityId);
    const offer = { sender, markedAt: await lastRestoreMark(transaction), now: now() };

    // Members come before records, which need their authors.
    const results = new Map<HeldCopy, PutBackResult>();
    for (const copy of copies) {
      if (copy.entity === 'member') {
        results.set(copy, await putBackMember(transaction, offer, copy));
      } else if (copy.entity === 'facility') {
        results.set(copy, await putBackDetails(transaction, offer, copy));
      }
    }
    const records = copies.filter(({ entity }) => isEntity(entity));
    const recordResults = await putBackRecords(transaction, offer, records);

    return compact(copies.map((copy) => results.get(copy) ?? recordResults.get(copy)));
  });
}

export const putBackRoutes: Routes = async (server, context) => {
  const callerOf = guardRoutes(server, (request) => requireMember(context, request));

  server.post(
    '/sync/put-back',
    { schema: { body: putBackRequestSchema, response: { 200: putBackReplySchema } } },
    async (request) => ({
      results: await putBack(context, callerOf(request), request.body.copies),
    }),
  );
};
