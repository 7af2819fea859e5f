import {
  acknowledgement,
  assessed,
  at,
  birth,
  bloodLoss,
  edited,
  labourWith,
  placenta,
  pulse,
  sign,
  warningOf,
  warningStatus,
} from '../../../test/labours';

const born = birth('09:50');

it.each([
  ['placenta_incomplete', { placentaComplete: false }, 'urgent'],
  ['placenta_incomplete', { placentaComplete: true }, 'none'],
  ['placenta_incomplete', {}, 'none'],
  ['tear_severe', { tearDegree: '2' }, 'none'],
  ['tear_severe', { tearDegree: '3' }, 'urgent'],
  ['tear_severe', { tearDegree: '4' }, 'urgent'],
])('%s with %j is %s', (code, answers, status) => {
  expect(warningStatus(code, labourWith(born, placenta('10:00', answers)))).toBe(status);
});

it('keeps an acknowledged warning as resolved when the answer changes', () => {
  const before = labourWith(born, placenta('10:00', { placentaComplete: false }));
  const seen = acknowledgement('10:05', 'placenta_incomplete', before);
  const after = labourWith(born, placenta('10:00', { placentaComplete: true }), seen);

  expect(warningStatus('placenta_incomplete', after)).toBe('resolved');
});

it('dates that by the correction, and not by a later edit of the notes', () => {
  const notes = placenta('10:00', { placentaComplete: false });
  const seen = acknowledgement('10:05', 'placenta_incomplete', labourWith(born, notes));
  const corrected = edited('10:20', notes, { placentaComplete: true });
  const labour = labourWith(born, edited('12:00', corrected, { episiotomy: false }), seen);

  expect(warningOf('placenta_incomplete', labour).resolvedAt).toBe(at('10:20'));
});

describe('an open haemorrhage', () => {
  const bleeding = [born, placenta('10:00'), bloodLoss('10:05', 600)];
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
