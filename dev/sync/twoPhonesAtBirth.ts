import { differencesIn } from '@lahira/domain';
import { resolveConflict } from '@db/resolveConflict';
import { minutesAgo, recordBirth } from './births';
import { syncInTurn, twoPhones } from './twoPhones';

export const EARLIER = minutesAgo(5);
export const LATER = minutesAgo(2);

/** Two phones that write to one birth. Dewi syncs second, so any choice is hers. */
export function twoPhonesAtBirth() {
  const clinic = twoPhones();
  const herConflicts = async () => (await clinic.dewi.labour(clinic.caseId)).conflicts;

  /** Neither has seen the other's. */
  async function bothRecord(saris, dewis) {
    const { sari, dewi, caseId } = clinic;
    await recordBirth(sari, caseId, { birthAt: EARLIER, ...saris });
    await recordBirth(dewi, caseId, { birthAt: EARLIER, ...dewis });
    await syncInTurn(sari, dewi, sari);
  }

  async function dewiKeeps(choice) {
    const { sari, dewi } = clinic;
    const [conflict] = await herConflicts();
    await resolveConflict(dewi.session().db, conflict, choice, Date.now());
    await syncInTurn(dewi, sari);
  }

  return {
    clinic,
    bothRecord,
    dewiKeeps,
    birthOn: async (phone) => (await phone.labour(clinic.caseId)).births[0],
    herChoices: async () => (await herConflicts()).map(differencesIn),
  };
}
