import { risksOf, type CaseFields } from '@lahira/domain';
import { joinParts } from './joinParts';
import type { Words } from './locale';

export function describeParity({
  gravida,
  para,
  abortus,
}: Pick<CaseFields, 'gravida' | 'para' | 'abortus'>): string {
  return `G${gravida}P${para}${abortus === undefined ? '' : `A${abortus}`}`;
}

export function describeBed({ bed }: CaseFields, words: Words): string | undefined {
  return bed && words.caseList.bed(bed);
}

/** Her name and her bed, so that no entry goes on the wrong woman's chart. */
export function describeWoman(patient: CaseFields, words: Words): string {
  return joinParts([describeBed(patient, words), patient.patientName]);
}

export function describePregnancy(patient: CaseFields, { units }: Words): string {
  return joinParts([
    `${patient.age} ${units.years}`,
    describeParity(patient),
    `${patient.gestationWeeks} ${units.weeks}`,
  ]);
}

export function describeRisks(patient: CaseFields, { codes }: Words): string {
  return joinParts([...risksOf(patient).map((risk) => codes[risk]), patient.riskNotes], ', ');
}
