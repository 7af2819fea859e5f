import type { Database } from '@services/database';
import { hasKeptRecords } from './keptCopies';

async function doubtsServer(db: Database): Promise<boolean> {
  return (await db.select('SELECT id FROM identity WHERE doubtsServer = 1')).length > 0;
}

/** The server may have lost what this phone holds, so signing out must erase none of it. */
export async function mayHoldOnlyCopy(db: Database): Promise<boolean> {
  return (await doubtsServer(db)) || hasKeptRecords(db);
}

export function doubtServer(db: Database): Promise<void> {
  return db.batch([
    ['UPDATE identity SET doubtsServer = 1 WHERE EXISTS (SELECT 1 FROM records)', []],
  ]);
}

export async function stopDoubtingServer(db: Database): Promise<void> {
  if (await doubtsServer(db)) {
    await db.batch([['UPDATE identity SET doubtsServer = 0', []]]);
  }
}
