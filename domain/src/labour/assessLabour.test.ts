import { assessed, at, changed, fhr, labourWith } from '../../test/labours';
import { assessLabour, latestReading } from './assessLabour';

it("opens a warning for a colleague's abnormal copy of a reading in conflict", () => {
  const hers = fhr('10:00', 140);
  const withServerCopies = labourWith(changed(hers, { valueNum: 100 }));

  expect(assessLabour(labourWith(hers), at('10:05'), withServerCopies).warnings).toMatchObject([
    { ruleCode: 'fhr_abnormal', state: 'open' },
  ]);
});

it('keeps one warning, the more urgent, when both copies are abnormal', () => {
  const hers = fhr('10:00', 105);
  const withServerCopies = labourWith(changed(hers, { valueNum: 90 }));

  expect(assessLabour(labourWith(hers), at('10:05'), withServerCopies).warnings).toMatchObject([
    { urgent: true },
  ]);
});

it('shows the abnormal one as the latest of two readings in a minute', () => {
  const labour = labourWith(fhr('10:00:10', 100), fhr('10:00:50', 140));

  expect(latestReading(assessed(labour), 'fhr').bpm).toBe(100);
});
