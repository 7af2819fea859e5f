import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@clock/withTrueTime';
import type { ErrorLog } from '@errors/createErrorLog';
import { wordsOf } from '@i18n/locale';
import { openPractice, type PracticeWard } from '@session/practice/openPractice';
import { erasePractice, readClockLeads } from '@session/practice/storedPractice';
import { createQueue } from '@utils/createQueue';
import type { AuthState } from './authState';
import type { Overlays } from './createOverlayStore';
import type { PreferenceState } from './createPreferenceStore';

export interface PracticeState {
  /** Set while Practice is shown. That is never stored, so a restart opens the real ward. */
  ward?: PracticeWard;
  enter(): Promise<void>;
  /** Her practice cases stay for the next time. */
  leave(): void;
  /** Erases her practice cases, and sets the clock back. */
  clear(): Promise<void>;
}

interface OtherStores {
  auth: StoreApi<AuthState>;
  preferences: StoreApi<PreferenceState>;
  overlays: StoreApi<Overlays>;
}

export function createPracticeStore(
  services: AppServices,
  errorLog: ErrorLog,
  { auth, preferences, overlays }: OtherStores,
): StoreApi<PracticeState> {
  const enqueue = createQueue();
  const words = () => wordsOf(preferences.getState().language).practice;
  const store = createStore<PracticeState>(() => ({
    enter: () => enqueue(enter),
    leave,
    clear: () => enqueue(clear),
  }));

  /** Undefined if the member in front has changed meanwhile. */
  async function openHers(): Promise<PracticeWard | undefined> {
    const { session, signIns } = auth.getState();
    const signIn = signIns.find(({ user }) => user.id === session?.user.id);
    if (!signIn) {
      return undefined;
    }
    const ward = await openPractice(services, errorLog, signIn, words().title);
    return auth.getState().session === session ? ward : undefined;
  }

  async function enter(): Promise<void> {
    store.setState({ ward: await openHers() });
  }

  function leave(): void {
    if (store.getState().ward) {
      store.setState({ ward: undefined });
      overlays.getState().guardAgainstDoubleTap();
      if (auth.getState().session) {
        overlays.getState().showToast(words().left);
      }
    }
  }

  async function clear(): Promise<void> {
    const { ward } = store.getState();
    if (!ward) {
      return;
    }
    await erasePractice(services, ward.session.user.id);
    const emptyWard = await openHers();
    // A tapped reminder may have taken her to a real labour meanwhile.
    if (store.getState().ward) {
      store.setState({ ward: emptyWard });
    }
  }

  async function eraseThoseOfSignedOut(): Promise<void> {
    for (const userId of Object.keys(await readClockLeads(services))) {
      if (!auth.getState().signIns.some(({ user }) => user.id === userId)) {
        await erasePractice(services, userId);
      }
    }
  }

  auth.subscribe(({ session, signIns }, before) => {
    if (session !== before.session) {
      leave();
    }
    // Also at start-up, which finishes an erasure that was interrupted.
    if (signIns !== before.signIns) {
      enqueue(eraseThoseOfSignedOut).catch((error: unknown) => errorLog.record('wipe', error));
    }
  });

  return store;
}
