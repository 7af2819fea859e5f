import { apiForTests } from '../../test/apiForTests';
import {
  birth,
  caseId,
  closing,
  facilityWith,
  newCase,
  refer,
  reportAfter,
  timeAt,
} from '../../test/reportedMonth';
import { close, create, edit, observe } from '../../test/writes';

const api = apiForTests();
const dilation = (clock, valueNum) =>
  observe(caseId, { type: 'dilation', valueNum, takenAt: timeAt(clock) });
it('leaves out a deleted case', async () => {
  expect((await reportAfter(api, [edit(newCase, { deleted: true })])).cases).toBe(0);
});

it('counts a case that crossed the alert line twice once', async () => {
  const twice = [
    dilation('01:00', 4),
    dilation('03:00', 5),
    dilation('04:00', 7),
    dilation('06:00', 8),
  ];

  expect(await reportAfter(api, twice)).toMatchObject({ alertLine: 1, actionLine: 0 });
});

it('does not count a crossing that was corrected', async () => {
  const mistyped = dilation('05:00', 5);
  const { sari, report } = await facilityWith(api, [dilation('01:00', 4), mistyped]);
  await sari.push(edit(mistyped, { valueNum: 8 }));

  expect((await report()).alertLine).toBe(0);
});

it('counts a case referred after the birth under its mode of birth and as a referral', async () => {
  const report = await reportAfter(api, [birth(), refer(), close(caseId)]);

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

  expect(await reportAfter(api, twins)).toMatchObject({
    cases: 1,
    liveBirths: 1,
    stillbirths: 1,
    lowBirthWeight: 1,
  });
});

it('does not count an unweighed baby as low birth weight', async () => {
  expect((await reportAfter(api, [birth()])).lowBirthWeight).toBe(0);
});

const highBp = observe(caseId, { type: 'bp', valueNum: 150, valueNum2: 100 });

it.each([
  ['a girl', 'girls', [birth({ babySex: 'F' })]],
  ['a baby of 2500 g', 'normalBirthWeight', [birth({ weightGrams: 2500 })]],
  ['a first breastfeed after ten minutes', 'imd', [birth({ imdAt: timeAt('12:10') })]],
  [
    'vitamin K1 ticked in the delivery notes',
    'vitaminK',
    [birth(), create('deliveryNotes', { caseId, newbornCare: ['vitamin_k'] })],
  ],
  ['a baby given HB0', 'hepatitisB', [birth({ hepatitisBAt: timeAt('13:10') })]],
  ['a first Apgar of 6', 'asphyxia', [birth({ apgar1: 6, apgar5: 9 })]],
  ['ventilation ticked on the birth', 'asphyxia', [birth({ resuscitation: ['ventilated'] })]],
  [
    'ventilation recorded as an action',
    'asphyxia',
    [
      birth(),
      create('note', { caseId, text: 'VTP', action: 'ventilation', notedAt: timeAt('12:01') }),
    ],
  ],
  [
    'a loss of 600 mL',
    'haemorrhages',
    [birth(), observe(caseId, { type: 'blood_loss', valueNum: 600 })],
  ],
  [
    'a final diagnosis of O14.1',
    'preEclampsia',
    [closing({ icdCode: 'O14.1', icdTitle: 'Severe pre-eclampsia' })],
  ],
  [
    'high blood pressure with protein',
    'preEclampsia',
    [highBp, observe(caseId, { type: 'urine', code: '2' })],
  ],
  ['a referral with no birth', 'referredBeforeBirth', [refer()]],
])('counts %s under %s', async (_, tag, writes) => {
  expect((await reportAfter(api, writes))[tag]).toBe(1);
});

it('does not count high blood pressure alone as pre-eclampsia', async () => {
  expect((await reportAfter(api, [highBp])).preEclampsia).toBe(0);
});

it.each([
  [{ referralReason: 'Letak lintang' }, { text: 'Letak lintang' }],
  [{ suggestedReason: 'Pembukaan 5 cm pukul 08.00' }, { ruleCode: 'action_line' }],
])('counts a referral with %j under %j', async (fields, reason) => {
  const report = await reportAfter(api, [
    dilation('01:00', 4),
    dilation('08:00', 5),
    refer(fields),
  ]);

  expect(report.referralReasons).toMatchObject([{ ...reason, count: 1 }]);
});

it('counts a woman who died undelivered as a maternal death', async () => {
  expect(await reportAfter(api, [closing({ mode: 'died_undelivered' })])).toMatchObject({
    maternalDeaths: 1,
    outcomes: { died_undelivered: 1 },
  });
});

it('counts a baby who was referred and died as a live birth, not a stillbirth', async () => {
  const later = timeAt('13:00');

  expect(await reportAfter(api, [birth({ referredAt: later, diedAt: later })])).toMatchObject({
    liveBirths: 1,
    stillbirths: 0,
    newbornReferrals: 1,
    newbornDeaths: 1,
    referrals: 0,
  });
});
