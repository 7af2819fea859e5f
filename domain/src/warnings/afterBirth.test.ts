import { at, birth, labourWith, sign, warningOf } from '../../test/labours';
import { isReasonToReferMother } from './afterBirth';

function isReasonAt(clock, code) {
  const warning = warningOf('danger_sign', labourWith(sign('09:50', code), birth('10:00')));
  return isReasonToReferMother(warning, at(clock), at('10:00'));
}

describe.each(['cord_prolapse', 'obstruction', 'shoulder_dystocia'])('%s', (code) => {
  it('is a reason to refer her before the birth', () => {
    expect(isReasonAt('09:55', code)).toBe(true);
  });

  it('is no reason to refer her after the birth', () => {
    expect(isReasonAt('10:30', code)).toBe(false);
  });
});

it.each(['fit', 'foul_liquor'])('%s is still a reason to refer her after the birth', (code) => {
  expect(isReasonAt('10:30', code)).toBe(true);
});
