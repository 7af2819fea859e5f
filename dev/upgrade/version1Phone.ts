import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TestApi } from '@lahira/server/test/startApi';
import { startPhone } from '../sync/phone';
import stored from './fixtures/v1/phone.json';

const DATABASE_FILE = path.join(__dirname, 'fixtures/v1/phone.db');

/** Dewi's phone and its database, as version 1 left them. `phone.restart` upgrades it. */
export async function version1Phone(api: TestApi) {
  const phone = await startPhone(api);
  const { databases, settings, keystore } = phone.services;
  phone.installDatabase(stored.databaseName, await readFile(DATABASE_FILE));
  Object.entries(stored.settings).forEach(([key, value]) => settings.values.set(key, value));
  Object.entries(stored.keystore).forEach(([key, value]) => keystore.values.set(key, value));
  return { phone, db: await databases.open(stored.databaseName) };
}
