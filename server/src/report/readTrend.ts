import { addMonths, series, type Report, type ReportCount } from '@lahira/domain';
import { sql } from 'kysely';
import type { Database } from '../db/tables';
import { summariesIn, toFacilityMonth, type FacilityMonth } from './readMonth';

const TREND_MONTHS = 6;

/** Added up in PostgreSQL, so that six months of cases are never in memory. */
async function readTotals(db: Database, period: FacilityMonth): Promise<Report['trend'][number]> {
  const { month, start, end } = period;
  const count = (tag: ReportCount) => sql`count(*) filter (where tag = ${tag})`;
  const { rows } = await sql<Record<'cases' | 'births' | 'referrals' | 'done' | 'outOf', number>>`
    with counted as (
      select tag, quality->'checksOnTime' as checks
      from ${summariesIn(db, period).select(['events', 'quality'])} summaries,
        jsonb_to_recordset(events) as event(tag text, at text collate "C")
      where tag in ('cases', 'births', 'referrals') and at >= ${start} and at < ${end}
    )
    select * from
      (select ${count('cases')} as cases, ${count('births')} as births, ${count('referrals')} as referrals
       from counted) counts,
      (select coalesce(sum(done), 0) as done, coalesce(sum("outOf"), 0) as "outOf"
       from counted, jsonb_to_recordset(checks) as tally(done int, "outOf" int)
       where tag = 'cases') checks
  `.execute(db);
  const { cases = 0, births = 0, referrals = 0, done = 0, outOf = 0 } = rows[0] ?? {};
  return { month, cases, births, referrals, checksOnTime: { done, outOf } };
}

export async function readTrend(
  db: Database,
  { facilityId, timeZone, month }: FacilityMonth,
): Promise<Report['trend']> {
  const trend: Report['trend'] = [];
  // One at a time, since a facility may hold only two of the pool's connections for reading.
  for (const offset of series(TREND_MONTHS, 1 - TREND_MONTHS)) {
    trend.push(
      await readTotals(db, toFacilityMonth(facilityId, timeZone, addMonths(month, offset))),
    );
  }
  return trend;
}
