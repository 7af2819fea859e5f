import { errorReplySchema } from '@lahira/domain';
import type { AxiosError } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSessionClient, type ApiClient } from '@api/client';
import { doubtServer } from '@db/onlyCopy';
import { AppError, type AppErrorCode } from '@errors/AppError';
import type { Database } from '@services/database';
import type { DeviceServices } from '@services/deviceServices';
import type { Sender } from '@sync/pushNext';
import { carryOverVersion1 } from './carryOverVersion1';
import type { SignIn } from './credentials';

export type MembershipEnd = 'removed' | 'left';

/** The sign-ins at one workplace. Each sends her own writes, and one of them pulls. */
export interface Senders {
  /** The clients whose session the server did not know at their last call. */
  lapsed: StoreApi<{ clients: ApiClient[] }>;
  set(signedIn: SignIn[], signedOut: SignIn[]): Promise<void>;
  all(): Sender[];
  /** Those who are signed in, or else those who signed out. Lapsed sessions come last. */
  pullers(): Sender[];
  firstClient(): ApiClient;
  clientOf(signIn: SignIn): ApiClient;
  /** For a removal that her own session cannot report. */
  noteRemoval(userId: string): void;
}

interface SenderParts {
  services: DeviceServices;
  db: Database;
  signal: AbortSignal;
  onMembershipEnd(userId: string, end: MembershipEnd): void;
}

/** What a server answers while it is being restored, or afterwards. */
const SIGNS_OF_LOSS: AppErrorCode[] = [
  'server_error',
  'unavailable',
  'unauthorized',
  'no_facility',
  'unknown_cursor',
];

/** Her client, which notes what each refusal says about her membership and about the server. */
function createSender(
  signIn: SignIn,
  { services, db, signal, onMembershipEnd }: SenderParts,
  lapsed: Senders['lapsed'],
): Sender {
  const userId = signIn.user.id;
  const client = createSessionClient(services, signIn, signal);

  function setLapsed(hasLapsed: boolean): void {
    const others = lapsed.getState().clients.filter((other) => other !== client);
    lapsed.setState({ clients: hasLapsed ? [...others, client] : others });
  }

  client.interceptors.response.use((response) => {
    setLapsed(false);
    return response;
  });
  client.interceptors.response.use(undefined, async (failure: AppError) => {
    if (failure.code === 'unauthorized') {
      setLapsed(true);
    }
    if (failure.code === 'member_removed') {
      const { hasLeft } = errorReplySchema.parse((failure.cause as AxiosError).response?.data);
      onMembershipEnd(userId, hasLeft ? 'left' : 'removed');
    } else if (SIGNS_OF_LOSS.includes(failure.code)) {
      await doubtServer(db);
    }
    throw failure;
  });
  return { userId, profile: signIn.user, client };
}

function requireClient(sender?: Sender): ApiClient {
  if (!sender) {
    throw new AppError('unauthorized');
  }
  return sender.client;
}

export function createSenders(parts: SenderParts): Senders {
  const lapsed: Senders['lapsed'] = createStore(() => ({ clients: [] as ApiClient[] }));
  let byToken = new Map<string, Sender>();
  let mayPull: Sender[] = [];

  function pullers(): Sender[] {
    const hasLapsed = ({ client }: Sender) => lapsed.getState().clients.includes(client);
    return [...mayPull.filter((sender) => !hasLapsed(sender)), ...mayPull.filter(hasLapsed)];
  }

  return {
    lapsed,
    async set(signedIn, signedOut) {
      const next = new Map<string, Sender>();
      for (const signIn of [...signedIn, ...signedOut]) {
        const { user, refreshToken } = signIn;
        await carryOverVersion1(parts.services, parts.db, user.id);
        next.set(refreshToken, byToken.get(refreshToken) ?? createSender(signIn, parts, lapsed));
      }
      byToken = next;
      const all = [...next.values()];
      mayPull = signedIn.length > 0 ? all.slice(0, signedIn.length) : all;
    },
    all: () => [...byToken.values()],
    pullers,
    noteRemoval: (userId) => parts.onMembershipEnd(userId, 'removed'),
    firstClient: () => requireClient(pullers()[0]),
    clientOf: ({ refreshToken }) => requireClient(byToken.get(refreshToken)),
  };
}
