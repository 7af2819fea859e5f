import { ENTITIES, groupBy, toIso } from '@lahira/domain';
import { Database } from 'sql.js-3.8';
import { migrate } from '@db/migrate';
import { storePage } from '@db/storePage';
import { sqlJsDatabase } from './sqlJsDatabase';

/** SQLite 3.8, older than any phone's, so that a test fails on SQL that Android 7 lacks. */
export const newOldSqlite = () => new Database();

export const SARI = {
  id: 'sari',
  name: 'Sari',
  regNumber: 'STR-17',
  facilityId: 'melati',
  role: 'coordinator',
};

/** For a record that names her in a field, which takes only a real id. */
export const AS_MEMBER = { user: { ...SARI, id: '00000000-0000-4000-8000-00000000a001' } };

export async function emptyDatabase() {
  const db = sqlJsDatabase(newOldSqlite());
  await migrate(db);
  return db;
}

/** Stores entries as a pull that has caught up would. */
export function pullInto(db, entries, page?) {
  const lists = [...groupBy(entries, ({ entity }) => ENTITIES[entity].list)].map(
    ([list, listed]) => [list, listed.map(({ record }) => record)],
  );
  return storePage(db, {
    cursor: '1.a',
    hasMore: false,
    serverTime: toIso(Date.now()),
    ...Object.fromEntries(lists),
    ...page,
  });
}
