import {
  profileSchema,
  toIso,
  type Profile,
  type PullReply,
  type WriteResult,
} from '@lahira/domain';
import type { ApiClient } from '@api/client';
import { checkMembership, pushWrites } from '@api/services/recordsApi';
import { readMembers } from '@db/members';
import { hasWritesToSend, nextPush, type Push } from '@db/nextPush';
import { storeResults } from '@db/outbox';
import { caseIdsOfWrites, countUndecided } from '@db/readOutbox';
import { errorCodeOf, type AppErrorCode } from '@errors/AppError';
import type { Database } from '@services/database';
import type { ByteBudget } from './createByteBudget';

/** A member's session on the server. */
export interface Sender {
  userId: string;
  profile: Profile;
  client: ApiClient;
}

export interface PushParts {
  db: Database;
  /** The session that pulls. It is one of the senders'. */
  client: ApiClient;
  senders: Sender[];
  budget: ByteBudget;
  now(): number;
  /** Tells the screens that these cases, or the members, have changed. */
  announce(caseIds: string[]): void;
}

export const SESSION_ENDED: AppErrorCode[] = ['unauthorized', 'no_facility', 'member_removed'];

/** The writes take up to half of the call's bytes, and the page that comes back the rest. */
function bytesForWrites({ budget }: PushParts): number {
  return budget.bytes() / 2;
}

/** The synced members have her latest name, but are erased when the last one signs out. */
async function profileOf({ db, senders }: PushParts, id?: string): Promise<Profile | undefined> {
  const known =
    (await readMembers(db)).find((member) => member.id === id) ??
    senders.find(({ userId }) => userId === id)?.profile;
  return profileSchema.safeParse(known).data;
}

async function send(
  parts: PushParts,
  { userId, client }: Sender,
  { authorId, writes, bytes }: Push,
  cursor?: string,
): Promise<{ isFromFormerMember: boolean; changes?: PullReply }> {
  const { db, budget, now, announce } = parts;
  const isOwn = authorId === userId;
  const request = {
    sentAt: toIso(now()),
    authorId: isOwn ? undefined : authorId,
    authorProfile: isOwn ? undefined : await profileOf(parts, authorId),
    // With every push, because a restored server refuses it before applying anything.
    cursor,
    maxBytes: budget.bytes() - Math.min(bytes, bytesForWrites(parts)),
    writes,
  };
  const reply = await budget
    .measure(() => pushWrites(client, request))
    .catch((error: unknown) => {
      // The server keeps a removed member's own writes for a coordinator.
      if (!isOwn || errorCodeOf(error) !== 'member_removed') {
        throw error;
      }
      return undefined;
    });
  const results =
    reply?.results ??
    writes.map(({ writeId }): WriteResult => ({
      writeId,
      status: 'denied',
      reason: 'member_removed',
    }));
  await storeResults(db, results);
  announce(await caseIdsOfWrites(db, writes));
  // A colleague's session must not pull for someone whose own may have ended.
  const changes = client === parts.client ? reply?.changes : undefined;
  return { isFromFormerMember: !reply, changes };
}

/** Sends the rest of her writes ahead of the queue, so that she can be taken off the phone. */
async function pushAsFormerMember(parts: PushParts, sender: Sender): Promise<void> {
  const push = await nextPush(parts.db, bytesForWrites(parts), sender.userId);
  if (push.writes.length > 0) {
    await send(parts, sender, push);
    await pushAsFormerMember(parts, sender);
  }
}

/** Sends the next writes under their author's session or, if that has ended, a colleague's. */
export async function pushNext(parts: PushParts, cursor?: string): Promise<PullReply | undefined> {
  const push = await nextPush(parts.db, bytesForWrites(parts));
  const own = parts.senders.filter(({ userId }) => userId === push.authorId);
  const colleagues = parts.senders.filter(({ userId }) => userId !== push.authorId);

  let refusal: unknown;
  for (const sender of [...own, ...colleagues]) {
    try {
      const { isFromFormerMember, changes } = await send(parts, sender, push, cursor);
      if (isFromFormerMember) {
        await pushAsFormerMember(parts, sender);
      }
      return changes;
    } catch (error) {
      if (!SESSION_ENDED.includes(errorCodeOf(error))) {
        throw error;
      }
      refusal = error;
    }
  }
  throw refusal;
}

/** For a facility where nobody is signed in: sends what was left, and pulls nothing. */
export async function pushWithoutPulling(parts: PushParts): Promise<void> {
  while (await hasWritesToSend(parts.db)) {
    await pushNext(parts);
  }
  if ((await countUndecided(parts.db)) > 0) {
    // Undecided writes stay on the phone only while their author is a member.
    for (const { client } of parts.senders) {
      await checkMembership(client, parts.now());
    }
  }
}
