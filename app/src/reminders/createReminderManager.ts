import { MINUTE } from '@lahira/domain';
import { readReminderPlan, storeReminderPlan, type PlannedReminder } from '@db/reminderPlan';
import type { Database } from '@services/database';
import type { DeviceServices } from '@services/deviceServices';
import type { ReminderText } from '@services/reminderScheduler';
import { createQueue } from '@utils/createQueue';
import { isSameSlot, planReminders, type WatchedCase } from './planReminders';

export type ReminderTexts = Record<PlannedReminder['kind'], ReminderText>;

export interface ReminderManager {
  /**
   * Brings the phone's notifications in line with the cases. New `texts` schedule every pending one
   * again. While she `isEntering`, an overdue one waits, so copying old notes rings no alarm.
   */
  update(cases: WatchedCase[], texts: ReminderTexts, isEntering?: boolean): Promise<void>;
  /** Cancels them all, for good. */
  stop(): Promise<void>;
}

const QUIET_WHILE_ENTERING = 2 * MINUTE;

const ringing = (plan: PlannedReminder[]) => plan.filter(({ ringsItself }) => ringsItself);

export function createReminderManager(
  { reminders, now }: DeviceServices,
  db: Database,
): ReminderManager {
  const enqueue = createQueue();
  // Unset at start, when everything is scheduled again because a force-stop drops alarms.
  let scheduledTexts: ReminderTexts | undefined;
  let isStopped = false;

  async function replace(previous: PlannedReminder[], plan: PlannedReminder[]): Promise<void> {
    const dropped = ringing(previous).filter(
      (old) => !ringing(plan).some((kept) => isSameSlot(old, kept)),
    );
    await Promise.all(dropped.map(({ caseId, type }) => reminders.cancel(caseId, type)));
    if (JSON.stringify(plan) !== JSON.stringify(previous)) {
      await storeReminderPlan(db, plan);
    }
  }

  async function update(
    cases: WatchedCase[],
    texts: ReminderTexts,
    isEntering = false,
  ): Promise<void> {
    const previous = await readReminderPlan(db);
    const time = now();
    const plan = planReminders(
      cases,
      previous,
      time,
      isEntering ? time + QUIET_WHILE_ENTERING : time,
    );
    const standing = ringing(previous).filter(
      ({ ringsAt }) => ringsAt <= time || texts === scheduledTexts,
    );
    const missing = ringing(plan).filter(
      (wanted) =>
        !standing.some(
          (old) =>
            isSameSlot(old, wanted) &&
            old.ringsAt === wanted.ringsAt &&
            old.wantedAt === wanted.wantedAt,
        ),
    );

    await Promise.all(
      missing.map(({ caseId, type, ringsAt, kind }) =>
        reminders.schedule(caseId, type, ringsAt, texts[kind]),
      ),
    );
    scheduledTexts = texts;
    await replace(previous, plan);
  }

  return {
    update: (...given) => (isStopped ? Promise.resolve() : enqueue(() => update(...given))),
    stop() {
      isStopped = true;
      return enqueue(async () => replace(await readReminderPlan(db), []));
    },
  };
}
