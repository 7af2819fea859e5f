import { caseIdOf, type PushReply, type pushRequestSchema } from '@lahira/domain';
import type { z } from 'zod';
import type { CallingMember } from '../auth/callers';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { deriveCase } from '../warnings/deriveCase';
import { lockFacility } from './counter';
import { isCaughtUp, readCursor } from './cursor';
import { readIncomingWrite, type IncomingWrite } from './incomingWrite';
import { readChanges, toPage } from './readChanges';
import { readForPush } from './readForPush';
import { processWrite, type LogEntry } from './processWrite';
import { storePush } from './storePush';

async function processWrites(
  transaction: Database,
  writer: CallingMember,
  incoming: IncomingWrite[],
  now: number,
) {
  const { records, answered } = await readForPush(transaction, writer.facilityId, incoming);
  const log: LogEntry[] = [];

  const results = incoming.map((write) => {
    // A write that comes again, because its reply was lost, gets the answer that it got before.
    const earlier = answered.get(write.writeId);
    if (earlier) {
      return earlier;
    }
    const entry = processWrite(write, records, writer, now);
    log.push(entry);
    answered.set(write.writeId, entry.result);
    return entry.result;
  });
  for (const caseId of new Set(records.changedRows().map(({ record }) => caseIdOf(record)))) {
    deriveCase(records, caseId, now);
  }
  return { results, log, changed: records.changedRows() };
}

/** One transaction: a fault on the way stores nothing, and the phone sends it all again. */
export function push(
  context: Context,
  writer: CallingMember,
  request: z.output<typeof pushRequestSchema>,
): Promise<PushReply> {
  const { facilityId, isRemoved } = writer;
  const now = context.now();
  const incoming = request.writes.map((sent) =>
    readIncomingWrite(sent, Date.parse(request.sentAt), now),
  );

  return context.db.transaction().execute(async (transaction) => {
    const before = await lockFacility(transaction, facilityId);
    const cursor =
      request.cursor &&
      !isRemoved &&
      (await readCursor(transaction, facilityId, before, request.cursor));
    const { results, log, changed } = await processWrites(transaction, writer, incoming, now);
    const head = await storePush(transaction, facilityId, before, changed, log);
    if (!cursor) {
      return { results };
    }
    const changes = isCaughtUp(cursor, before)
      ? toPage(changed, head, now)
      : await readChanges(transaction, facilityId, head, cursor, now);
    return { results, changes };
  });
}
