import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPublicClient, createSessionClient } from '@api/client';
import { requestCode, revokeSession, verifyCode } from '@api/services/authApi';
import { enrol, type Enrolment } from '@api/services/facilityApi';
import type { AppServices } from '@clock/withTrueTime';
import { countUnsent } from '@db/readOutbox';
import { errorCodeOf } from '@errors/AppError';
import type { ErrorLog } from '@errors/createErrorLog';
import { readAwaitedCode, storeAwaitedCode, type AwaitedCode } from '@session/awaitedCode';
import {
  readCredentials,
  removeCredentials,
  storeCredentials,
  type Credentials,
} from '@session/credentials';
import { leaveFacility } from '@session/leaveFacility';
import { openSession, type Session } from '@session/openSession';
import { createQueue } from '@utils/createQueue';

export interface AuthState {
  /** Set once the sign-in code is verified. */
  credentials?: Credentials;
  /** Set once the user also has a facility. */
  session?: Session;
  /** The last session ended because a coordinator removed the user. */
  wasRemoved?: boolean;
  /** Set while the sign-in screen asks for the code. */
  awaitedCode?: AwaitedCode;
  resume(): Promise<void>;
  requestCode(email: string): Promise<void>;
  /** For a code that she already has. No new one is sent. */
  awaitCode(email: string): Promise<void>;
  stopAwaitingCode(): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  enrol(enrolment: Enrolment): Promise<void>;
  /** Deletes the user's database, unless it has unsent writes: then it stays until her next sign-in. */
  signOut(): Promise<void>;
  /** Also signs her out, since a session belongs to one membership for good. */
  leaveFacility(): Promise<void>;
}

export function createAuthStore(services: AppServices, errorLog: ErrorLog): StoreApi<AuthState> {
  const { keystore } = services;
  const publicClient = createPublicClient(services.apiUrl);
  const enqueue = createQueue();

  return createStore<AuthState>((set, get) => {
    async function activate(credentials?: Credentials): Promise<void> {
      let session: Session | undefined;
      if (credentials?.user && credentials.facility) {
        const { user, facility } = credentials;
        session = await openSession(services, errorLog, credentials, user, facility);
        signOutWhenRemoved(session);
      }
      set({ credentials, session, wasRemoved: false });
    }

    function signOutWhenRemoved({ sync }: Session): void {
      sync.status.subscribe(({ failure }, before) => {
        if (failure === 'member_removed' && before.failure !== failure) {
          enqueue(() => signOut({ wasRemoved: true })).catch((error: unknown) => {
            errorLog.record('wipe', error);
            sync.status.setState({ failure: 'unexpected' });
          });
        }
      });
    }

    function setAwaitedCode(awaitedCode: AwaitedCode | undefined): Promise<void> {
      set({ awaitedCode });
      return storeAwaitedCode(keystore, awaitedCode);
    }

    async function switchTo(credentials: Credentials): Promise<void> {
      await storeCredentials(keystore, credentials);
      await get().session?.close();
      await activate(credentials);
    }

    async function signOut({ wasRemoved }: { wasRemoved: boolean }): Promise<void> {
      const { credentials, session } = get();
      if (!credentials) {
        return;
      }
      await session?.close();
      if (session && (wasRemoved || (await countUnsent(session.db)) === 0)) {
        await session.wipe();
      }
      await removeCredentials(keystore);
      set({ credentials: undefined, session: undefined, wasRemoved });
      // Sign-out must work offline. The token is already deleted here, and expires on the server.
      await revokeSession(publicClient, credentials.refreshToken).catch((error: unknown) =>
        errorLog.record('sign-out', error),
      );
    }

    return {
      resume: () =>
        enqueue(async () => {
          if (!get().credentials) {
            set({ awaitedCode: await readAwaitedCode(keystore, services.now()) });
            await activate(await readCredentials(keystore));
          }
        }),
      async requestCode(email) {
        try {
          await requestCode(publicClient, email);
        } catch (error) {
          if (errorCodeOf(error) === 'mail_slow') {
            await get().awaitCode(email);
          }
          throw error;
        }
        await setAwaitedCode({ email, askedAt: services.now(), isSent: true });
      },
      awaitCode: (email) => setAwaitedCode({ email, askedAt: services.now(), isSent: false }),
      stopAwaitingCode: () => setAwaitedCode(undefined),
      async signIn(email, code) {
        const reply = await verifyCode(publicClient, email, code);
        await enqueue(() => switchTo({ ...reply, email }));
        await setAwaitedCode(undefined);
      },
      async enrol(enrolment) {
        const { credentials } = get();
        if (credentials) {
          const membership = await enrol(createSessionClient(services, credentials), enrolment);
          await enqueue(() => switchTo({ ...credentials, ...membership }));
        }
      },
      signOut: () => enqueue(() => signOut({ wasRemoved: false })),
      leaveFacility: () =>
        enqueue(async () => {
          const { session } = get();
          if (session) {
            await leaveFacility(session);
            await signOut({ wasRemoved: false });
          }
        }),
    };
  });
}
