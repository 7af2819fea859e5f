import { toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { NEW_FACILITY, newColleague, newCoordinator, signIn } from '../../test/callers';
import { admit, observe } from '../../test/writes';

const api = apiForTests();
let sari;
let dewi;

beforeEach(async () => {
  sari = await newCoordinator(api);
  dewi = await newColleague(api, sari);
});

const members = async () => (await sari.call('GET /facility/members')).body;

it('lists each member with her role, e-mail, joining date and last sync', async () => {
  await dewi.pull();

  expect((await members()).members).toEqual([
    {
      id: dewi.user.id,
      name: 'Dewi',
      role: 'midwife',
      email: dewi.email,
      joinedAt: dewi.user.createdAt,
      lastSyncAt: expect.any(String),
    },
    {
      id: sari.user.id,
      name: 'Sari',
      role: 'coordinator',
      email: sari.email,
      joinedAt: sari.user.createdAt,
    },
  ]);
});

it.each([
  ['GET /facility/members', undefined],
  ['POST /facility/join-code', undefined],
  ['PUT /facility', NEW_FACILITY.facility],
  ['DELETE /facility/members/:id/notice', undefined],
  ['GET /facility/report?month=2027-01', undefined],
  ['GET /facility/report/cases?month=2027-01&tag=cases', undefined],
  ['GET /facility/report/register?month=2027-01', undefined],
  ['DELETE /facility/members/:id', undefined],
  ['PATCH /facility/members/:id', { role: 'coordinator' }],
])('answers a midwife 403 on %s', async (request, body) => {
  expect((await dewi.call(request.replace(':id', dewi.user.id), body)).status).toBe(403);
});

it('stops taking a join code that was replaced', async () => {
  await sari.call('POST /facility/join-code');

  expect((await newColleague(api, sari)).code).toBe('wrong_join_code');
});

it('honours a new role without a new token', async () => {
  await sari.call(`PATCH /facility/members/${dewi.user.id}`, { role: 'coordinator' });

  expect((await dewi.call('GET /facility/members')).status).toBe(200);
});

it('tells her phone of a new role at its next sync', async () => {
  const { cursor } = await dewi.pull();
  await sari.call(`PATCH /facility/members/${dewi.user.id}`, { role: 'coordinator' });

  expect((await dewi.pull(cursor)).members).toMatchObject([
    { id: dewi.user.id, role: 'coordinator' },
  ]);
});

it.each([
  ['DELETE', undefined],
  ['PATCH', { role: 'midwife' }],
])('refuses to %s the last coordinator', async (method, body) => {
  expect((await sari.call(`${method} /facility/members/${sari.user.id}`, body)).status).toBe(409);
});

it('keeps a coordinator when two remove each other at once', async () => {
  await sari.call(`PATCH /facility/members/${dewi.user.id}`, { role: 'coordinator' });

  const replies = await Promise.all([
    sari.call(`DELETE /facility/members/${dewi.user.id}`),
    dewi.call(`DELETE /facility/members/${sari.user.id}`),
  ]);

  expect(replies.filter(({ status }) => status === 204)).toHaveLength(1);
});

describe('a removed member', () => {
  const newCase = admit();
  const pushUnsent = () =>
    dewi.call('POST /sync', { sentAt: toIso(Date.now()), writes: [observe(newCase.id)] });

  beforeEach(async () => {
    await sari.push(newCase);
    await sari.call(`DELETE /facility/members/${dewi.user.id}`);
  });

  it('gets 401 on her next pull', async () => {
    expect(await dewi.call('GET /sync')).toMatchObject({
      status: 401,
      body: { code: 'member_removed' },
    });
  });

  it('no longer knows the join code', async () => {
    expect((await members()).joinCode).not.toBe(sari.facility.joinCode);
  });

  it('has her unsent writes logged for the audit', async () => {
    await pushUnsent();

    const { body } = await sari.call(`GET /cases/${newCase.id}/audit`);
    expect(body.at(-1)).toMatchObject({
      userName: 'Dewi',
      reason: 'member_removed',
      fields: { valueNum: 140 },
    });
  });

  it('does not have them applied', async () => {
    await pushUnsent();

    expect((await sari.pull()).observations).toBeUndefined();
  });

  it('keeps her name on every phone', async () => {
    expect((await sari.pull()).members).toContainEqual({
      id: dewi.user.id,
      name: 'Dewi',
      role: 'midwife',
      removed: true,
      newTo: [sari.user.id],
    });
  });

  it('sees nothing of the old facility from a new one', async () => {
    const afresh = await signIn(api, dewi.email);
    await afresh.call('POST /facility', NEW_FACILITY);

    expect(Object.keys(await afresh.pull())).toEqual([
      'cursor',
      'hasMore',
      'serverTime',
      'members',
      'facility',
    ]);
  });

  it('cannot sync into her new facility from her old session', async () => {
    await (await signIn(api, dewi.email)).call('POST /facility', NEW_FACILITY);

    expect((await pushUnsent()).body.code).toBe('member_removed');
  });
});
