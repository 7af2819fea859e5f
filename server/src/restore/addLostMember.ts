import type { Profile, Role } from '@lahira/domain';
import type { Database } from '../db/tables';
import { allocateSeq } from '../sync/commits';

/** Only her name comes back, so that her entries bear it. She has no access until she joins again. */
export async function addLostMember(
  transaction: Database,
  facilityId: string,
  { id, name, regNumber, role }: Profile & { id: string; role: Role },
  now: number,
): Promise<void> {
  const seq = await allocateSeq(transaction, facilityId);
  const addedAt = new Date(now);
  await transaction
    .insertInto('users')
    .values({ id, facilityId, name, regNumber, role, seq, createdAt: addedAt, removedAt: addedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
