import path from 'node:path';
import { connectDatabase } from '../db/connectDatabase';
import { migrate } from '../db/migrate';
import { readDatabaseUrl } from '../settings';
import { replayAccessLog } from './replayAccessLog';
import { markRestore } from './restoreMark';

async function run(): Promise<void> {
  // npm runs this in server/, and names the operator's own folder in INIT_CWD.
  const { INIT_CWD = '.' } = process.env;
  const logFiles = process.argv.slice(2).map((file) => path.resolve(INIT_CWD, file));
  const db = connectDatabase(readDatabaseUrl(process.env), (error) =>
    console.error(`A database connection dropped: ${error.message}`),
  );
  await migrate(db);
  const { repeated, skipped } = await replayAccessLog(db, logFiles);
  const facilityCount = await markRestore(db, Date.now());
  await db.destroy();

  console.log(`The restore is marked. Join codes replaced: ${facilityCount}.`);
  if (logFiles.length === 0) {
    console.warn('No log was given, so members who were removed since the backup have access.');
  } else {
    console.log(`Removals and role changes repeated: ${repeated.length}.`);
  }
  for (const { userId, facilityId } of skipped) {
    console.warn(`User ${userId} stays coordinator of facility ${facilityId}, which has no other.`);
  }
}

run().catch((error: NodeJS.ErrnoException) => {
  console.error(`Marking the restore failed: ${error.message || error.code}`);
  process.exit(1);
});
