import { DAY, HOUR } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { call, newCoordinator, newEmail, signIn } from '../../test/callers';
import { admit } from '../../test/writes';
import { prune } from './prune';

const api = apiForTests();

const pruneAfter = (time) => prune(api.db, Date.now() + time);
const rowsWhere = (table, column, value) =>
  api.db.selectFrom(table).selectAll().where(column, '=', value).execute();

it.each([
  ['keeps a live', 0, 1],
  ['deletes an expired', HOUR, 0],
])('%s sign-in code', async (_, time, rows) => {
  const email = newEmail();
  await call(api, 'POST /auth/code', { email });

  await pruneAfter(time);

  expect(await rowsWhere('signInCodes', 'email', email)).toHaveLength(rows);
});

it.each([
  ['keeps a live', 89, 'no_facility'],
  ['deletes a lapsed', 91, 'unauthorized'],
])('%s session that has no facility', async (_, days, code) => {
  const caller = await signIn(api);

  await pruneAfter(days * DAY);

  expect((await caller.call('GET /sync')).body.code).toBe(code);
});

it("keeps a member's lapsed session", async () => {
  const { user } = await newCoordinator(api);

  await pruneAfter(400 * DAY);

  expect(await rowsWhere('sessions', 'userId', user.id)).toHaveLength(1);
});

describe('with commits older than 90 days', () => {
  let sari;
  let oldCursor;

  beforeEach(async () => {
    sari = await newCoordinator(api);
    oldCursor = (await sari.pull()).cursor;
    await sari.push(admit());
    await sari.push(admit());
    await pruneAfter(91 * DAY);
  });

  it('keeps only the newest of them', async () => {
    expect(await rowsWhere('commits', 'facilityId', sari.facility.id)).toHaveLength(1);
  });

  it('gives a long-absent phone its records, and does not tell it of a restore', async () => {
    expect((await sari.pull(oldCursor)).cases).toHaveLength(2);
  });

  it('still refuses a cursor that a restore has lost', async () => {
    const [since] = (await sari.pull()).cursor.split('.');

    expect((await sari.pull(`${since}.lostCommit`)).code).toBe('unknown_cursor');
  });
});
