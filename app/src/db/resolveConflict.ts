import { caseIdOf, changedFields, editableFieldsOf, toIso } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import type { Conflict } from './localLabour';
import { dropConflict, queueWrite } from './outbox';
import { unsyncedWrites } from './readOutbox';

export type Choice = 'mine' | 'theirs';

/** The copy that she gives up stays in the server's audit. */
export async function resolveConflict(
  db: Database,
  { entity, mine, theirs }: Conflict,
  choice: Choice,
  now: number,
): Promise<void> {
  const { id, version } = theirs;
  const statements: Statement[] = [dropConflict(entity, id)];
  const conflicting = (await unsyncedWrites(db, caseIdOf(mine))).find(
    ({ write, state }) => write.id === id && state === 'conflict',
  );

  if (choice === 'mine' && conflicting) {
    // The first write's case version lets a case that was closed since still accept the choice.
    const { caseVersion } = conflicting.write;
    const fields = changedFields(theirs, editableFieldsOf(entity, mine));
    statements.push(
      queueWrite(
        { entity, id, baseVersion: version, caseVersion, editedAt: toIso(now), fields },
        { ...mine, version },
      ),
    );
  }
  await db.batch(statements);
}
