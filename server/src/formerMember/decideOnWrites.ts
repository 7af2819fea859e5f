import { randomUUID } from 'node:crypto';
import { upgradedWriteFields, type DecisionResult, type EntriesDecision } from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { lockFacility } from '../sync/commits';
import { processWrite } from '../sync/processWrite';
import { readTouchedCases } from '../sync/readForPush';
import { storePush } from '../sync/storePush';
import { deriveChangedCases } from '../warnings/deriveCase';
import { announceFormerMemberWrites, readFormerMemberWrites } from './formerMemberWrites';

type FormerMemberWrites = Awaited<ReturnType<typeof readFormerMemberWrites>>;

/** Each is applied as a new write by its author, with the coordinator's rights. */
async function applyFormerMemberWrites(
  transaction: Database,
  coordinator: CallingMember,
  waiting: FormerMemberWrites,
  now: number,
) {
  const batch = waiting.map(({ write }) => write);
  const incoming = waiting.map(({ write: refused, authorId, sessionId, editedAt }) => {
    const fields = { ...refused.fields, ...upgradedWriteFields(refused, batch) };
    const write = { ...refused, writeId: randomUUID(), fields };
    // Merging goes by what the phone that made the write had seen, so the session stays hers.
    const writer = { ...coordinator, sessionId, author: { ...coordinator, id: authorId } };
    return { sent: write, write, writeId: write.writeId, editedAt: editedAt.getTime(), writer };
  });
  const records = await readTouchedCases(transaction, coordinator.facilityId, incoming);
  const log = incoming.map((each) => processWrite(each, records, each.writer, now));
  deriveChangedCases(records, now);
  return { log, records };
}

export function decideOnWrites(
  { db, now }: Context,
  coordinator: CallingMember,
  { decision, writeIds }: EntriesDecision,
): Promise<DecisionResult> {
  const { facilityId } = coordinator;
  return db.transaction().execute(async (transaction) => {
    const latest = await lockFacility(transaction, facilityId);
    const waiting = await readFormerMemberWrites(transaction, facilityId, writeIds);
    if (waiting.length === 0) {
      throw new ApiError('not_found');
    }

    let refused = 0;
    if (decision === 'take') {
      const { log, records } = await applyFormerMemberWrites(
        transaction,
        coordinator,
        waiting,
        now(),
      );
      await storePush(transaction, facilityId, latest, records, log);
      refused = log.filter(({ result }) => result.status !== 'ok').length;
    }

    const positions = waiting.map(({ position }) => position);
    await transaction
      .deleteFrom('formerMemberEntries')
      .where('position', 'in', positions)
      .execute();
    await announceFormerMemberWrites(
      transaction,
      facilityId,
      waiting.map(({ authorId }) => authorId),
    );
    return { refused };
  });
}
