import { figure } from '../../test/figure';
import {
  acknowledgement,
  at,
  birth,
  bloodLoss,
  bp,
  byDewi,
  caseAdmitted,
  changed,
  dilation,
  edited,
  enteredAt,
  fhr,
  iso,
  labourWith,
  placenta,
  pulse,
  referral,
  sign,
} from '../../test/labours';
import { episodesByTodaysRules } from '../warnings/closedWarnings';

const acknowledged = (clock, ruleCode, entries) => [
  ...entries,
  acknowledgement(clock, ruleCode, labourWith(...entries)),
];

describe('the wait for an acknowledgement', () => {
  const waitUntil = (clock, ruleCode, entries) =>
    figure('acknowledgement', acknowledged(clock, ruleCode, entries)).medianMinutes;

  const worsening = acknowledged('09:34', 'fhr_abnormal', [
    ...acknowledged('09:01', 'fhr_abnormal', [fhr('09:00', 105)]),
    fhr('09:30', 90),
  ]);

  it('runs from when the warning turned urgent', () => {
    expect(figure('acknowledgement', worsening)).toMatchObject({ outOf: 1, medianMinutes: 4 });
  });

  it("is the same from a closed case's stored warnings", () => {
    const closedWarnings = episodesByTodaysRules(labourWith(...worsening), at('16:00'));

    expect(
      figure('acknowledgement', [caseAdmitted('08:00', { closedWarnings }), ...worsening]),
    ).toMatchObject({ outOf: 1, medianMinutes: 4 });
  });

  it('runs from the saving of an entry that was copied later', () => {
    const copied = enteredAt('15:00', fhr('09:00', 90));

    expect(waitUntil('15:01', 'fhr_abnormal', [copied])).toBe(1);
  });

  it('runs from the correction that made a reading urgent', () => {
    const corrected = changed(fhr('09:00', 90), { updatedAt: iso('09:20') });

    expect(waitUntil('09:21', 'fhr_abnormal', [corrected])).toBe(1);
  });

  it("is not shortened by a later answer on the baby's card", () => {
    const baby = birth('09:00', { apgar1: 4, vitaminKAt: iso('09:20'), updatedAt: iso('09:20') });

    expect(waitUntil('09:21', 'apgar_low', [baby])).toBe(21);
  });

  it.each([
    ['apgar_low', birth('09:00'), { apgar5: 4 }],
    ['baby_small', birth('09:00'), { weightGrams: 1400 }],
    ['placenta_incomplete', placenta('09:10'), { placentaComplete: false }],
    ['tear_severe', placenta('09:10', { tearDegree: '2' }), { tearDegree: '3' }],
    ['admission_risk', caseAdmitted('08:00'), { riskFactors: ['bleeding'] }],
    [
      'rupture_prolonged',
      caseAdmitted('08:00'),
      { membranes: 'ruptured', ruptureAt: iso('06:00+-1') },
    ],
  ])('runs from the later answer that opened %s', (ruleCode, form, answer) => {
    expect(waitUntil('09:42', ruleCode, [edited('09:40', form, answer)])).toBe(2);
  });

  it('runs from a gestation that was filled in after the birth', () => {
    const early = edited('09:40', caseAdmitted('08:00'), { gestationWeeks: 30 });

    expect(waitUntil('09:42', 'baby_small', [early, birth('09:00')])).toBe(2);
  });

  it('still runs from an answer that she has changed since', () => {
    const incomplete = edited('09:40', placenta('09:10'), { placentaComplete: false });
    const [, given] = acknowledged('09:42', 'placenta_incomplete', [incomplete]);
    const removed = edited('10:00', incomplete, { placentaComplete: true });

    expect(figure('acknowledgement', [removed, given]).medianMinutes).toBe(2);
  });

  it.each([
    ['danger_sign', bp('09:00', 150, 95), [sign('09:10', 'headache')]],
    [
      'haemorrhage',
      pulse('09:20', 115),
      [birth('09:00'), placenta('09:05'), bloodLoss('09:10', 350)],
    ],
    ['placenta_retained', birth('09:00'), []],
    ['second_stage_prolonged', dilation('08:00', 10), []],
  ])('runs from the back-timed entry that made %s urgent', (ruleCode, backTimed, others) => {
    expect(waitUntil('12:02', ruleCode, [enteredAt('12:00', backTimed), ...others])).toBe(2);
  });

  it('is not shortened by a back-timed entry that the warning did not need', () => {
    const entries = [fhr('09:00', 90), enteredAt('09:20', pulse('08:50', 80))];

    expect(waitUntil('09:21', 'fhr_abnormal', entries)).toBe(21);
  });

  it('is not ended by an earlier one for a slip that only looked urgent', () => {
    const [slip, given] = acknowledged('09:01', 'fhr_abnormal', [fhr('09:00', 90)]);
    const entries = [changed(slip, { valueNum: 105 }), given, fhr('09:30', 90)];

    expect(figure('acknowledgement', entries)).toMatchObject({ done: 0, outOf: 1 });
  });

  it('runs from the urgent limit of a wait', () => {
    const pushing = [caseAdmitted('08:00', { para: 1 }), dilation('08:00', 10)];

    expect(waitUntil('10:07', 'second_stage_prolonged', pushing)).toBe(7);
  });

  it('runs from the first urgent danger sign', () => {
    const signs = [sign('09:00', 'headache'), sign('10:00', 'fit')];

    expect(waitUntil('10:02', 'danger_sign', signs)).toBe(2);
  });

  it('has no minutes for a warning that nobody acknowledged', () => {
    expect(figure('acknowledgement', [fhr('09:00', 90)])).toEqual({ done: 0, outOf: 1 });
  });

  it('belongs to the midwife who acknowledged', () => {
    const [reading, given] = acknowledged('09:03', 'fhr_abnormal', [fhr('09:00', 90)]);

    expect(figure('acknowledgement', [reading, byDewi(given)], 'dewi').done).toBe(1);
  });
});

describe('the waits for a referral', () => {
  const pastActionLine = [dilation('08:00', 4), dilation('14:00', 5)];
  const referred = referral('14:20', { leftAt: iso('14:50') });

  it.each([
    ['referralDecision', 20],
    ['referralDeparture', 50],
  ])('%s runs from the action line', (name, minutes) => {
    expect(figure(name, [...pastActionLine, referred]).medianMinutes).toBe(minutes);
  });

  it('run from the time of a reading that was copied later, since she knew it then', () => {
    const copied = enteredAt('14:19', fhr('13:50', 90));

    expect(figure('referralDecision', [copied, referred]).medianMinutes).toBe(30);
  });

  describe('after a tear, which has no time of its own', () => {
    const tornAt = (clock) => [
      birth('13:30'),
      edited(clock, placenta('13:40'), { tearDegree: '4' }),
      referred,
    ];

    it.each([
      ['referralDecision', 5],
      ['referralDeparture', 35],
    ])('%s runs from her answer', (name, minutes) => {
      expect(figure(name, tornAt('14:15')).medianMinutes).toBe(minutes);
    });

    it('are left out if she answered only after the decision', () => {
      expect(figure('referralDecision', tornAt('15:30')).outOf).toBe(0);
    });
  });

  it('do not run from a warning that had long resolved', () => {
    const entries = [fhr('09:00', 90), fhr('09:05', 140), ...pastActionLine, referred];

    expect(figure('referralDecision', entries).medianMinutes).toBe(20);
  });

  it('do not run from the heart rate if she is referred after the birth', () => {
    const entries = [fhr('13:00', 90), birth('14:00'), bp('14:10', 80, 50), referred];

    expect(figure('referralDecision', entries).medianMinutes).toBe(10);
  });

  it('do not run from a cord prolapse if she is referred for a fit after the birth', () => {
    const entries = [
      sign('10:50', 'cord_prolapse'),
      birth('11:00'),
      placenta('11:08'),
      sign('14:10', 'fit'),
      referred,
    ];

    expect(figure('referralDecision', entries).medianMinutes).toBe(10);
  });

  it('show a woman who passed the action line and was not referred', () => {
    expect(figure('referralDecision', pastActionLine)).toEqual({ done: 0, outOf: 1 });
  });

  it('leave out a referral that no urgent warning came before', () => {
    expect(figure('referralDecision', [referred]).outOf).toBe(0);
  });

  it("leave out a baby's warning", () => {
    expect(figure('referralDecision', [birth('15:50', { apgar5: 4 })]).outOf).toBe(0);
  });
});

it.each([
  ['acknowledgement', 2],
  ['referralDecision', 10],
])('counts the wait for %s from her arrival if the warning began at home', (name, minutes) => {
  const retained = [caseAdmitted('08:00'), birth('07:00')];
  const entries = [...acknowledged('08:02', 'placenta_retained', retained), referral('08:10')];

  expect(figure(name, entries).medianMinutes).toBe(minutes);
});
