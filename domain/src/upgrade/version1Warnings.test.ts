import { CASE_ID, closing, fhr, iso, labourWith } from '../../test/labours';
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
