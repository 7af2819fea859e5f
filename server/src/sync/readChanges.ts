import type { PullReply } from '@lahira/domain';
import { anyOf } from '../db/anyOf';
import { recordsOf } from '../db/recordRows';
import type { Database } from '../db/tables';
import type { LatestCommit } from './commits';
import { isCaughtUp, type Backlog, type Cursor } from './cursor';
import { fitPage, isSmallPage } from './pageSize';
import { readBacklog } from './readBacklog';
import { readFacilityChanges } from './readFacilityChanges';
import { toPage, type PageRow, type Reached } from './toPage';

/** About the least that a record takes once compressed. It bounds how many are read for a page. */
const MIN_RECORD_BYTES = 24;

interface PageRequest {
  facilityId: string;
  latest: LatestCommit;
  cursor: Cursor;
  maxBytes: number;
  now: number;
}

/** A record to send, and how far the phone has come if the page ends with it. */
interface Step {
  row: PageRow;
  reached: Reached;
}

/**
 * New changes come before a backlog, so that a long history never delays a new reading. Changes
 * that are too many for a small page become the backlog, which starts with the active cases.
 */
async function readSteps(db: Database, request: PageRequest): Promise<Step[]> {
  const { facilityId, latest, cursor, maxBytes, now } = request;
  const limit = Math.ceil(maxBytes / MIN_RECORD_BYTES);
  const changed = await recordsOf(db, facilityId)
    .select(['entity', 'record', 'caseId', 'seq'])
    .where('seq', '>', cursor.since)
    .orderBy('seq')
    .limit(limit)
    .execute();
  const isEveryChange = changed.length < limit;

  async function stepsOf(backlog: Backlog): Promise<Step[]> {
    const next = await readBacklog(db, facilityId, backlog, limit);
    return next.map(({ row, left }) => ({
      row,
      reached: { since: latest.counter, backlog: left },
    }));
  }

  if (!cursor.backlog && !(isEveryChange && isSmallPage(toPage(changed, latest, now), maxBytes))) {
    return stepsOf({ after: cursor.since, until: latest.counter, stage: 'active' });
  }
  const steps = changed.map((row) => {
    const isLastChange = isEveryChange && row === changed.at(-1);
    const since = isLastChange ? latest.counter : row.seq;
    return { row, reached: { since, backlog: cursor.backlog } };
  });
  return cursor.backlog && isEveryChange ? [...steps, ...(await stepsOf(cursor.backlog))] : steps;
}

async function readCaseSizes(
  db: Database,
  facilityId: string,
  steps: Step[],
): Promise<{ caseId: string; size: number }[]> {
  const caseIds = new Set(steps.map(({ row }) => row.caseId));
  return recordsOf(db, facilityId)
    .select(({ fn }) => ['caseId', fn.countAll<number>().as('size')])
    .where('caseId', '=', anyOf([...caseIds]))
    .where('entity', '<>', 'note')
    .groupBy('caseId')
    .execute();
}

/** One page of a pull. The caller must hold a snapshot or the facility's lock. */
export async function readChanges(db: Database, request: PageRequest): Promise<PullReply> {
  const { facilityId, latest, cursor, maxBytes, now } = request;
  if (isCaughtUp(cursor, latest)) {
    return toPage([], latest, now);
  }
  const steps = await readSteps(db, request);
  const sizes = await readCaseSizes(db, facilityId, steps);
  const facilityChanges = await readFacilityChanges(db, facilityId, cursor.since);

  return fitPage(steps.length, maxBytes, (count) => {
    const taken = steps.slice(0, count);
    const rows = taken.map(({ row }) => row).sort((a, b) => a.seq - b.seq);
    const page = { ...toPage(rows, latest, now, taken.at(-1)?.reached), ...facilityChanges };
    if (page.hasMore) {
      const caseIds = new Set(rows.map(({ caseId }) => caseId));
      page.caseSizes = Object.fromEntries(
        sizes.filter(({ caseId }) => caseIds.has(caseId)).map(({ caseId, size }) => [caseId, size]),
      );
    }
    return page;
  });
}
