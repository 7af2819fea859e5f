import { idSchema, profileSchema, ROLES, type HeldCopy, type PutBackResult } from '@lahira/domain';
import type { Selectable, Updateable } from 'kysely';
import { z } from 'zod';
import type { Database, Tables } from '../db/tables';
import { changeMember, coordinatorIds, endMembership } from '../facility/members';
import { allocateSeq } from '../sync/commits';
import { mayPutBack, type Offer } from './offer';

const memberCopySchema = profileSchema.extend({
  id: idSchema,
  role: z.enum(ROLES),
  removed: z.boolean(),
});
type MemberCopy = z.output<typeof memberCopySchema>;

/** She gets no access by this: only her name comes back, for her entries. She must join again. */
async function addLostMember(
  transaction: Database,
  { sender: { facilityId }, now }: Offer,
  { id, name, regNumber, role }: MemberCopy,
): Promise<void> {
  const seq = await allocateSeq(transaction, facilityId);
  const addedAt = new Date(now);
  await transaction
    .insertInto('users')
    .values({ id, facilityId, name, regNumber, role, seq, createdAt: addedAt, removedAt: addedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** What the copy changes. A role or a name that was set since it was given out stays. */
function lostChanges(
  copy: MemberCopy,
  heldAt: Date,
  stored: Selectable<Tables['users']>,
): Updateable<Tables['users']> {
  const { name, regNumber = null, role } = copy;
  const isOlder = (changedAt: Date | null) => changedAt === null || changedAt <= heldAt;
  const hasNewRole = role !== stored.role && isOlder(stored.roleChangedAt);
  const hasNewProfile =
    (name !== stored.name || regNumber !== stored.regNumber) && isOlder(stored.profileChangedAt);
  return {
    ...(hasNewRole ? { role, roleChangedAt: heldAt } : {}),
    ...(hasNewProfile ? { name, regNumber, profileChangedAt: heldAt } : {}),
  };
}

async function leavesCoordinator(
  db: Database,
  facilityId: string,
  copy: MemberCopy,
): Promise<boolean> {
  const isCoordinator = copy.role === 'coordinator' && !copy.removed;
  return isCoordinator || (await coordinatorIds(db, facilityId)).some((id) => id !== copy.id);
}

/** Any phone brings back a lost member's name. Only a coordinator's repeats a removal or a role. */
export async function putBackMember(
  transaction: Database,
  offer: Offer,
  { record, heldAt }: HeldCopy,
): Promise<PutBackResult> {
  const { facilityId } = offer.sender;
  const copy = memberCopySchema.safeParse(record).data;
  if (!copy) {
    return { status: 'waiting' };
  }
  const stored = await transaction
    .selectFrom('users')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where('id', '=', copy.id)
    .executeTakeFirst();

  const changes = stored ? lostChanges(copy, new Date(heldAt), stored) : {};
  const hasNews = copy.removed || Object.keys(changes).length > 0;
  if (stored && (stored.removedAt !== null || !hasNews)) {
    return { status: 'settled' };
  }
  if (!mayPutBack(offer, heldAt)) {
    return { status: 'waiting' };
  }
  if (!stored) {
    await addLostMember(transaction, offer, copy);
    return { status: 'settled' };
  }
  if (
    offer.sender.role !== 'coordinator' ||
    !(await leavesCoordinator(transaction, facilityId, copy))
  ) {
    return { status: 'waiting' };
  }

  await changeMember(transaction, facilityId, copy.id, changes);
  if (copy.removed) {
    await endMembership(transaction, facilityId, copy.id, new Date(offer.now));
  }
  return { status: 'settled' };
}
