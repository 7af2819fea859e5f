import {
  bp,
  contraction,
  descent,
  dilation,
  fhr,
  liquor,
  moulding,
  pulse,
  temp,
  urine,
} from '../../test/labours';
import { observationFieldsSchema } from './observation';

const TAKE = { bp, contraction, descent, dilation, fhr, liquor, moulding, pulse, temp, urine };

function problemsOf(type, values) {
  const { record } = TAKE[type]('10:00', ...values);
  return (
    observationFieldsSchema.safeParse(record).error?.issues.map(({ message }) => message) ?? []
  );
}

it.each([
  ['fhr', [50]],
  ['fhr', [220]],
  ['fhr', ['absent']],
  ['dilation', [0]],
  ['dilation', [4.5]],
  ['dilation', [10]],
  ['descent', [5]],
  ['contraction', [0]],
  ['contraction', [6, 120]],
  ['contraction', [1, 5]],
  ['contraction', ['above']],
  ['pulse', [30]],
  ['pulse', [200]],
  ['bp', [60, 30]],
  ['bp', [250, 150]],
  ['urine', ['0']],
])('takes %s %j', (type, values) => {
  expect(problemsOf(type, values)).toEqual([]);
});

it('takes every tenth of a degree from 34 to 42', () => {
  const tenths = Array.from({ length: 81 }, (_, index) => (340 + index) / 10);

  expect(tenths.flatMap((celsius) => problemsOf('temp', [celsius]))).toEqual([]);
});

it.each([
  ['fhr', [49], 'range:fhr'],
  ['fhr', [221], 'range:fhr'],
  ['fhr', [NaN], 'unreadable:fhr'],
  ['fhr', [], 'required'],
  ['dilation', [10.5], 'range:dilation'],
  ['dilation', [4.3], 'step:dilation'],
  ['descent', [6], 'range:descent'],
  ['contraction', [7, 40], 'range:contractionCount'],
  ['contraction', [3, 4], 'range:contractionSeconds'],
  ['contraction', [3, 121], 'range:contractionSeconds'],
  ['contraction', [3], 'required'],
  ['contraction', [0, 30], 'invalid'],
  ['pulse', [29], 'range:pulse'],
  ['pulse', [201], 'range:pulse'],
  ['bp', [251, 80], 'range:systolic'],
  ['bp', [120, 29], 'range:diastolic'],
  ['bp', [90, 90], 'systolic_not_above_diastolic'],
  ['temp', [33.9], 'range:temp'],
  ['temp', [42.1], 'range:temp'],
  ['liquor', ['X'], 'required'],
  ['moulding', ['4'], 'required'],
  ['urine', [], 'required'],
])('refuses %s %j as %s', (type, values, problem) => {
  expect(problemsOf(type, values)).toEqual([problem]);
});
