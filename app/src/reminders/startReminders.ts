import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@clock/withTrueTime';
import { openCaseIds } from '@db/caseIndex';
import type { SharedDatabase } from '@db/shareLabourReads';
import { wordsOf, type Language } from '@i18n/locale';
import type { ReminderPermission } from '@services/reminderScheduler';
import { createQueue } from '@utils/createQueue';
import { withTimeout } from '@utils/withTimeout';
import { LONGEST_CALL } from './changeAlarms';
import { chooseRinging, silentCase } from './chooseRinging';
import { createReminderManager, type ReminderTexts } from './createReminderManager';
import { createWatchedCases } from './createWatchedCases';
import type { ReminderSettings } from './reminderSettings';

export interface Reminders {
  /** Whether the last plan failed. */
  status: StoreApi<{ hasFailed: boolean }>;
  /** Resolves once the phone's alarms match the database. A failure goes to `onFailure`. */
  plan(changedCaseIds?: string[]): Promise<void>;
  /** For her own save, which lets an open sheet hold overdue reminders back a little longer. */
  planAfterSave(caseId: string): Promise<void>;
  /** Cancels every reminder, and plans no more. */
  stop(): Promise<void>;
}

function textsIn(language: Language): ReminderTexts {
  const words = wordsOf(language).reminders;
  const { body, channel, urgentChannel } = words;
  return {
    overdue: { title: words.overdueTitle, body, channel },
    warning: { title: words.warningTitle, body, channel },
    urgent: { title: words.urgentTitle, body, channel: urgentChannel },
    colleague: { title: words.colleagueTitle, body, channel: urgentChannel },
  };
}

/** Plans one facility's reminders now, and whenever the settings or the phone's clock change. */
export function startReminders(
  services: AppServices,
  { db, labourOf }: SharedDatabase,
  facilityId: string,
  settings: StoreApi<ReminderSettings>,
  signedInIds: () => string[],
): Reminders {
  const manager = createReminderManager(services, db);
  const watchedCases = createWatchedCases({ db, labourOf }, services.now);
  const enqueue = createQueue();
  const status = createStore(() => ({ hasFailed: false }));
  const { onFailure } = settings.getState();
  let isStopped = false;
  let activeAtUptime = services.uptime();

  /** If the phone will not say, the alarms are set and cancelled all the same. */
  async function readMissingPermissions(): Promise<ReminderPermission[]> {
    try {
      return await withTimeout(services.reminders.missingPermissions(), LONGEST_CALL);
    } catch (error) {
      onFailure(error);
      return [];
    }
  }

  async function update(changedCaseIds: string[]): Promise<void> {
    watchedCases.markChanged(changedCaseIds);
    const { facilityIds, language, isEntering, copiedCaseId } = settings.getState();
    if (isStopped || !facilityIds) {
      return;
    }
    const missingPermissions = await readMissingPermissions();
    // Android 13 rejects a notification that she has not allowed.
    const isRinging =
      facilityIds.includes(facilityId) && !missingPermissions.includes('notifications');
    if (!isRinging) {
      // Checks can lapse before reminders are switched on again.
      watchedCases.markAllChanged();
    }
    const cases = isRinging
      ? await chooseRinging(db, signedInIds(), await watchedCases.read())
      : (await openCaseIds(db)).map(silentCase);
    await manager.update(cases, {
      texts: textsIn(language),
      missingPermissions,
      isEntering,
      copiedCaseId,
      idleFor: services.uptime() - activeAtUptime,
      workplaceCount: facilityIds.length,
    });
  }

  async function plan(changedCaseIds: string[] = []): Promise<void> {
    try {
      await enqueue(() => update(changedCaseIds));
      status.setState({ hasFailed: false });
    } catch (error) {
      status.setState({ hasFailed: true });
      onFailure(error);
    }
  }

  function planAfterActivity(changedCaseIds?: string[]): Promise<void> {
    activeAtUptime = services.uptime();
    return plan(changedCaseIds);
  }

  const stopFollowingSettings = settings.subscribe(() => planAfterActivity());
  const stopFollowingClock = services.clock.state.subscribe(({ error }, before) => {
    if (error !== before.error) {
      enqueue(async () => watchedCases.markAllChanged());
      plan();
    }
  });
  plan();

  return {
    status,
    plan,
    planAfterSave: (caseId) => planAfterActivity([caseId]),
    stop() {
      isStopped = true;
      stopFollowingSettings();
      stopFollowingClock();
      // A failure must not keep her records from being erased at sign-out.
      return enqueue(manager.stop).catch(onFailure);
    },
  };
}
