import { PUSH_LIMITS, series, toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newCoordinator } from '../../test/callers';
import { admit, edit, observe } from '../../test/writes';

const api = apiForTests();
const newCase = admit({ mrn: 'RM-1' });
const statuses = (results) => results.map(({ status, reason }) => reason ?? status);
let sari;

beforeEach(async () => {
  sari = await newCoordinator(api);
  await sari.push(newCase);
});

const send = (request) => sari.call('POST /sync', { sentAt: toIso(Date.now()), ...request });

it('sets the author itself', async () => {
  await sari.push(observe(newCase.id, { recordedBy: 'someone else' }));

  expect((await sari.pull()).observations).toMatchObject([
    { recordedBy: sari.user.id, version: 1 },
  ]);
});

it('ignores a derived field in a write', async () => {
  await sari.push(edit(newCase, { status: 'closed', facilityId: 'another' }));

  expect((await sari.pull()).cases).toMatchObject([
    { status: 'active', facilityId: sari.facility.id },
  ]);
});

it('clears a field that is set to null', async () => {
  await sari.push(edit(newCase, { mrn: null }));

  expect((await sari.pull()).cases[0]).not.toHaveProperty('mrn');
});

it('applies a write once, however often and however close together it comes', async () => {
  const reading = observe(newCase.id);

  const replies = await Promise.all([sari.push(reading, reading), sari.push(reading)]);

  expect(replies.flat()).toEqual(
    Array(3).fill({ writeId: reading.writeId, status: 'ok', version: 1 }),
  );
});

it.each([
  ['a value out of range', observe(newCase.id, { valueNum: 400 })],
  ['a NUL in a code', observe(newCase.id, { code: '\u0000' })],
  ['an unknown entity', { ...observe(newCase.id), entity: 'warning' }],
  ['a write id that is half an emoji', { ...observe(newCase.id), writeId: '\ud83d' }],
  ['a time in the year 0', observe(newCase.id, { takenAt: '0000-01-01T00:00:00Z' })],
  ['no write at all', null],
])('denies %s alone', async (_, bad) => {
  expect(statuses(await sari.push(observe(newCase.id), bad, observe(newCase.id)))).toEqual([
    'ok',
    'invalid',
    'ok',
  ]);
});

it('cleans a pasted name', async () => {
  await sari.push(edit(newCase, { patientName: " Ni\u0000 Luh'; -- \ud83d" }));

  expect((await sari.pull()).cases[0].patientName).toBe("Ni Luh'; --");
});

it.each(['1970-01-01T00:10:00Z', '2099-01-01T00:00:00Z'])(
  'keeps a reading dated %s by a wrong clock',
  async (takenAt) => {
    expect(statuses(await sari.push(observe(newCase.id, { takenAt })))).toEqual(['ok']);
  },
);

it('answers with what changed since the cursor', async () => {
  const { cursor } = await sari.pull();

  const { body } = await send({ cursor, writes: [observe(newCase.id)] });

  expect(body.changes).toMatchObject({ hasMore: false, observations: [{ valueNum: 140 }] });
});

it('refuses a push with a cursor that it does not know', async () => {
  expect((await send({ cursor: '2.neverGivenOut', writes: [observe(newCase.id)] })).status).toBe(
    409,
  );
});

it('stores every record of a full push that also opens a warning', async () => {
  const readings = series(PUSH_LIMITS.writes).map(() => observe(newCase.id, { valueNum: 100 }));
  await sari.push(...readings);

  const { observations, warnings } = await sari.pull();

  expect([...observations, ...warnings]).toHaveLength(PUSH_LIMITS.writes + 1);
});

it('refuses a batch past the limit', async () => {
  expect((await send({ writes: Array(PUSH_LIMITS.writes + 1).fill({}) })).status).toBe(400);
});
