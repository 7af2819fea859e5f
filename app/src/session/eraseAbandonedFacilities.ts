import type { AppServices } from '@clock/withTrueTime';
import { eraseSyncedRecords } from '@db/eraseRecords';
import { databaseIdOf } from '@db/identity';
import { migrate } from '@db/migrate';
import { mayHoldOnlyCopy } from '@db/onlyCopy';
import { countWaiting } from '@db/readOutbox';
import type { ErrorLog } from '@errors/createErrorLog';
import { createReminderManager } from '@reminders/createReminderManager';
import { createCursorStore } from '@sync/cursorStore';
import { readSignedOut } from './credentials';
import { databaseNameOf } from './openWorkplace';
import { readRoster } from './roster';

const FACILITY_DATABASE = /^lahira-facility-.+[.]db$/;

async function eraseFacility(
  services: AppServices,
  errorLog: ErrorLog,
  name: string,
): Promise<void> {
  const db = await services.databases.open(name);
  await migrate(db);
  await createReminderManager(services, db)
    .stop()
    .catch((error: unknown) => errorLog.record('reminders', error));
  if (await mayHoldOnlyCopy(db)) {
    return;
  }

  await createCursorStore(services.settings, await databaseIdOf(db)).clear();
  if ((await countWaiting(db)) > 0) {
    await eraseSyncedRecords(db);
  } else {
    await services.databases.remove(name);
  }
}

/** A damaged keystore leaves databases that no sign-in owns. Only what the server may lack stays. */
export async function eraseAbandonedFacilities(
  services: AppServices,
  errorLog: ErrorLog,
): Promise<void> {
  const { signIns } = await readRoster(services.keystore);
  const signedOut = await readSignedOut(services.keystore);
  const namesInUse = [...signIns, ...signedOut].map(({ facility }) => databaseNameOf(facility.id));

  for (const name of await services.databases.list()) {
    if (FACILITY_DATABASE.test(name) && !namesInUse.includes(name)) {
      await eraseFacility(services, errorLog, name).catch((error: unknown) =>
        errorLog.record('wipe', error),
      );
    }
  }
}
