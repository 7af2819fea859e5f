import { ENTITIES, groupBy, toIso, type Member, type PullReply } from '@lahira/domain';
import { sql } from 'kysely';
import { ownedWithId } from '../db/ownedWithId';
import type { Database, Tables } from '../db/tables';
import type { Head } from './counter';
import { isCaughtUp, writeCursor, type Cursor } from './cursor';

/** Small enough to arrive over a weak signal within the phone's time-out. */
const CHANGES_PER_PAGE = 1000;
const CLOSED_CASES_PER_PAGE = 20;

type Row = Pick<Tables['records'], 'entity' | 'record'>;

function recordsOf(db: Database, facilityId: string) {
  return db.selectFrom('records').where('facilityId', '=', facilityId);
}

function wholeCases(db: Database, facilityId: string, cases: { id: string }[]): Promise<Row[]> {
  const ids = cases.map(({ id }) => id);
  return db
    .selectFrom('records')
    .select(['entity', 'record'])
    .where(ownedWithId(facilityId, 'caseId', ids))
    .orderBy('seq')
    .execute();
}

async function activeCases(db: Database, facilityId: string): Promise<Row[]> {
  const cases = await recordsOf(db, facilityId)
    .select('id')
    .where('entity', '=', 'case')
    .where(sql`record->>'status'`, '=', 'active')
    .execute();
  return wholeCases(db, facilityId, cases);
}

/** The most recently closed cases come first. */
async function historyPage(db: Database, facilityId: string, before: number) {
  const closed = await recordsOf(db, facilityId)
    .select(['id', 'seq'])
    .where('entity', '=', 'outcome')
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(CLOSED_CASES_PER_PAGE)
    .execute();
  return {
    rows: await wholeCases(db, facilityId, closed),
    before: closed[CLOSED_CASES_PER_PAGE - 1]?.seq,
  };
}

function changedRecords(
  db: Database,
  facilityId: string,
  since: number,
  until: number,
): Promise<Row[]> {
  return recordsOf(db, facilityId)
    .select(['entity', 'record'])
    .where('seq', '>', since)
    .where('seq', '<=', until)
    .orderBy('seq')
    .execute();
}

async function changedMembers(db: Database, facilityId: string, since: number): Promise<Member[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'name', 'regNumber', 'role', 'removedAt'])
    .where('facilityId', '=', facilityId)
    .where('seq', '>', since)
    .execute();
  return users.map(({ regNumber, removedAt, ...user }) => ({
    ...user,
    regNumber: regNumber ?? undefined,
    removed: removedAt !== null,
  }));
}

function toLists(rows: Row[]): Partial<PullReply> {
  const lists = groupBy(rows, ({ entity }) =>
    entity === 'warning' ? 'warnings' : ENTITIES[entity].list,
  );
  return Object.fromEntries(
    [...lists].map(([list, listed]) => [list, listed.map(({ record }) => record)]),
  );
}

/** The page that takes a phone as far as `reached`: to the head, unless it says otherwise. */
export function toPage(
  rows: Row[],
  head: Head,
  now: number,
  reached: Omit<Cursor, 'commitId'> = { since: head.counter },
): PullReply {
  const cursor = { ...reached, commitId: head.commitId };
  return {
    cursor: writeCursor(cursor),
    hasMore: !isCaughtUp(cursor, head),
    serverTime: toIso(now),
    ...toLists(rows),
  };
}

/**
 * One page of a pull. Without a cursor it holds every active case, whole. History then follows a
 * little on each page, beside what is new, so a long first sync never holds back a live reading.
 * The caller must hold a snapshot or the facility's lock.
 */
export async function readChanges(
  db: Database,
  facilityId: string,
  head: Head,
  cursor: Cursor | undefined,
  now: number,
): Promise<PullReply> {
  if (cursor && isCaughtUp(cursor, head)) {
    return toPage([], head, now);
  }
  const { since, historyBefore } = cursor ?? { since: 0, historyBefore: head.counter + 1 };
  const until = cursor ? Math.min(since + CHANGES_PER_PAGE, head.counter) : head.counter;
  const rows = await (cursor
    ? changedRecords(db, facilityId, since, until)
    : activeCases(db, facilityId));
  const history = historyBefore ? await historyPage(db, facilityId, historyBefore) : undefined;
  const members = await changedMembers(db, facilityId, since);

  const reached = { since: until, historyBefore: history?.before };
  return {
    ...toPage([...rows, ...(history?.rows ?? [])], head, now, reached),
    members: members.length > 0 ? members : undefined,
  };
}
