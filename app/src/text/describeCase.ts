import { risksOf, type CaseFields, type Outcome } from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { describeCode } from './describeCode';

export function describeParity({
  gravida,
  para,
  abortus,
}: Pick<CaseFields, 'gravida' | 'para' | 'abortus'>): string {
  return joinParts(
    [
      gravida !== undefined && `G${gravida}`,
      para !== undefined && `P${para}`,
      abortus !== undefined && `A${abortus}`,
    ],
    '',
  );
}

export function nameOfPatient(
  { patientName }: Pick<CaseFields, 'patientName'>,
  words: Words,
): string {
  return patientName ?? words.arrival.unnamed;
}

export function describeBed({ bed }: CaseFields, words: Words): string | undefined {
  // She may type the word herself, as in `bed 3`.
  return bed ? words.caseList.bed(bed.replace(/^bed(\s+|(?=\d))/i, '')) : undefined;
}

/** Keeps an entry off the wrong woman's chart. Her name is first, since a line is cut at its end. */
export function describeCase(caseRecord: CaseFields, words: Words): string {
  return joinParts([nameOfPatient(caseRecord, words), describeBed(caseRecord, words)]);
}

export function describePregnancy(caseRecord: CaseFields, { units }: Words): string {
  return joinParts([
    caseRecord.age !== undefined && `${caseRecord.age} ${units.years}`,
    describeParity(caseRecord),
    caseRecord.gestationWeeks !== undefined && `${caseRecord.gestationWeeks} ${units.weeks}`,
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

export function describeAddress({
  address,
  village,
  district,
  regency,
}: Pick<CaseFields, 'address' | 'village' | 'district' | 'regency'>): string {
  return joinParts([address, village, district, regency], ', ');
}

export function describeDiagnosis(
  diagnosed?: Pick<Outcome, 'icdCode' | 'icdTitle' | 'diagnosisText'>,
): string {
  return joinParts([diagnosed?.icdCode, diagnosed?.icdTitle, diagnosed?.diagnosisText], ' ');
}
