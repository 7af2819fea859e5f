import { ENTITIES, groupBy, toIso, type PullReply } from '@lahira/domain';
import type { RecordRow } from '../db/recordRows';
import type { LatestCommit } from './commits';
import { formatCursor, isCaughtUp, type Cursor } from './cursor';

export interface PageRow extends RecordRow {
  caseId: string;
  seq: number;
}

/** How far a phone has come. */
export type Reached = Omit<Cursor, 'commitId'>;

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
  reached: Reached = { since: latest.counter },
): PullReply {
  const cursor = { ...reached, commitId: latest.commitId };
  return {
    cursor: formatCursor(cursor),
    hasMore: !isCaughtUp(cursor, latest),
    serverTime: toIso(now),
    ...toLists(rows),
  };
}
