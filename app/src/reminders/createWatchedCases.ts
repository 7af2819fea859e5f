import { assessLabour, compact, startOfMinute, type Labour, type Warning } from '@lahira/domain';
import { openCaseIds } from '@db/caseIndex';
import { readLabour } from '@db/readLabour';
import type { Database } from '@services/database';
import type { WatchedCase } from './planReminders';
import { quietUntilOf } from './quietUntilOf';

export interface WatchedLabour extends WatchedCase {
  labour: Labour;
  warnings: Warning[];
}

interface WatchedCases {
  /** What is due in each active case. Only new and changed cases are read from the database. */
  read(): Promise<WatchedLabour[]>;
  markChanged(caseIds: string[]): void;
  markAllChanged(): void;
}

interface AssessedCase {
  watched: WatchedLabour;
  assessedAt: number;
}

/** A deadline that passes opens a warning, which can bring other checks forward. */
function hasPassedDeadline({ watched, assessedAt }: AssessedCase, now: number): boolean {
  return watched.deadlines.some(({ at }) => at > assessedAt && at <= now);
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
  const { due, deadlines, warnings } = assessLabour(labour, now, labour.withServerCopies);
  const acknowledged = warnings.filter(({ state }) => state === 'acknowledged');
  const unanswered = deadlines.filter(
    ({ at, ruleCode }) =>
      at > now || !acknowledged.some((warning) => warning.ruleCode === ruleCode),
  );
  return {
    caseId,
    labour,
    warnings,
    due,
    deadlines: unanswered,
    quietUntil: quietUntilOf(labour, now),
  };
}

/** Make one call at a time. */
export function createWatchedCases(db: Database, now: () => number): WatchedCases {
  const byCaseId = new Map<string, AssessedCase>();

  async function readOne(caseId: string): Promise<WatchedLabour | undefined> {
    const known = byCaseId.get(caseId);
    if (known && !hasPassedDeadline(known, now())) {
      return known.watched;
    }
    const assessedAt = startOfMinute(now());
    const watched = await readWatchedCase(db, caseId, assessedAt);
    if (watched) {
      byCaseId.set(caseId, { watched, assessedAt });
    }
    return watched;
  }

  return {
    read: async () => compact(await Promise.all((await openCaseIds(db)).map(readOne))),
    markChanged: (caseIds) => caseIds.forEach((caseId) => byCaseId.delete(caseId)),
    markAllChanged: () => byCaseId.clear(),
  };
}
