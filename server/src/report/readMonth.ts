import {
  addMonths,
  assembleLabour,
  groupBy,
  localMonth,
  series,
  startOfLocalDay,
  toIso,
  type Labour,
  type RuleCode,
  type TimeZone,
} from '@lahira/domain';
import { sql } from 'kysely';
import { ownedWithId } from '../db/ownedWithId';
import type { Database } from '../db/tables';

/** A labour with no observations but its blood losses, and the rules that ever warned in it. */
export interface ReportedLabour extends Labour {
  warnedOf: RuleCode[];
}

export interface MonthRecords {
  month: string;
  timeZone: TimeZone;
  /** Admitted, or delivered, in the month. */
  labours: ReportedLabour[];
  trend: { month: string; cases: number }[];
  names: Map<string, string>;
}

const TREND_MONTHS = 6;

async function readLabours(
  db: Database,
  facilityId: string,
  caseIds: string[],
): Promise<ReportedLabour[]> {
  const rows = await db
    .selectFrom('records')
    .select(['entity', 'caseId', 'record'])
    .where(ownedWithId(facilityId, 'caseId', caseIds))
    .where(sql<boolean>`(entity <> 'observation' or record->>'type' = 'blood_loss')`)
    .where(sql`record->>'deleted'`, 'is distinct from', 'true')
    .execute();

  return [...groupBy(rows, ({ caseId }) => caseId).values()].flatMap((ofCase) => {
    const labour = assembleLabour(ofCase);
    const warnedOf = ofCase.flatMap(({ record }) =>
      'triggeredAt' in record ? record.ruleCode : [],
    );
    return labour ? { ...labour, warnedOf } : [];
  });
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
  const startOf = (monthsOn: number) =>
    toIso(startOfLocalDay(`${addMonths(month, monthsOn)}-01`, timeZone));
  const datedSince = (entity: 'case' | 'birth', field: string, start: string) => {
    const time = sql<string>`record->>${sql.lit(field)}`;
    return db
      .selectFrom('records')
      .select(['caseId', time.as('time')])
      .where('facilityId', '=', facilityId)
      .where('entity', '=', entity)
      .where(time, '>=', start)
      .where(time, '<', startOf(1))
      .where(sql`record->>'deleted'`, '=', 'false')
      .execute();
  };

  const admissions = groupBy(
    await datedSince('case', 'admittedAt', startOf(1 - TREND_MONTHS)),
    ({ time }) => localMonth(Date.parse(time), timeZone),
  );
  const births = await datedSince('birth', 'birthAt', startOf(0));
  const caseIds = [...(admissions.get(month) ?? []), ...births].map(({ caseId }) => caseId);
  const users = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('facilityId', '=', facilityId)
    .execute();
  const trendMonths = series(TREND_MONTHS, 1 - TREND_MONTHS).map((monthsOn) =>
    addMonths(month, monthsOn),
  );

  return {
    month,
    timeZone,
    labours: await readLabours(db, facilityId, caseIds),
    trend: trendMonths.map((each) => ({ month: each, cases: admissions.get(each)?.length ?? 0 })),
    names: new Map(users.map(({ id, name }) => [id, name])),
  };
}
