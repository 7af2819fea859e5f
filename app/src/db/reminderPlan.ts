import type { Database } from '@services/database';

export interface Reminder {
  caseId: string;
  /** An observation's type, or a warning's rule. */
  type: string;
  /** The clock opens a `warning` or an `urgent` one. A `colleague` recorded an urgent one. */
  kind: 'overdue' | 'warning' | 'urgent' | 'colleague';
  /** When it ought to ring. */
  wantedAt: number;
  /** The colleagues' findings that it is about. It does not ring again while one of them stands. */
  findingKeys?: string[];
}

export interface PlannedReminder extends Reminder {
  ringsAt: number;
  /** False where another of her reminders rings for both. */
  ringsItself: boolean;
  /** It has rung and is no longer wanted. */
  isOver?: boolean;
  /** How far the phone's clock was ahead when its alarm was set. */
  clockError?: number;
  /** It rings again until it is answered. */
  repeats?: boolean;
  /** The phone failed to set or cancel its alarm, so the next plan tries again. */
  hasFailed?: boolean;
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
