import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { assembleLabour, series } from '@lahira/domain';
import { markRestore } from '@lahira/server/src/restore/restoreMark';
import { createScratchDatabase } from '@lahira/server/test/scratchDatabase';
import { startPhone } from './phone';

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

/** The phones of Sari, a coordinator, and of two midwives. */
export function wardForTests(api, before = beforeAll, after = afterAll) {
  const ward = { sari: undefined, dewi: undefined, rina: undefined };

  before(async () => {
    const [sari, dewi, rina] = await Promise.all(series(3).map(() => startPhone(api)));
    await sari.enrol();
    const { joinCode } = sari.auth().credentials.facility;
    await dewi.enrol({ name: 'Dewi', joinCode });
    await rina.enrol({ name: 'Rina', joinCode });
    Object.assign(ward, { sari, dewi, rina });
  });
  after(() => Object.values(ward).forEach((phone) => phone.discard()));
  return ward;
}
