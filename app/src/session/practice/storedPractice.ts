import { migrate } from '@db/migrate';
import type { Database } from '@services/database';
import type { DeviceServices } from '@services/deviceServices';

type Storage = Pick<DeviceServices, 'databases' | 'settings'>;

/** For each member who has a practice ward on this phone, how far she has moved its clock on. */
type ClockLeads = Record<string, number>;

const KEY = 'practice';

const databaseNameOf = (userId: string) => `lahira-practice-${userId}.db`;

export async function readClockLeads({ settings }: Storage): Promise<ClockLeads> {
  return JSON.parse((await settings.get(KEY)) ?? '{}');
}

export async function storeClockLead(
  storage: Storage,
  userId: string,
  lead: number,
): Promise<void> {
  const leads = { ...(await readClockLeads(storage)), [userId]: lead };
  await storage.settings.set(KEY, JSON.stringify(leads));
}

export async function openStoredPractice(
  storage: Storage,
  userId: string,
): Promise<{ db: Database; clockLead: number }> {
  const clockLead = (await readClockLeads(storage))[userId] ?? 0;
  // Listed before the database exists, so that sign-out always finds it.
  await storeClockLead(storage, userId, clockLead);
  const db = await storage.databases.open(databaseNameOf(userId));
  await migrate(db);
  return { db, clockLead };
}

export async function erasePractice(storage: Storage, userId: string): Promise<void> {
  const { databases, settings } = storage;
  await databases.remove(databaseNameOf(userId));
  const leads = await readClockLeads(storage);
  delete leads[userId];
  if (Object.keys(leads).length > 0) {
    await settings.set(KEY, JSON.stringify(leads));
  } else {
    await settings.remove(KEY);
  }
}
