import { apiForTests } from '../../test/apiForTests';
import { newCoordinator } from '../../test/callers';
import { admit, close, create, edit, observe } from '../../test/writes';

const api = apiForTests();
const newCase = admit({ admittedAt: '2026-02-01T00:30:00+07:00' });
const caseId = newCase.id;
const dilation = (clock, valueNum) =>
  observe(caseId, { type: 'dilation', valueNum, takenAt: `2026-02-01T${clock}:00+07:00` });
const birth = (fields?) =>
  create('birth', { caseId, birthAt: '2026-02-01T12:00:00+07:00', ...fields });

async function reportAfter(writes, month = '2026-02') {
  const sari = await newCoordinator(api);
  await sari.push(newCase, ...writes);
  return (await sari.call(`GET /facility/report?month=${month}`)).body;
}

it.each([
  ['2026-01', 0],
  ['2026-02', 1],
])(
  'counts a case admitted on 1 February at 00:30 in Jakarta in %s %i times',
  async (month, cases) => {
    expect((await reportAfter([], month)).cases).toBe(cases);
  },
);

it('leaves out a deleted case', async () => {
  expect((await reportAfter([edit(newCase, { deleted: true })])).cases).toBe(0);
});

it('counts a case that crossed the alert line twice once', async () => {
  const twice = [
    dilation('01:00', 4),
    dilation('03:00', 5),
    dilation('04:00', 7),
    dilation('06:00', 8),
  ];

  expect(await reportAfter(twice)).toMatchObject({ alertLine: 1, actionLine: 0 });
});

it('does not count a crossing that was corrected', async () => {
  const sari = await newCoordinator(api);
  const mistyped = dilation('05:00', 5);
  await sari.push(newCase, dilation('01:00', 4), mistyped);
  await sari.push(edit(mistyped, { valueNum: 8 }));

  expect((await sari.call('GET /facility/report?month=2026-02')).body.alertLine).toBe(0);
});

it('counts a case referred after the birth under its mode of birth and as a referral', async () => {
  const report = await reportAfter([
    birth(),
    create('referral', { caseId, destination: 'RSUD' }),
    close(caseId),
  ]);

  expect(report).toMatchObject({
    referrals: 1,
    outcomes: { spontaneous_vaginal: 1, referred_out: 0 },
  });
});

it('counts twins as two babies in one case', async () => {
  const twins = [
    birth({ weightGrams: 2499 }),
    birth({ fetus: 2, liveBirth: false, weightGrams: 1900 }),
  ];

  expect(await reportAfter(twins)).toMatchObject({
    cases: 1,
    liveBirths: 1,
    stillbirths: 1,
    lowBirthWeight: 1,
  });
});

it('does not count an unweighed baby as low birth weight', async () => {
  expect((await reportAfter([birth()])).lowBirthWeight).toBe(0);
});

it('lists each case under the counts that it is in', async () => {
  const bled = observe(caseId, { type: 'blood_loss', valueNum: 1500 });

  const { caseList } = await reportAfter([
    bled,
    close(caseId, { mode: 'referred_out', motherCondition: 'died' }),
  ]);

  expect(caseList).toMatchObject([
    {
      id: caseId,
      countedIn: ['cases', 'referrals', 'haemorrhages', 'maternalDeaths', 'referred_out'],
    },
  ]);
});

it('puts a baby in the register of the month of its birth', async () => {
  const report = await reportAfter([birth({ birthAt: '2026-03-01T00:10:00+07:00' })], '2026-03');

  expect(report).toMatchObject({
    cases: 0,
    register: [{ patientName: 'Siti Aminah', attendant: 'Sari' }],
  });
});

it('counts a woman who went home not in labour under that outcome alone', async () => {
  const { caseList } = await reportAfter([close(caseId, { mode: 'not_in_labour' })]);

  expect(caseList[0].countedIn).toEqual(['cases', 'not_in_labour']);
});

it('counts a woman who died undelivered as a maternal death', async () => {
  expect(await reportAfter([close(caseId, { mode: 'died_undelivered' })])).toMatchObject({
    maternalDeaths: 1,
    outcomes: { died_undelivered: 1 },
  });
});

it('counts a baby who was referred and died as a live birth, not a stillbirth', async () => {
  const later = '2026-02-01T13:00:00+07:00';

  expect(await reportAfter([birth({ referredAt: later, diedAt: later })])).toMatchObject({
    liveBirths: 1,
    stillbirths: 0,
    newbornReferrals: 1,
    newbornDeaths: 1,
    referrals: 0,
  });
});

it('names no member in the register for a birth that a traditional attendant attended', async () => {
  const { register } = await reportAfter([birth({ attendedBy: 'traditional_attendant' })]);

  expect([register[0].attendedBy, register[0].attendant]).toEqual([
    'traditional_attendant',
    undefined,
  ]);
});

it('lists the baby of a woman whose name and age are not known', async () => {
  const { register } = await reportAfter([
    edit(newCase, { patientName: null, age: null }),
    birth(),
  ]);

  expect(register.map(({ patientName, age }) => [patientName, age])).toEqual([
    [undefined, undefined],
  ]);
});

it('gives the last six months, across a new year', async () => {
  const { trend } = await reportAfter([], '2026-03');

  expect(trend.map(({ month, cases }) => `${month}: ${cases}`)).toEqual([
    '2025-10: 0',
    '2025-11: 0',
    '2025-12: 0',
    '2026-01: 0',
    '2026-02: 1',
    '2026-03: 0',
  ]);
});

it('refuses a month that does not exist', async () => {
  expect((await reportAfter([], '2026-13')).code).toBe('invalid_request');
});
