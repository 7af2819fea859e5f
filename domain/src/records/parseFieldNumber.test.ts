import { parseFieldNumber } from './parseFieldNumber';

it.each([
  '39',
  '39+5',
  '39 + 5',
  '39⁺⁵',
  '39-40',
  '39 – 40 mgg',
  '39/40',
  '39 minggu 5 hari',
  '39w5d',
  '39 5/7',
  '39 mg',
])('reads a gestation of %j as 39 completed weeks', (typed) => {
  expect(parseFieldNumber('gestationWeeks', typed)).toBe(39);
});

it.each([
  ['2,9', 2900],
  ['2.95 Kg', 2950],
  ['3', 3000],
  ['0,85', 850],
  ['2.900', 2900],
  ['2,900 kg', 2900],
  ['2 900', 2900],
  ['±2900 gr', 2900],
  ['29', 29],
])('reads a weight of %j as %i g', (typed, grams) => {
  expect(parseFieldNumber('weightGrams', typed)).toBe(grams);
});

it.each([
  ['10001', 1],
  ['P1001', 1],
  ['2-1-0-3', 3],
  ['00000', 0],
  ['P2', 2],
  ['10', 10],
])('reads a para of %j as %i', (typed, births) => {
  expect(parseFieldNumber('para', typed)).toBe(births);
});

it.each([
  ['gestationWeeks', '36-40'],
  ['gestationWeeks', '39+9'],
  ['gestationWeeks', '9 bulan'],
  ['weightGrams', 'kg'],
  ['para', '10011'],
  ['para', '0010'],
])('does not guess at a %s of %j', (field, typed) => {
  expect(parseFieldNumber(field, typed)).toBeNaN();
});

it.each(['gestationWeeks', 'weightGrams', 'para', 'age'])(
  'reads a blank %s as nothing',
  (field) => {
    expect(parseFieldNumber(field, ' ')).toBeUndefined();
  },
);
