import { trueFirst } from '@lahira/domain';
import type { PlannedReminder } from '@db/reminderPlan';
import { REPEAT_COUNT } from '@services/reminderScheduler';
import { ringTimesOf } from '@services/ringTimesOf';
import { isUrgent, ringOptionsOf } from './ringOptionsOf';

/** iOS keeps 64 pending notifications. */
const MAX_PENDING = 60;
/** This leaves room to repeat the soonest few on a busy ward too. */
const MAX_FIRST_RINGS = 45;

/**
 * Keeps the soonest reminders, and lets as many of them repeat as there is room for.
 * A later plan brings the rest. Those in `rung` stay as they are.
 */
export function fitPendingLimit(
  plan: PlannedReminder[],
  rung: PlannedReminder[],
  now: number,
  workplaceCount: number,
): PlannedReminder[] {
  const soonestFirst = plan
    .filter((reminder) => reminder.ringsItself && !rung.includes(reminder))
    .sort((a, b) => a.ringsAt - b.ringsAt || trueFirst(isUrgent(a), isUrgent(b)));
  const firstOverLimit = soonestFirst
    .filter(({ ringsAt }) => ringsAt > now)
    .at(Math.floor(MAX_FIRST_RINGS / workplaceCount));
  const kept = plan.filter(({ ringsAt }) => !firstOverLimit || ringsAt < firstOverLimit.ringsAt);

  const pendingCount = kept
    .filter(({ ringsItself }) => ringsItself)
    .flatMap((reminder) => ringTimesOf(reminder.ringsAt, ringOptionsOf(reminder)))
    .filter((time) => time > now).length;
  const room = Math.max(0, MAX_PENDING / workplaceCount - pendingCount);
  const repeating = soonestFirst.slice(0, Math.floor(room / REPEAT_COUNT));
  return kept.map((reminder) =>
    repeating.includes(reminder) ? { ...reminder, repeats: true } : reminder,
  );
}
