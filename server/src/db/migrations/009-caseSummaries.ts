import { assembleLabour, assessLabour } from '@lahira/domain';
import { sql, type Migration } from 'kysely';
import { summariseCase } from '../../report/caseSummary';
import { storeSummaries } from '../../report/storeSummaries';
import { recordsOf } from '../recordRows';
import type { Database } from '../tables';

async function summariseEveryCase(db: Database): Promise<void> {
  const cases = await db
    .selectFrom('records')
    .select(['facilityId', 'id'])
    .where('entity', '=', 'case')
    .execute();
  for (const { facilityId, id } of cases) {
    const labour = assembleLabour(
      await recordsOf(db, facilityId)
        .select(['entity', 'record'])
        .where('caseId', '=', id)
        .execute(),
    );
    if (labour) {
      await storeSummaries(db, facilityId, [
        summariseCase(labour, assessLabour(labour, Date.now())),
      ]);
    }
  }
}

export const caseSummaries: Migration = {
  async up(db: Database) {
    await sql`
      create table "caseSummaries" (
        "facilityId" uuid not null references facilities,
        "caseId" uuid not null,
        "firstAt" timestamptz not null,
        "lastAt" timestamptz not null,
        details jsonb not null,
        events jsonb not null,
        quality jsonb not null,
        primary key ("facilityId", "caseId")
      );
      create index "summariesByTime" on "caseSummaries" ("facilityId", "lastAt", "firstAt");
    `.execute(db);
    await summariseEveryCase(db);
  },
};
