import { MINUTE, REMINDER_DELAY, trueFirst, type Assessment, type Due } from '@lahira/domain';
import type { PlannedReminder, Reminder } from '@db/reminderPlan';
import type { ColleagueWarning } from './colleagueWarningsOf';
import { fitPendingLimit } from './fitPendingLimit';
import { isUrgent } from './ringOptionsOf';

export interface WatchedCase extends Pick<Assessment, 'due' | 'deadlines'> {
  caseId: string;
  // The alarms of these two are set now, since nothing may plan again before they fall due.
  dueAfterLapse?: Due[];
  laterRounds?: number[];
  /** No overdue reminder rings before this. A warning still does. */
  quietUntil?: number;
  colleagueWarnings?: ColleagueWarning[];
}

/** The case id and the type of the reminder that Settings sends as a test. */
export const TEST_REMINDER = 'test';

/** Reminders this close ring once, since a round's readings are saved a minute or two apart. */
const GROUPING_WINDOW = 3 * MINUTE;

function typeFor(type: string, fetus: number): string {
  return fetus > 1 ? `${type}_${fetus}` : type;
}

function overdueReminder(caseId: string, { type, fetus, at }: Due): Reminder {
  return {
    caseId,
    type: typeFor(type, fetus),
    kind: 'overdue',
    wantedAt: at + REMINDER_DELAY,
  };
}

/** The phone holds one alarm of each type for a case, so the one after it needs its own type. */
function setInAdvance(reminder: Reminder): Reminder {
  return { ...reminder, type: `${reminder.type}_next` };
}

function remindersOf({
  caseId,
  due,
  dueAfterLapse = [],
  laterRounds = [],
  deadlines,
  colleagueWarnings = [],
}: WatchedCase): Reminder[] {
  return [
    ...colleagueWarnings.map(({ ruleCode, fetus, since, findingKeys }): Reminder => ({
      caseId,
      type: typeFor(`${ruleCode}_colleague`, fetus),
      kind: 'colleague',
      wantedAt: since,
      findingKeys,
    })),
    ...deadlines.map(({ ruleCode, at, urgent }): Reminder => ({
      caseId,
      type: urgent ? `${ruleCode}_urgent` : ruleCode,
      kind: urgent ? 'urgent' : 'warning',
      wantedAt: at,
    })),
    ...due.map((check) => overdueReminder(caseId, check)),
    ...dueAfterLapse.map((check) => setInAdvance(overdueReminder(caseId, check))),
    ...laterRounds.map((at): Reminder => ({
      caseId,
      type: `round_${at}`,
      kind: 'overdue',
      wantedAt: at + REMINDER_DELAY,
    })),
  ].sort((a, b) => a.wantedAt - b.wantedAt);
}

export function isSameCaseAndType(a: Reminder, b: Reminder): boolean {
  return a.caseId === b.caseId && a.type === b.type;
}

export function isSameReminder(a: Reminder, b: Reminder): boolean {
  if (!isSameCaseAndType(a, b)) {
    return false;
  }
  if (a.findingKeys) {
    return a.findingKeys.some((key) => b.findingKeys?.includes(key));
  }
  return a.wantedAt === b.wantedAt;
}

/** A corrected time, such as the birth's, has moved a passed deadline, and it is still passed. */
function isMovedDeadline(old: PlannedReminder, reminder: Reminder, now: number): boolean {
  const isDeadline = reminder.kind === 'warning' || reminder.kind === 'urgent';
  return isDeadline && isSameCaseAndType(old, reminder) && !old.isOver && reminder.wantedAt <= now;
}

function planCase(
  watched: WatchedCase,
  rung: PlannedReminder[],
  now: number,
  earliestRing: number,
): PlannedReminder[] {
  let previousRingAt: number | undefined;
  function ringTimeOf({ kind, wantedAt }: Reminder): number {
    // Nothing that she is entering can be the answer to news that she has not had.
    if (kind === 'colleague') {
      return now;
    }
    const quietUntil = kind === 'overdue' ? watched.quietUntil : undefined;
    return Math.max(wantedAt, earliestRing, quietUntil ?? earliestRing);
  }
  const inRingOrder = remindersOf(watched).sort(
    (a, b) => ringTimeOf(a) - ringTimeOf(b) || trueFirst(isUrgent(a), isUrgent(b)),
  );
  return inRingOrder.map((reminder) => {
    const alreadyRung = rung.find(
      (old) =>
        isSameReminder(old, reminder) ||
        isSameReminder(old, setInAdvance(reminder)) ||
        isMovedDeadline(old, reminder, now),
    );
    if (alreadyRung) {
      return { ...alreadyRung, findingKeys: reminder.findingKeys, isOver: undefined };
    }
    const ringsAt = ringTimeOf(reminder);
    // A warning never rings early, or the midwife would look before it had opened.
    const groupingWindow = reminder.kind === 'overdue' ? GROUPING_WINDOW : 0;
    if (previousRingAt !== undefined && ringsAt - previousRingAt <= groupingWindow) {
      return { ...reminder, ringsAt: previousRingAt, ringsItself: false };
    }
    previousRingAt = ringsAt;
    return { ...reminder, ringsAt, ringsItself: true };
  });
}

/** Which reminders should be pending. One that is past and has not rung rings at `earliestRing`. */
export function planReminders(
  cases: WatchedCase[],
  previous: PlannedReminder[],
  now: number,
  earliestRing: number,
  workplaceCount = 1,
): PlannedReminder[] {
  const rung = previous.filter(({ ringsAt }) => ringsAt <= now);
  const plan = cases.flatMap((watched) => planCase(watched, rung, now, earliestRing));
  const rungInPlan = plan.filter((wanted) => rung.some((old) => isSameReminder(old, wanted)));
  return fitPendingLimit(plan, rungInPlan, now, workplaceCount);
}
