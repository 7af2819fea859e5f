import { keepCopies } from '@db/keptCopies';
import { requeueAnsweredWrites } from '@db/outbox';
import type { Database } from '@services/database';
import type { CursorStore } from './cursorStore';

/** Sets aside whatever a restored server may have lost, and makes the next pull start afresh. */
export async function prepareToPutBack(db: Database, cursorStore: CursorStore): Promise<void> {
  const { syncedAt } = await cursorStore.read();
  if (syncedAt !== undefined) {
    await keepCopies(db, syncedAt);
  }
  await requeueAnsweredWrites(db);
  await cursorStore.clear();
}
