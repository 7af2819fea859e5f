import type { Profile } from '@lahira/domain';
import type { CallingMember } from '../auth/callers';
import type { Database } from '../db/tables';
import { addLostMember } from '../restore/addLostMember';

type Author = Pick<CallingMember, 'id' | 'role' | 'removedAt'>;

/** The sender of a write, and the author, whose name it bears. */
export interface Writer extends CallingMember {
  author: Author;
  /** Such writes are denied, and logged under the sender. */
  isAuthorUnknown?: boolean;
}

/** A carried write needs the right in both, so that neither borrows it from the other. */
export function hasRight(writer: Writer, may: (member: Author) => boolean): boolean {
  return may(writer) && may(writer.author);
}

async function findAuthor(
  db: Database,
  facilityId: string,
  id: string,
): Promise<Author | undefined> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'role', 'removedAt', 'authId'])
    .where('facilityId', '=', facilityId)
    .where('id', '=', id)
    .executeTakeFirst();
  // Nobody removed a member whom a restore lost, so her writes need no coordinator.
  return user?.authId === null ? { ...user, removedAt: null } : user;
}

/** An author whom the facility does not know, as after a restore, is added by her profile. */
export async function identifyWriter(
  transaction: Database,
  sender: CallingMember,
  { authorId: id, authorProfile }: { authorId?: string; authorProfile?: Profile },
  now: number,
): Promise<Writer> {
  if (!id) {
    return { ...sender, author: sender };
  }
  const { facilityId } = sender;
  let author = await findAuthor(transaction, facilityId, id);
  if (!author && authorProfile) {
    await addLostMember(transaction, facilityId, { ...authorProfile, id, role: 'midwife' }, now);
    author = await findAuthor(transaction, facilityId, id);
  }
  return author ? { ...sender, author } : { ...sender, author: sender, isAuthorUnknown: true };
}
