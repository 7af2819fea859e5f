import type { PlannedReminder } from '@db/reminderPlan';
import { withTimeout } from '@utils/withTimeout';

/** A call that the phone never answers must not hold up later plans, or sign-out. */
export const LONGEST_CALL = 10_000;

export interface Failure {
  reminder: PlannedReminder;
  error: unknown;
}

/** Tries the change on each reminder, whatever happens to the others, and gives those that failed. */
export async function changeAlarms(
  reminders: PlannedReminder[],
  change: (reminder: PlannedReminder) => Promise<void>,
): Promise<Failure[]> {
  const failures: Failure[] = [];
  await Promise.all(
    reminders.map(async (reminder) => {
      try {
        await withTimeout(change(reminder), LONGEST_CALL);
      } catch (error) {
        failures.push({ reminder, error });
      }
    }),
  );
  return failures;
}
