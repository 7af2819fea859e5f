import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@clock/withTrueTime';
import type { ErrorLog } from '@errors/createErrorLog';
import { wordsOf } from '@i18n/locale';
import type { ReminderSettings } from '@reminders/reminderSettings';
import { eraseAbandonedFacilities } from '@session/eraseAbandonedFacilities';
import { ownSignInsIn } from '@session/roster';
import type { AuthState } from './authState';
import { createAuthStore } from './createAuthStore';
import { createLockStore, type LockState } from './createLockStore';
import { createOverlayStore, type Overlays } from './createOverlayStore';
import { createPracticeStore, type PracticeState } from './createPracticeStore';
import { createPreferenceStore, type PreferenceState } from './createPreferenceStore';

export interface Stores {
  auth: StoreApi<AuthState>;
  lock: StoreApi<LockState>;
  preferences: StoreApi<PreferenceState>;
  overlays: StoreApi<Overlays>;
  practice: StoreApi<PracticeState>;
  /**
   * Reads what is stored and opens the workplaces. It needs no network and no screen.
   * Every caller shares one start, unless that failed.
   */
  start(): Promise<void>;
}

/** The app's stores, and how each follows the others. */
export function createStores(services: AppServices, errorLog: ErrorLog): Stores {
  const preferences = createPreferenceStore(services.settings);
  const overlays = createOverlayStore(errorLog);
  const reminderSettings = createStore<ReminderSettings>((_, get) => ({
    language: preferences.getState().language,
    isEntering: false,
    onFailure(error) {
      errorLog.record('reminders', error);
      overlays.getState().showToastIfNoneShown(wordsOf(get().language).reminders.failed);
    },
  }));
  const lock = createLockStore(services);
  const auth = createAuthStore(services, errorLog, { lock, preferences, reminderSettings });

  /** Her switch does not silence a workplace where only a colleague is signed in. */
  function chooseRingingFacilities(): void {
    const roster = auth.getState();
    const facilityIds = new Set(roster.signIns.map(({ facility }) => facility.id));
    if (!preferences.getState().remindersOn) {
      ownSignInsIn(roster).forEach(({ facility }) => facilityIds.delete(facility.id));
    }
    reminderSettings.setState({ facilityIds: [...facilityIds] });
  }

  auth.subscribe(({ session, signIns }, before) => {
    if (signIns !== before.signIns) {
      chooseRingingFacilities();
    }
    if (session?.user.id !== before.session?.user.id) {
      // A sheet cannot be drawn without its session, so it must close before the next render.
      overlays.getState().closeAllSheets();
    }
  });
  preferences.subscribe(({ language, remindersOn }, before) => {
    if (language !== before.language) {
      reminderSettings.setState({ language });
    }
    if (remindersOn !== before.remindersOn && auth.getState().session) {
      chooseRingingFacilities();
    }
  });
  overlays.subscribe(({ sheets, copiedCaseId }) => {
    const before = reminderSettings.getState();
    const isEntering = sheets.length > 0;
    if (isEntering !== before.isEntering || copiedCaseId !== before.copiedCaseId) {
      reminderSettings.setState({ isEntering, copiedCaseId });
    }
  });

  async function load(): Promise<void> {
    // First, or a reminder that she has switched off could ring.
    await preferences.getState().load();
    // This reads every sign-in, so a damaged key fails here even with nobody in front.
    await eraseAbandonedFacilities(services, errorLog);
    await lock.getState().load();
    await auth.getState().resume();
  }
  let loading: Promise<void> | undefined;

  return {
    auth,
    lock,
    preferences,
    overlays,
    practice: createPracticeStore(services, errorLog, { auth, preferences, overlays }),
    start() {
      loading ??= load().catch((error: unknown) => {
        loading = undefined;
        throw error;
      });
      return loading;
    },
  };
}
