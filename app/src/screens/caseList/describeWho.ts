import type { CaseFields } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeBed } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import { initialsOf } from './initialsOf';

/** Her initials and her bed. Women with no name yet are told apart by when they arrived. */
export function describeWho(caseRecord: CaseFields, { words, format }: Locale): string {
  const { patientName, admittedAt } = caseRecord;
  return joinParts([
    patientName ? initialsOf(patientName) : words.arrival.arrivedAt(format.clock(admittedAt)),
    describeBed(caseRecord, words),
  ]);
}
