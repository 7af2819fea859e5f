import {
  at,
  babyCheck,
  birth,
  bloodLoss,
  bp,
  breathing,
  byDewi,
  closing,
  contraction,
  dilation,
  drug,
  fhr,
  labourWith,
  liquor,
  pulse,
  urine,
} from '../../test/labours';
import { isRoutineReading } from './routineReading';

const isRoutine = ({ record }, earlier) =>
  isRoutineReading(record, record.recordedBy, labourWith(...earlier), at('10:00'));

it.each([
  ['FHR 110', fhr('10:00', 110), []],
  ['FHR 140 after one of 100', fhr('10:00', 140), [fhr('09:55', 100)]],
  ['a normal pulse beside an open warning', pulse('10:00', 84), [fhr('09:55', 100)]],
  ['BP 139/89', bp('10:00', 139, 89), []],
  ['2 × 20 s in the latent phase', contraction('10:00', 2, 20), [dilation('08:00', 2)]],
  ['a dilation on the alert line', dilation('10:00', 6), [dilation('08:00', 4)]],
  ['a small blood loss', bloodLoss('10:00', 50), [birth('09:30'), bloodLoss('09:45', 200)]],
])('takes %s as routine', (_name, reading, earlier) => {
  expect(isRoutine(reading, earlier)).toBe(true);
});

it.each([
  ['FHR 109', fhr('10:00', 109), []],
  ['a second low FHR', fhr('10:00', 105), [fhr('09:55', 100)]],
  ['BP 120/90', bp('10:00', 120, 90), []],
  ['protein ++', urine('10:00', '2', '0', 200), []],
  ['2 × 20 s in the active phase', contraction('10:00', 2, 20), [dilation('08:00', 4)]],
  ['a dilation right of the alert line', dilation('10:00', 5), [dilation('08:00', 4)]],
  [
    'an earlier 6 cm that puts a later one past the line',
    dilation('08:00', 6),
    [dilation('09:50', 7)],
  ],
  ['the 50 mL that make 500', bloodLoss('10:00', 50), [birth('09:30'), bloodLoss('09:45', 450)]],
  [
    'a trickle after a haemorrhage',
    bloodLoss('10:00', 20),
    [birth('09:30'), bloodLoss('09:45', 600)],
  ],
  [
    'pulse 110 after a loss of 300 mL',
    pulse('10:00', 110),
    [birth('09:30'), bloodLoss('09:45', 300)],
  ],
  ['14 breaths on magnesium', breathing('10:00', 14), [drug('09:00', 'MgSO4')]],
  ['a blue baby', babyCheck('10:00', 'blue'), [birth('09:30')]],
])('holds back %s, which a rule would warn of', (_name, reading, earlier) => {
  expect(isRoutine(reading, earlier)).toBe(false);
});

it.each([
  ['a lower dilation', dilation('10:00', 2), [dilation('08:00', 3)]],
  ['intact membranes after clear liquor', liquor('10:00', 'I'), [liquor('09:00', 'C')]],
  ['a reading that is copied twice', fhr('09:00', 140), [fhr('09:00', 140)]],
  [
    "a loss beside a colleague's",
    bloodLoss('10:00', 50),
    [birth('09:30'), byDewi(bloodLoss('09:58', 50))],
  ],
])('holds back %s, which raises a question', (_name, reading, earlier) => {
  expect(isRoutine(reading, earlier)).toBe(false);
});

it('holds back any reading once a colleague has closed the case', () => {
  expect(isRoutine(pulse('10:00', 84), [closing('09:59')])).toBe(false);
});
