import type { Fields, Write } from '@lahira/domain';
import { auditParts } from '../audit/auditParts';
import { parseLoggedWrite } from '../audit/loggedWrite';
import { anyOf } from '../db/anyOf';
import type { Database } from '../db/tables';
import { creatorOf, type RecordCopy } from './recordCopy';

/** A logged write that took effect. */
export interface Edit {
  write: Write;
  userId: string;
  editedAt: Date;
  receivedAt: Date;
  /** Null if it created the record. */
  before: Fields | null;
  applied: Fields;
}

/** The edits to the copies' cases since the oldest of the copies was given out, the oldest first. */
export async function readEdits(
  db: Database,
  facilityId: string,
  copies: RecordCopy[],
): Promise<Edit[]> {
  if (copies.length === 0) {
    return [];
  }
  const since = Math.min(...copies.map(({ heldAt }) => Date.parse(heldAt)));
  const log = await db
    .selectFrom('writeLog')
    .select(['write', 'userId', 'editedAt', 'receivedAt', 'before', 'result'])
    .where('facilityId', '=', facilityId)
    .where('caseId', '=', anyOf(copies.map(({ caseId }) => caseId)))
    .where('receivedAt', '>', new Date(since))
    .where('putBackBy', 'is', null)
    .orderBy('position')
    .execute();

  return log.flatMap(({ result, ...entry }) => {
    const write = parseLoggedWrite(entry.write);
    return auditParts(write, entry.before, result)
      .filter(({ status }) => status === 'ok')
      .map(({ fields }) => ({ ...entry, write, applied: fields }));
  });
}

/** The edits to the copy's record that the copy does not include. */
export function editsAfter(copy: RecordCopy, edits: Edit[]): Edit[] {
  const heldAt = Date.parse(copy.heldAt);
  return edits.filter(({ write, userId, editedAt, receivedAt, before }) => {
    const isSameRecord = write.entity === copy.entity && write.id === copy.record.id;
    // A version 1 phone sends its own writes again.
    const repeatsCreation =
      before === null && userId === creatorOf(copy) && editedAt.getTime() <= heldAt;
    return isSameRecord && receivedAt.getTime() > heldAt && !repeatsCreation;
  });
}
