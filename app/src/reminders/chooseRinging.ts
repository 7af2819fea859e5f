import {
  isOnDuty,
  MOTHER,
  patientOfDue,
  patientsRingingFor,
  warningsAbout,
  type Due,
} from '@lahira/domain';
import { readMembers } from '@db/members';
import { readOffDutyIds } from '@db/offDuty';
import type { Database } from '@services/database';
import { colleagueWarningsOf } from './colleagueWarningsOf';
import type { WatchedLabour } from './createWatchedCases';
import type { WatchedCase } from './planReminders';

/** It stays in the plan, which then remembers what has rung for it. */
export function silentCase(caseId: string): WatchedCase {
  return { caseId, due: [], deadlines: [] };
}

/** The part of a case's reminders that is about these patients. */
function shareOf(woman: WatchedLabour, patients: number[], userIds: string[]): WatchedCase {
  const { caseId, labour, dueAfterLapse, laterRounds, deadlines, quietUntil } = woman;
  const isTheirs = (check: Due) => patients.includes(patientOfDue(check));
  const hasMother = patients.includes(MOTHER);
  const due = woman.due.filter(isTheirs);
  const warnings = warningsAbout(patients, woman.warnings);
  return {
    caseId,
    due,
    dueAfterLapse: dueAfterLapse?.filter(isTheirs),
    laterRounds: hasMother || due.length > 0 ? laterRounds : [],
    deadlines: hasMother ? deadlines : [],
    quietUntil,
    colleagueWarnings: colleagueWarningsOf(labour, warnings, userIds),
  };
}

/** Keeps of each case the reminders that ring for one of these members. */
export async function chooseRinging(
  db: Database,
  userIds: string[],
  watched: WatchedLabour[],
): Promise<WatchedCase[]> {
  const members = await readMembers(db);
  const offDutyIds = await readOffDutyIds(db);
  const labours = watched.map(({ labour }) => labour);
  const onDutyIds = userIds.filter((userId) => isOnDuty(userId, offDutyIds, labours, members));
  return watched.map((woman) =>
    shareOf(woman, patientsRingingFor(onDutyIds, woman.labour, members), userIds),
  );
}
