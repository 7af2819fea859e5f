import {
  attendedByOf,
  isReferred,
  localMonth,
  OUTCOME_MODES,
  registerRowSchema,
  REPORT_COUNTS,
  timelineOf,
  type RegisterRow,
  type Report,
  type ReportTag,
} from '@lahira/domain';
import { countsOfCase } from './countsOfCase';
import type { MonthRecords, ReportedLabour } from './readMonth';

const TAGS = [...REPORT_COUNTS, ...OUTCOME_MODES];

function sumCounts<Tag extends ReportTag>(
  tags: readonly Tag[],
  cases: { counts: Record<ReportTag, number> }[],
): Record<Tag, number> {
  const totals = tags.map((tag) => [tag, cases.reduce((sum, { counts }) => sum + counts[tag], 0)]);
  return Object.fromEntries(totals);
}

function registerRowsOf(labour: ReportedLabour, userNames: Map<string, string>): RegisterRow[] {
  return labour.births.map((birth) => {
    const attendedBy = attendedByOf(birth, labour.case);
    return registerRowSchema.parse({
      ...labour.case,
      ...birth,
      motherCondition: labour.outcome?.motherCondition,
      motherDiedAt: labour.outcome?.diedAt,
      motherDeathCause: labour.outcome?.deathCause,
      place: labour.deliveryNotes?.place,
      bloodLossMl: timelineOf(labour).bloodLossMl,
      referred: isReferred(labour),
      attendedBy,
      attendant: attendedBy === undefined ? undefined : userNames.get(attendedBy),
    });
  });
}

export function buildReport({ month, timeZone, labours, trend, userNames }: MonthRecords): Report {
  const isInMonth = (time: string) => localMonth(Date.parse(time), timeZone) === month;
  const admitted = labours
    .filter((labour) => isInMonth(labour.case.admittedAt))
    .map((labour) => ({ ...labour.case, counts: countsOfCase(labour) }))
    .sort((a, b) => a.admittedAt.localeCompare(b.admittedAt));

  return {
    month,
    ...sumCounts(REPORT_COUNTS, admitted),
    outcomes: sumCounts(OUTCOME_MODES, admitted),
    trend,
    caseList: admitted.map(({ id, patientName, mrn, admittedAt, counts }) => ({
      id,
      patientName,
      mrn,
      admittedAt,
      countedIn: TAGS.filter((tag) => counts[tag] > 0),
    })),
    register: labours
      .flatMap((labour) => registerRowsOf(labour, userNames))
      .filter(({ birthAt }) => isInMonth(birthAt))
      .sort((a, b) => a.birthAt.localeCompare(b.birthAt) || a.fetus - b.fetus),
  };
}
