import { RULE_CODES } from '@lahira/domain';
import { createLocale } from '@i18n/locale';
import { describeIntervals } from './describeIntervals';
import { describeLimits } from './describeLimits';

const english = createLocale('en', 'Asia/Jakarta');

it('has a topic of its own for every warning rule', () => {
  const titles = describeLimits(english).map(({ title }) => title);

  expect(new Set(titles).size).toBe(RULE_CODES.length);
});

it('gives both limits of the fetal heart rate', () => {
  expect(describeLimits(english)).toContainEqual({
    title: english.words.rules.fhr_abnormal,
    lines: ['Limit: below 110 or above 160', 'Urgent: below 100 or above 180'],
  });
});

it("lists the first stage's checks by interval, the shortest first", () => {
  expect(describeIntervals(english)[0].lines).toEqual([
    'Every 30 min: Pulse, Fetal heart rate, Contractions',
    'Every 2 h: Temperature',
    'Every 4 h: Blood pressure, Dilation',
  ]);
});
