import { action, babyCheck, birth, changed, deleted, labourWith, sign } from '../../test/labours';
import { resuscitationOf } from './resuscitation';

const born = birth('09:00', { resuscitation: ['dried'] });
const ventilation = (clock) => action(clock, 'ventilation');
const stepsOf = (baby, ...others) => resuscitationOf(baby.record, labourWith(baby, ...others));

it.each(['09:00', '09:30'])('adds ventilation that was recorded as an action at %s', (clock) => {
  expect(stepsOf(born, ventilation(clock))).toEqual(['dried', 'ventilated']);
});

it('lists it once if it was also ticked', () => {
  const ticked = birth('09:00', { resuscitation: ['ventilated'] });

  expect(stepsOf(ticked, ventilation('09:01'))).toEqual(['ventilated']);
});

it.each([
  ['before the birth', [ventilation('08:59')]],
  ['long after the birth', [ventilation('09:31')]],
  ['that was struck out', [deleted(ventilation('09:01'))]],
  ['that may have been for the mother', [sign('09:01', 'unconscious'), ventilation('09:02')]],
  ['that may have been for a twin', [birth('09:05', { fetus: 2 }), ventilation('09:06')]],
])('leaves out an action %s', (_, entries) => {
  expect(stepsOf(born, ...entries)).toEqual(['dried']);
});

describe('a twin born 40 minutes after the first', () => {
  const second = birth('09:40', { fetus: 2 });

  it('takes the action while the first is well', () => {
    const entries = [birth('09:00'), babyCheck('09:30', 'well'), ventilation('09:45')];

    expect(stepsOf(second, ...entries)).toEqual(['ventilated']);
  });

  it.each([
    ['had stopped breathing', [birth('09:00'), babyCheck('09:44', 'not_breathing')]],
    ['is recorded as blue just after it', [birth('09:00'), babyCheck('09:48', 'blue')]],
    ['had a low Apgar score at five minutes', [birth('09:00', { apgar5: 4 })]],
  ])('does not take the action if the first %s', (_, entries) => {
    expect(stepsOf(second, ...entries, ventilation('09:45'))).toEqual([]);
  });
});

describe('an action that names its patient', () => {
  const second = birth('09:05', { fetus: 2 });
  const ventilationOf = (patient) => changed(ventilation('09:06'), { patient });

  it('counts for that twin', () => {
    expect(stepsOf(second, born, ventilationOf(2))).toEqual(['ventilated']);
  });

  it('does not count for the other twin', () => {
    expect(stepsOf(second, born, ventilationOf(1))).toEqual([]);
  });

  it("does not count for the baby if it was the mother's", () => {
    expect(stepsOf(born, ventilationOf(0))).toEqual(['dried']);
  });

  it('is no resuscitation at birth when it comes long after it', () => {
    expect(stepsOf(born, changed(ventilation('12:00'), { patient: 1 }))).toEqual(['dried']);
  });
});
