import { milligramsIn } from './milligramsIn';

it.each([
  ['4 g IV', 4000],
  ['40% 4gr i.v.', 4000],
  ['0,5 g', 500],
  ['0.125 mg', 0.125],
  ['4.000 mg IV', 4000],
  ['4,000 MG', 4000],
  ['4 000 mg', 4000],
  ['4\u00a0g', 4000],
  ['inj.500 mg', 500],
  ['3x1 500 mg', 500],
])('reads %j as %d mg', (dose, milligrams) => {
  expect(milligramsIn(dose)).toBe(milligrams);
});

it.each(['10 IU IM', '15 mL', '4,0,0 g', ''])('finds no weight in %j', (dose) => {
  expect(milligramsIn(dose)).toBeUndefined();
});
