import {
  assessLabour,
  compact,
  dueAfterLapseOf,
  lapseTimesOf,
  startOfMinute,
  type Labour,
  type Warning,
} from '@lahira/domain';
import { openCaseIds } from '@db/caseIndex';
import { readLabour } from '@db/readLabour';
import type { Database } from '@services/database';
import { createBacklogWait } from './createBacklogWait';
import type { WatchedCase } from './planReminders';
import { quietUntilOf } from './quietUntilOf';

export interface WatchedLabour extends WatchedCase {
  labour: Labour;
  warnings: Warning[];
  /** When the clock alone next changes what is due: a deadline passes, or a watch lapses. */
  staleAt: number;
}

interface WatchedCases {
  /** What is due in each active case. Only new and changed cases are read from the database. */
  read(): Promise<WatchedLabour[]>;
  markChanged(caseIds: string[]): void;
  markAllChanged(): void;
}

async function readWatchedCase(
  db: Database,
  caseId: string,
  now: number,
): Promise<WatchedLabour | undefined> {
  const labour = await readLabour(db, caseId);
  if (!labour || labour.outcome || labour.case.deleted) {
    return undefined;
  }
  const assessment = assessLabour(labour, now, labour.withServerCopies);
  const { due, deadlines, warnings } = assessment;
  const acknowledged = warnings.filter(({ state }) => state === 'acknowledged');
  const unanswered = deadlines.filter(
    ({ at, ruleCode }) =>
      at > now || !acknowledged.some((warning) => warning.ruleCode === ruleCode),
  );
  const comingDeadlines = deadlines.map(({ at }) => at).filter((at) => at > now);
  return {
    caseId,
    labour,
    warnings,
    due,
    dueAfterLapse: dueAfterLapseOf(labour, assessment, now),
    deadlines: unanswered,
    quietUntil: quietUntilOf(labour, now),
    staleAt: Math.min(...comingDeadlines, ...lapseTimesOf(assessment, now)),
  };
}

/** Make one call at a time. */
export function createWatchedCases(db: Database, now: () => number): WatchedCases {
  const byCaseId = new Map<string, WatchedLabour>();
  const backlogWaitOf = createBacklogWait(now);

  async function readOne(caseId: string): Promise<WatchedLabour | undefined> {
    const known = byCaseId.get(caseId);
    if (known && now() < known.staleAt) {
      return known;
    }
    const watched = await readWatchedCase(db, caseId, startOfMinute(now()));
    if (watched) {
      watched.quietUntil = Math.max(watched.quietUntil ?? 0, backlogWaitOf(watched.labour) ?? 0);
      byCaseId.set(caseId, watched);
    }
    return watched;
  }

  return {
    read: async () => compact(await Promise.all((await openCaseIds(db)).map(readOne))),
    markChanged: (caseIds) => caseIds.forEach((caseId) => byCaseId.delete(caseId)),
    markAllChanged: () => byCaseId.clear(),
  };
}
