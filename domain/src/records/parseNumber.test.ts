import { parseNumber } from './parseNumber';

it.each([
  ['36,8', 36.8],
  ['36.8', 36.8],
  ['36,80', 36.8],
  [' 140 ', 140],
  ['\u00a0140\n', 140],
  ['１４０', 140],
  ['080', 80],
  ['37,', 37],
  [',5', 0.5],
  ['-2', -2],
  ['3.100', 3100],
  ['3,100', 3100],
  ['3 100', 3100],
  ['3100', 3100],
  ['0.500', 0.5],
  ['±150', 150],
  ['± 150 mL', 150],
  ['+-150cc', 150],
  ['+/- 1.000 cc', 1000],
  ['144x/mnt', 144],
  ['36,8 ℃', 36.8],
])('reads %j as %d', (typed, number) => {
  expect(parseNumber(typed)).toBe(number);
});

it.each([
  'abc',
  '1e2',
  '0x10',
  '36,8,1',
  '12 0',
  '120/80',
  '.',
  '100-150',
  '>500',
  '1,5 L',
  'cc',
  '±',
])('finds no number in %j', (typed) => {
  expect(parseNumber(typed)).toBeNaN();
});

it('reads a blank as nothing, not as zero', () => {
  expect(parseNumber('  ')).toBeUndefined();
});
