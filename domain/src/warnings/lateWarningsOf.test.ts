import { at, birth, changed, closing, labourWith, placenta } from '../../test/labours';
import { lateWarningsOf } from './lateWarningsOf';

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

it('has a second low score that was added late', () => {
  const scored = birth('09:50', { apgar1: 3, apgar5: 4 });

  expect(lateCodes(editedLate(scored, { apgar5: null }))).toEqual(['apgar_low']);
});

it('has the warning of a birth that came late as a whole', () => {
  expect(lateCodes(birth('09:50', { apgar5: 4, late: true }))).toEqual(['apgar_low']);
});
