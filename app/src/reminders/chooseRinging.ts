import { careOf, ringingFor, type Care } from '@lahira/domain';
import { readMembers } from '@db/members';
import { readOffDutyIds } from '@db/offDuty';
import type { Database } from '@services/database';
import { colleagueWarningsOf } from './colleagueWarningsOf';
import type { WatchedLabour } from './createWatchedCases';
import type { WatchedCase } from './planReminders';

/** A closed case has no midwife to answer a warning that came late. */
const EVERYONE_ON_DUTY: Care = { carerIds: [], isOnWard: true };

/** It stays in the plan, which then remembers what has rung for it. */
export function silentCase(caseId: string): WatchedCase {
  return { caseId, due: [], deadlines: [] };
}

/** Silences each case that rings for none of these members. */
export async function chooseRinging(
  db: Database,
  userIds: string[],
  watched: WatchedLabour[],
): Promise<WatchedCase[]> {
  const members = await readMembers(db);
  const women = watched.map((woman) => ({
    ...woman,
    ...(woman.labour.outcome ? EVERYONE_ON_DUTY : careOf(woman.labour, members)),
    colleagueWarnings: colleagueWarningsOf(woman.labour, woman.warnings, userIds),
  }));
  const ringing = ringingFor(userIds, await readOffDutyIds(db), women);
  return women.map((woman) => (ringing.includes(woman) ? woman : silentCase(woman.caseId)));
}
