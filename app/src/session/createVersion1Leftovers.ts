import { compact } from '@lahira/domain';
import { eraseSyncedRecords } from '@db/eraseRecords';
import { databaseIdOf } from '@db/identity';
import { readMembers } from '@db/members';
import { migrate } from '@db/migrate';
import { countWaiting } from '@db/readOutbox';
import type { DeviceServices } from '@services/deviceServices';
import { createCursorStore } from '@sync/cursorStore';
import { carryOverVersion1, version1DatabaseNameOf } from './carryOverVersion1';
import type { Workplace } from './openWorkplace';

const NAME_WITH_USER_ID = /^lahira-([\da-f-]{36})\.db$/;

/** Leaves only her unsent and undecided writes. Gives whether she has any. */
async function keepOnlyWrites(
  { databases, settings }: DeviceServices,
  userId: string,
): Promise<boolean> {
  const name = version1DatabaseNameOf(userId);
  const db = await databases.open(name);
  await migrate(db);
  await createCursorStore(settings, await databaseIdOf(db)).clear();
  if ((await countWaiting(db)) === 0) {
    await databases.remove(name);
    return false;
  }
  await eraseSyncedRecords(db);
  return true;
}

/** Version 1 kept the whole database of a member who signed out with unsent writes. */
export function createVersion1Leftovers(services: DeviceServices) {
  const ownerIds = new Set<string>();

  return {
    /** Call it at start, once the databases of those who are signed in have been carried over. */
    async eraseRecords(): Promise<void> {
      const names = await services.databases.list();
      for (const userId of compact(names.map((name) => NAME_WITH_USER_ID.exec(name)?.[1]))) {
        if (await keepOnlyWrites(services, userId)) {
          ownerIds.add(userId);
        }
      }
    },

    /** Moves each owner's writes into her facility's database, where a colleague carries them. */
    async sendThrough(workplaces: Workplace[]): Promise<void> {
      for (const userId of ownerIds) {
        for (const { db, sync } of workplaces) {
          if ((await readMembers(db)).some(({ id }) => id === userId)) {
            await carryOverVersion1(services, db, userId);
            ownerIds.delete(userId);
            sync.syncNow();
          }
        }
      }
    },
  };
}
