import { series } from '@lahira/domain';
import { runAdminSql } from '@lahira/server/test/scratchDatabase';
import { whileAPushWaits } from '@lahira/server/test/whileAPushWaits';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

const sqliteOf = (phone) => [...phone.services.databases.files.values()][0];
const casesOn = async (phone) =>
  (await phone.session().db.select('SELECT id FROM caseIndex')).length;

/** Stops the phone in mid-transaction, as it is about to index this many cases, and restarts it. */
async function killedAtCase(count, phone, action) {
  sqliteOf(phone).run(`CREATE TRIGGER kill BEFORE INSERT ON caseIndex
    WHEN (SELECT count(*) FROM caseIndex) = ${count - 1} BEGIN SELECT RAISE(FAIL, 'killed'); END`);
  await Promise.allSettled([action()]);
  sqliteOf(phone).run('DROP TRIGGER kill');
  await phone.restart();
}

describe('a save that the app was killed in', () => {
  beforeEach(async () => {
    const { sari } = clinic;
    await killedAtCase(2, sari, sari.admit);
  });

  it('leaves no case', async () => {
    expect(await casesOn(clinic.sari)).toBe(1);
  });

  it('leaves no write to send', async () => {
    expect(await clinic.sari.unsent()).toBe(0);
  });
});

it('sends a reading that was saved just before the app was killed', async () => {
  const { sari, dewi, caseId } = clinic;
  await sari.observe(caseId);
  await sari.restart();

  await syncInTurn(sari, dewi);

  expect(await ratesOn(dewi, caseId)).toEqual([140]);
});

describe('a first sync that the app was killed in', () => {
  beforeEach(async () => {
    const { sari, dewi } = clinic;
    const { email } = dewi.auth().credentials;
    await Promise.all(series(50).map(async () => sari.closeCase((await sari.admit()).id)));
    await sari.sync();
    await dewi.auth().signOut();
    await dewi.signIn(email);
    await killedAtCase(30, dewi, dewi.sync);
  });

  it('keeps the pages that were complete', async () => {
    expect(await casesOn(clinic.dewi)).toBe(1);
  });

  it('is finished by the next sync', async () => {
    await clinic.dewi.sync();

    expect(await casesOn(clinic.dewi)).toBe(51);
  });
});

it('pulls from the start when its database is gone but its cursor is not', async () => {
  const { dewi } = clinic;
  dewi.services.databases.files.clear();
  await dewi.restart();

  await dewi.sync();

  expect(await casesOn(dewi)).toBe(1);
});

it('says that a reading was not saved when the disk is full', async () => {
  const { sari, caseId } = clinic;
  sqliteOf(sari).run('PRAGMA max_page_count = 1');

  const saves = await Promise.allSettled(series(20).map(() => sari.observe(caseId)));

  const stored = (await ratesOn(sari, caseId)).length;
  expect(stored).toBeLessThan(20);
  expect(saves.slice(stored).map(({ reason }) => reason.code)).toEqual(
    Array(20 - stored).fill('not_saved'),
  );
});

describe('when the database drops its connections during a push', () => {
  let status;

  beforeEach(async () => {
    const { api, sari, caseId } = clinic;
    await sari.observe(caseId);
    status = await whileAPushWaits(api, sari.sync, (pid) =>
      runAdminSql(`select pg_terminate_backend(${pid}, 5000)`),
    );
  });

  it('reports a failure', () => {
    expect(status.failure).toBe('server_error');
  });

  it('keeps the reading as unsent', async () => {
    expect(await clinic.sari.unsent()).toBe(1);
  });

  it("logs the request and the server's status", async () => {
    const [{ chain }] = await clinic.sari.errorLog.read();

    expect(chain.join()).toContain('POST /sync HTTP 500');
  });

  it('delivers it once at the next sync', async () => {
    await syncInTurn(clinic.sari, clinic.dewi);

    expect((await clinic.dewi.labour(clinic.caseId)).observations).toMatchObject([{ version: 1 }]);
  });
});
