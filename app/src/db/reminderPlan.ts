import type { PlannedReminder } from '@reminders/planReminders';
import type { Database } from '@services/database';

export async function readReminderPlan(db: Database): Promise<PlannedReminder[]> {
  const [row] = await db.select<{ plan: string }>('SELECT plan FROM reminders');
  return row ? JSON.parse(row.plan) : [];
}

export function storeReminderPlan(db: Database, plan: PlannedReminder[]): Promise<void> {
  return db.batch([
    ['DELETE FROM reminders', []],
    ['INSERT INTO reminders (plan) VALUES (?)', [JSON.stringify(plan)]],
  ]);
}
