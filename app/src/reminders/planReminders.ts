import { MINUTE, REMINDER_DELAY, type Assessment } from '@lahira/domain';
import type { PlannedReminder, Reminder } from '@db/reminderPlan';

export interface WatchedCase extends Pick<Assessment, 'due' | 'deadlines'> {
  caseId: string;
}

/** Stands for the case and the type in the reminder that Settings sends as a test. */
export const TEST_REMINDER = 'test';

/** The readings of one round are saved a minute or two apart. */
const TOGETHER = 3 * MINUTE;

/** iOS keeps 64 pending notifications. Later ones get their turn at the next planning. */
const MOST_PENDING = 60;

function remindersOf({ caseId, due, deadlines }: WatchedCase): Reminder[] {
  return [
    ...deadlines.map(({ ruleCode, at, urgent }): Reminder => ({
      caseId,
      type: urgent ? `${ruleCode}_urgent` : ruleCode,
      kind: 'warning',
      wantedAt: at,
    })),
    ...due.map(({ type, fetus, at }): Reminder => ({
      caseId,
      type: fetus > 1 ? `${type}_${fetus}` : type,
      kind: 'overdue',
      wantedAt: at + REMINDER_DELAY,
    })),
  ].sort((a, b) => a.wantedAt - b.wantedAt);
}

export function isSameSlot(a: Reminder, b: Reminder): boolean {
  return a.caseId === b.caseId && a.type === b.type;
}

function planCase(
  watched: WatchedCase,
  rung: PlannedReminder[],
  earliestRing: number,
): PlannedReminder[] {
  let lastRing = -Infinity;
  return remindersOf(watched).map((reminder) => {
    const done = rung.find(
      (old) => isSameSlot(old, reminder) && old.wantedAt === reminder.wantedAt,
    );
    if (done) {
      return done;
    }
    const ringsAt = Math.max(reminder.wantedAt, earliestRing);
    // A warning does not ring early with a reminder: she would look before it had opened.
    const ringsItself = ringsAt - lastRing > (reminder.kind === 'warning' ? 0 : TOGETHER);
    lastRing = ringsItself ? ringsAt : lastRing;
    return { ...reminder, ringsAt: lastRing, ringsItself };
  });
}

/** Which reminders should be pending. One that is past and has not rung rings at `earliestRing`. */
export function planReminders(
  cases: WatchedCase[],
  previous: PlannedReminder[],
  now: number,
  earliestRing = now,
): PlannedReminder[] {
  const rung = previous.filter(({ ringsAt }) => ringsAt <= now);
  const plan = cases.flatMap((watched) => planCase(watched, rung, earliestRing));
  const [firstTooMany] = plan
    .filter(({ ringsItself, ringsAt }) => ringsItself && ringsAt > now)
    .sort((a, b) => a.ringsAt - b.ringsAt)
    .slice(MOST_PENDING);
  return plan.filter(({ ringsAt }) => ringsAt < (firstTooMany?.ringsAt ?? Infinity));
}
