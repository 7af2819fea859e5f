import { endMembership } from '@api/services/facilityApi';
import { hasKeptRecords } from '@db/keptCopies';
import { countWaiting } from '@db/readOutbox';
import { AppError } from '@errors/AppError';
import type { Session } from './openSession';

/** Ends her membership, but only once the server has everything that this phone holds. */
export async function leaveFacility({ db, client, sync }: Session): Promise<void> {
  await sync.syncNow();
  const { failure } = sync.status.getState();
  if (failure === 'member_removed') {
    return;
  }
  if (failure) {
    throw new AppError(failure);
  }
  if ((await countWaiting(db)) > 0 || (await hasKeptRecords(db))) {
    throw new AppError('entries_waiting');
  }
  await endMembership(client);
}
