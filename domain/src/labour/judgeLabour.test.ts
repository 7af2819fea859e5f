import { at, changed, fhr, judged, labourWith } from '../../test/labours';
import { judgeLabour, latestReading } from './judgeLabour';

it("opens a warning for a colleague's abnormal copy of a reading in conflict", () => {
  const hers = fhr('10:00', 140);
  const rival = labourWith(changed(hers, { valueNum: 100 }));

  expect(judgeLabour(labourWith(hers), at('10:05'), rival).warnings).toMatchObject([
    { ruleCode: 'fhr_abnormal', state: 'open' },
  ]);
});

it('keeps one warning, the more urgent, when both copies are abnormal', () => {
  const hers = fhr('10:00', 105);
  const rival = labourWith(changed(hers, { valueNum: 90 }));

  expect(judgeLabour(labourWith(hers), at('10:05'), rival).warnings).toMatchObject([
    { urgent: true },
  ]);
});

it('shows the abnormal one as the latest of two readings in a minute', () => {
  const labour = labourWith(fhr('10:00:10', 100), fhr('10:00:50', 140));

  expect(latestReading(judged(labour), 'fhr').bpm).toBe(100);
});
