import { connectDatabase } from '../db/connectDatabase';
import { migrate } from '../db/migrate';
import { readDatabaseUrl } from '../settings';
import { markRestore } from './restoreMark';

async function run(): Promise<void> {
  const db = connectDatabase(readDatabaseUrl(process.env), (error) =>
    console.error(`A database connection dropped: ${error.message}`),
  );
  await migrate(db);
  const facilityCount = await markRestore(db, Date.now());
  await db.destroy();
  console.log(`The restore is marked. Join codes replaced: ${facilityCount}.`);
}

run().catch((error: NodeJS.ErrnoException) => {
  console.error(`Marking the restore failed: ${error.message || error.code}`);
  process.exit(1);
});
