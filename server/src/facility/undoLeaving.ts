import type { CallingMember } from '../auth/callers';
import type { Database } from '../db/tables';
import { allocateSeq } from '../sync/commits';

/**
 * She left a facility that seemed empty, while a phone of hers still held a case. Nobody is there
 * to take it in, so she is a member again. Returns whether she is.
 */
export function undoLeavingIfAlone(
  db: Database,
  { id, facilityId }: CallingMember,
  leftAt: Date,
): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const seq = await allocateSeq(transaction, facilityId);
    const stayedAfterHer = await transaction
      .selectFrom('users')
      .select('id')
      .where('facilityId', '=', facilityId)
      .where((where) => where('removedAt', 'is', null).or('removedAt', '>', leftAt))
      .executeTakeFirst();
    if (stayedAfterHer) {
      return false;
    }
    const { numUpdatedRows } = await transaction
      .updateTable('users')
      .set({ removedAt: null, hasLeft: false, seq })
      .where('id', '=', id)
      .where('hasLeft', '=', true)
      .where('role', '=', 'coordinator')
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  });
}
