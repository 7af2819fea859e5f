import { compact } from '@lahira/domain';
import type { Clock } from '@clock/createClock';
import type { Stores } from './createStores';

/** Syncs every workplace and plans its reminders. The system may end the app once this resolves. */
export async function syncInBackground({ start, auth }: Stores, clock: Clock): Promise<void> {
  await start();
  await clock.whenStored();
  clock.watch();

  const { session, otherWorkplaces, whenIdle } = auth.getState();
  await Promise.all(
    compact([session, ...otherWorkplaces]).map(async ({ sync, reminders }) => {
      await sync.syncNow();
      await reminders.plan();
    }),
  );
  await whenIdle();
}
