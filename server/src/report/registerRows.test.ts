import {
  assessed,
  birth,
  bloodLoss,
  bp,
  caseAdmitted,
  closing,
  iso,
  labourWith,
  placenta,
  referral,
  urine,
} from '@lahira/domain/test/labours';
import { countsOfCase } from './countsOfCase';
import { referralRowsOf, registerRowsOf } from './registerRows';

function modesWhenClosedAsAssisted(...births) {
  const labour = labourWith(...births, closing('12:00', 'assisted_vaginal'));
  return registerRowsOf(labour, countsOfCase(labour, assessed(labour))).map(
    ({ baby }) => baby.mode,
  );
}

it("takes a single baby's mode of birth from the outcome", () => {
  expect(modesWhenClosedAsAssisted(birth('09:00'))).toEqual(['assisted_vaginal']);
});

it('gives a twin no mode of birth that nobody recorded', () => {
  const second = birth('09:20', { fetus: 2, mode: 'assisted_vaginal' });

  expect(modesWhenClosedAsAssisted(birth('09:00'), second)).toEqual([
    undefined,
    'assisted_vaginal',
  ]);
});

it.each([
  ['her second twin', [birth('09:20', { fetus: 2, mode: 'caesarean' })]],
  ['the outcome', [birth('09:20', { fetus: 2 }), closing('12:00', 'caesarean')]],
])("takes the mother's caesarean from %s", (_, entries) => {
  const labour = labourWith(birth('09:00', { mode: 'spontaneous_vaginal' }), ...entries);

  const [row] = registerRowsOf(labour, countsOfCase(labour, assessed(labour)));

  expect(row.mother.deliveryMode).toBe('caesarean');
});

it("does not give a twin who was born after her arrival the first one's home birth", () => {
  const labour = labourWith(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('07:00'),
    birth('08:20', { fetus: 2 }),
    placenta('08:30', { place: 'home' }),
  );

  const rows = registerRowsOf(labour, countsOfCase(labour, assessed(labour)));

  expect(rows.map(({ baby }) => baby.place)).toEqual(['home', undefined]);
});

it('gives a row to pre-eclampsia with no birth or referral, so that its column adds up', () => {
  const labour = labourWith(
    bp('08:10', 150, 95),
    urine('08:15', '2'),
    closing('12:00', 'not_in_labour'),
  );

  expect(registerRowsOf(labour, countsOfCase(labour, assessed(labour)))).toMatchObject([
    { at: iso('08:00'), countedIn: ['preEclampsia'] },
  ]);
});

it.each([
  ['the register', registerRowsOf],
  ['the referrals', referralRowsOf],
])('says in %s how her referral ended', (_, rowsOf) => {
  const result = { motherResult: 'died', resultBirthMode: 'caesarean', babyResult: 'stillborn' };
  const labour = labourWith(referral('09:00', result));

  expect(rowsOf(labour, countsOfCase(labour, assessed(labour)))).toMatchObject([result]);
});

it("does not claim the hospital's caesarean for a second twin", () => {
  const labour = labourWith(
    birth('09:00', { mode: 'spontaneous_vaginal' }),
    referral('09:30', { leftAt: iso('09:40') }),
    birth('11:00', { fetus: 2, mode: 'caesarean' }),
  );

  const [row] = registerRowsOf(labour, countsOfCase(labour, assessed(labour)));

  expect(row.mother.deliveryMode).toBe('spontaneous_vaginal');
});

describe('her blood loss', () => {
  const MIDNIGHT = iso('00:00+1');

  /** Of each row, as if a month ended at midnight. */
  function lossesByMonth(...entries) {
    const labour = labourWith(...entries, bloodLoss('00:30+1', 500));
    const events = countsOfCase(labour, assessed(labour));
    return [
      events.filter(({ at }) => at < MIDNIGHT),
      events.filter(({ at }) => at >= MIDNIGHT),
    ].map((ofMonth) => registerRowsOf(labour, ofMonth).map(({ bloodLossMl }) => bloodLossMl));
  }

  it('is not repeated for a twin who was born in the next month', () => {
    const losses = lossesByMonth(birth('23:52'), birth('00:07+1', { fetus: 2 }));

    expect(losses).toEqual([[500], [undefined]]);
  });

  it('is not also on her referral of the month before the birth', () => {
    expect(lossesByMonth(referral('23:50'), birth('00:07+1'))).toEqual([[undefined], [500]]);
  });

  it('is on her own row if she has no birth', () => {
    expect(lossesByMonth(referral('23:50'))).toEqual([[500], []]);
  });
});
