import { copyTable } from '@db/copyTable';
import { databaseIdOf } from '@db/identity';
import { migrate } from '@db/migrate';
import type { Database, Databases } from '@services/database';
import type { DeviceServices } from '@services/deviceServices';
import type { KeyValueStore } from '@services/keyValueStore';
import { createCursorStore } from '@sync/cursorStore';

const CARRIED_TABLES = ['records', 'caseIndex', 'members', 'reminders', 'outbox'];

export function version1DatabaseNameOf(userId: string): string {
  return `lahira-${userId}.db`;
}

async function upgrade(old: Database, userId: string): Promise<void> {
  await migrate(old);
  await old.batch([['UPDATE outbox SET authorId = ?', [userId]]]);
}

/** Version 1 dropped the lists that it did not know. */
function askForFullPull(db: Database): Promise<void> {
  return db.batch([['UPDATE identity SET needsFullPull = 1', []]]);
}

/**
 * Renames the database of version 1's one signed-in member to her facility's, if the phone has none
 * for it yet. Carrying it over would be slow, and need room for a second copy.
 */
export async function adoptVersion1(
  databases: Databases,
  userId: string,
  facilityDatabaseName: string,
): Promise<void> {
  const name = version1DatabaseNameOf(userId);
  const stored = await databases.list();
  if (stored.includes(name) && !stored.includes(facilityDatabaseName)) {
    const old = await databases.open(name);
    await upgrade(old, userId);
    await askForFullPull(old);
    await databases.rename(name, facilityDatabaseName);
  }
}

async function copyDatabase(from: Database, to: Database, settings: KeyValueStore): Promise<void> {
  const oldCursor = createCursorStore(settings, await databaseIdOf(from));
  const newCursor = createCursorStore(settings, await databaseIdOf(to));
  const hasOwnCursor = (await newCursor.read()).cursor !== undefined;
  for (const table of CARRIED_TABLES) {
    await copyTable(table, from, to);
  }
  await askForFullPull(to);
  if (!hasOwnCursor) {
    await newCursor.save(await oldCursor.read());
  }
  await oldCursor.clear();
}

/** Version 1 kept a database for each member. Moves hers, if there is one, into her facility's. */
export async function carryOverVersion1(
  { databases, settings }: DeviceServices,
  db: Database,
  userId: string,
): Promise<void> {
  if ((await db.select('SELECT userId FROM carriedOver WHERE userId = ?', [userId])).length > 0) {
    return;
  }
  const name = version1DatabaseNameOf(userId);
  const old = await databases.open(name);
  // Opening a missing database creates an empty one.
  if ((await old.select("SELECT name FROM sqlite_master WHERE name = 'outbox'")).length > 0) {
    await upgrade(old, userId);
    await copyDatabase(old, db, settings);
  }
  await databases.remove(name);
  await db.batch([['INSERT INTO carriedOver (userId) VALUES (?)', [userId]]]);
}
