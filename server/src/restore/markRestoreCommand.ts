import path from 'node:path';
import { parseArgs } from 'node:util';
import { connectDatabase } from '../db/connectDatabase';
import { migrate } from '../db/migrate';
import { readDatabaseUrl } from '../settings';
import { repeatLostAccess, type SinceBackup } from './repeatLostAccess';
import { beginRestore, facilitiesWithoutCoordinator, markRestore } from './restoreMark';

function readArguments(): SinceBackup {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { removed: { type: 'string', multiple: true }, 'nobody-removed': { type: 'boolean' } },
  });
  // npm runs this in server/, and names the operator's own folder in INIT_CWD.
  const { INIT_CWD = '.' } = process.env;
  return {
    logFiles: positionals.map((file) => path.resolve(INIT_CWD, file)),
    removed: values.removed ?? (values['nobody-removed'] ? [] : undefined),
  };
}

async function run(): Promise<void> {
  const sinceBackup = readArguments();
  const db = connectDatabase(readDatabaseUrl(process.env), (error) =>
    console.error(`A database connection dropped: ${error.message}`),
  );
  await migrate(db);
  await beginRestore(db);
  console.log('The API will not start until this command has succeeded.');
  const repeated = await repeatLostAccess(db, sinceBackup, Date.now());
  const facilityCount = await markRestore(db, Date.now());

  console.log(`The restore is marked. Join codes replaced: ${facilityCount}.`);
  console.log(`Removals and role changes repeated: ${repeated.length}.`);
  for (const { id, name, joinCode } of await facilitiesWithoutCoordinator(db)) {
    console.log(`${name} (${id}) has no coordinator. Whoever joins with ${joinCode} becomes one.`);
  }
  await db.destroy();
}

run().catch((error: NodeJS.ErrnoException) => {
  console.error(`Marking the restore failed: ${error.message || error.code}`);
  process.exit(1);
});
