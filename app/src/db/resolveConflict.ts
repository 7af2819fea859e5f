import { caseIdOf, changedFields, editableFieldsOf, toIso } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import type { Conflict } from './localLabour';
import { queueWrite, unsyncedWrites } from './outbox';

export type Choice = 'mine' | 'theirs';

/** The copy that she gives up stays in the server's audit. */
export async function resolveConflict(
  db: Database,
  { entity, mine, theirs }: Conflict,
  choice: Choice,
  now: number,
): Promise<void> {
  const { id, version } = theirs;
  const statements: Statement[] = [
    ["DELETE FROM outbox WHERE state = 'conflict' AND entity = ? AND id = ?", [entity, id]],
  ];
  const contested = (await unsyncedWrites(db, caseIdOf(mine))).find(
    ({ write, state }) => write.id === id && state === 'conflict',
  );

  if (choice === 'mine' && contested) {
    // Her correction dates from then, so a case that was closed since still takes it.
    const { caseVersion } = contested.write;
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
