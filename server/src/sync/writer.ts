import type { CallingMember } from '../auth/callers';
import type { Database } from '../db/tables';

/** The sender of a write, and the author, whose name it bears. */
export interface Writer extends CallingMember {
  author: Pick<CallingMember, 'id' | 'role' | 'removedAt'>;
}

/** A carried write needs the right in both, so that neither borrows it from the other. */
export function hasRight(writer: Writer, may: (member: Writer['author']) => boolean): boolean {
  return may(writer) && may(writer.author);
}

/** The sender stands for an author whom the facility does not know, as after a restore. */
export async function findWriter(
  db: Database,
  sender: CallingMember,
  authorId?: string,
): Promise<Writer> {
  if (!authorId) {
    return { ...sender, author: sender };
  }
  const author = await db
    .selectFrom('users')
    .select(['id', 'role', 'removedAt', 'authId'])
    .where('facilityId', '=', sender.facilityId)
    .where('id', '=', authorId)
    .executeTakeFirst();
  if (author?.authId === null) {
    // A restore lost her membership. Nobody removed her.
    return { ...sender, author: { ...author, removedAt: null } };
  }
  return { ...sender, author: author ?? sender };
}
