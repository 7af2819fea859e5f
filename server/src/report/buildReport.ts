import {
  compareText,
  figuresOf,
  groupBy,
  OUTCOME_MODES,
  REPORT_COUNTS,
  trueFirst,
  type Report,
  type ReportTag,
} from '@lahira/domain';
import type { CaseSummary } from './caseSummary';
import { groupByVillage, reasonKeyOf } from './groupKeys';
import { countedIn } from './readMonth';

function countEach<Tag extends ReportTag>(
  tags: readonly Tag[],
  cases: CaseSummary[],
): Record<Tag, number> {
  const byTag = groupBy(
    cases.flatMap(({ events }) => events),
    ({ tag }) => tag,
  );
  const counts = tags.map((tag) => [tag, byTag.get(tag)?.length ?? 0]);
  return Object.fromEntries(counts);
}

/** In alphabetical order, with the women of no recorded village last. */
function villagesOf(cases: CaseSummary[]): Report['villages'] {
  return groupByVillage(cases)
    .map(({ key, name, cases: ofVillage }) => ({
      key,
      name,
      counts: countEach(REPORT_COUNTS, ofVillage),
    }))
    .sort((a, b) => trueFirst(a.key !== '', b.key !== '') || compareText(a.key, b.key));
}

function referralReasonsOf(cases: CaseSummary[]): Report['referralReasons'] {
  return [...groupBy(countedIn('referrals', cases), reasonKeyOf)]
    .map(([key, referred]) => ({
      key,
      ...referred[0].details.referralReason,
      count: referred.length,
    }))
    .sort((a, b) => b.count - a.count || compareText(a.key, b.key));
}

export function buildReport(month: string, cases: CaseSummary[], trend: Report['trend']): Report {
  const qualities = countedIn('cases', cases).map(({ quality }) => quality);
  const tallies = qualities.flatMap((quality) => Object.values(quality).flat());
  const midwifeIds = new Set(tallies.map(({ midwifeId }) => midwifeId));
  return {
    month,
    ...countEach(REPORT_COUNTS, cases),
    outcomes: countEach(OUTCOME_MODES, cases),
    trend,
    villages: villagesOf(cases),
    referralReasons: referralReasonsOf(cases),
    quality: figuresOf(qualities),
    midwives: [...midwifeIds].map((id) => ({ id, quality: figuresOf(qualities, id) })),
  };
}
