import { errorReplySchema } from '@lahira/domain';
import type { AxiosError } from 'axios';
import { createSessionClient, type ApiClient } from '@api/client';
import { doubtServer } from '@db/onlyCopy';
import { AppError, type AppErrorCode } from '@errors/AppError';
import type { Database } from '@services/database';
import type { DeviceServices } from '@services/deviceServices';
import type { Sender } from '@sync/pushNext';
import { carryOverVersion1 } from './carryOverVersion1';
import type { SignIn } from './credentials';

export type MembershipEnd = 'removed' | 'left';

/** The sign-ins at one workplace. Each sends her own writes, and the first also pulls. */
export interface Senders {
  set(signIns: SignIn[]): Promise<void>;
  all(): Sender[];
  firstClient(): ApiClient;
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
): Sender {
  const userId = signIn.user.id;
  const client = createSessionClient(services, signIn, signal);
  client.interceptors.response.use(undefined, async (failure: AppError) => {
    if (failure.code === 'member_removed') {
      const { hasLeft } = errorReplySchema.parse((failure.cause as AxiosError).response?.data);
      onMembershipEnd(userId, hasLeft ? 'left' : 'removed');
    } else if (SIGNS_OF_LOSS.includes(failure.code)) {
      await doubtServer(db);
    }
    throw failure;
  });
  return { userId, client };
}

export function createSenders(parts: SenderParts): Senders {
  let byToken = new Map<string, Sender>();
  return {
    async set(signIns) {
      const next = new Map<string, Sender>();
      for (const signIn of signIns) {
        const { user, refreshToken } = signIn;
        await carryOverVersion1(parts.services, parts.db, user.id);
        next.set(refreshToken, byToken.get(refreshToken) ?? createSender(signIn, parts));
      }
      byToken = next;
    },
    all: () => [...byToken.values()],
    firstClient() {
      const [first] = byToken.values();
      if (!first) {
        throw new AppError('unauthorized');
      }
      return first.client;
    },
  };
}
