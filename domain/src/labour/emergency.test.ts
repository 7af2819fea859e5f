import {
  at,
  birth,
  bloodLoss,
  bp,
  caseAdmitted,
  dilation,
  fhr,
  labourWith,
  pulse,
  sign,
} from '../../test/labours';
import { assessLabour } from './assessLabour';
import { emergencyStartOf } from './emergency';

function startOf(...entries) {
  const labour = labourWith(...entries);
  return emergencyStartOf(labour, assessLabour(labour, at('13:00')), at('13:00'));
}

it('finds no emergency in a warning that is not urgent', () => {
  expect(startOf(bp('12:00', 140, 90))).toBeUndefined();
});

it('begins with the first of signs that are up to two hours apart', () => {
  expect(startOf(sign('10:00', 'fit'), sign('12:00', 'fit'))).toBe(at('10:00'));
});

it('begins anew after more than two calm hours', () => {
  expect(startOf(sign('10:00', 'fit'), sign('12:01', 'fit'))).toBe(at('12:01'));
});

it('begins when a warning became urgent, not when it opened', () => {
  expect(startOf(bp('11:00', 140, 90), bp('12:00', 160, 110), bp('12:15', 180, 120))).toBe(
    at('12:00'),
  );
});

it('begins with the blood pressure that made an earlier headache urgent', () => {
  expect(startOf(sign('09:00', 'headache'), bp('12:00', 150, 95))).toBe(at('12:00'));
});

it('begins a prolonged second stage at its urgent limit', () => {
  expect(startOf(caseAdmitted('08:00', { para: 1 }), dilation('10:30', 10))).toBe(at('12:30'));
});

it('begins a haemorrhage when the loss reached its limit', () => {
  expect(startOf(birth('12:40'), pulse('12:45', 104), bloodLoss('12:55', 500))).toBe(at('12:55'));
});

it('does not begin a haemorrhage with the heart rate before the birth', () => {
  expect(startOf(fhr('12:20', 90), birth('12:40'), bloodLoss('12:55', 500))).toBe(at('12:55'));
});
