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

it('keeps the larger of two estimates of a blood loss', () => {
  const [{ kept }] = pairsIn(bloodLoss('10:00', 250), byDewi(bloodLoss('10:02', 300)));

  expect(kept.record.valueNum).toBe(300);
});

it('keeps the same entry whichever a phone received first', () => {
  const [a, b] = [injection('10:00'), byDewi(injection('10:00'))];

  expect(pairsIn(a, b)).toEqual(pairsIn(b, a));
});
