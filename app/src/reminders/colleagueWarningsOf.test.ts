import {
  acknowledgement,
  assessed,
  at,
  babyCheck,
  babyTemp,
  birth,
  bloodLoss,
  bp,
  byDewi,
  CASE_ID,
  caseAdmitted,
  changed,
  deleted,
  fhr,
  iso,
  labourWith,
  ofTwin,
  pulse,
  sign,
} from '@lahira/domain/test/labours';
import { colleagueWarningsOf } from './colleagueWarningsOf';
import { planReminders } from './planReminders';
import { rememberRung } from './rememberRung';

const twins = [
  caseAdmitted('08:00', { fetusCount: 2 }),
  birth('09:00'),
  birth('09:10', { fetus: 2 }),
];

/** Whether Rina's phone rings at each of several syncs, given all that it then holds. */
function ringsAtSyncs(...syncs) {
  let rung = [];
  return syncs.map((entries, index) => {
    const clock = `10:0${index}`;
    const labour = labourWith(...entries);
    const { warnings } = assessed(labour, clock);
    const colleagueWarnings = colleagueWarningsOf(labour, warnings, ['rina']);
    const cases = [{ caseId: CASE_ID, due: [], deadlines: [], colleagueWarnings }];
    const plan = planReminders(cases, rung, at(clock), at(clock));
    rung = [...plan, ...rememberRung(rung, plan, cases)];
    return plan.some(({ ringsAt }) => ringsAt === at(clock));
  });
}

/** Whether each of a colleague's entries rings, when they arrive one after another. */
const ringsFor = (...entries) =>
  ringsAtSyncs(...entries.map((_, index) => [...twins, ...entries.slice(0, index + 1)]));

/** Which of Sari and Dewi these entries ring for. */
function rungBy(...entries) {
  const labour = labourWith(...entries);
  const { warnings } = assessed(labour, '10:00');
  return ['sari', 'dewi'].filter((id) => colleagueWarningsOf(labour, warnings, [id]).length > 0);
}

describe("twins' shared warning that nobody has acknowledged", () => {
  const firstIsBlue = babyCheck('09:20', 'blue');
  const secondIsBlue = ofTwin(2, babyCheck('09:30', 'blue'));

  it("rings again for the other twin's danger sign", () => {
    expect(ringsFor(firstIsBlue, secondIsBlue)).toEqual([true, true]);
  });

  it('rings only once for each twin', () => {
    expect(ringsFor(firstIsBlue, secondIsBlue, babyCheck('09:40', 'blue'))).toEqual([
      true,
      true,
      false,
    ]);
  });

  it("waits until the other twin's finding is urgent", () => {
    const secondIsCool = ofTwin(2, babyTemp('09:25', 36.2));

    expect(ringsFor(firstIsBlue, secondIsCool, secondIsBlue)).toEqual([true, false, true]);
  });
});

it('does not ring for a heart rate once every baby is born', () => {
  expect(ringsFor(fhr('08:50', 80))).toEqual([false]);
});

describe("a baby's urgent warning that nobody has acknowledged", () => {
  const notBreathing = babyCheck('09:20', 'not_breathing');
  const diedAt = iso('09:40');

  it('does not ring once the baby has died', () => {
    expect(rungBy(birth('09:00', { diedAt }), notBreathing)).toEqual([]);
  });

  it('rings when only the other twin has died', () => {
    const admission = caseAdmitted('08:00', { fetusCount: 2 });
    const babies = [birth('09:00'), birth('09:10', { fetus: 2, diedAt })];

    expect(rungBy(admission, ...babies, notBreathing)).toEqual(['dewi']);
  });

  it('rings for a referred baby, who may still be waiting for transport', () => {
    expect(rungBy(birth('09:00', { referredAt: iso('09:25') }), notBreathing)).toEqual(['dewi']);
  });
});

it("rings for the mother's urgent warning after her baby has died", () => {
  const baby = birth('09:00', { diedAt: iso('09:10') });

  expect(rungBy(baby, bloodLoss('09:20', 600))).toEqual(['dewi']);
});

it.each([
  ['sari', ['danger_sign']],
  ['dewi', []],
])("when Dewi's reading makes urgent a sign that Sari recorded, %s is rung for %j", (id, codes) => {
  const labour = labourWith(sign('09:00', 'headache'), byDewi(bp('09:30', 150, 100)));

  const ringing = colleagueWarningsOf(labour, assessed(labour, '09:31').warnings, [id]);

  expect(ringing.map(({ ruleCode }) => ruleCode)).toEqual(codes);
});

describe("when Sari's entry is deleted as a copy of Dewi's", () => {
  function ringingForSari(dewis, saris) {
    const copy = changed(saris, { deleted: true, duplicateOf: dewis.record.id });
    const labour = labourWith(birth('08:30'), dewis, copy);
    const { warnings } = assessed(labour, '09:10');
    return colleagueWarningsOf(labour, warnings, ['sari']).map(({ ruleCode }) => ruleCode);
  }

  it('does not ring her for the fit that she recorded too', () => {
    expect(ringingForSari(byDewi(sign('09:00', 'fit')), sign('09:04', 'fit'))).toEqual([]);
  });

  it('does not ring her for the blood loss that she recorded too', () => {
    expect(ringingForSari(byDewi(bloodLoss('09:00', 600)), bloodLoss('09:04', 600))).toEqual([]);
  });

  it('rings her for a larger blood loss than she recorded', () => {
    expect(ringingForSari(byDewi(bloodLoss('09:00', 600)), bloodLoss('09:04', 200))).toEqual([
      'haemorrhage',
    ]);
  });
});

describe('a warning that has rung', () => {
  const limp = birth('09:00', { apgar5: 4 });
  const bornEarlier = changed(limp, { birthAt: iso('08:55') });
  const fit = sign('09:30', 'fit');
  const copy = byDewi(sign('09:28', 'fit'));
  const deletedAsCopy = changed(fit, { deleted: true, duplicateOf: copy.record.id });
  const answer = acknowledgement('09:35', 'danger_sign', labourWith(fit));

  it('does not ring again when the time of birth is corrected', () => {
    expect(ringsAtSyncs([limp], [bornEarlier])).toEqual([true, false]);
  });

  it('does not ring again when the time of birth is corrected after it was acknowledged', () => {
    const seen = acknowledgement('09:10', 'apgar_low', labourWith(limp));

    expect(ringsAtSyncs([limp], [limp, seen], [bornEarlier, seen])).toEqual([true, false, false]);
  });

  it('does not ring again for a late copy of a fit', () => {
    expect(ringsAtSyncs([fit], [fit, copy])).toEqual([true, false]);
  });

  it("does not ring again when a copy takes the fit's place", () => {
    expect(ringsAtSyncs([fit], [deletedAsCopy, copy])).toEqual([true, false]);
  });

  it('does not ring again for a late copy of a fit that was acknowledged', () => {
    expect(ringsAtSyncs([fit], [fit, answer, copy], [deletedAsCopy, answer, copy])).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('does not ring again for a copy that is dated between the fit and its acknowledgement', () => {
    expect(ringsAtSyncs([fit], [fit, answer, byDewi(sign('09:32', 'fit'))])).toEqual([true, false]);
  });

  it('rings again for another fit after the acknowledgement', () => {
    expect(ringsAtSyncs([fit], [fit, answer, byDewi(sign('09:38', 'fit'))])).toEqual([true, true]);
  });

  it('rings again when an acknowledged score is changed', () => {
    const seen = acknowledgement('09:10', 'apgar_low', labourWith(limp));

    expect(ringsAtSyncs([limp], [changed(limp, { apgar5: 2 }), seen])).toEqual([true, true]);
  });

  it('rings again for a real fit after one that was a slip', () => {
    expect(ringsAtSyncs([fit], [deleted(fit), sign('09:50', 'fit')])).toEqual([true, true]);
  });
});

describe("a warning that holds two midwives' findings", () => {
  it("rings each for the other's urgent one", () => {
    expect(rungBy(byDewi(fhr('09:00', 70)), fhr('09:05', 90))).toEqual(['sari', 'dewi']);
  });

  it.each([
    ['heart rate', [byDewi(fhr('09:00', 70)), fhr('09:05', 105)]],
    ['sign', [byDewi(sign('09:00', 'fit')), sign('09:05', 'headache')]],
    ['pulse', [birth('08:30'), pulse('08:45', 104), byDewi(bloodLoss('09:00', 600))]],
    ['loss', [birth('08:30'), bloodLoss('08:45', 350), byDewi(pulse('09:00', 110))]],
  ])('rings Sari alone if only her own %s was not urgent', (_, entries) => {
    expect(rungBy(...entries)).toEqual(['sari']);
  });

  it('does not ring Sari for an acknowledged finding when her own opens it again', () => {
    const dewis = byDewi(fhr('09:00', 70));
    const seen = acknowledgement('09:02', 'fhr_abnormal', labourWith(dewis));

    expect(rungBy(dewis, seen, fhr('09:05', 80))).toEqual(['dewi']);
  });

  it('does not ring Sari for a fit that she went on to record too', () => {
    expect(rungBy(byDewi(sign('09:00', 'fit')), sign('09:02', 'fit'))).toEqual(['dewi']);
  });
});
