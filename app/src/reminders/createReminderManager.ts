import { isClockError, MINUTE } from '@lahira/domain';
import type { AppServices } from '@clock/withTrueTime';
import { readReminderPlan, storeReminderPlan, type PlannedReminder } from '@db/reminderPlan';
import type { Database } from '@services/database';
import type { ReminderPermission, ReminderText } from '@services/reminderScheduler';
import { createQueue } from '@utils/createQueue';
import { changeAlarms, type Failure } from './changeAlarms';
import {
  isSameCaseAndType,
  isSameReminder,
  planReminders,
  type WatchedCase,
} from './planReminders';
import { rememberRung } from './rememberRung';
import { ringOptionsOf } from './ringOptionsOf';

export type ReminderTexts = Record<PlannedReminder['kind'], ReminderText>;

interface UpdateOptions {
  texts: ReminderTexts;
  missingPermissions?: ReminderPermission[];
  /** Delays an overdue reminder, which the entry in hand may be about to satisfy. */
  isEntering?: boolean;
  /** The case whose paper notes she is copying. Its record lags behind her, so it only seems overdue. */
  copiedCaseId?: string;
  /** Milliseconds since she opened the sheet or last saved. Both delays count from then. */
  idleFor?: number;
  /** How many workplaces share the phone's limit on pending reminders. */
  workplaceCount?: number;
}

interface ReminderManager {
  /**
   * Schedules and cancels the phone's notifications to match the cases.
   * If one of them fails, it rejects after doing the rest.
   */
  update(cases: WatchedCase[], options: UpdateOptions): Promise<void>;
  /** Cancels every reminder, and ignores later updates. */
  stop(): Promise<void>;
}

const QUIET_WHILE_ENTERING = 2 * MINUTE;
/** Each save renews it. It has an end, in case she is called away with the sheet open. */
const QUIET_WHILE_COPYING = 15 * MINUTE;

const ringing = (plan: PlannedReminder[]) => plan.filter(({ ringsItself }) => ringsItself);

function isSameAlarm(a: PlannedReminder, b: PlannedReminder): boolean {
  return isSameReminder(a, b) && a.ringsAt === b.ringsAt && a.repeats === b.repeats;
}

export function createReminderManager(
  { reminders, now, clock }: AppServices,
  db: Database,
): ReminderManager {
  const enqueue = createQueue();
  // Unset at start, when everything is scheduled again because a force-stop drops alarms.
  let scheduledSettings: string | undefined;
  let isStopped = false;

  function cancelUnwanted(
    previous: PlannedReminder[],
    plan: PlannedReminder[],
  ): Promise<Failure[]> {
    const unwanted = ringing(previous).filter(
      (old) => !ringing(plan).some((kept) => isSameCaseAndType(old, kept)),
    );
    return changeAlarms(unwanted, ({ caseId, type }) => reminders.cancel(caseId, type));
  }

  async function storeResult(
    previous: PlannedReminder[],
    plan: PlannedReminder[],
    failures: Failure[],
  ): Promise<void> {
    const failed = failures.map(({ reminder }) => reminder);
    const result = [
      ...plan.filter((reminder) => !failed.includes(reminder)),
      ...failed.map((reminder) => ({ ...reminder, hasFailed: true })),
    ];
    if (JSON.stringify(result) !== JSON.stringify(previous)) {
      await storeReminderPlan(db, result);
    }
    const [failure] = failures;
    if (failure) {
      throw failure.error;
    }
  }

  async function update(
    cases: WatchedCase[],
    {
      texts,
      missingPermissions = [],
      isEntering,
      copiedCaseId,
      idleFor = 0,
      workplaceCount,
    }: UpdateOptions,
  ): Promise<void> {
    const previous = await readReminderPlan(db);
    const time = now();
    const activeAt = time - idleFor;
    const earliestRing = isEntering ? Math.max(time, activeAt + QUIET_WHILE_ENTERING) : time;
    const watchedCases = cases.map((watched) =>
      watched.caseId === copiedCaseId
        ? { ...watched, quietUntil: activeAt + QUIET_WHILE_COPYING }
        : watched,
    );
    const clockError = clock.state.getState().error;
    // Alarms go by the phone's clock. One set under another error may not have rung when planned.
    const onTime = previous
      .filter(({ hasFailed }) => !hasFailed)
      .filter((old) => !isClockError(clockError - (old.clockError ?? 0)));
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

    // Cancelling comes first, to make room under the limit on pending notifications.
    const notCancelled = await cancelUnwanted(previous, plan);
    const notScheduled = await changeAlarms(toSchedule, (reminder) => {
      const { caseId, type, ringsAt, kind } = reminder;
      const options = ringOptionsOf(reminder);
      return reminders.schedule(caseId, type, ringsAt + clockError, texts[kind], options);
    });
    scheduledSettings = settings;
    const remembered = rememberRung(rung, plan, cases);
    await storeResult(previous, [...plan, ...remembered], [...notCancelled, ...notScheduled]);
  }

  return {
    async update(cases, options) {
      if (!isStopped) {
        await enqueue(() => update(cases, options));
      }
    },
    stop() {
      isStopped = true;
      return enqueue(async () => {
        const previous = await readReminderPlan(db);
        await storeResult(previous, [], await cancelUnwanted(previous, []));
      });
    },
  };
}
