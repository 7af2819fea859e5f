import { sql } from 'kysely';
import type { Database } from '../db/tables';
import type { CaseSummary } from './caseSummary';

export async function storeSummaries(
  transaction: Database,
  facilityId: string,
  summaries: CaseSummary[],
): Promise<void> {
  if (summaries.length === 0) {
    return;
  }
  const rows = summaries.map(({ events, ...summary }) => {
    const times = [summary.details.admittedAt, ...events.map(({ at }) => at)].map(Date.parse);
    return {
      ...summary,
      facilityId,
      firstAt: new Date(Math.min(...times)),
      lastAt: new Date(Math.max(...times)),
      // The driver would send an array as a PostgreSQL array.
      events: JSON.stringify(events),
    };
  });
  await transaction
    .insertInto('caseSummaries')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['facilityId', 'caseId'])
        .doUpdateSet(({ ref }) => ({
          firstAt: ref('excluded.firstAt'),
          lastAt: ref('excluded.lastAt'),
          details: ref('excluded.details'),
          events: ref('excluded.events'),
          quality: ref('excluded.quality'),
        }))
        // Most pushes change no count, and need leave no dead row behind.
        .where(sql<boolean>`"caseSummaries" is distinct from excluded`),
    )
    .execute();
}
