import {
  isReferred,
  localMonth,
  OUTCOME_MODES,
  registerRowSchema,
  REPORT_COUNTS,
  timelineOf,
  type Birth,
  type RegisterRow,
  type Report,
  type ReportTag,
} from '@lahira/domain';
import type { MonthRecords, ReportedLabour } from './readMonth';
import { tallyOf } from './tallyOf';

const TAGS = [...REPORT_COUNTS, ...OUTCOME_MODES];

export function buildReport({ month, timeZone, labours, trend, names }: MonthRecords): Report {
  const isInMonth = (time: string) => localMonth(Date.parse(time), timeZone) === month;
  const admitted = labours
    .filter((labour) => isInMonth(labour.case.admittedAt))
    .map((labour) => ({ ...labour.case, tally: tallyOf(labour) }))
    .sort((a, b) => a.admittedAt.localeCompare(b.admittedAt));

  const totals = <Tag extends ReportTag>(tags: readonly Tag[]) =>
    Object.fromEntries(
      tags.map((tag) => [tag, admitted.reduce((sum, { tally }) => sum + tally[tag], 0)]),
    ) as Record<Tag, number>;

  const toRegisterRow = (labour: ReportedLabour, birth: Birth): RegisterRow =>
    registerRowSchema.parse({
      ...labour.case,
      ...birth,
      motherCondition: labour.outcome?.motherCondition,
      bloodLossMl: timelineOf(labour).bloodLossMl,
      referred: isReferred(labour),
      attendant: names.get(birth.recordedBy),
    });

  return {
    month,
    ...totals(REPORT_COUNTS),
    outcomes: totals(OUTCOME_MODES),
    trend,
    caseList: admitted.map(({ id, patientName, mrn, admittedAt, tally }) => ({
      id,
      patientName,
      mrn,
      admittedAt,
      countedIn: TAGS.filter((tag) => tally[tag] > 0),
    })),
    register: labours
      .flatMap((labour) => labour.births.map((birth) => toRegisterRow(labour, birth)))
      .filter(({ birthAt }) => isInMonth(birthAt))
      .sort((a, b) => a.birthAt.localeCompare(b.birthAt) || a.fetus - b.fetus),
  };
}
