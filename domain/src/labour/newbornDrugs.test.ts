import { birth, caseAdmitted, changed, drug, iso, labourWith } from '../../test/labours';
import { injectionsOf } from './injections';
import { careTimeOf } from './newbornDrugs';
import { timelineOf } from './timeline';

const first = birth('09:00');
const second = birth('09:05', { fetus: 2 });
const given = (name, patient, dose?) => changed(drug('09:30', name, dose), { patient });

describe("the second twin's vitamin K", () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });
  const labour = labourWith(twins, first, second, given('Vit K', 2));

  it('counts as her care', () => {
    expect(careTimeOf('vitaminKAt', second.record, labour)).toBe(iso('09:30'));
  });

  it("does not count as the first twin's", () => {
    expect(careTimeOf('vitaminKAt', first.record, labour)).toBeUndefined();
  });
});

it("does not count the mother's vitamin K as the baby's care", () => {
  const labour = labourWith(first, given('Vit K', 0));

  expect(careTimeOf('vitaminKAt', first.record, labour)).toBeUndefined();
});

describe("a baby's drug", () => {
  it('does not put the mother on magnesium', () => {
    expect(timelineOf(labourWith(first, given('MgSO4', 1))).magnesiumCourses).toEqual([]);
  });

  it("is not the mother's drip", () => {
    expect(timelineOf(labourWith(first, given('Oxytocin', 1, 'drip'))).dripChanges).toEqual([]);
  });

  it("is not the mother's injection", () => {
    expect(injectionsOf(labourWith(first, given('Oxytocin', 1)))).toEqual([]);
  });
});
