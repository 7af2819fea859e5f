import { bloodLoss, byDewi, drug, injection, labourWith } from '../../test/labours';
import { possibleDuplicatesIn } from './possibleDuplicates';

const pairsIn = (...entries) => possibleDuplicatesIn(labourWith(...entries));

it.each([
  [1, 'two injections 10 minutes apart', injection('10:00'), byDewi(injection('10:10'))],
  [0, 'two injections 11 minutes apart', injection('10:00'), byDewi(injection('10:11'))],
  [1, 'an injection also typed as a drug', injection('10:00'), byDewi(drug('10:01', 'Oksitosin'))],
  [0, 'two different drugs', injection('10:00'), byDewi(drug('10:01', 'RL'))],
  [0, "one midwife's two losses", bloodLoss('10:00', 100), bloodLoss('10:01', 100)],
  [0, 'two losses of nothing', bloodLoss('10:00', 0), byDewi(bloodLoss('10:01', 0))],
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
