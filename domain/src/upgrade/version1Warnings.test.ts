import { CASE_ID, closing, fhr, iso, labourWith, ofTwin } from '../../test/labours';
import { closedWarningsOfVersion1 } from './version1Warnings';

const upgrade = (rows, ...entries) =>
  closedWarningsOfVersion1(labourWith(closing('12:00'), ...entries), rows, iso('12:00'));

it("rebuilds a warning that today's rules would not raise", () => {
  const first = fhr('10:00', 118);
  const worst = fhr('10:15', 112);
  const row = {
    caseId: CASE_ID,
    ruleCode: 'fhr_abnormal',
    message: 'fhr_abnormal {"fetus":1,"bpm":112}',
    sourceId: first.record.id,
    triggeredAt: iso('10:00'),
    state: 'open',
    urgent: false,
  };

  expect(upgrade([row], first, worst)).toMatchObject([
    { first: { valueNum: 118 }, worst: { valueNum: 112, at: iso('10:15') } },
  ]);
});

it('adds no warning that the case did not have', () => {
  expect(upgrade([], fhr('10:00', 90))).toEqual([]);
});

it("keeps both twins' heart rates in the one warning that they had", () => {
  const first = fhr('10:00', 105);
  const later = [ofTwin(2, fhr('10:10', 90)), fhr('10:20', 140), ofTwin(2, fhr('10:30', 140))];
  const row = {
    caseId: CASE_ID,
    ruleCode: 'fhr_abnormal',
    message: 'fhr_abnormal {"fetus":2,"bpm":90}',
    sourceId: first.record.id,
    triggeredAt: iso('10:00'),
    state: 'resolved',
    urgent: true,
  };

  expect(upgrade([row], first, ...later)).toMatchObject([
    {
      findings: [{ valueNum: 105 }, { valueNum: 90 }],
      worst: { valueNum: 90 },
      resolvedAt: iso('10:30'),
    },
  ]);
});
