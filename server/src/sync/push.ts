import type { PushReply, pushRequestSchema, WriteResult } from '@lahira/domain';
import type { z } from 'zod';
import type { CallingMember } from '../auth/callers';
import type { Context } from '../context';
import type { Database, LoggedResult } from '../db/tables';
import { keepForCoordinator } from '../formerMember/formerMemberWrites';
import { deriveChangedCases } from '../warnings/deriveCase';
import { lockFacility } from './commits';
import { isCaughtUp, readCursor, type Cursor } from './cursor';
import { readIncomingWrites, type IncomingWrite } from './incomingWrite';
import { isSmallPage } from './pageSize';
import { processWrite, type LogEntry } from './processWrite';
import { readChanges } from './readChanges';
import { readEarlierResults, readTouchedCases } from './readForPush';
import { storePush } from './storePush';
import { toPage } from './toPage';
import { identifyWriter, type Writer } from './writer';

function toWriteResult({ overtakenFields, ...result }: LoggedResult): WriteResult {
  return result;
}

async function processWrites(
  transaction: Database,
  writer: Writer,
  incoming: IncomingWrite[],
  now: number,
) {
  const records = await readTouchedCases(transaction, writer.facilityId, incoming);
  const resultsByWriteId = await readEarlierResults(transaction, writer.facilityId, incoming);
  const results: LoggedResult[] = [];
  const log: LogEntry[] = [];

  for (const write of incoming) {
    // A write sent again after a lost reply gets its earlier result, and is not applied twice.
    const earlierResult = resultsByWriteId.get(write.writeId);
    if (earlierResult) {
      results.push(earlierResult);
    } else {
      const entry = processWrite(write, records, writer, now);
      log.push(entry);
      results.push(entry.result);
      resultsByWriteId.set(write.writeId, entry.result);
    }
  }

  deriveChangedCases(records, now);
  return { results: results.map(toWriteResult), log, records };
}

/** One transaction: after an error nothing is stored, and the phone sends it all again. */
export function push(
  context: Context,
  sender: CallingMember,
  request: z.output<typeof pushRequestSchema>,
): Promise<PushReply> {
  const { facilityId } = sender;
  const now = context.now();
  const incoming = readIncomingWrites(request.writes, Date.parse(request.sentAt), now);

  return context.db.transaction().execute(async (transaction) => {
    // This can add a member, so it comes before the facility's counter is read.
    const writer = await identifyWriter(transaction, sender, request, now);
    const before = await lockFacility(transaction, facilityId);
    let cursor: Cursor | undefined;
    if (request.cursor && !sender.removedAt) {
      cursor = await readCursor(transaction, facilityId, before, request.cursor);
    }
    const { results, log, records } = await processWrites(transaction, writer, incoming, now);
    const after = await storePush(transaction, facilityId, before, records, log);
    if (writer.author.removedAt) {
      await keepForCoordinator(transaction, writer, log);
      return { results };
    }
    if (!cursor) {
      return { results };
    }
    const { maxBytes } = request;
    const ownChanges = toPage(records.changedRows(), after, now);
    if (isCaughtUp(cursor, before) && isSmallPage(ownChanges, maxBytes)) {
      // The phone lacks only what this push changed, which is already in memory.
      return { results, changes: ownChanges };
    }
    const changes = await readChanges(transaction, {
      facilityId,
      latest: after,
      cursor,
      maxBytes,
      now,
    });
    return { results, changes };
  });
}
