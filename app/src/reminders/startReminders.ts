import type { StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@clock/withTrueTime';
import { openCaseIds } from '@db/caseIndex';
import { wordsOf, type Language } from '@i18n/locale';
import type { Database } from '@services/database';
import { createQueue } from '@utils/createQueue';
import { chooseRinging, silentCase } from './chooseRinging';
import { createReminderManager, type ReminderTexts } from './createReminderManager';
import { createWatchedCases } from './createWatchedCases';
import type { ReminderSettings } from './reminderSettings';

export interface Reminders {
  /** Resolves once the phone's alarms match the database. A failure goes to `onFailure`. */
  plan(changedCaseIds?: string[]): Promise<void>;
  /** Cancels every reminder, and plans no more. */
  stop(): Promise<void>;
}

function textsIn(language: Language): ReminderTexts {
  const { overdueTitle, warningTitle, body, channel } = wordsOf(language).reminders;
  return {
    overdue: { title: overdueTitle, body, channel },
    warning: { title: warningTitle, body, channel },
  };
}

/** Plans one facility's reminders now, and whenever the settings or the phone's clock change. */
export function startReminders(
  services: AppServices,
  db: Database,
  facilityId: string,
  settings: StoreApi<ReminderSettings>,
  signedInIds: () => string[],
): Reminders {
  const manager = createReminderManager(services, db);
  const watchedCases = createWatchedCases(db, services.now);
  const enqueue = createQueue();
  let isStopped = false;

  async function update(changedCaseIds: string[]): Promise<void> {
    watchedCases.markChanged(changedCaseIds);
    const { facilityIds, language, isEntering, copiedCaseId } = settings.getState();
    if (isStopped || !facilityIds) {
      return;
    }
    const isRinging = facilityIds.includes(facilityId);
    if (!isRinging) {
      // Checks can lapse before reminders are switched on again.
      watchedCases.markAllChanged();
    }
    const cases = isRinging
      ? await chooseRinging(db, signedInIds(), await watchedCases.read())
      : (await openCaseIds(db)).map(silentCase);
    await manager.update(cases, {
      texts: textsIn(language),
      missingPermissions: await services.reminders.missingPermissions(),
      isEntering,
      copiedCaseId,
      workplaceCount: facilityIds.length,
    });
  }

  const plan = (changedCaseIds: string[] = []) =>
    enqueue(() => update(changedCaseIds)).catch(settings.getState().onFailure);

  const stopFollowingSettings = settings.subscribe(() => plan());
  const stopFollowingClock = services.clock.state.subscribe(({ error }, before) => {
    if (error !== before.error) {
      enqueue(async () => watchedCases.markAllChanged());
      plan();
    }
  });
  plan();

  return {
    plan,
    stop() {
      isStopped = true;
      stopFollowingSettings();
      stopFollowingClock();
      return enqueue(manager.stop);
    },
  };
}
