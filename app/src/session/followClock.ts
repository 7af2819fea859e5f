import type { Clock } from '@clock/createClock';
import { correctOutbox } from '@db/correctOutbox';
import type { ErrorLog } from '@errors/createErrorLog';
import type { Database } from '@services/database';
import { createQueue } from '@utils/createQueue';

/** Keeps one database's unsent writes at the true time, as the clock is corrected. */
export async function followClock(
  clock: Clock,
  db: Database,
  announce: (caseIds: string[]) => void,
  errorLog: ErrorLog,
) {
  const enqueue = createQueue();

  function catchUp(): Promise<void> {
    const state = clock.state.getState();
    const now = clock.now();
    return enqueue(async () => {
      const caseIds = await correctOutbox(db, state, now);
      if (caseIds.length > 0) {
        announce(caseIds);
      }
    });
  }
  const tryToCatchUp = () => catchUp().catch((error: unknown) => errorLog.record('clock', error));

  await clock.whenStored();
  const stop = clock.state.subscribe((state, before) => {
    if (state.corrections !== before.corrections) {
      tryToCatchUp();
    }
  });
  await tryToCatchUp();

  return {
    catchUp,
    /** Runs a save after any correction under way, which would otherwise move it too. */
    inTurn: enqueue,
    stop,
  };
}
