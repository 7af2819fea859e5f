import type { Database } from '@services/database';

export interface Reminder {
  caseId: string;
  /** An observation's type, or the rule that the clock opens. */
  type: string;
  kind: 'overdue' | 'warning';
  /** When it ought to ring. */
  wantedAt: number;
}

export interface PlannedReminder extends Reminder {
  ringsAt: number;
  /** False where another of her reminders rings for both. */
  ringsItself: boolean;
  /** How far the phone's clock was ahead when its alarm was set. */
  clockError?: number;
}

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
