import {
  assessed,
  birth,
  changed,
  closing,
  labourWith,
  referral,
} from '@lahira/domain/test/labours';
import { countsOfCase } from './countsOfCase';

it.each([
  ['a final diagnosis of one', changed(closing('12:00'), { icdCode: 'O72.1' }), true],
  ['a referral for one', referral('09:30', { icdCode: 'O72.0' }), true],
  ['bleeding before the birth', referral('08:30', { icdCode: 'O44.1' }), false],
])('judges a postpartum haemorrhage with no blood recorded by %s', (_, diagnosed, isCounted) => {
  const labour = labourWith(birth('09:00'), diagnosed);

  const tags = countsOfCase(labour, assessed(labour)).map(({ tag }) => tag);

  expect(tags.includes('haemorrhages')).toBe(isCounted);
});
