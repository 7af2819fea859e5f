import { eraseFormerMemberWrites, eraseSyncedRecords } from '@db/eraseRecords';
import { authorsWithWritesToSend } from '@db/nextPush';
import { mayHoldOnlyCopy } from '@db/onlyCopy';
import { countWaiting } from '@db/readOutbox';
import type { SignIn } from './credentials';
import type { Workplace } from './openWorkplace';

/** Erases what those who signed out no longer need here. Gives the sign-ins that must stay. */
export async function eraseLeftovers(
  { isInUse, db, cursorStore, syncedChanges }: Workplace,
  signedOut: SignIn[],
  isMember: (signIn: SignIn) => boolean,
): Promise<SignIn[]> {
  const caseIds = await eraseFormerMemberWrites(db);
  if (caseIds.length > 0) {
    syncedChanges.setState({ caseIds });
  }

  const authorIds = await authorsWithWritesToSend(db);
  const hasWrites = ({ user }: SignIn) => authorIds.includes(user.id);
  if (isInUse) {
    return signedOut.filter(hasWrites);
  }

  const staying = signedOut.filter((signIn) => isMember(signIn) || hasWrites(signIn));
  if (staying.some(isMember) && (await mayHoldOnlyCopy(db))) {
    return staying;
  }
  if ((await countWaiting(db)) === 0) {
    return [];
  }
  await cursorStore.clear();
  await eraseSyncedRecords(db);
  return staying;
}
