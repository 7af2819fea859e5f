import { HOUR, minuteOf, REMINDER_DELAY, type Labour } from '@lahira/domain';

/** Older than any round that she merely enters late. */
const COPIED_AGE = HOUR;

/**
 * When the newest entry was copied from paper, more will follow, so the case's overdue reminders
 * wait a little on every phone. Undefined if it was entered live.
 */
export function quietUntilOf(
  { case: admission, observations }: Labour,
  now: number,
): number | undefined {
  const [newest] = [{ ...admission, takenAt: admission.admittedAt }, ...observations]
    .map(({ createdAt, takenAt }) => ({ enteredAt: minuteOf(createdAt), at: minuteOf(takenAt) }))
    .filter(({ enteredAt }) => enteredAt <= now)
    .sort((a, b) => b.enteredAt - a.enteredAt || b.at - a.at);
  if (!newest || newest.enteredAt - newest.at <= COPIED_AGE) {
    return undefined;
  }
  return newest.enteredAt + REMINDER_DELAY;
}
