import {
  acknowledgement,
  assessed,
  at,
  birth,
  caseAdmitted,
  drug,
  fhr,
  injection,
  labourWith,
  liquor,
  ofTwin,
  placenta,
  warningStatus,
} from '../../test/labours';
import { injectionsOf } from './injections';
import { unbornFetuses } from './milestones';

describe('a placenta that is described but has no time', () => {
  const born = birth('10:00');
  const described = placenta('10:50', { placentaAt: undefined, placentaComplete: false });

  it('starts the fourth stage', () => {
    expect(assessed(labourWith(born, described), '11:00').stage).toBe('fourth');
  });

  it('is not retained', () => {
    expect(warningStatus('placenta_retained', labourWith(born, described))).toBe('none');
  });

  it('resolves a warning that she had acknowledged', () => {
    const seen = acknowledgement('10:40', 'placenta_retained', labourWith(born));

    expect(warningStatus('placenta_retained', labourWith(born, seen, described))).toBe('resolved');
  });
});

it('has the membranes ruptured from the birth at the latest', () => {
  expect(assessed(labourWith(birth('10:00'))).milestones.rupturedAt).toBe(at('10:00'));
});

it('does not let "intact" resolve meconium', () => {
  expect(
    warningStatus('liquor_abnormal', labourWith(liquor('09:00', 'M'), liquor('10:00', 'I'))),
  ).toBe('open');
});

it('still watches a twin with a heart rate after the count was lowered to one', () => {
  const labour = labourWith(caseAdmitted('08:00', { fetusCount: 1 }), ofTwin(2, fhr('09:00', 90)));

  expect(unbornFetuses(labour)).toEqual([1, 2]);
});

it.each([
  ['oksitosin', '10:01', 1],
  ['OXYTOCIN', '10:01', 1],
  ['Inj. Oksitosin 10IU', '10:01', 1],
  ['Metilergometrin', '10:01', 0],
  ['oksitosin', '08:30', 0],
])('counts the drug %s at %s, with a birth at 10:00, as %i injection', (name, clock, count) => {
  expect(injectionsOf(labourWith(birth('10:00'), drug(clock, name)))).toHaveLength(count);
});

it.each([
  ['09:45', 1],
  ['09:44', 0],
])('counts Given at %s, with a birth at 10:00, as %i injection', (clock, count) => {
  expect(injectionsOf(labourWith(injection(clock), birth('10:00')))).toHaveLength(count);
});
