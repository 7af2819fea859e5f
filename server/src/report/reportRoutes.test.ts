import { series } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator } from '../../test/callers';
import {
  birth,
  caseId,
  closing,
  facilityWith,
  newCase,
  refer,
  timeAt,
} from '../../test/reportedMonth';
import { admit, close, create, edit, observe } from '../../test/writes';

const api = apiForTests();
const dilation = (clock, valueNum) =>
  observe(caseId, { type: 'dilation', valueNum, takenAt: timeAt(clock) });
const admitted = (fields) => admit({ admittedAt: timeAt('09:00'), ...fields });

async function reportAfter(writes, month?) {
  return (await facilityWith(api, writes)).report(month);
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
  const report = await reportAfter([birth(), refer(), close(caseId)]);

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

it.each([
  ['2026-02', { cases: 1, liveBirths: 0, outcomes: { spontaneous_vaginal: 0 } }],
  ['2026-03', { cases: 0, liveBirths: 1, outcomes: { spontaneous_vaginal: 1 } }],
])('counts a case by its admission and its birth by its own date, in %s', async (month, counts) => {
  const writes = [birth({ birthAt: timeAt('00:10', '03-01') }), close(caseId)];

  expect(await reportAfter(writes, month)).toMatchObject(counts);
});

it('counts referrals and deaths in the month in which they happened', async () => {
  const inMarch = timeAt('08:00', '03-01');
  const writes = [
    birth({ referredAt: inMarch, diedAt: inMarch }),
    refer({ decidedAt: inMarch }),
    close(caseId, { motherCondition: 'died', diedAt: inMarch }),
  ];

  expect(await reportAfter(writes, '2026-03')).toMatchObject({
    births: 0,
    referrals: 1,
    newbornReferrals: 1,
    maternalDeaths: 1,
    newbornDeaths: 1,
  });
});

it('counts a woman who went home not in labour in the month of her admission', async () => {
  expect(
    (await reportAfter([close(caseId, { mode: 'not_in_labour' })])).outcomes.not_in_labour,
  ).toBe(1);
});

const highBp = observe(caseId, { type: 'bp', valueNum: 150, valueNum2: 100 });

it.each([
  ['girls', [birth({ babySex: 'F' })]],
  ['normalBirthWeight', [birth({ weightGrams: 2500 })]],
  ['imd', [birth({ imdAt: timeAt('12:10') })]],
  ['vitaminK', [birth(), create('deliveryNotes', { caseId, newbornCare: ['vitamin_k'] })]],
  ['hepatitisB', [birth({ hepatitisBAt: timeAt('13:10') })]],
  ['asphyxia', [birth({ apgar1: 6, apgar5: 9 })]],
  ['asphyxia', [birth({ resuscitation: ['ventilated'] })]],
  [
    'asphyxia',
    [
      birth(),
      create('note', { caseId, text: 'VTP', action: 'ventilation', notedAt: timeAt('12:01') }),
    ],
  ],
  ['haemorrhages', [birth(), observe(caseId, { type: 'blood_loss', valueNum: 600 })]],
  ['preEclampsia', [closing({ icdCode: 'O14.1', icdTitle: 'Severe pre-eclampsia' })]],
  ['preEclampsia', [highBp, observe(caseId, { type: 'urine', code: '2' })]],
  ['referredBeforeBirth', [refer()]],
])('counts %s (%#)', async (tag, writes) => {
  expect((await reportAfter(writes))[tag]).toBe(1);
});

it('does not count high blood pressure alone as pre-eclampsia', async () => {
  expect((await reportAfter([highBp])).preEclampsia).toBe(0);
});

describe('by village', () => {
  const writes = ['Desa Suka Maju', 'sukamaju', 'Kelapa Dua'].map((village) =>
    admitted({ village }),
  );

  it('counts one village together, however it was typed', async () => {
    const { villages } = await reportAfter(writes);

    expect(villages.map(({ key, counts }) => [key, counts.cases])).toEqual([
      ['kelapadua', 1],
      ['sukamaju', 2],
      ['', 1],
    ]);
  });

  it('opens the cases of no recorded village', async () => {
    const { cases } = await facilityWith(api, writes);

    expect((await cases('tag=cases&village=')).cases).toMatchObject([{ id: caseId }]);
  });
});

describe('two villages of one name', () => {
  const inDistrict = (district) => admitted({ village: 'Sukamaju', district });

  it('are counted apart by their districts', async () => {
    const { villages } = await reportAfter(['Cibeber', 'Cibeber', 'Pacet'].map(inDistrict));

    expect(villages).toMatchObject([
      { name: 'Sukamaju (Cibeber)', counts: { cases: 2 } },
      { name: 'Sukamaju (Pacet)', counts: { cases: 1 } },
      { key: '' },
    ]);
  });

  it('are one village while only one district is named, however it was typed', async () => {
    const { villages } = await reportAfter(['Kec. Cibeber', 'cibeber', undefined].map(inDistrict));

    expect(villages[0]).toMatchObject({ name: 'Sukamaju', counts: { cases: 3 } });
  });

  it('each open their own cases', async () => {
    const inPacet = inDistrict('Pacet');
    const { report, cases } = await facilityWith(api, [inDistrict('Cibeber'), inPacet]);
    const { key } = (await report()).villages[1];

    expect((await cases(`tag=cases&village=${key}`)).cases).toMatchObject([{ id: inPacet.id }]);
  });
});

it.each([
  [{ referralReason: 'Letak lintang' }, { text: 'Letak lintang' }],
  [{ suggestedReason: 'Pembukaan 5 cm pukul 08.00' }, { ruleCode: 'action_line' }],
])('counts a referral with %j under %j', async (fields, reason) => {
  const report = await reportAfter([dilation('01:00', 4), dilation('08:00', 5), refer(fields)]);

  expect(report.referralReasons).toMatchObject([{ ...reason, count: 1 }]);
});

it("lists each of a count's cases once across its pages", async () => {
  const { cases } = await facilityWith(
    api,
    series(59).map(() => admitted({})),
  );

  const first = await cases('tag=cases');
  const second = await cases(`tag=cases&offset=${first.nextOffset}`);

  expect(new Set([...first.cases, ...second.cases].map(({ id }) => id)).size).toBe(60);
});

describe('the quality of care', () => {
  const onAdmission = observe(caseId, { takenAt: timeAt('00:30') });

  it('leaves out a case that is still active', async () => {
    expect((await reportAfter([onAdmission])).quality.checksOnTime.outOf).toBe(0);
  });

  it('takes in a reading that arrives after the closing', async () => {
    const { sari, report } = await facilityWith(api, [closing()]);
    await (await newColleague(api, sari)).push(onAdmission);

    expect((await report()).quality.checksOnTime.done).toBe(1);
  });

  it('is the same for the month, its trend, its only midwife and her only case', async () => {
    const { sari, report, cases } = await facilityWith(api, [onAdmission, closing()]);

    const { quality, trend, midwives } = await report();
    const listed = await cases(`tag=checksOnTime&midwifeId=${sari.user.id}`);

    expect([
      quality.checksOnTime,
      trend[5].checksOnTime,
      midwives[0].quality.checksOnTime,
      listed.cases[0].figure,
    ]).toEqual(Array(4).fill({ done: 1, outOf: 15 }));
  });
});

it('counts a woman who died undelivered as a maternal death', async () => {
  expect(await reportAfter([closing({ mode: 'died_undelivered' })])).toMatchObject({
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
