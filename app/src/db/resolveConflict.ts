import {
  caseIdOf,
  differencesIn,
  editableFieldsOf,
  toIso,
  type Choice,
  type Conflict,
} from '@lahira/domain';
import type { Database } from '@services/database';
import { dropDecided, queueWrite } from './outbox';
import { readLabour } from './readLabour';
import { caseIdsWithWrites, unsyncedWrites, type QueuedWrite } from './readOutbox';

async function writesIn(db: Database, { mine }: Conflict): Promise<QueuedWrite[]> {
  const writes = await unsyncedWrites(db, caseIdOf(mine));
  return writes.filter(({ write, state }) => write.id === mine.id && state === 'conflict');
}

/** The values that she gives up stay in the server's audit. By default their author chooses. */
export async function resolveConflict(
  db: Database,
  conflict: Conflict,
  choice: Choice,
  now: number,
  chooserId?: string,
): Promise<void> {
  const { entity, mine, theirs } = conflict;
  const { id, version } = theirs;
  const conflicting = await writesIn(db, conflict);
  const statements = conflicting.map(dropDecided);
  const [first] = conflicting;
  const fields = differencesIn(conflict);
  if (choice === 'mine' && first && Object.keys(fields).length > 0) {
    const write = {
      entity,
      id,
      baseVersion: version,
      caseVersion: first.write.caseVersion,
      editedAt: toIso(now),
      fields,
      base: editableFieldsOf(entity, theirs),
      isChoice: true,
    };
    statements.push(queueWrite(write, { ...mine, version }, chooserId ?? first.authorId));
  }
  if (statements.length > 0) {
    await db.batch(statements);
  }
}

/** A later edit, by her or by the colleague, can leave the two copies equal and nothing to choose. */
export async function dropEmptyConflicts(db: Database, changedCaseIds: string[]): Promise<void> {
  const caseIds = await caseIdsWithWrites(db, 'conflict');
  for (const caseId of caseIds.filter((id) => changedCaseIds.includes(id))) {
    const labour = await readLabour(db, caseId);
    for (const conflict of labour?.conflicts ?? []) {
      if (Object.keys(differencesIn(conflict)).length === 0) {
        await db.batch((await writesIn(db, conflict)).map(dropDecided));
      }
    }
  }
}
