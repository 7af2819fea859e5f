import type { PlannedReminder, Reminder } from '@db/reminderPlan';
import type { RingOptions } from '@services/reminderScheduler';

export function isUrgent({ kind }: Reminder): boolean {
  return kind === 'urgent' || kind === 'colleague';
}

export function ringOptionsOf(reminder: PlannedReminder): RingOptions {
  return { isUrgent: isUrgent(reminder), repeats: reminder.repeats };
}
