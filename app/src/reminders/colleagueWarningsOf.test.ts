import {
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
  fhr,
  labourWith,
  ofTwin,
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

/** Whether each of a colleague's entries rings, when they arrive one after another. */
function ringsFor(...entries) {
  let rung = [];
  return entries.map((_, index) => {
    const clock = `10:0${index}`;
    const labour = labourWith(...twins, ...entries.slice(0, index + 1));
    const colleagueWarnings = colleagueWarningsOf(labour, assessed(labour, clock).warnings, ['me']);
    const cases = [{ caseId: CASE_ID, due: [], deadlines: [], colleagueWarnings }];
    const plan = planReminders(cases, rung, at(clock), at(clock));
    rung = [...plan, ...rememberRung(rung, plan, cases)];
    return plan.some(({ ringsAt }) => ringsAt === at(clock));
  });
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
