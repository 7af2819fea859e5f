import { idSchema, profileSchema, ROLES, type HeldCopy, type PutBackResult } from '@lahira/domain';
import type { Selectable, Updateable } from 'kysely';
import { z } from 'zod';
import type { Database, Tables } from '../db/tables';
import { endMembership } from '../facility/endMembership';
import { changeMember, keepsACoordinator } from '../facility/members';
import { addLostMember } from './addLostMember';
import { mayPutBack, type Offer } from './offer';

const memberCopySchema = profileSchema.extend({
  id: idSchema,
  role: z.enum(ROLES),
  removed: z.boolean(),
});
type MemberCopy = z.output<typeof memberCopySchema>;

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
    return { status: 'done' };
  }
  if (!mayPutBack(offer, heldAt)) {
    return { status: 'waiting' };
  }
  if (!stored) {
    await addLostMember(transaction, facilityId, copy, offer.now);
    return { status: 'done' };
  }
  if (
    offer.sender.role !== 'coordinator' ||
    !(await keepsACoordinator(transaction, facilityId, copy))
  ) {
    return { status: 'waiting' };
  }

  await changeMember(transaction, facilityId, copy.id, changes);
  if (copy.removed) {
    await endMembership(transaction, facilityId, copy.id, new Date(offer.now));
  }
  return { status: 'done' };
}
