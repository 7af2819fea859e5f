import { sql } from 'kysely';
import { anyOf } from '../db/anyOf';
import { recordsOf } from '../db/recordRows';
import type { Database } from '../db/tables';
import { BACKLOG_STAGES, type Backlog } from './cursor';
import type { PageRow } from './toPage';

async function activeCaseIds(
  db: Database,
  facilityId: string,
  backlog: Backlog,
): Promise<string[]> {
  const cases = await recordsOf(db, facilityId)
    .select(['id', 'seq'])
    .where('entity', '=', 'case')
    .where(sql`record->>'status'`, '=', 'active')
    .execute();
  // A case that changed since the backlog began may not have been active at the earlier stages.
  const counted =
    backlog.stage === 'history' ? cases.filter(({ seq }) => seq <= backlog.until) : cases;
  return counted.map(({ id }) => id);
}

/** Ordered by case id, which never changes. The app's ids begin with the time, so new cases lead. */
async function readStage(
  db: Database,
  facilityId: string,
  backlog: Backlog,
  limit: number,
): Promise<PageRow[]> {
  const { after, until, stage, last } = backlog;
  const isActive = sql`"caseId" = ${anyOf(await activeCaseIds(db, facilityId, backlog))}`;
  const isInStage = {
    active: sql<boolean>`${isActive} and entity <> 'note'`,
    notes: sql<boolean>`${isActive} and entity = 'note'`,
    history: sql<boolean>`not ${isActive}`,
  };
  let query = recordsOf(db, facilityId)
    .select(['entity', 'record', 'caseId', 'seq'])
    .where('seq', '>', after)
    .where('seq', '<=', until)
    .where(isInStage[stage]);
  if (last) {
    query = query.where(sql<boolean>`("caseId", seq) < (${last.caseId}, ${last.seq})`);
  }
  return query.orderBy('caseId', 'desc').orderBy('seq', 'desc').limit(limit).execute();
}

/** The start of the next stage that has any records. */
async function nextStage(
  db: Database,
  facilityId: string,
  { after, until, stage }: Backlog,
): Promise<Backlog | undefined> {
  for (const later of BACKLOG_STAGES.slice(BACKLOG_STAGES.indexOf(stage) + 1)) {
    const backlog = { after, until, stage: later };
    if ((await readStage(db, facilityId, backlog, 1)).length > 0) {
      return backlog;
    }
  }
  return undefined;
}

/** The backlog's next records, all of one stage. Each comes with what is left once it is sent. */
export async function readBacklog(
  db: Database,
  facilityId: string,
  backlog: Backlog,
  limit: number,
): Promise<{ row: PageRow; left?: Backlog }[]> {
  const rows = await readStage(db, facilityId, backlog, limit);
  const endsStage = rows.length < limit;
  const next = endsStage ? await nextStage(db, facilityId, backlog) : undefined;
  if (rows.length === 0 && next) {
    return readBacklog(db, facilityId, next, limit);
  }
  return rows.map((row) => {
    const isLastOfStage = endsStage && row === rows.at(-1);
    return { row, left: isLastOfStage ? next : { ...backlog, last: row } };
  });
}
