import {
  assessed,
  at,
  birth,
  caseAdmitted,
  drug,
  everythingAt,
  handover,
  iso,
  labourWith,
  placenta,
  referral,
} from '@lahira/domain/test/labours';
import { roundStepsFor, stepsOf } from './steps';

function roundAt(clock, ...entries) {
  const labour = labourWith(...entries);
  return stepsOf('round', labour, assessed(labour, clock), at(clock));
}

const kindsAt = (clock, ...entries) => roundAt(clock, ...entries).map(({ kind }) => kind);

it('asks for blood pressure, urine, breathing and reflex an hour after magnesium', () => {
  expect(kindsAt('11:00', ...everythingAt('10:00'), drug('10:00', 'MgSO4'))).toEqual([
    'fhr',
    'contraction',
    'pulse',
    'bp',
    'urine',
    'breathing',
    'reflex',
  ]);
});

it("ends a round after the birth with each twin's check", () => {
  const twins = [
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:40'),
    birth('09:50', { fetus: 2 }),
  ];

  expect(roundAt('10:05', ...twins).slice(-2)).toEqual([
    { kind: 'baby_check', fetus: 1 },
    { kind: 'baby_check', fetus: 2 },
  ]);
});

it('asks nothing about a stillborn baby', () => {
  expect(kindsAt('10:05', birth('09:50', { liveBirth: false }))).not.toContain('baby_check');
});

it('asks the lighter check once she is postnatal', () => {
  expect(kindsAt('12:50', birth('09:50'), placenta('10:00'))).toEqual([
    'bp',
    'pulse',
    'uterus',
    'blood_loss',
    'temp',
    'baby_check',
  ]);
});

it('asks the last check of the two hours in the order of the others', () => {
  expect(kindsAt('12:00', birth('09:50'), placenta('10:00'))).toEqual([
    'bp',
    'pulse',
    'uterus',
    'bladder',
    'blood_loss',
    'temp',
    'baby_check',
  ]);
});

describe('after Dewi has left with the mother', () => {
  function kindsFor(userId, babyGoesAlong) {
    const labour = labourWith(
      birth('08:30'),
      placenta('08:40'),
      referral('09:00', { leftAt: iso('09:15'), babyGoesAlong }),
      handover('09:10', 'dewi', 'escort_started'),
    );
    const steps = roundStepsFor(userId, labour, assessed(labour, '09:20'), at('09:20'));
    return steps.map(({ kind }) => kind);
  }

  it('asks the ward only about the baby who stayed', () => {
    expect(kindsFor('sari', false)).toEqual(['baby_check']);
  });

  it('asks Dewi nothing about the baby who stayed', () => {
    expect(kindsFor('dewi', false)).toEqual([
      'bp',
      'pulse',
      'uterus',
      'bladder',
      'blood_loss',
      'temp',
    ]);
  });

  it.each([true, undefined])('asks Dewi about the baby if going along is %s', (goesAlong) => {
    expect(kindsFor('dewi', goesAlong)).toContain('baby_check');
  });
});
