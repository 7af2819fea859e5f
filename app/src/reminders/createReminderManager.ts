import { isClockError, MINUTE } from '@lahira/domain';
import type { AppServices } from '@clock/withTrueTime';
import { readReminderPlan, storeReminderPlan, type PlannedReminder } from '@db/reminderPlan';
import type { Database } from '@services/database';
import type { ReminderPermission, ReminderText } from '@services/reminderScheduler';
import { createQueue } from '@utils/createQueue';
import {
  isSameCaseAndType,
  isSameReminder,
  planReminders,
  type WatchedCase,
} from './planReminders';
import { rememberRung } from './rememberRung';

export type ReminderTexts = Record<PlannedReminder['kind'], ReminderText>;

interface UpdateOptions {
  texts: ReminderTexts;
  missingPermissions?: ReminderPermission[];
  /** Delays an overdue reminder, which the entry in hand may be about to satisfy. */
  isEntering?: boolean;
  /** The case whose paper notes she is copying. Its record lags behind her, so it only seems overdue. */
  copiedCaseId?: string;
  /** How many workplaces share the phone's limit on pending reminders. */
  workplaceCount?: number;
}

interface ReminderManager {
  /** Schedules and cancels the phone's notifications to match the cases. */
  update(cases: WatchedCase[], options: UpdateOptions): Promise<void>;
  /** Cancels every reminder, and ignores later updates. */
  stop(): Promise<void>;
}

const QUIET_WHILE_ENTERING = 2 * MINUTE;
/** Each save renews it. It has an end, in case she is called away with the sheet open. */
const QUIET_WHILE_COPYING = 15 * MINUTE;

const ringing = (plan: PlannedReminder[]) => plan.filter(({ ringsItself }) => ringsItself);

function isSameAlarm(a: PlannedReminder, b: PlannedReminder): boolean {
  return isSameReminder(a, b) && a.ringsAt === b.ringsAt;
}

export function createReminderManager(
  { reminders, now, clock }: AppServices,
  db: Database,
): ReminderManager {
  const enqueue = createQueue();
  // Unset at start, when everything is scheduled again because a force-stop drops alarms.
  let scheduledSettings: string | undefined;
  let isStopped = false;

  async function replacePlan(previous: PlannedReminder[], plan: PlannedReminder[]): Promise<void> {
    const dropped = ringing(previous).filter(
      (old) => !ringing(plan).some((kept) => isSameCaseAndType(old, kept)),
    );
    await Promise.all(dropped.map(({ caseId, type }) => reminders.cancel(caseId, type)));
    if (JSON.stringify(plan) !== JSON.stringify(previous)) {
      await storeReminderPlan(db, plan);
    }
  }

  async function update(
    cases: WatchedCase[],
    { texts, missingPermissions = [], isEntering, copiedCaseId, workplaceCount }: UpdateOptions,
  ): Promise<void> {
    const previous = await readReminderPlan(db);
    const time = now();
    const earliestRing = isEntering ? time + QUIET_WHILE_ENTERING : time;
    const watchedCases = cases.map((watched) =>
      watched.caseId === copiedCaseId
        ? { ...watched, quietUntil: time + QUIET_WHILE_COPYING }
        : watched,
    );
    const clockError = clock.state.getState().error;
    // Alarms go by the phone's clock. One set under another error may not have rung when planned.
    const onTime = previous.filter((old) => !isClockError(clockError - (old.clockError ?? 0)));
    const plan = planReminders(watchedCases, onTime, time, earliestRing, workplaceCount).map(
      (reminder) => ({
        ...reminder,
        clockError,
      }),
    );

    // An alarm keeps its wording, and stays silent or inexact if it was set without a permission.
    const settings = JSON.stringify({ texts, missingPermissions, clockError });
    const mustReschedulePending = settings !== scheduledSettings;
    const rung = onTime.filter(({ ringsAt }) => ringsAt <= time);
    const upToDate = ringing(mustReschedulePending ? rung : onTime);
    const toSchedule = ringing(plan).filter(
      (wanted) => !upToDate.some((old) => isSameAlarm(old, wanted)),
    );

    await Promise.all(
      toSchedule.map(({ caseId, type, ringsAt, kind }) =>
        reminders.schedule(caseId, type, ringsAt + clockError, texts[kind]),
      ),
    );
    scheduledSettings = settings;
    await replacePlan(previous, [...plan, ...rememberRung(rung, plan, cases)]);
  }

  return {
    async update(cases, options) {
      if (!isStopped) {
        await enqueue(() => update(cases, options));
      }
    },
    stop() {
      isStopped = true;
      return enqueue(async () => replacePlan(await readReminderPlan(db), []));
    },
  };
}
