import {
  at,
  babyTemp,
  birth,
  bp,
  caseAdmitted,
  changed,
  closing,
  labourWith,
  late,
  ofTwin,
  placenta,
  sign,
} from '../../test/labours';
import { episodesByTodaysRules } from './closedWarnings';
import { lateWarningsOf } from './lateWarningsOf';
import { babyOf, splitByBaby } from './warning';

const editedLate = (entry, beforeLateEdits) => changed(entry, { late: true, beforeLateEdits });

const lateCodes = (...entries) =>
  lateWarningsOf(labourWith(...entries, closing('10:00')), at('11:00')).map(
    ({ ruleCode }) => ruleCode,
  );

it('leaves out a low Apgar score that stood when the weight came late', () => {
  const weighed = birth('09:50', { apgar5: 4, weightGrams: 3000 });

  expect(lateCodes(editedLate(weighed, { weightGrams: null }))).toEqual([]);
});

it('leaves out a severe tear that stood when the suture came late', () => {
  const sutured = changed(placenta('09:55'), { tearDegree: '3', suture: 'none' });

  expect(lateCodes(birth('09:50'), editedLate(sutured, { suture: null }))).toEqual([]);
});

it('has a low weight that was added late', () => {
  const weighed = birth('09:50', { apgar5: 4, weightGrams: 2000 });

  expect(lateCodes(editedLate(weighed, { weightGrams: null }))).toEqual(['baby_small']);
});

it('names the late blood pressure that made a headache urgent', () => {
  const lateBp = late(bp('09:30', 150, 100));
  const entries = [sign('09:00', 'headache'), lateBp, closing('10:00')];
  const closedWarnings = episodesByTodaysRules(labourWith(...entries), at('11:00'));
  const labour = labourWith(caseAdmitted('08:00', { closedWarnings }), ...entries);

  const [headache] = lateWarningsOf(labour, at('11:00'));

  expect(headache.urgentFindings[0].laterCause?.id).toBe(lateBp.record.id);
});

it('has a second low score that was added late', () => {
  const scored = birth('09:50', { apgar1: 3, apgar5: 4 });

  expect(lateCodes(editedLate(scored, { apgar5: null }))).toEqual(['apgar_low']);
});

it('has the warning of a birth that came late as a whole', () => {
  expect(lateCodes(birth('09:50', { apgar5: 4, late: true }))).toEqual(['apgar_low']);
});

describe('with twins, of whom the second was urgently cold at closing', () => {
  const twins = [
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:00'),
    birth('09:10', { fetus: 2 }),
    ofTwin(2, babyTemp('09:30', 35)),
  ];
  const lateBabies = (...entries) =>
    lateWarningsOf(labourWith(...twins, ...entries, closing('10:00')), at('11:00'))
      .flatMap(splitByBaby)
      .map(babyOf);

  it('has only the twin whose finding came late', () => {
    expect(lateBabies(late(babyTemp('10:05', 36)))).toEqual([1]);
  });

  it("leaves out the first twin's warning when the second's recovery came late", () => {
    expect(lateBabies(babyTemp('09:30', 36), late(ofTwin(2, babyTemp('10:05', 37))))).toEqual([]);
  });
});
