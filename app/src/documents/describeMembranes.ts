import { measuredOf, type Assessment, type Labour } from '@lahira/domain';
import { describeCode } from '@text/describeCode';
import type { DocumentData } from './documentData';

function lastIntactAt(labour: Labour, { readings, milestones }: Assessment): number | undefined {
  const { admittedAt, rupturedAt = Infinity } = milestones;
  const examined = measuredOf(readings, 'liquor')
    .filter(({ code }) => code === 'I')
    .map(({ at }) => at);
  const times = labour.case.membranes === 'intact' ? [admittedAt, ...examined] : examined;
  return times.filter((at) => at < rupturedAt).at(-1);
}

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
    const intactAt = lastIntactAt(labour, assessment);
    return intactAt === undefined
      ? words.arrival.rupturedAtUnknownTime
      : words.arrival.rupturedAfter(format.dateTime(intactAt));
  }
  return `${words.fields.ruptureAt} ${format.dateTime(rupturedAt)}`;
}
