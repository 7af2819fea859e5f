import type { Database, Statement } from '@services/database';
import { firstTables } from './migrations/001-firstTables';
import { unknownData } from './migrations/002-unknownData';
import { storedFindings } from './migrations/003-storedFindings';
import { facilityTable } from './migrations/004-facilityTable';
import { clockCorrections } from './migrations/005-clockCorrections';
import { caseNotices } from './migrations/006-caseNotices';
import { authors } from './migrations/007-authors';
import { keptCopies } from './migrations/008-keptCopies';
import { recordedDoses } from './migrations/009-recordedDoses';
import { offDuty } from './migrations/010-offDuty';
import { unsavedForms } from './migrations/011-unsavedForms';
import { savedReports } from './migrations/012-savedReports';
import { recheckUnknownRecords } from './records';

/** Reads what it needs, and gives the statements to run. They run in one transaction. */
type Migration = (db: Database) => Promise<Statement[]>;

/**
 * A released migration never changes: add the next one. Android 7 has SQLite 3.9, so no SQL in this
 * folder may use UPSERT, JSON, RETURNING, window functions or TRUE.
 */
const MIGRATIONS: Migration[] = [
  firstTables,
  unknownData,
  storedFindings,
  facilityTable,
  clockCorrections,
  caseNotices,
  authors,
  keptCopies,
  recordedDoses,
  offDuty,
  unsavedForms,
  savedReports,
];

export async function migrate(db: Database): Promise<void> {
  await db.batch([['CREATE TABLE IF NOT EXISTS migrations (step INTEGER PRIMARY KEY)', []]]);
  const done = await db.select('SELECT step FROM migrations');
  for (const migration of MIGRATIONS.slice(done.length)) {
    await db.batch([...(await migration(db)), ['INSERT INTO migrations DEFAULT VALUES', []]]);
  }
  await recheckUnknownRecords(db);
}
