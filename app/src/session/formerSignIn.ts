import type { Enrolment } from '@api/services/facilityApi';
import { toSearchText } from '@db/caseIndex';
import { readMembers } from '@db/members';
import type { KeyValueStore } from '@services/keyValueStore';
import { readSignedOut, type SignIn } from './credentials';
import type { Workplace } from './openWorkplace';

/** Her latest sign-in at one of these workplaces, with the role and details that it last synced. */
export async function findFormerSignIn(
  keystore: KeyValueStore,
  workplaces: Workplace[],
  email: string,
): Promise<SignIn | undefined> {
  const signIn = (await readSignedOut(keystore)).find((each) => each.email === email);
  const workplace = workplaces.find(
    ({ facility }) => facility.getState().id === signIn?.facility.id,
  );
  if (!signIn || !workplace) {
    return undefined;
  }
  const member = (await readMembers(workplace.db)).find(({ id }) => id === signIn.user.id);
  return {
    ...signIn,
    user: { ...signIn.user, ...member },
    facility: workplace.facility.getState(),
  };
}

/** A facility is the one that a restore lost only if its coordinator gives it the same name again. */
export function withFormerId(enrolment: Enrolment, former?: SignIn): Enrolment {
  if ('joinCode' in enrolment || former?.user.role !== 'coordinator') {
    return enrolment;
  }
  const isSameName = toSearchText(enrolment.facility.name) === toSearchText(former.facility.name);
  return isSameName ? { ...enrolment, formerId: former.facility.id } : enrolment;
}
