import { MINUTE } from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { Context } from '../context';

/** At most once a minute, so that most pulls write nothing. */
export async function updateLastSyncAt(
  { db, now }: Context,
  { id, lastSyncAt }: CallingMember,
): Promise<void> {
  if (!lastSyncAt || now() - lastSyncAt.getTime() >= MINUTE) {
    await db
      .updateTable('users')
      .set({ lastSyncAt: new Date(now()) })
      .where('id', '=', id)
      .execute();
  }
}
