import { groupBy } from '@lahira/domain';
import type { PlannedReminder } from '@db/reminderPlan';
import { isSameReminder, type WatchedCase } from './planReminders';

/** Enough for her to take back the last few readings of one type. */
const REMEMBERED_OF_EACH_TYPE = 3;

/**
 * What has rung and is no longer wanted. Undo, or switching reminders on again, can make it wanted
 * once more, so it stays in the stored plan, silent, for as long as its case is open.
 */
export function rememberRung(
  rung: PlannedReminder[],
  plan: PlannedReminder[],
  cases: WatchedCase[],
): PlannedReminder[] {
  const unwanted = rung
    .filter((old) => cases.some(({ caseId }) => caseId === old.caseId))
    .filter((old) => !plan.some((wanted) => isSameReminder(old, wanted)))
    .sort((a, b) => a.wantedAt - b.wantedAt);
  return [...groupBy(unwanted, ({ caseId, type }) => `${caseId} ${type}`).values()]
    .flatMap((ofType) => ofType.slice(-REMEMBERED_OF_EACH_TYPE))
    .map((old) => ({ ...old, ringsItself: false, isOver: true }));
}
