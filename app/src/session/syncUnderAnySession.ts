import { toIso, type PullReply } from '@lahira/domain';
import { pushWrites } from '@api/services/recordsApi';
import { readMembers } from '@db/members';
import { errorCodeOf } from '@errors/AppError';
import { SESSION_ENDED } from '@sync/pushNext';
import { syncOnce, type SyncParts } from '@sync/syncOnce';
import type { Senders } from './createSenders';

type Parts = Omit<SyncParts, 'client' | 'senders'>;

/** Syncs under the first session that the server still accepts. */
export async function syncUnderAnySession(senders: Senders, parts: Parts): Promise<PullReply> {
  let refusal: unknown;
  for (const puller of senders.pullers()) {
    const others = senders.all().filter((sender) => sender !== puller);
    try {
      return await syncOnce({ ...parts, client: puller.client, senders: [puller, ...others] });
    } catch (error) {
      if (!SESSION_ENDED.includes(errorCodeOf(error))) {
        throw error;
      }
      refusal ??= error;
    }
  }
  throw refusal;
}

/** A colleague with nothing to send makes no call, and only a refused call takes her off the phone. */
export async function confirmRemovals(
  senders: Senders,
  { db, now }: Parts,
  onRefusal: (error: unknown) => void,
): Promise<void> {
  const [, ...colleagues] = senders.pullers();
  if (colleagues.length === 0) {
    return;
  }
  const members = await readMembers(db);
  for (const { userId, client } of colleagues) {
    if (members.some(({ id, removed }) => id === userId && removed)) {
      await pushWrites(client, { sentAt: toIso(now()), writes: [] }).catch(onRefusal);
    }
  }
}
