import type { Database } from '../db/tables';
import { replaceJoinCode } from '../facility/joinCodes';

/** From now until `markRestore` has run, the API does not start. */
export async function beginRestore(db: Database): Promise<void> {
  await db.insertInto('restores').values({ markedAt: null }).execute();
}

export async function hasUnmarkedRestore(db: Database): Promise<boolean> {
  const unmarked = await db
    .selectFrom('restores')
    .selectAll()
    .where('markedAt', 'is', null)
    .execute();
  return unmarked.length > 0;
}

/** Lets phones put back what the database has lost. Returns the number of facilities. */
export async function markRestore(db: Database, now: number): Promise<number> {
  await db
    .insertInto('restores')
    .values({ markedAt: new Date(now) })
    .execute();

  const facilities = await db.selectFrom('facilities').select('id').execute();
  for (const { id } of facilities) {
    // The restore revived old codes. The change also makes phones offer their waiting copies again.
    await db.transaction().execute((transaction) => replaceJoinCode(transaction, id, now));
  }
  await db.deleteFrom('restores').where('markedAt', 'is', null).execute();
  return facilities.length;
}

export function facilitiesWithoutCoordinator(db: Database) {
  return db
    .selectFrom('facilities')
    .select(['id', 'name', 'joinCode'])
    .where(
      'id',
      'not in',
      db
        .selectFrom('users')
        .select('facilityId')
        .where('role', '=', 'coordinator')
        .where('removedAt', 'is', null),
    )
    .execute();
}

export async function lastRestoreMark(db: Database): Promise<number | undefined> {
  const last = await db
    .selectFrom('restores')
    .select('markedAt')
    .where('markedAt', 'is not', null)
    .orderBy('markedAt', 'desc')
    .executeTakeFirst();
  return last?.markedAt?.getTime();
}
