import { describeCode } from '@text/describeCode';
import type { DocumentData } from './documentData';

export function describeMembranes({
  labour,
  assessment,
  locale: { words, format },
}: DocumentData): string {
  const { rupturedAt, firstBirthAt } = assessment.milestones;
  const { membranes, ruptureAt } = labour.case;
  if (rupturedAt === undefined) {
    return membranes === undefined
      ? words.codes.unknown
      : describeCode(words.codes, membranes, words);
  }
  // A birth, or fluid where nobody saw them intact, shows only that they had ruptured by then.
  if (ruptureAt === undefined && (membranes !== 'intact' || rupturedAt === firstBirthAt)) {
    return words.arrival.rupturedAtUnknownTime;
  }
  return `${words.fields.ruptureAt} ${format.dateTime(rupturedAt)}`;
}
