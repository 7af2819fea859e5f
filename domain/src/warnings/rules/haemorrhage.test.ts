import {
  acknowledgement,
  assessed,
  at,
  birth,
  bloodLoss,
  bp,
  labourWith,
  placenta,
  pulse,
  sign,
  warningOf,
  warningStatus,
} from '../../../test/labours';

const born = birth('10:00');
const verdictWith = (...entries) => warningStatus('haemorrhage', labourWith(born, ...entries));

it.each([
  [249, 'none'],
  [250, 'urgent'],
])('after 250 mL, %i mL more is %s', (ml, status) => {
  expect(verdictWith(bloodLoss('10:15', 250), bloodLoss('10:30', ml))).toBe(status);
});

it.each([
  ['pulse 100', 'none', pulse('10:20', 100)],
  ['pulse 101', 'urgent', pulse('10:20', 101)],
  ['BP 100/60', 'none', bp('10:20', 100, 60)],
  ['BP 99/60', 'urgent', bp('10:20', 99, 60)],
  ['BP 100/59', 'urgent', bp('10:20', 100, 59)],
  ['a BP too low to read', 'urgent', bp('10:20', 'absent')],
  ['pulse 110 from before the birth', 'none', pulse('09:59', 110)],
])('300 mL with %s is %s', (_, status, vital) => {
  expect(verdictWith(bloodLoss('10:15', 300), vital)).toBe(status);
});

it('does not open at 299 mL with pulse 110', () => {
  expect(verdictWith(bloodLoss('10:15', 299), pulse('10:15', 110))).toBe('none');
});

it('opens when the second of its two conditions is met', () => {
  const labour = labourWith(born, bloodLoss('10:15', 300), pulse('10:30', 110));

  expect(warningOf('haemorrhage', labour).first).toMatchObject({ at: at('10:30'), ml: 300 });
});

it('never resolves', () => {
  expect(
    verdictWith(
      bloodLoss('10:15', 300),
      pulse('10:15', 110),
      pulse('10:30', 80),
      bloodLoss('10:30', 0),
    ),
  ).toBe('urgent');
});

describe('an open haemorrhage', () => {
  const bleeding = [birth('09:50'), placenta('10:00'), bloodLoss('10:05', 600)];
  const seen = acknowledgement('10:06', 'haemorrhage', labourWith(...bleeding));

  it.each([
    ['99 mL', [bloodLoss('10:20', 99)], 'acknowledged'],
    ['100 mL', [bloodLoss('10:20', 100)], 'urgent'],
    ['50 mL twice', [bloodLoss('10:20', 50), bloodLoss('10:35', 50)], 'urgent'],
    ['a shock sign', [pulse('10:20', 101)], 'urgent'],
    ['heavy bleeding', [sign('10:20', 'heavy_bleeding')], 'urgent'],
  ])('is judged again after %s', (_, later, status) => {
    expect(warningStatus('haemorrhage', labourWith(...bleeding, seen, ...later))).toBe(status);
  });

  it('does not mark a later 10 mL as abnormal', () => {
    const trickle = bloodLoss('10:20', 10);

    expect(assessed(labourWith(...bleeding, trickle)).abnormalIds).not.toContain(trickle.record.id);
  });

  it('keeps the whole total and the time that it began', () => {
    expect(warningOf('haemorrhage', labourWith(...bleeding, bloodLoss('10:20', 10)))).toMatchObject(
      { first: { at: at('10:05') }, worst: { ml: 610 } },
    );
  });
});
