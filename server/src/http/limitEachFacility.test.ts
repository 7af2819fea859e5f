import { setTimeout as sleep } from 'node:timers/promises';
import { series, toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newCoordinator, signIn } from '../../test/callers';
import { runAdminSql } from '../../test/scratchDatabase';
import { admit } from '../../test/writes';
import { lockFacility } from '../sync/commits';

const api = apiForTests();
let stuck;
let other;
let holder;
let retries;

const push = (member) =>
  member.call('POST /sync', { sentAt: toIso(Date.now()), writes: [admit()] });

async function countLockWaits() {
  const { rowCount } = await runAdminSql(
    `select 1 from pg_stat_activity where datname = '${api.database.name}' and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

const join = (newcomer) =>
  newcomer.call('POST /facility/join', { name: 'Dewi', joinCode: stuck.facility.joinCode });

it("takes another facility's push first while twelve people try to join a locked one", async () => {
  [stuck, other] = await Promise.all([newCoordinator(api), newCoordinator(api)]);
  const newcomers = await Promise.all(series(12).map(() => signIn(api)));
  holder = await api.db.startTransaction().execute();
  await lockFacility(holder, stuck.facility.id);
  retries = newcomers.map(join);
  while ((await countLockWaits()) < 1) {
    await sleep(10);
  }

  const first = await Promise.race([push(other), ...retries]);
  await holder.rollback().execute();
  await Promise.all(retries);

  expect(first.status).toBe(200);
});

describe("while a facility's row is locked and its phone has tried twelve times", () => {
  beforeEach(async () => {
    [stuck, other] = await Promise.all([newCoordinator(api), newCoordinator(api)]);
    holder = await api.db.startTransaction().execute();
    await lockFacility(holder, stuck.facility.id);
    retries = series(12).map(() => push(stuck));
    while ((await countLockWaits()) < 2) {
      await sleep(10);
    }
  });
  afterEach(async () => {
    await holder.rollback().execute();
    await Promise.all(retries);
  });

  it("takes another facility's push first", async () => {
    expect((await Promise.race([push(other), ...retries])).status).toBe(200);
  });

  it('lets the facility itself pull', async () => {
    expect((await Promise.race([stuck.call('GET /sync'), ...retries])).status).toBe(200);
  });

  it('gives it two connections', async () => {
    await push(other);

    expect(await countLockWaits()).toBeLessThanOrEqual(2);
  });

  it('gives up waiting for the lock, and says that the server is not ready', async () => {
    expect((await Promise.race(retries)).body.code).toBe('unavailable');
  });
});
