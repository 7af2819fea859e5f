import { randomInt } from 'node:crypto';
import { DAY, type JoinCodeReply } from '@lahira/domain';
import type { Database } from '../db/tables';
import { ApiError } from '../http/ApiError';
import { allocateSeq, lockFacility } from '../sync/commits';
import { readFacility } from './facilityDetails';

interface JoinCode {
  joinCode: string;
  joinCodeExpiresAt: Date;
}

const JOIN_CODE_LIFETIME = 7 * DAY;

/** Without 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, which are misread. */
const ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';

function randomJoinCode(): string {
  return Array.from({ length: 6 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

function withJoinCode(db: Database, joinCode: string) {
  return db.selectFrom('facilities').select('id').where('joinCode', '=', joinCode);
}

export async function newJoinCode(db: Database, now: number): Promise<JoinCode> {
  let joinCode = randomJoinCode();
  while (await withJoinCode(db, joinCode).executeTakeFirst()) {
    joinCode = randomJoinCode();
  }
  return { joinCode, joinCodeExpiresAt: new Date(now + JOIN_CODE_LIFETIME) };
}

/** Throws unless the code is live. */
export async function facilityIdByJoinCode(
  db: Database,
  joinCode: string,
  now: number,
): Promise<string> {
  const { id } = await withJoinCode(db, joinCode)
    .where('joinCodeExpiresAt', '>', new Date(now))
    .executeTakeFirstOrThrow(() => new ApiError('wrong_join_code'));
  return id;
}

/** It counts as a change to the facility, so that a phone that shows the old code learns of it. */
export async function replaceJoinCode(
  transaction: Database,
  facilityId: string,
  now: number,
): Promise<JoinCodeReply> {
  const detailsSeq = await allocateSeq(transaction, facilityId);
  const code = await newJoinCode(transaction, now);
  await transaction
    .updateTable('facilities')
    .set({ ...code, detailsSeq })
    .where('id', '=', facilityId)
    .execute();
  return toReply(code);
}

/** The facility's code, replaced first if it has expired. */
export async function liveJoinCode(
  transaction: Database,
  facilityId: string,
  now: number,
): Promise<JoinCodeReply> {
  // Without the lock, two coordinators could each be given a new code, and one would be dead.
  await lockFacility(transaction, facilityId);
  const current = await readFacility(transaction, facilityId);
  if (current.joinCodeExpiresAt.getTime() > now) {
    return toReply(current);
  }
  return replaceJoinCode(transaction, facilityId, now);
}

function toReply({ joinCode, joinCodeExpiresAt }: JoinCode): JoinCodeReply {
  return { joinCode, joinCodeExpiresAt: joinCodeExpiresAt.toISOString() };
}
