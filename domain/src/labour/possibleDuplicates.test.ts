import {
  babyCheck,
  bloodLoss,
  byDewi,
  changed,
  drug,
  injection,
  labourWith,
  ofTwin,
  sign,
} from '../../test/labours';
import { possibleDuplicatesIn } from './possibleDuplicates';

const pairsIn = (...entries) => possibleDuplicatesIn(labourWith(...entries));

it.each([
  [1, 'two injections 10 minutes apart', injection('10:00'), byDewi(injection('10:10'))],
  [0, 'two injections 11 minutes apart', injection('10:00'), byDewi(injection('10:11'))],
  [1, 'an injection also typed as a drug', injection('10:00'), byDewi(drug('10:01', 'Oksitosin'))],
  [0, 'two different drugs', injection('10:00'), byDewi(drug('10:01', 'RL'))],
  [
    1,
    "a bag of magnesium also typed in a fluid's dose",
    drug('10:00', 'MgSO4', '6 g drip'),
    byDewi(drug('10:01', 'RL', '+ MgSO4 6 g drip')),
  ],
  [0, "one midwife's two losses", bloodLoss('10:00', 100), bloodLoss('10:01', 100)],
  [0, 'two losses of nothing', bloodLoss('10:00', 0), byDewi(bloodLoss('10:01', 0))],
  [1, "two midwives' fits", sign('10:00', 'fit'), byDewi(sign('10:02', 'fit'))],
  [0, "one midwife's two fits", sign('10:00', 'fit'), sign('10:05', 'fit')],
  [0, 'a sign that nobody counts', sign('10:00', 'headache'), byDewi(sign('10:02', 'headache'))],
  [1, "a baby's fit", babyCheck('10:00', 'fit'), byDewi(babyCheck('10:02', 'fit'))],
  [0, "a mother's and a baby's fit", sign('10:00', 'fit'), byDewi(babyCheck('10:02', 'fit'))],
  [
    0,
    "each twin's fit",
    ofTwin(1, babyCheck('10:00', 'fit')),
    ofTwin(2, byDewi(babyCheck('10:02', 'fit'))),
  ],
])('finds %i possible duplicate in %s', (count, _, first, second) => {
  expect(pairsIn(first, second)).toHaveLength(count);
});

it.each([
  [0, '4 g IV', '6 g drip'],
  [0, '4 gr i.v.', '10 gr IM'],
  [0, '40% 4 g IV', '40% 6 g dalam RL 28 tpm'],
  [1, '4 g IV', '2 g IV'],
  [1, '6 g IV', '6 g drip'],
  [1, '0,5 g IV', '500 mg drip'],
  [1, '4 g', '6 g drip'],
  [1, '15 mL IV', '6 g drip'],
])("finds %i possible duplicate in a dose of %s and a colleague's of %s", (count, hers, dewis) => {
  const doses = [drug('10:00', 'MgSO4', hers), byDewi(drug('10:05', 'MgSO4', dewis))];

  expect(pairsIn(...doses)).toHaveLength(count);
});

it('keeps the larger of two estimates of a blood loss', () => {
  const [{ kept }] = pairsIn(bloodLoss('10:00', 250), byDewi(bloodLoss('10:02', 300)));

  expect(kept.record.valueNum).toBe(300);
});

it('keeps the same entry whichever a phone received first', () => {
  const [a, b] = [injection('10:00'), byDewi(injection('10:00'))];

  expect(pairsIn(a, b)).toEqual(pairsIn(b, a));
});

describe('a drug that names its patient', () => {
  const vitaminK = (clock, patient) => changed(drug(clock, 'Vit K'), { patient });

  it("is no duplicate of the other twin's", () => {
    expect(pairsIn(vitaminK('10:00', 1), byDewi(vitaminK('10:01', 2)))).toEqual([]);
  });

  it('is kept before a copy that names nobody', () => {
    const [{ kept }] = pairsIn(drug('10:00', 'Vit K'), byDewi(vitaminK('10:01', 2)));

    expect(kept.record.patient).toBe(2);
  });
});
