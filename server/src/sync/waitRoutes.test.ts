import { setTimeout as sleep } from 'node:timers/promises';
import { series } from '@lahira/domain';
import { sql } from 'kysely';
import { apiForTests } from '../../test/apiForTests';
import { call, newColleague, newCoordinator } from '../../test/callers';
import { startApiProcess } from '../../test/startApiProcess';
import { admit } from '../../test/writes';

const api = apiForTests();
let sari;
let dewi;
let cursor;

beforeEach(async () => {
  sari = await newCoordinator(api);
  dewi = await newColleague(api, sari);
  ({ cursor } = await sari.pull());
});

const wait = (seconds = 90, server = api) =>
  call(server, `GET /sync/wait?since=${cursor}&seconds=${seconds}`, undefined, {
    authorization: `Bearer ${dewi.accessToken}`,
  });

/** Calls `action` once the server holds Dewi's request, which it marks as a sync. Gives the reply. */
async function waitThrough(action, server = api) {
  const isHeld = sql`select 1 from users where id = ${dewi.user.id} and "lastSyncAt" is not null`;
  await api.db.updateTable('users').set({ lastSyncAt: null }).execute();
  const reply = wait(90, server);
  while ((await isHeld.execute(api.db)).rows.length === 0) {
    await sleep(10);
  }
  await action();
  return (await reply).body;
}

const latestCursor = async () => (await sari.pull()).cursor;
const dropListener = () =>
  sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(api.db);

it("answers at a colleague's push", async () => {
  const reply = await waitThrough(() => sari.push(admit()));

  expect(reply.cursor).toBe(await latestCursor());
});

it('answers at once when the phone is already behind', async () => {
  await sari.push(admit());

  expect((await wait()).body.cursor).toBe(await latestCursor());
});

it('answers with the same cursor when the time is up', async () => {
  expect((await wait(1)).body.cursor).toBe(cursor);
});

it("goes on waiting through another facility's push", async () => {
  const reply = await waitThrough(async () => {
    await (await newCoordinator(api)).push(admit());
    await sari.push(admit());
  });

  expect(reply.cursor).toBe(await latestCursor());
});

it('answers a member who is removed while she waits, with no record', async () => {
  const reply = await waitThrough(() => sari.call(`DELETE /facility/members/${dewi.user.id}`));

  expect(reply).toEqual({ cursor: await latestCursor(), serverTime: expect.any(String) });
});

it('holds more waiting requests than the pool has connections', async () => {
  const replies = Promise.all(series(30).map(() => wait()));

  const last = await waitThrough(() => sari.push(admit()));

  expect((await replies).map(({ body }) => body.cursor)).toEqual(Array(30).fill(last.cursor));
});

describe('when the listening connection drops', () => {
  it('answers, so that the phone asks again', async () => {
    expect((await waitThrough(dropListener)).cursor).toBe(cursor);
  });

  it('hears the next commit on a new connection', async () => {
    await waitThrough(dropListener);

    const reply = await waitThrough(() => sari.push(admit()));

    expect(reply.cursor).toBe(await latestCursor());
  });
});

describe('on a second API process', () => {
  let second;

  beforeEach(async () => {
    second = await startApiProcess(api);
  });
  afterEach(() => second.stop());

  it('answers at a push to the first', async () => {
    const reply = await waitThrough(() => sari.push(admit()), second);

    expect(reply.cursor).toBe(await latestCursor());
  });

  it('answers when that process is told to stop', async () => {
    expect((await waitThrough(second.stop, second)).cursor).toBe(cursor);
  });
});
