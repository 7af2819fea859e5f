import {
  compareText,
  figureOf,
  isQualityFigure,
  type QualityFigure,
  type ReportCase,
  type ReportCases,
  type reportCasesQuerySchema,
  type ReportTag,
} from '@lahira/domain';
import type { z } from 'zod';
import type { CaseSummary } from './caseSummary';
import { groupByVillage, reasonKeyOf } from './groupKeys';
import { countedIn } from './readMonth';

const PAGE_SIZE = 50;

function toListed({ caseId, details, events }: CaseSummary, tag: ReportTag): ReportCase {
  const countedAt = events.find((event) => event.tag === tag)?.at ?? details.admittedAt;
  return { id: caseId, patientName: details.patientName, mrn: details.mrn, countedAt };
}

/** The earliest first. */
function casesOfCount(tag: ReportTag, cases: CaseSummary[]): ReportCase[] {
  return countedIn(tag, cases)
    .map((summary) => toListed(summary, tag))
    .sort((a, b) => compareText(a.countedAt, b.countedAt));
}

/** The lowest share first, and then the longest wait. */
function casesOfFigure(
  name: QualityFigure,
  cases: CaseSummary[],
  midwifeId?: string,
): ReportCase[] {
  return countedIn('cases', cases)
    .map((summary) => ({
      ...toListed(summary, 'cases'),
      figure: figureOf(name, [summary.quality], midwifeId),
    }))
    .filter(({ figure }) => figure.outOf > 0)
    .sort(
      ({ figure: a }, { figure: b }) =>
        a.done / a.outOf - b.done / b.outOf || (b.longestMinutes ?? 0) - (a.longestMinutes ?? 0),
    );
}

function casesOfVillage(key: string, cases: CaseSummary[]): CaseSummary[] {
  return groupByVillage(cases).find((village) => village.key === key)?.cases ?? [];
}

/** One page of the cases behind a number of the report. */
export function listCases(
  cases: CaseSummary[],
  { tag, village, reason, midwifeId, offset }: z.output<typeof reportCasesQuerySchema>,
): ReportCases {
  const ofVillage = village === undefined ? cases : casesOfVillage(village, cases);
  const chosen = ofVillage.filter(
    (summary) => reason === undefined || reasonKeyOf(summary) === reason,
  );
  const listed = isQualityFigure(tag)
    ? casesOfFigure(tag, chosen, midwifeId)
    : casesOfCount(tag, chosen);
  const end = offset + PAGE_SIZE;
  return { cases: listed.slice(offset, end), nextOffset: end < listed.length ? end : undefined };
}
