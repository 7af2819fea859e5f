import { addMonths, startOfLocalDay, toIso, type ReportTag, type TimeZone } from '@lahira/domain';
import type { Database } from '../db/tables';
import type { CaseSummary } from './caseSummary';

/** One month of one facility, from `start` up to but not including `end`. */
export interface FacilityMonth {
  facilityId: string;
  timeZone: TimeZone;
  month: string;
  start: string;
  end: string;
}

export function toFacilityMonth(
  facilityId: string,
  timeZone: TimeZone,
  month: string,
): FacilityMonth {
  const startOf = (first: string) => toIso(startOfLocalDay(`${first}-01`, timeZone));
  return { facilityId, timeZone, month, start: startOf(month), end: startOf(addMonths(month, 1)) };
}

export async function findMonth(
  db: Database,
  facilityId: string,
  month: string,
): Promise<FacilityMonth> {
  const { timeZone } = await db
    .selectFrom('facilities')
    .select('timeZone')
    .where('id', '=', facilityId)
    .executeTakeFirstOrThrow();
  return toFacilityMonth(facilityId, timeZone, month);
}

/** The summaries that may have an event in the month. */
export function summariesIn(db: Database, { facilityId, start, end }: FacilityMonth) {
  return db
    .selectFrom('caseSummaries')
    .where('facilityId', '=', facilityId)
    .where('lastAt', '>=', new Date(start))
    .where('firstAt', '<', new Date(end));
}

/** In the order of their ids, each with only the events of this month. */
export async function readMonth(
  db: Database,
  month: FacilityMonth,
  page?: { after?: string; size: number },
): Promise<CaseSummary[]> {
  let query = summariesIn(db, month)
    .select(['caseId', 'details', 'events', 'quality'])
    .orderBy('caseId')
    .limit(page?.size ?? null);
  if (page?.after !== undefined) {
    query = query.where('caseId', '>', page.after);
  }
  // Stored times are all in UTC, so they compare correctly as text.
  return (await query.execute()).map((summary) => ({
    ...summary,
    events: summary.events.filter(({ at }) => at >= month.start && at < month.end),
  }));
}

export function countedIn(tag: ReportTag, cases: CaseSummary[]): CaseSummary[] {
  return cases.filter(({ events }) => events.some((event) => event.tag === tag));
}
