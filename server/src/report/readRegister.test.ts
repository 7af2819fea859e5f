import { series } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import {
  birth,
  caseId,
  closing,
  facilityWith,
  newCase,
  refer,
  timeAt,
} from '../../test/reportedMonth';
import { admit, close, edit, observe } from '../../test/writes';

const api = apiForTests();
const IN_MARCH = timeAt('00:10', '03-01');
const bled = observe(caseId, { type: 'blood_loss', valueNum: 900 });

async function registerAfter(writes, month?) {
  return (await facilityWith(api, writes)).register(month);
}

const REGISTER_COUNTS = [
  'deliveries',
  'liveBirths',
  'stillbirths',
  'lowBirthWeight',
  'haemorrhages',
  'referredBeforeBirth',
  'maternalDeaths',
  'newbornDeaths',
];
const addUp = (rows, tags) =>
  Object.fromEntries(
    tags.map((tag) => [tag, rows.filter(({ countedIn }) => countedIn.includes(tag)).length]),
  );

it.each([
  ['a birth in the next month', [birth({ birthAt: IN_MARCH, weightGrams: 2000 }), bled]],
  ['twins', [birth(), birth({ fetus: 2, liveBirth: false }), bled, refer()]],
  ['twins born in two months', [birth(), birth({ fetus: 2, birthAt: IN_MARCH }), bled]],
  ['a referral before the birth', [bled, refer(), closing({ mode: 'referred_out' })]],
  ['a birth on the way to the hospital', [refer({ decidedAt: timeAt('11:00') }), birth()]],
  ['a woman who died undelivered', [bled, closing({ mode: 'died_undelivered' })]],
  [
    'deaths in the month after the birth',
    [
      birth({ referredAt: IN_MARCH, diedAt: IN_MARCH }),
      close(caseId, { motherCondition: 'died', diedAt: IN_MARCH }),
    ],
  ],
])('adds up to the report for %s', async (_, writes) => {
  const facility = await facilityWith(api, writes);

  for (const month of ['2026-02', '2026-03']) {
    const { register, referrals } = await facility.register(month);
    expect(await facility.report(month)).toMatchObject({
      ...addUp(register, REGISTER_COUNTS),
      ...addUp(referrals, ['referrals', 'newbornReferrals']),
    });
  }
});

it('has no row for a birth in the month of her admission, if it came in the next', async () => {
  expect((await registerAfter([birth({ birthAt: IN_MARCH })])).register).toEqual([]);
});

it('has a row, with the reason, for a woman who was referred before the birth', async () => {
  const { register } = await registerAfter([refer({ referralReason: 'Letak lintang' })]);

  expect(register).toMatchObject([{ mother: { referralReason: 'Letak lintang' } }]);
});

it("lists a baby's referral with the baby's own reason", async () => {
  const { referrals } = await registerAfter([
    birth({ referredAt: timeAt('12:30'), referralCause: 'Asfiksia' }),
  ]);

  expect(referrals).toMatchObject([{ fetus: 1, reason: 'Asfiksia' }]);
});

it("shows a final diagnosis in her own words in place of the referral's", async () => {
  const { register } = await registerAfter([
    birth(),
    refer({ diagnosisText: 'HPP' }),
    closing({ diagnosisText: 'Atonia uteri' }),
  ]);

  expect(register[0].mother.icdTitle).toBe('Atonia uteri');
});

it('names no member for a birth that a traditional attendant attended', async () => {
  const { register } = await registerAfter([birth({ attendedBy: 'traditional_attendant' })]);

  expect(register[0].baby.attendedBy).toBe('traditional_attendant');
});

it('lists the baby of a woman whose name and age are not known', async () => {
  const { register } = await registerAfter([
    edit(newCase, { patientName: null, age: null }),
    birth(),
  ]);

  expect(register).toHaveLength(1);
});

it('gives each birth once across its pages', async () => {
  const cases = series(110).map(() => admit({ admittedAt: timeAt('09:00') }));
  const facility = await facilityWith(
    api,
    cases.flatMap((each) => [each, birth({ caseId: each.id })]),
  );

  const first = await facility.register();
  const second = await facility.register('2026-02', `&after=${first.next}`);

  expect([...first.register, ...second.register].map(({ mother }) => mother.caseId)).toEqual(
    cases.map(({ id }) => id),
  );
});

it('gives her admission, which dates the claim for a birth before she came', async () => {
  const { register } = await registerAfter(
    [birth({ birthAt: timeAt('23:40', '01-31') })],
    '2026-01',
  );

  expect(Date.parse(register[0].mother.admittedAt)).toBe(Date.parse(timeAt('00:30')));
});
