import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createPublicClient, createSessionClient } from '@api/client';
import { revokeSession, verifyCode } from '@api/services/authApi';
import { enrol, type Enrolment } from '@api/services/facilityApi';
import type { AppServices } from '@clock/withTrueTime';
import type { ErrorLog } from '@errors/createErrorLog';
import type { ReminderSettings } from '@reminders/reminderSettings';
import { readAwaitedCode } from '@session/awaitedCode';
import type { MembershipEnd } from '@session/createSenders';
import { createWorkplaces } from '@session/createWorkplaces';
import {
  isSignIn,
  readCredentials,
  removeCredentials,
  storeCredentials,
  type Credentials,
  type SignIn,
} from '@session/credentials';
import { findFormerSignIn, withFormerId } from '@session/formerSignIn';
import { leaveFacility } from '@session/leaveFacility';
import { openSession, type Session } from '@session/openSession';
import type { Workplace } from '@session/openWorkplace';
import { syncBriefly } from '@sync/syncBriefly';
import { createQueue } from '@utils/createQueue';
import { createCodeSlice, type CodeSlice } from './createCodeSlice';

export interface AuthState extends CodeSlice {
  /** Set once the sign-in code is verified. */
  credentials?: Credentials;
  /** Set once the user also has a facility. */
  session?: Session;
  /** Those that no screen shows. They hold what was left by members who signed out. */
  otherWorkplaces: Workplace[];
  /** Set if the last session ended because her membership did. */
  membershipEnd?: MembershipEnd;
  /** Set while she has no facility, if the phone still holds the records of her last one. */
  formerSignIn?: SignIn;
  resume(): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  enrol(enrolment: Enrolment): Promise<void>;
  /** Erases the records. What the server may lack stays until it has been sent. */
  signOut(): Promise<void>;
  /** Also signs her out, since a session belongs to one membership for good. */
  leaveFacility(): Promise<void>;
}

export function createAuthStore(
  services: AppServices,
  errorLog: ErrorLog,
  reminderSettings: StoreApi<ReminderSettings>,
): StoreApi<AuthState> {
  const { keystore, files } = services;
  const publicClient = createPublicClient(services.apiUrl);
  const enqueue = createQueue();
  const logFailedWipe = (error: unknown) => errorLog.record('wipe', error);

  /** Nothing waits for this: the token is already deleted here, and lapses on the server. */
  function revoke({ refreshToken }: Credentials): void {
    revokeSession(publicClient, refreshToken).catch((error: unknown) =>
      errorLog.record('sign-out', error),
    );
  }

  return createStore<AuthState>((set, get) => {
    const workplaces = createWorkplaces(services, errorLog, reminderSettings, {
      onSyncEnd: () => enqueue(afterSync).catch(logFailedWipe),
      onForgotten: revoke,
    });
    const signedIn = () => [get().credentials].filter(isSignIn);

    function afterSync(): Promise<void> {
      return signedIn().some(workplaces.membershipEndOf) ? signOut() : tidy();
    }

    /** What was left must be sent even if erasing the rest fails. */
    const tidy = () => workplaces.tidy(signedIn()).finally(listOtherWorkplaces);

    function listOtherWorkplaces(): void {
      const otherWorkplaces = workplaces.notInUse();
      if (!shallow(otherWorkplaces, get().otherWorkplaces)) {
        set({ otherWorkplaces });
      }
    }

    async function activate(credentials?: Credentials): Promise<void> {
      let session: Session | undefined;
      if (isSignIn(credentials)) {
        const { facility, user } = credentials;
        session = openSession(await workplaces.open(facility, [credentials]), user);
      }
      set({ credentials, session, formerSignIn: undefined });
      await tidy().catch(logFailedWipe);
      if (credentials && !session) {
        const { otherWorkplaces } = get();
        set({ formerSignIn: await findFormerSignIn(keystore, otherWorkplaces, credentials.email) });
      }
    }

    async function switchTo(credentials: Credentials): Promise<void> {
      const previous = get().credentials;
      if (isSignIn(previous)) {
        await workplaces.addSignedOut(previous);
        await files.clear();
      }
      await storeCredentials(keystore, credentials);
      set({ membershipEnd: undefined });
      await activate(credentials);
    }

    async function signOut(): Promise<void> {
      const { credentials } = get();
      if (isSignIn(credentials)) {
        await workplaces.addSignedOut(credentials);
      }
      await removeCredentials(keystore);
      // The screens go first, so that nothing is saved while the records are erased.
      set({ credentials: undefined, session: undefined });

      if (isSignIn(credentials)) {
        await tidy();
        await files.clear();
        set({ membershipEnd: workplaces.membershipEndOf(credentials) });
      } else if (credentials) {
        revoke(credentials);
      }
    }

    async function syncAndSignOut(): Promise<void> {
      const { session } = get();
      if (session) {
        await syncBriefly(session.sync);
      }
      await signOut();
    }

    return {
      ...createCodeSlice(services, publicClient, set),
      otherWorkplaces: [],
      resume: () =>
        enqueue(async () => {
          if (!get().credentials) {
            set({ awaitedCode: await readAwaitedCode(keystore, services.now()) });
            await activate(await readCredentials(keystore));
          }
        }),
      async signIn(email, code) {
        const reply = await verifyCode(publicClient, email, code);
        await enqueue(() => switchTo({ ...reply, email }));
        await get().stopAwaitingCode();
      },
      async enrol(enrolment) {
        const { credentials, formerSignIn } = get();
        if (credentials) {
          const client = createSessionClient(services, credentials);
          const membership = await enrol(client, withFormerId(enrolment, formerSignIn));
          await enqueue(() => switchTo({ ...credentials, ...membership }));
        }
      },
      signOut: () => enqueue(syncAndSignOut),
      leaveFacility: () =>
        enqueue(async () => {
          const { session } = get();
          if (session) {
            await leaveFacility(session);
            await syncAndSignOut();
          }
        }),
    };
  });
}
