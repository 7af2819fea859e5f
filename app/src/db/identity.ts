import type { Database } from '@services/database';

/** Random, and different each time the database is created. */
export async function databaseIdOf(db: Database): Promise<string> {
  const [identity] = await db.select<{ id: string }>('SELECT id FROM identity');
  if (!identity) {
    throw new Error('The database has no identity');
  }
  return identity.id;
}

/** Short, since every entry carries it. */
export async function phoneIdOf(db: Database): Promise<string> {
  return (await databaseIdOf(db)).slice(0, 8);
}

/** Set by a migration after which the phone's copies may be incomplete. */
export async function needsFullPull(db: Database): Promise<boolean> {
  return (await db.select('SELECT id FROM identity WHERE needsFullPull = 1')).length > 0;
}

export function markFullPullStarted(db: Database): Promise<void> {
  return db.batch([['UPDATE identity SET needsFullPull = 0', []]]);
}
