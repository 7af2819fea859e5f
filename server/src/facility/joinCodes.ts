import { randomInt } from 'node:crypto';
import type { Database } from '../db/tables';

/** Without 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, which are misread. */
const ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';

function randomJoinCode(): string {
  return Array.from({ length: 6 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export async function unusedJoinCode(db: Database): Promise<string> {
  let joinCode = randomJoinCode();
  while (await facilityIdByJoinCode(db, joinCode)) {
    joinCode = randomJoinCode();
  }
  return joinCode;
}

export async function facilityIdByJoinCode(
  db: Database,
  joinCode: string,
): Promise<string | undefined> {
  const facility = await db
    .selectFrom('facilities')
    .select('id')
    .where('joinCode', '=', joinCode)
    .executeTakeFirst();
  return facility?.id;
}

export async function replaceJoinCode(db: Database, facilityId: string): Promise<string> {
  const joinCode = await unusedJoinCode(db);
  await db.updateTable('facilities').set({ joinCode }).where('id', '=', facilityId).execute();
  return joinCode;
}
