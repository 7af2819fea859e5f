import {
  caseIdOf,
  idSchema,
  type PushReply,
  type pushRequestSchema,
  type WriteResult,
} from '@lahira/domain';
import type { z } from 'zod';
import type { CallingMember } from '../auth/callers';
import type { Context } from '../context';
import { isAnyOf } from '../db/isAnyOf';
import type { Database } from '../db/tables';
import { deriveCase } from '../warnings/deriveCase';
import { lockFacility, type Head } from './counter';
import { readCursor } from './cursor';
import { readIncomingWrite, type IncomingWrite } from './incomingWrite';
import { readChanges } from './readChanges';
import { settleWrite, type LogEntry } from './settleWrite';
import { openCasebook, saveCasebook } from './storeCasebook';

/** A write that comes again, because its reply was lost, gets the answer that it got before. */
async function loggedResults(
  db: Database,
  facilityId: string,
  incoming: IncomingWrite[],
): Promise<Map<string, WriteResult>> {
  const writeIds = incoming.flatMap(({ writeId }) => idSchema.safeParse(writeId).data ?? []);
  const logged = await db
    .selectFrom('writeLog')
    .select('result')
    .where('facilityId', '=', facilityId)
    .where(isAnyOf('writeId', writeIds))
    .execute();
  return new Map(logged.map(({ result }) => [result.writeId, result]));
}

async function settleAll(
  transaction: Database,
  writer: CallingMember,
  head: Head,
  incoming: IncomingWrite[],
  now: number,
) {
  const { facilityId } = writer;
  const answered = await loggedResults(transaction, facilityId, incoming);
  const casebook = await openCasebook(
    transaction,
    facilityId,
    incoming.flatMap(({ write }) => write ?? []),
  );
  const log: LogEntry[] = [];

  const results = incoming.map((write) => {
    const earlier = answered.get(write.writeId);
    if (earlier) {
      return earlier;
    }
    const entry = settleWrite(write, casebook, writer, now);
    log.push(entry);
    answered.set(write.writeId, entry.result);
    return entry.result;
  });
  for (const caseId of new Set(casebook.changedRows().map(({ record }) => caseIdOf(record)))) {
    deriveCase(casebook, caseId, now);
  }

  if (log.length > 0) {
    await transaction.insertInto('writeLog').values(log).execute();
  }
  return { results, head: await saveCasebook(transaction, facilityId, head, casebook) };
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
      request.cursor && !isRemoved
        ? await readCursor(transaction, facilityId, before, request.cursor)
        : undefined;
    const { results, head } = await settleAll(transaction, writer, before, incoming, now);
    return {
      results,
      changes: cursor && (await readChanges(transaction, facilityId, head, cursor, now)),
    };
  });
}
