import {
  assessed,
  at,
  babyCheck,
  birth,
  bladder,
  bloodLoss,
  bp,
  caseAdmitted,
  changed,
  closing,
  contraction,
  descent,
  dilation,
  fhr,
  injection,
  iso,
  labourWith,
  liquor,
  placenta,
  pulse,
  temp,
  uterus,
} from '../../test/labours';

const delivered = [birth('09:50'), placenta('10:00')];
const checkAt = (clock) => [
  bp(clock, 116, 74),
  pulse(clock, 80),
  temp(clock, 36.8),
  uterus(clock, 'firm'),
  bladder(clock, 'empty'),
  bloodLoss(clock, 20),
  babyCheck(clock, 'well'),
];

it.each([
  ['11:59', 'fourth'],
  ['12:00', 'postnatal'],
])('with the placenta at 10:00, at %s her stage is %s', (now, stage) => {
  expect(assessed(labourWith(...delivered), now).stage).toBe(stage);
});

it('leaves a closed case in the stage in which it ended', () => {
  expect(assessed(labourWith(...delivered, closing('11:00'))).stage).toBe('fourth');
});

it('leaves her in the stage in which she died, however late the case is closed', () => {
  const died = changed(closing('14:00'), { motherCondition: 'died', diedAt: iso('11:00') });

  expect(assessed(labourWith(...delivered, died)).stage).toBe('fourth');
});

it.each([
  ['12:00', '12:50'],
  ['12:40', '13:50'],
  ['13:55', '17:50'],
  ['16:00', '17:50'],
  ['17:50', '21:50'],
  ['21:50', '01:50+1'],
  ['01:50+1', '05:50+1'],
  ['05:50+1', '09:50+1'],
])('follows a check at %s with the lighter check at %s', (taken, next) => {
  const { due } = assessed(labourWith(...delivered, ...checkAt(taken)), taken);

  expect(due).toEqual(
    ['pulse', 'bp', 'temp', 'uterus', 'blood_loss', 'baby_check'].map((type) => ({
      type,
      fetus: 1,
      at: at(next),
    })),
  );
});

it('wants nothing after the check at 24 hours', () => {
  expect(assessed(labourWith(...delivered, ...checkAt('09:50+1')), '09:50+1').due).toEqual([]);
});

it('makes nothing due before she arrived from a birth at home', () => {
  const { due } = assessed(labourWith(caseAdmitted('15:00'), ...delivered), '15:00');

  expect(due[0]?.at).toBe(at('15:00'));
});

it('raises nothing in a normal labour from 2 cm to 24 hours after the birth', () => {
  const examined = (clock, cm, fifths, fluid) => [
    dilation(clock, cm),
    descent(clock, fifths),
    liquor(clock, fluid),
    fhr(clock, 140),
    contraction(clock, 3, 40),
    pulse(clock, 82),
    bp(clock, 118, 76),
    temp(clock, 36.7),
  ];
  const checks = [
    '18:55',
    '19:10',
    '19:25',
    '19:40',
    '20:10',
    '20:50',
    '21:40',
    '22:40',
    '02:40+1',
    '06:40+1',
    '10:40+1',
    '14:40+1',
    '18:40+1',
  ];
  const labour = labourWith(
    caseAdmitted('08:00', { para: 0 }),
    ...examined('08:00', 2, 5, 'I'),
    ...examined('12:00', 4, 4, 'I'),
    ...examined('16:00', 8, 2, 'C'),
    ...examined('18:00', 10, 0, 'C'),
    birth('18:40', { weightGrams: 3100, apgar1: 8, apgar5: 9 }),
    injection('18:41'),
    placenta('18:50', { placentaComplete: true, tearDegree: '1' }),
    bloodLoss('18:50', 150),
    ...checks.flatMap(checkAt),
  );

  expect(assessed(labour, '18:40+1').warnings).toEqual([]);
});
