import { apiForTests } from '../../test/apiForTests';
import { newCoordinator } from '../../test/callers';
import { admit, close, create, edit, observe } from '../../test/writes';

const api = apiForTests();
const newCase = admit({ patientName: 'Rahasia', admittedAt: '2027-01-07T03:00:00Z' });
const reading = observe(newCase.id, { valueNum: 173 });
let owner;
let outsider;
let cursor;

beforeEach(async () => {
  owner = await newCoordinator(api);
  outsider = await newCoordinator(api);
  await owner.push(newCase, reading, edit(reading, { valueNum: 174 }));
  ({ cursor } = await owner.pull());
});

const FOREIGN_WRITES = Object.entries({
  'an edit of the case': edit(newCase, { age: 40 }),
  'a new reading': observe(newCase.id),
  'a stale edit, whose conflict would carry a copy': edit(reading, { valueNum: 150 }),
  'a referral': create('referral', { caseId: newCase.id, destination: 'RSUD' }),
  'a closing': close(newCase.id),
});

it.each(FOREIGN_WRITES)("knows no other facility's record in %s", async (_, write) => {
  expect(await outsider.push(write)).toEqual([
    { writeId: write.writeId, status: 'denied', reason: 'unknown_record' },
  ]);
});

it("does not replay another facility's answer for the same write id", async () => {
  expect(await outsider.push(reading)).toMatchObject([{ status: 'denied' }]);
});

it('changes nothing of theirs, even from a case made under the same id', async () => {
  await outsider.push(newCase, reading, ...FOREIGN_WRITES.map(([, write]) => write));

  expect(await owner.pull(cursor)).toEqual({
    cursor,
    hasMore: false,
    serverTime: expect.any(String),
  });
});

it('pulls nothing of theirs', async () => {
  expect(Object.keys(await outsider.pull())).toEqual([
    'cursor',
    'hasMore',
    'serverTime',
    'members',
    'facility',
  ]);
});

it('does not know their cursor', async () => {
  expect((await outsider.pull(cursor)).code).toBe('unknown_cursor');
});

it("does not find their case's audit", async () => {
  expect((await outsider.call(`GET /cases/${newCase.id}/audit`)).status).toBe(404);
});

it.each([
  ['DELETE', undefined],
  ['PATCH', { role: 'midwife' }],
])('does not find their member to %s', async (method, body) => {
  expect((await outsider.call(`${method} /facility/members/${owner.user.id}`, body)).status).toBe(
    404,
  );
});

it('lists none of their members', async () => {
  expect((await outsider.call('GET /facility/members')).body.members).toMatchObject([
    { id: outsider.user.id },
  ]);
});

it('reports none of their cases', async () => {
  const { body } = await outsider.call(
    `GET /facility/report?month=2027-01&facilityId=${owner.facility.id}`,
  );

  expect(body).toMatchObject({ cases: 0, villages: [] });
});

it.each([
  '/facility/report/cases?month=2027-01&tag=cases',
  '/facility/report/register?month=2027-01',
  `/cases/${newCase.id}/records`,
])('names their patient only to them in %s', async (path) => {
  await owner.push(create('birth', { caseId: newCase.id, birthAt: '2027-01-07T04:00:00Z' }));
  const namesHer = async (member) =>
    JSON.stringify((await member.call(`GET ${path}`)).body).includes('Rahasia');

  expect([await namesHer(owner), await namesHer(outsider)]).toEqual([true, false]);
});
