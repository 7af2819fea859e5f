import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPublicClient, createSessionClient } from '@api/client';
import { requestCode, revokeSession, verifyCode } from '@api/services/authApi';
import { enrol, type Enrolment } from '@api/services/facilityApi';
import { countUnsent } from '@db/outbox';
import type { DeviceServices } from '@services/deviceServices';
import { createQueue } from '@sync/createQueue';
import {
  readCredentials,
  removeCredentials,
  storeCredentials,
  type Credentials,
} from './credentials';
import { openWard, type Ward } from './openWard';

export interface Session {
  /** Set once she has given her code. */
  credentials?: Credentials;
  /** Set once she also has a facility. */
  ward?: Ward;
  /** The last session ended because a coordinator removed her. */
  wasRemoved?: boolean;
  resume(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  enrol(enrolment: Enrolment): Promise<void>;
  /** Deletes her records from the phone, unless some are unsent: those wait for her alone. */
  signOut(): Promise<void>;
}

export function createSessionStore(services: DeviceServices): StoreApi<Session> {
  const { keystore } = services;
  const publicClient = createPublicClient(services.apiUrl);
  const inTurn = createQueue();

  return createStore<Session>((set, get) => {
    async function enter(credentials?: Credentials): Promise<void> {
      const { user, facility } = credentials ?? {};
      const ward =
        credentials && user && facility
          ? await openWard(services, credentials, user, facility)
          : undefined;
      ward?.sync.status.subscribe(({ failure }, before) => {
        if (failure === 'member_removed' && before.failure !== failure) {
          inTurn(() => leave(true)).catch(() =>
            ward.sync.status.setState({ failure: 'unexpected' }),
          );
        }
      });
      set({ credentials, ward, wasRemoved: false });
    }

    async function switchTo(credentials: Credentials): Promise<void> {
      await storeCredentials(keystore, credentials);
      await get().ward?.close();
      await enter(credentials);
    }

    async function leave(wasRemoved: boolean): Promise<void> {
      const { credentials, ward } = get();
      if (!credentials) {
        return;
      }
      await ward?.close();
      if (ward && (wasRemoved || (await countUnsent(ward.db)) === 0)) {
        await ward.wipe();
      }
      await removeCredentials(keystore);
      set({ credentials: undefined, ward: undefined, wasRemoved });
      // She can sign out with no signal: the token is gone from the phone, and lapses unused.
      await Promise.allSettled([revokeSession(publicClient, credentials.refreshToken)]);
    }

    return {
      resume: () =>
        inTurn(async () => {
          if (!get().credentials) {
            await enter(await readCredentials(keystore));
          }
        }),
      requestCode: (email) => requestCode(publicClient, email),
      async signIn(email, code) {
        const reply = await verifyCode(publicClient, email, code);
        await inTurn(() => switchTo({ ...reply, email }));
      },
      async enrol(enrolment) {
        const { credentials } = get();
        if (credentials) {
          const membership = await enrol(createSessionClient(services, credentials), enrolment);
          await inTurn(() => switchTo({ ...credentials, ...membership }));
        }
      },
      signOut: () => inTurn(() => leave(false)),
    };
  });
}
