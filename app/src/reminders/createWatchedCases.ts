import {
  compact,
  DAY,
  dueAfterLapseOf,
  HOUR,
  isUnresolved,
  lapseTimesOf,
  laterRoundsOf,
  lateWarningsOf,
  startOfMinute,
  wasAnswered,
  type Labour,
  type Warning,
} from '@lahira/domain';
import { assessmentOf } from '@db/assessmentOf';
import { openCaseIds } from '@db/caseIndex';
import { readCaseNotices } from '@db/caseNotices';
import type { LocalLabour } from '@db/localLabour';
import type { SharedDatabase } from '@db/shareLabourReads';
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
  /** What may ring in each case. Only new and changed cases are read from the database. */
  read(): Promise<WatchedLabour[]>;
  markChanged(caseIds: string[]): void;
  markAllChanged(): void;
}

/** An entry may arrive days late, when there is nothing left to hurry for. */
const LATE_WARNING_RINGS_FOR = DAY;

/** The open cases, and the closed ones that have since taken an entry. */
async function readWatchedIds(db: Database): Promise<string[]> {
  const late = (await readCaseNotices(db)).filter(({ kind }) => kind === 'late');
  return [...new Set([...(await openCaseIds(db)), ...late.map(({ caseId }) => caseId)])];
}

function watchClosedCase(labour: Labour, now: number): WatchedLabour {
  const warnings = lateWarningsOf(labour, now).filter(
    ({ latest }) => now - latest.at <= LATE_WARNING_RINGS_FOR,
  );
  return { caseId: labour.case.id, labour, warnings, due: [], deadlines: [], staleAt: now + HOUR };
}

function watchCase(labour: LocalLabour | undefined, now: number): WatchedLabour | undefined {
  if (!labour || labour.case.deleted) {
    return undefined;
  }
  if (labour.outcome) {
    return watchClosedCase(labour, now);
  }
  const assessment = assessmentOf(labour, now);
  const { due, deadlines, warnings } = assessment;
  const acknowledged = warnings
    .filter(isUnresolved)
    .filter((warning) => wasAnswered(warning.latest, warning, labour.acknowledgements));
  const unanswered = deadlines.filter(
    ({ at, ruleCode }) =>
      at > now || !acknowledged.some((warning) => warning.ruleCode === ruleCode),
  );
  const comingDeadlines = deadlines.map(({ at }) => at).filter((at) => at > now);
  return {
    caseId: labour.case.id,
    labour,
    warnings,
    due,
    dueAfterLapse: dueAfterLapseOf(labour, assessment, now),
    laterRounds: laterRoundsOf(assessment, now),
    deadlines: unanswered,
    quietUntil: quietUntilOf(labour, now),
    staleAt: Math.min(...comingDeadlines, ...lapseTimesOf(assessment, now)),
  };
}

/** Make one call at a time. */
export function createWatchedCases(
  { db, labourOf }: SharedDatabase,
  now: () => number,
): WatchedCases {
  const byCaseId = new Map<string, WatchedLabour>();
  const backlogWaitOf = createBacklogWait(now);

  async function readOne(caseId: string): Promise<WatchedLabour | undefined> {
    const known = byCaseId.get(caseId);
    if (known && now() < known.staleAt) {
      return known;
    }
    const watched = watchCase(await labourOf(caseId), startOfMinute(now()));
    if (watched) {
      watched.quietUntil = Math.max(watched.quietUntil ?? 0, backlogWaitOf(watched.labour) ?? 0);
      byCaseId.set(caseId, watched);
    }
    return watched;
  }

  return {
    read: async () => compact(await Promise.all((await readWatchedIds(db)).map(readOne))),
    markChanged: (caseIds) => caseIds.forEach((caseId) => byCaseId.delete(caseId)),
    markAllChanged: () => byCaseId.clear(),
  };
}
