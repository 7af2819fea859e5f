import {
  addMonths,
  assembleLabour,
  groupBy,
  localMonth,
  outcomeOfCare,
  series,
  startOfLocalDay,
  storedWarningsIn,
  toIso,
  type Labour,
  type RuleCode,
  type TimeZone,
} from '@lahira/domain';
import { sql } from 'kysely';
import { anyOf } from '../db/anyOf';
import { recordsOf } from '../db/recordRows';
import type { Database } from '../db/tables';

/** Its only observations are blood losses, since the report uses no others. */
export interface ReportedLabour extends Labour {
  /** The rule of each warning that the case had, resolved ones included. */
  warningCodes: RuleCode[];
}

export interface MonthRecords {
  month: string;
  timeZone: TimeZone;
  /** Admitted, or delivered, in the month. */
  labours: ReportedLabour[];
  trend: { month: string; cases: number }[];
  userNames: Map<string, string>;
}

const TREND_MONTHS = 6;

/** Stored times are all in UTC, so they compare correctly as text. */
const TIME_OF = {
  case: sql<string>`record->>'admittedAt'`,
  birth: sql<string>`record->>'birthAt'`,
};

async function readLabours(
  db: Database,
  facilityId: string,
  caseIds: string[],
): Promise<ReportedLabour[]> {
  const rows = await recordsOf(db, facilityId)
    .select(['entity', 'caseId', 'record'])
    .where('caseId', '=', anyOf(caseIds))
    .where(sql<boolean>`(entity <> 'observation' or record->>'type' = 'blood_loss')`)
    .where(sql`record->>'deleted'`, 'is distinct from', 'true')
    .execute();

  const labours: ReportedLabour[] = [];
  for (const caseRows of groupBy(rows, ({ caseId }) => caseId).values()) {
    const labour = assembleLabour(caseRows);
    if (labour) {
      const warningCodes = storedWarningsIn(caseRows).map(({ ruleCode }) => ruleCode);
      labours.push({ ...labour, outcome: outcomeOfCare(labour), warningCodes });
    }
  }
  return labours;
}

/** The cases admitted, or the babies born, from `start` up to but not including `end`. */
function readDatedBetween(
  db: Database,
  facilityId: string,
  entity: 'case' | 'birth',
  start: string,
  end: string,
): Promise<{ caseId: string; time: string }[]> {
  const time = TIME_OF[entity];
  return recordsOf(db, facilityId)
    .select(['caseId', time.as('time')])
    .where('entity', '=', entity)
    .where(time, '>=', start)
    .where(time, '<', end)
    .where(sql`record->>'deleted'`, '=', 'false')
    .execute();
}

export async function readMonth(
  db: Database,
  facilityId: string,
  month: string,
): Promise<MonthRecords> {
  const { timeZone } = await db
    .selectFrom('facilities')
    .select('timeZone')
    .where('id', '=', facilityId)
    .executeTakeFirstOrThrow();
  const startOf = (monthOffset: number) =>
    toIso(startOfLocalDay(`${addMonths(month, monthOffset)}-01`, timeZone));
  const firstTrendOffset = 1 - TREND_MONTHS;
  const end = startOf(1);

  const cases = await readDatedBetween(db, facilityId, 'case', startOf(firstTrendOffset), end);
  const casesByMonth = groupBy(cases, ({ time }) => localMonth(Date.parse(time), timeZone));
  const admitted = casesByMonth.get(month) ?? [];
  const births = await readDatedBetween(db, facilityId, 'birth', startOf(0), end);
  const caseIds = [...admitted, ...births].map(({ caseId }) => caseId);
  const users = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('facilityId', '=', facilityId)
    .execute();
  const trendMonths = series(TREND_MONTHS, firstTrendOffset).map((monthOffset) =>
    addMonths(month, monthOffset),
  );

  return {
    month,
    timeZone,
    labours: await readLabours(db, facilityId, caseIds),
    trend: trendMonths.map((each) => ({ month: each, cases: casesByMonth.get(each)?.length ?? 0 })),
    userNames: new Map(users.map(({ id, name }) => [id, name])),
  };
}
