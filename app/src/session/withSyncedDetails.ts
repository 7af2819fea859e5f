import { readMembers } from '@db/members';
import type { SignIn } from './credentials';
import type { Workplace } from './openWorkplace';

export function workplaceOf(signIn: SignIn, workplaces: Workplace[]): Workplace | undefined {
  return workplaces.find(({ facility }) => facility.getState().id === signIn.facility.id);
}

/** Her sign-in with the name, role and facility that its workplace last synced. */
export async function withSyncedDetails(signIn: SignIn, workplaces: Workplace[]): Promise<SignIn> {
  const workplace = workplaceOf(signIn, workplaces);
  if (!workplace) {
    return signIn;
  }
  const member = (await readMembers(workplace.db)).find(({ id }) => id === signIn.user.id);
  return {
    ...signIn,
    user: { ...signIn.user, ...member },
    facility: workplace.facility.getState(),
  };
}
