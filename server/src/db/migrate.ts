import { Migrator } from 'kysely';
import { firstTables } from './migrations/001-firstTables';
import { viewsAndConstraints } from './migrations/002-viewsAndConstraints';
import { storedFindings } from './migrations/003-storedFindings';
import { codesAndDetails } from './migrations/004-codesAndDetails';
import type { Database } from './tables';

/** A released migration never changes. Add the next one here. */
const MIGRATIONS = {
  '001-firstTables': firstTables,
  '002-viewsAndConstraints': viewsAndConstraints,
  '003-storedFindings': storedFindings,
  '004-codesAndDetails': codesAndDetails,
};

/** Safe to run from several processes at once: Kysely holds a lock while it migrates. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
