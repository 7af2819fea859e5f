import { ENTITIES, groupBy, toIso, type PullReply } from '@lahira/domain';
import { sql } from 'kysely';
import { anyOf } from '../db/anyOf';
import { recordsOf, type RecordRow } from '../db/recordRows';
import type { Database } from '../db/tables';
import type { LatestCommit } from './commits';
import { formatCursor, isCaughtUp, type Cursor } from './cursor';
import { readFacilityChanges } from './readFacilityChanges';

/** Small enough to arrive over a weak signal within the phone's time-out. */
const CHANGES_PER_PAGE = 1000;
const CLOSED_CASES_PER_PAGE = 20;

interface HistoryPage {
  rows: RecordRow[];
  /** Where the next page of history starts. Undefined after the last one. */
  nextBefore?: number;
}

function wholeCases(
  db: Database,
  facilityId: string,
  cases: { id: string }[],
): Promise<RecordRow[]> {
  const ids = cases.map(({ id }) => id);
  return recordsOf(db, facilityId)
    .select(['entity', 'record'])
    .where('caseId', '=', anyOf(ids))
    .orderBy('seq')
    .execute();
}

async function activeCases(db: Database, facilityId: string): Promise<RecordRow[]> {
  const cases = await recordsOf(db, facilityId)
    .select('id')
    .where('entity', '=', 'case')
    .where(sql`record->>'status'`, '=', 'active')
    .execute();
  return wholeCases(db, facilityId, cases);
}

/** The most recently closed cases come first. */
async function historyPage(
  db: Database,
  facilityId: string,
  before: number | undefined,
): Promise<HistoryPage> {
  if (before === undefined) {
    return { rows: [] };
  }
  const closed = await recordsOf(db, facilityId)
    .select(['id', 'seq'])
    .where('entity', '=', 'outcome')
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(CLOSED_CASES_PER_PAGE)
    .execute();
  const isLastPage = closed.length < CLOSED_CASES_PER_PAGE;
  return {
    rows: await wholeCases(db, facilityId, closed),
    nextBefore: isLastPage ? undefined : closed.at(-1)?.seq,
  };
}

function changedRecords(
  db: Database,
  facilityId: string,
  since: number,
  until: number,
): Promise<RecordRow[]> {
  return recordsOf(db, facilityId)
    .select(['entity', 'record'])
    .where('seq', '>', since)
    .where('seq', '<=', until)
    .orderBy('seq')
    .execute();
}

function toLists(rows: RecordRow[]): Partial<PullReply> {
  const lists = groupBy(rows, ({ entity }) =>
    entity === 'warning' ? 'warnings' : ENTITIES[entity].list,
  );
  return Object.fromEntries(
    [...lists].map(([list, listed]) => [list, listed.map(({ record }) => record)]),
  );
}

/** A page of a pull. Its cursor is `reached`, which by default is fully caught up. */
export function toPage(
  rows: RecordRow[],
  latest: LatestCommit,
  now: number,
  reached: Omit<Cursor, 'commitId'> = { since: latest.counter },
): PullReply {
  const cursor = { ...reached, commitId: latest.commitId };
  return {
    cursor: formatCursor(cursor),
    hasMore: !isCaughtUp(cursor, latest),
    serverTime: toIso(now),
    ...toLists(rows),
  };
}

/** Every active case, the most recently closed ones, and every member. */
async function readFirstPage(
  db: Database,
  facilityId: string,
  latest: LatestCommit,
  now: number,
): Promise<PullReply> {
  const active = await activeCases(db, facilityId);
  const history = await historyPage(db, facilityId, latest.counter + 1);
  const reached = { since: latest.counter, historyBefore: history.nextBefore };
  const page = toPage([...active, ...history.rows], latest, now, reached);
  return { ...page, ...(await readFacilityChanges(db, facilityId, 0)) };
}

/**
 * One page of a pull. During a first sync each page has both new changes and some closed cases, so
 * that a long history never delays a new reading. The caller must hold a snapshot or the
 * facility's lock.
 */
export async function readChanges(
  db: Database,
  facilityId: string,
  latest: LatestCommit,
  cursor: Cursor | undefined,
  now: number,
): Promise<PullReply> {
  if (!cursor) {
    return readFirstPage(db, facilityId, latest, now);
  }
  if (isCaughtUp(cursor, latest)) {
    return toPage([], latest, now);
  }
  const until = Math.min(cursor.since + CHANGES_PER_PAGE, latest.counter);
  const changed = await changedRecords(db, facilityId, cursor.since, until);
  const history = await historyPage(db, facilityId, cursor.historyBefore);
  const reached = { since: until, historyBefore: history.nextBefore };
  const page = toPage([...changed, ...history.rows], latest, now, reached);
  return { ...page, ...(await readFacilityChanges(db, facilityId, cursor.since)) };
}
