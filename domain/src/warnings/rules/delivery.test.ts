import {
  acknowledgement,
  at,
  birth,
  edited,
  labourWith,
  placenta,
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

it('dates the end of a warning by the correction, and not by a later edit of the notes', () => {
  const notes = placenta('10:00', { placentaComplete: false });
  const seen = acknowledgement('10:05', 'placenta_incomplete', labourWith(born, notes));
  const corrected = edited('10:20', notes, { placentaComplete: true });
  const labour = labourWith(born, edited('12:00', corrected, { episiotomy: false }), seen);

  expect(warningOf('placenta_incomplete', labour).resolvedAt).toBe(at('10:20'));
});
