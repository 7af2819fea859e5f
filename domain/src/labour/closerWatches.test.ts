import {
  assessed,
  babyCheck,
  babyTemp,
  birth,
  bloodLoss,
  bp,
  caseAdmitted,
  drug,
  fhr,
  iso,
  labourWith,
  ofTwin,
  placenta,
  pulse,
  reflex,
  sign,
  urine,
  uterus,
} from '../../test/labours';
import { localClock } from '../timeZones';

/** When the type is next due, as a clock time. */
function dueAt(now, type, ...entries) {
  const next = assessed(labourWith(...entries), now).due.find((due) => due.type === type);
  return next ? localClock(next.at, 'Asia/Jakarta') : 'never';
}

describe('blood pressure', () => {
  it.each([
    [139, 89, '14:00'],
    [140, 89, '11:00'],
    [159, 109, '11:00'],
    [160, 100, '10:15'],
    [150, 110, '10:15'],
    [90, 60, '14:00'],
    [89, 60, '10:15'],
  ])('%s/%s at 10:00 is next due at %s', (systolic, diastolic, next) => {
    expect(dueAt('10:00', 'bp', bp('10:00', systolic, diastolic), urine('10:00', '3'))).toBe(next);
  });

  it('goes by the latest reading, not the worst', () => {
    expect(dueAt('10:15', 'bp', bp('10:00', 170, 115), bp('10:15', 150, 95))).toBe('11:15');
  });

  it.each([
    [120, '13:00'],
    [121, '10:15'],
  ])('after a pulse of %s is due at %s', (bpm, next) => {
    expect(dueAt('10:00', 'bp', bp('09:00', 120, 80), pulse('10:00', bpm))).toBe(next);
  });
});

it("makes no twin's heart rate due before the other's was found abnormal", () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });

  expect(dueAt('10:00', 'fhr', twins, fhr('09:35', 140), ofTwin(2, fhr('10:00', 168)))).toBe(
    '10:05',
  );
});

describe('after a danger sign', () => {
  const before = [bp('09:55', 120, 80), pulse('09:55', 80), fhr('09:55', 140)];

  it.each(['bp', 'pulse', 'fhr'])('wants %s in 15 minutes', (type) => {
    expect(dueAt('10:00', type, ...before, sign('10:00', 'fit'))).toBe('10:15');
  });

  it('changes nothing if it is not urgent', () => {
    expect(dueAt('10:00', 'bp', ...before, sign('10:00', 'headache'))).toBe('13:55');
  });

  it.each([
    ['10:45', '11:00'],
    ['11:00', '15:00'],
  ])('follows a blood pressure at %s with one at %s', (taken, next) => {
    expect(dueAt(taken, 'bp', sign('10:00', 'fit'), bp(taken, 120, 80))).toBe(next);
  });

  it('does not put off what was already due', () => {
    expect(dueAt('10:00', 'fhr', fhr('09:20', 140), sign('10:00', 'fit'))).toBe('09:50');
  });
});

it('keeps to 15 minutes after an abnormal heart rate has resolved', () => {
  expect(dueAt('10:15', 'fhr', fhr('10:00', 170), fhr('10:15', 140))).toBe('10:30');
});

describe('on magnesium', () => {
  const dose = drug('10:00', 'mgso4');

  it.each(['breathing', 'reflex', 'bp', 'urine'])('wants %s in an hour', (type) => {
    expect(dueAt('10:00', type, dose, bp('10:00', 120, 80))).toBe('11:00');
  });

  it('does not take a dipstick for a volume', () => {
    expect(dueAt('11:00', 'urine', dose, urine('11:00', '1'))).toBe('11:00');
  });

  it.each([
    ['09:00+1', '10:00'],
    ['10:00+1', 'never'],
  ])('follows a reflex at %s with one at %s', (taken, next) => {
    expect(dueAt(taken, 'reflex', dose, reflex(taken, 'present'))).toBe(next);
  });
});

describe('bleeding three hours after the placenta', () => {
  const delivered = [caseAdmitted('02:00'), birth('06:50'), placenta('07:00')];
  const bleeding = [
    ...delivered,
    bloodLoss('10:00', 600),
    uterus('10:00', 'soft'),
    bp('10:00', 80, 50),
  ];

  it.each(['bp', 'pulse', 'uterus', 'blood_loss'])('makes %s due in 15 minutes', (type) => {
    expect(dueAt('10:00', type, ...bleeding)).toBe('10:15');
  });

  it('leaves a pulse that was long overdue as late as it was', () => {
    const entries = [...delivered, pulse('09:50', 80), bloodLoss('11:30', 600)];

    expect(dueAt('11:30', 'pulse', ...entries)).toBe('10:50');
  });

  it.each([
    ['10:45', '11:00'],
    ['11:00', '11:30'],
    ['13:30', '14:00'],
    ['14:00', '14:50'],
  ])('follows a check at %s with one at %s', (taken, next) => {
    expect(dueAt(taken, 'uterus', ...bleeding, uterus(taken, 'firm'))).toBe(next);
  });

  it.each([
    [10, '12:30'],
    [100, '12:15'],
  ])('follows a further %s mL at 12:00 with a check at %s', (ml, next) => {
    expect(dueAt('12:00', 'blood_loss', ...bleeding, bloodLoss('12:00', ml))).toBe(next);
  });
});

describe("the baby's check", () => {
  it.each([
    [{}, '10:05'],
    [{ liveBirth: false }, 'never'],
    [{ referredAt: iso('09:55') }, 'never'],
    [{ diedAt: iso('09:55') }, 'never'],
  ])('after a birth at 09:50 with %j is due at %s', (details, next) => {
    expect(dueAt('10:00', 'baby_check', birth('09:50', details))).toBe(next);
  });

  it.each([
    ['15:45', '16:00'],
    ['16:00', '17:50'],
  ])('with a cold baby at 14:00 follows one at %s at %s', (taken, next) => {
    const cold = [birth('09:50'), placenta('10:00'), babyTemp('14:00', 36)];

    expect(dueAt(taken, 'baby_check', ...cold, babyCheck(taken, 'well'))).toBe(next);
  });

  it.each([
    [6, '11:20'],
    [7, '11:35'],
  ])('with an Apgar of %s follows one at 11:05 at %s', (apgar5, next) => {
    expect(
      dueAt(
        '11:05',
        'baby_check',
        birth('09:50', { apgar5 }),
        placenta('10:00'),
        babyCheck('11:05', 'well'),
      ),
    ).toBe(next);
  });
});
