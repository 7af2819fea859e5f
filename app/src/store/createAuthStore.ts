import { compact } from '@lahira/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPublicClient, createSessionClient } from '@api/client';
import { revokeSession, verifyCode } from '@api/services/authApi';
import { enrol } from '@api/services/facilityApi';
import type { AppServices } from '@clock/withTrueTime';
import { AppError } from '@errors/AppError';
import type { ErrorLog } from '@errors/createErrorLog';
import type { ReminderSettings } from '@reminders/reminderSettings';
import { readAwaitedCode } from '@session/awaitedCode';
import { createWorkplaces } from '@session/createWorkplaces';
import { isSignIn, withoutSessions, type Credentials } from '@session/credentials';
import { withFormerId } from '@session/formerSignIn';
import { leaveFacility } from '@session/leaveFacility';
import {
  afterSignIn,
  ownSignInsIn,
  peopleIn,
  readRoster,
  sessionsIn,
  withInFront,
} from '@session/roster';
import { syncBriefly } from '@sync/syncBriefly';
import { createQueue } from '@utils/createQueue';
import type { AuthState } from './authState';
import { createCodeSlice } from './createCodeSlice';
import type { LockState } from './createLockStore';
import type { PreferenceState } from './createPreferenceStore';
import { createRosterKeeper } from './createRosterKeeper';

interface OtherStores {
  lock: StoreApi<LockState>;
  preferences: StoreApi<PreferenceState>;
  reminderSettings: StoreApi<ReminderSettings>;
}

export function createAuthStore(
  services: AppServices,
  errorLog: ErrorLog,
  { lock, preferences, reminderSettings }: OtherStores,
): StoreApi<AuthState> {
  const { keystore } = services;
  const { hasPin, checkPin, unlock, unlockByEmail } = lock.getState();
  const publicClient = createPublicClient(services.apiUrl);
  const enqueue = createQueue();

  /** Nothing waits for this: the token is already deleted here, and lapses on the server. */
  function revoke({ refreshToken }: Credentials): void {
    revokeSession(publicClient, refreshToken).catch((error: unknown) =>
      errorLog.record('sign-out', error),
    );
  }

  return createStore<AuthState>((set, get) => {
    const workplaces = createWorkplaces(services, errorLog, reminderSettings, {
      onSyncEnd() {
        enqueue(roster.afterSync).catch((error: unknown) => errorLog.record('wipe', error));
      },
      onForgotten: revoke,
    });
    const roster = createRosterKeeper({
      services,
      errorLog,
      workplaces,
      lock,
      preferences,
      revoke,
      get,
      set,
    });

    async function bringToFront(credentials?: Credentials): Promise<void> {
      if (!credentials) {
        throw new AppError('member_removed');
      }
      await roster.change(withInFront(get(), credentials, hasPin));
    }

    async function syncAndSignOut(leaving: (Credentials | undefined)[]): Promise<void> {
      const { session } = get();
      if (session) {
        await syncBriefly(session.sync);
      }
      await roster.signOut(compact(leaving));
    }

    return {
      ...createCodeSlice(services, publicClient, set),
      signIns: [],
      otherWorkplaces: [],

      resume: () =>
        enqueue(async () => {
          if (!get().credentials) {
            set({ awaitedCode: await readAwaitedCode(keystore, services.now()) });
            const stored = await readRoster(keystore);
            lock.setState({ isLocked: hasPin(stored.credentials?.email) });
            await roster.start(stored);
          }
        }),

      whenIdle: () => enqueue(async () => {}),

      async signIn(email, code, { addsWorkplace } = {}) {
        const { otherSessions = [], ...reply } = await verifyCode(
          publicClient,
          email,
          code,
          addsWorkplace,
        );
        const main = { ...reply, email };
        const others = otherSessions.map((session) => ({ ...session, email }));
        [main, ...others].filter(isSignIn).forEach(workplaces.forgetMembershipEnd);
        await enqueue(() => roster.change(afterSignIn(get(), main, others, hasPin)));
        withoutSessions([main, ...others], sessionsIn(get())).forEach(revoke);
        set({ membershipEnd: undefined });
        unlockByEmail(email);
        await get().stopAwaitingCode();
      },

      async enrol(enrolment) {
        const { credentials, formerSignIn } = get();
        if (credentials) {
          const client = createSessionClient(services, credentials);
          const membership = await enrol(client, withFormerId(enrolment, formerSignIn));
          await enqueue(() => bringToFront({ ...credentials, ...membership }));
        }
      },

      async unlockAs(email, pin) {
        if (!(await checkPin(email, pin))) {
          return false;
        }
        await enqueue(async () => {
          if (email !== get().credentials?.email) {
            await bringToFront(peopleIn(get()).find((person) => person.email === email));
          }
          unlock();
        });
        return true;
      },

      changeWorkplace: (facilityId) =>
        enqueue(() =>
          bringToFront(ownSignInsIn(get()).find(({ facility }) => facility.id === facilityId)),
        ),

      signOut: () => enqueue(() => syncAndSignOut([get().credentials, ...ownSignInsIn(get())])),
      signOutHere: () => enqueue(() => syncAndSignOut([get().credentials])),

      leaveFacility: () =>
        enqueue(async () => {
          const { session, credentials } = get();
          if (session) {
            await leaveFacility(session);
            await syncAndSignOut([credentials]);
          }
        }),

      dismissEndedSignIn: () => set({ endedSignIn: undefined }),
    };
  });
}
