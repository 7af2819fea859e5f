import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { at } from '@lahira/domain/test/labours';
import { createScratchDatabase } from '@lahira/server/test/scratchDatabase';
import { startApi } from '@lahira/server/test/startApi';
import pg from 'pg';
import { version1Phone } from './version1Phone';

export const TWINS = '949ecaca-6c2e-4583-a308-14d0160ddaa7';
export const OPEN_CASE = 'fbbde17b-0dc4-450e-8ad1-782544b67320';
export const CLOSED_WITH_BIRTH = '99ba457d-d788-497b-ad6c-2bc43cffdf97';
export const CLOSED_OFFLINE = 'f43c66b4-46f7-4cf7-b1ae-7c731f4f5d27';

const SERVER_DUMP = path.join(__dirname, 'fixtures/v1/server.sql');

/** Today's server on the version 1 dump, and the records that the dump held before migrating. */
export async function startUpgradedApi(sqlBeforeMigrating = '') {
  const database = await createScratchDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query((await readFile(SERVER_DUMP, 'utf8')) + sqlBeforeMigrating);
  const { rows } = await client.query('select entity, record from public.records');
  await client.end();

  const api = await startApi({}, database);
  api.clock.stoppedAt = at('10:30');
  return { ...api, version1Records: rows };
}

/** Today's app on Dewi's version 1 phone, and the records that it held before migrating. */
export async function startUpgradedPhone(api, { isSignedOut = false } = {}) {
  const { phone, db } = await version1Phone(api);
  if (isSignedOut) {
    await phone.services.keystore.clear();
  }
  const rows = await db.select('SELECT entity, record FROM records');

  await phone.restart();
  return {
    ...phone,
    version1Records: rows.map(({ entity, record }) => ({ entity, record: JSON.parse(record) })),
  };
}

/** Records by entity and id, for comparing two sets of them. */
export function byKey(rows) {
  return Object.fromEntries(rows.map(({ entity, record }) => [`${entity} ${record.id}`, record]));
}

/** Leaves out what a migration reshapes. Each reshaped field has a test of its own. */
export function unchangedParts(rows) {
  return rows
    .filter(({ entity }) => entity !== 'warning')
    .map(({ entity, record: { seen, ...record } }) => ({ entity, record }));
}
