import type { PullReply } from '@lahira/domain';
import { checkMembership } from '@api/services/recordsApi';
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

/** Finds out how the membership ended of each colleague on the phone whom a pull shows as removed. */
export async function confirmRemovals(
  senders: Senders,
  { db, now }: Parts,
  onRefusal: (error: unknown) => void,
): Promise<void> {
  const [, ...colleagues] = senders.pullers();
  if (colleagues.length === 0) {
    return;
  }
  const removedIds = (await readMembers(db))
    .filter(({ removed, lostInRestore }) => removed && !lostInRestore)
    .map(({ id }) => id);
  for (const { userId, client } of colleagues.filter((each) => removedIds.includes(each.userId))) {
    await checkMembership(client, now()).catch((error: unknown) => {
      if (errorCodeOf(error) === 'unauthorized') {
        senders.noteRemoval(userId);
      }
      onRefusal(error);
    });
  }
}
