import {
  acknowledgement,
  assessed,
  at,
  birth,
  caseAdmitted,
  deleted,
  dilation,
  fhr,
  iso,
  labourWith,
  liquor,
  ofTwin,
  placenta,
  warningStatus,
} from '../../test/labours';
import { secondStageSince, unbornFetuses } from './milestones';

const twins = caseAdmitted('08:00', { fetusCount: 2 });

it.each([
  ['unexamined', 'before any examination', []],
  ['latent', 'at 3.5 cm', [dilation('09:00', 3.5)]],
  ['active', 'at 4 cm', [dilation('09:00', 4)]],
  ['second', 'at 10 cm', [dilation('09:00', 10)]],
  ['active', 'when 9 cm follows 10 cm', [dilation('09:00', 10), dilation('09:30', 9)]],
  ['active', 'at 6 cm, on a phone whose clock is behind', [dilation('09:00+1', 6)]],
  ['third', 'once the baby is born', [birth('10:00')]],
  ['second', 'once a birth is taken back', [dilation('09:00', 10), deleted(birth('10:00'))]],
  ['second', 'between twins', [twins, birth('10:00')]],
  ['third', 'after both twins', [twins, birth('10:00'), birth('10:10', { fetus: 2 })]],
  ['fourth', 'after the placenta', [birth('10:00'), placenta('10:10')]],
])('is in the %s stage %s', (stage, _, entries) => {
  expect(assessed(labourWith(...entries), '10:30').stage).toBe(stage);
});

describe('an examination between twins', () => {
  const secondStageOf = (...entries) =>
    secondStageSince(assessed(labourWith(twins, birth('10:00'), ...entries)).milestones);

  it('does not start the second stage again', () => {
    expect(secondStageOf(dilation('11:30', 10))).toBe(at('10:00'));
  });

  it('does not make the 10 cm before the first birth a mistake', () => {
    expect(secondStageOf(dilation('09:00', 10), dilation('10:30', 8))).toBe(at('09:00'));
  });
});

it('dates the rupture from the first liquor other than intact', () => {
  const labour = labourWith(liquor('09:00', 'I'), liquor('11:00', 'C'), liquor('12:00', 'C'));

  expect(assessed(labour).milestones.rupturedAt).toBe(at('11:00'));
});

it('prefers the time of rupture given at admission', () => {
  const labour = labourWith(
    caseAdmitted('08:00', { ruptureAt: iso('05:00') }),
    liquor('09:00', 'C'),
  );

  expect(assessed(labour).milestones.rupturedAt).toBe(at('05:00'));
});

it('has the membranes ruptured from the birth at the latest', () => {
  expect(assessed(labourWith(birth('10:00'))).milestones.rupturedAt).toBe(at('10:00'));
});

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

it('still watches a twin with a heart rate after the count was lowered to one', () => {
  const labour = labourWith(caseAdmitted('08:00', { fetusCount: 1 }), ofTwin(2, fhr('09:00', 90)));

  expect(unbornFetuses(labour)).toEqual([1, 2]);
});
