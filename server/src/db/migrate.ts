import { Migrator, sql } from 'kysely';
import { firstTables } from './migrations/001-firstTables';
import { viewsAndConstraints } from './migrations/002-viewsAndConstraints';
import { storedFindings } from './migrations/003-storedFindings';
import { codesAndDetails } from './migrations/004-codesAndDetails';
import { pruningAndPaging } from './migrations/005-pruningAndPaging';
import { restores } from './migrations/006-restores';
import { formerMemberEntries } from './migrations/007-formerMemberEntries';
import { severalMemberships } from './migrations/008-severalMemberships';
import { caseSummaries } from './migrations/009-caseSummaries';
import { duplicateOf } from './migrations/010-duplicateOf';
import { unmarkedRestores } from './migrations/011-unmarkedRestores';
import { twinsFoundAt } from './migrations/012-twinsFoundAt';
import { drugPatient } from './migrations/013-drugPatient';
import type { Database } from './tables';

/** A released migration never changes. Add the next one here. */
const MIGRATIONS = {
  '001-firstTables': firstTables,
  '002-viewsAndConstraints': viewsAndConstraints,
  '003-storedFindings': storedFindings,
  '004-codesAndDetails': codesAndDetails,
  '005-pruningAndPaging': pruningAndPaging,
  '006-restores': restores,
  '007-formerMemberEntries': formerMemberEntries,
  '008-severalMemberships': severalMemberships,
  '009-caseSummaries': caseSummaries,
  '010-duplicateOf': duplicateOf,
  '011-unmarkedRestores': unmarkedRestores,
  '012-twinsFoundAt': twinsFoundAt,
  '013-drugPatient': drugPatient,
};

/** Safe to run from several processes at once: Kysely holds a lock while it migrates. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await db.connection().execute(async (connection) => {
    // Another process's migration can take longer than a request may wait for a lock.
    await sql`set lock_timeout = 0`.execute(connection);
    const provider = { getMigrations: async () => MIGRATIONS };
    const result = await new Migrator({ db: connection, provider }).migrateToLatest();
    await sql`reset lock_timeout`.execute(connection);
    return result;
  });
  if (error) {
    throw error;
  }
}
