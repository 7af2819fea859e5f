import {
  babyCarersOf,
  careOf,
  isDueForBaby,
  isOnDuty,
  newbornOf,
  ringingFor,
  type Care,
} from '@lahira/domain';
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

/** What is left of a case's reminders without the mother's. */
function babysShareOf(woman: WatchedLabour, userIds: string[]): WatchedCase {
  const { caseId, labour, due, dueAfterLapse, laterRounds, quietUntil } = woman;
  const warnings = woman.warnings.filter((warning) => newbornOf(warning) !== undefined);
  return {
    caseId,
    due: due.filter(isDueForBaby),
    dueAfterLapse: dueAfterLapse?.filter(isDueForBaby),
    laterRounds: due.some(isDueForBaby) ? laterRounds : [],
    deadlines: [],
    quietUntil,
    colleagueWarnings: colleagueWarningsOf(labour, warnings, userIds),
  };
}

/** Silences each case that rings for none of these members, but for a baby left in their care. */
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
  const offDutyIds = await readOffDutyIds(db);
  const ringing = ringingFor(userIds, offDutyIds, women);
  const onDutyIds = userIds.filter((userId) => isOnDuty(userId, offDutyIds, women));
  return women.map((woman) => {
    if (ringing.includes(woman)) {
      return woman;
    }
    const caresForBaby = babyCarersOf(woman.labour).some((userId) => onDutyIds.includes(userId));
    return caresForBaby ? babysShareOf(woman, userIds) : silentCase(woman.caseId);
  });
}
