import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { assembleLabour } from '@lahira/domain';
import { markRestore } from '@lahira/server/src/restore/restoreMark';
import { createScratchDatabase } from '@lahira/server/test/scratchDatabase';

const run = promisify(execFile);

/** Dumps the server's database as the manual says, and gives the way to restore that dump. */
export async function backUp({ database: { name, url } }) {
  const { stdout: dump } = await run('pg_dump', ['--format=custom', url], {
    encoding: 'buffer',
    maxBuffer: 100_000_000,
  });
  return async function restore() {
    await createScratchDatabase(name);
    const restoring = run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${url}`]);
    restoring.child.stdin.end(dump);
    await restoring;
  };
}

/** What the operator's command does. */
export function mark({ db, clock }) {
  return markRestore(db, clock.now());
}

export async function labourOnServer({ db }, caseId) {
  return assembleLabour(
    await db.selectFrom('records').selectAll().where('caseId', '=', caseId).execute(),
  );
}
