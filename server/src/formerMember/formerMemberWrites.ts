import {
  applyChanges,
  compact,
  PUSH_LIMITS,
  writeSchema,
  type FormerMemberEntry,
} from '@lahira/domain';
import { parseLoggedWrite } from '../audit/loggedWrite';
import { anyOf } from '../db/anyOf';
import type { Database } from '../db/tables';
import { allocateSeq } from '../sync/commits';
import type { LogEntry } from '../sync/processWrite';
import type { Writer } from '../sync/writer';

/** Phones learn how many of her writes wait by pulling her as a member again. */
export async function announceFormerMemberWrites(
  transaction: Database,
  facilityId: string,
  authorIds: string[],
): Promise<void> {
  const seq = await allocateSeq(transaction, facilityId);
  await transaction.updateTable('users').set({ seq }).where('id', '=', anyOf(authorIds)).execute();
}

/** `log` holds a removed member's writes, and has just been stored. */
export async function keepForCoordinator(
  transaction: Database,
  { facilityId, sessionId, author }: Writer,
  log: LogEntry[],
): Promise<void> {
  const writeIds = compact(
    log.map(({ write }) => writeSchema.safeParse(JSON.parse(write)).data?.writeId),
  );
  if (writeIds.length === 0) {
    return;
  }
  const logged = transaction
    .selectFrom('writeLog')
    .select(({ val }) => ['position', 'userId', val(sessionId).as('sessionId')])
    .where('facilityId', '=', facilityId)
    .where('writeId', '=', anyOf(writeIds));
  await transaction
    .insertInto('formerMemberEntries')
    .columns(['position', 'authorId', 'sessionId'])
    .expression(logged)
    .execute();
  await announceFormerMemberWrites(transaction, facilityId, [author.id]);
}

/** In the order in which they arrived. With `writeIds`, only those. */
export async function readFormerMemberWrites(
  db: Database,
  facilityId: string,
  writeIds?: string[],
) {
  let query = db
    .selectFrom('formerMemberEntries')
    .innerJoin('writeLog', 'writeLog.position', 'formerMemberEntries.position')
    .selectAll('formerMemberEntries')
    .select(['write', 'caseId', 'before', 'editedAt'])
    .where('facilityId', '=', facilityId);
  if (writeIds) {
    query = query.where('writeId', '=', anyOf(writeIds));
  }
  const rows = await query
    .orderBy('formerMemberEntries.position')
    .limit(PUSH_LIMITS.writes)
    .execute();
  return rows.map((row) => ({
    ...row,
    write: parseLoggedWrite(row.write),
  }));
}

export async function listFormerMemberEntries(
  db: Database,
  facilityId: string,
): Promise<FormerMemberEntry[]> {
  const latestByRecord = new Map<string, FormerMemberEntry>();
  const entries: FormerMemberEntry[] = [];
  for (const { write, ...row } of await readFormerMemberWrites(db, facilityId)) {
    const { writeId, entity, id, fields } = write;
    // An edit names no case, and the record that it changes may be waiting too.
    const earlier = latestByRecord.get(`${entity} ${id}`);
    const entry = {
      writeId,
      entity,
      fields,
      caseId: row.caseId ?? earlier?.caseId ?? id,
      before: earlier
        ? applyChanges(earlier.before ?? {}, earlier.fields)
        : (row.before ?? undefined),
      userId: row.authorId,
      editedAt: row.editedAt.toISOString(),
    };
    latestByRecord.set(`${entity} ${id}`, entry);
    entries.push(entry);
  }
  return entries;
}
