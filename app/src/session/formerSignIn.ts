import type { Enrolment } from '@api/services/facilityApi';
import { toSearchText } from '@db/caseIndex';
import type { KeyValueStore } from '@services/keyValueStore';
import { readSignedOut, type SignIn } from './credentials';
import type { Workplace } from './openWorkplace';
import { ownSignInsIn, type Roster } from './roster';
import { withSyncedDetails, workplaceOf } from './withSyncedDetails';

/** Her latest sign-in at a facility whose records are still here, and where she has none now. */
export async function findFormerSignIn(
  keystore: KeyValueStore,
  workplaces: Workplace[],
  roster: Roster,
): Promise<SignIn | undefined> {
  const currentIds = ownSignInsIn(roster).map(({ facility }) => facility.id);
  const former = (await readSignedOut(keystore))
    .filter(({ email }) => email === roster.credentials?.email)
    .filter(({ facility }) => !currentIds.includes(facility.id))
    .find((signIn) => workplaceOf(signIn, workplaces));
  return former ? withSyncedDetails(former, workplaces) : undefined;
}

/** A facility is the one that a restore lost only if its coordinator gives it the same name again. */
export function withFormerId(enrolment: Enrolment, former?: SignIn): Enrolment {
  if ('joinCode' in enrolment || former?.user.role !== 'coordinator') {
    return enrolment;
  }
  const isSameName = toSearchText(enrolment.facility.name) === toSearchText(former.facility.name);
  return isSameName ? { ...enrolment, formerId: former.facility.id } : enrolment;
}
