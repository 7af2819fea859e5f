import { risksOf, type CaseFields } from '@lahira/domain';
import { joinParts } from '@utils/joinParts';
import type { Words } from '@i18n/locale';
import { describeCode } from './describeCode';

export function describeParity({
  gravida,
  para,
  abortus,
}: Pick<CaseFields, 'gravida' | 'para' | 'abortus'>): string {
  return `G${gravida}P${para}${abortus === undefined ? '' : `A${abortus}`}`;
}

export function describeBed({ bed }: CaseFields, words: Words): string | undefined {
  return bed ? words.caseList.bed(bed) : undefined;
}

/** Her name and her bed, so that no entry goes on the wrong woman's chart. */
export function describeCase(caseRecord: CaseFields, words: Words): string {
  return joinParts([describeBed(caseRecord, words), caseRecord.patientName]);
}

export function describePregnancy(caseRecord: CaseFields, { units }: Words): string {
  return joinParts([
    `${caseRecord.age} ${units.years}`,
    describeParity(caseRecord),
    `${caseRecord.gestationWeeks} ${units.weeks}`,
  ]);
}

export function describeRisks(caseRecord: CaseFields, words: Words): string {
  return joinParts(
    [
      ...risksOf(caseRecord).map((risk) => describeCode(words.codes, risk, words)),
      caseRecord.riskNotes,
    ],
    ', ',
  );
}
