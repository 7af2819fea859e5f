import { toIso, type Facility, type User } from '@lahira/domain';
import { createStore } from 'zustand/vanilla';
import { createPracticeClient, type ApiClient } from '@api/client';
import { createClock, type Clock } from '@clock/createClock';
import type { AppServices } from '@clock/withTrueTime';
import { databaseIdOf } from '@db/identity';
import { storeMember } from '@db/members';
import { acceptWithoutSending } from '@db/outbox';
import { saveDrafts } from '@db/saveDrafts';
import { shareLabourReads } from '@db/shareLabourReads';
import type { ErrorLog } from '@errors/createErrorLog';
import type { Reminders } from '@reminders/startReminders';
import type { KeyValueStore } from '@services/keyValueStore';
import { createSyncLoop } from '@sync/createSyncLoop';
import { NO_WATCHER } from '@sync/createWatcher';
import type { SignIn } from '../credentials';
import type { Session } from '../openSession';
import { openStoredPractice, storeClockLead } from './storedPractice';

/** A ward with its own database and clock. It holds no token, so nothing in it can be sent. */
export interface PracticeWard {
  session: Session;
  clock: Clock;
  moveClockOn(by: number): Promise<void>;
}

/** Practice sets no alarm, so that whatever rings is a real labour. */
const NO_REMINDERS: Reminders = {
  status: createStore(() => ({ hasFailed: false })),
  async plan() {},
  async planAfterSave() {},
  async stop() {},
};

/** Keeps the practice clock away from the true clock's stored state. */
const NO_SETTINGS: KeyValueStore = { get: async () => null, async set() {}, async remove() {} };

export async function openPractice(
  services: AppServices,
  errorLog: ErrorLog,
  signIn: SignIn,
  wardName: string,
): Promise<PracticeWard> {
  const stored = await openStoredPractice(services, signIn.user.id);
  const { db, labourOf } = shareLabourReads(stored.db);
  let { clockLead } = stored;
  const clock = createClock(
    {
      now: () => services.now() + clockLead,
      uptime: () => services.uptime() + clockLead,
      settings: NO_SETTINGS,
    },
    errorLog,
  );

  // No paper from here may bear the real facility's name or her registration number.
  const { type, timeZone, createdAt } = signIn.facility;
  const facility: Facility = {
    id: await databaseIdOf(db),
    name: wardName,
    type,
    timeZone,
    createdAt,
  };
  // A coordinator's screens need the server, and her FHIR file would bear no mark.
  const user: User = { ...signIn.user, regNumber: undefined, role: 'midwife' };
  await db.batch([storeMember({ id: user.id, name: user.name, role: user.role, removed: false })]);

  const syncNothing = async () => ({ serverTime: toIso(clock.now()) });

  return {
    clock,
    session: {
      db,
      labourOf,
      user,
      email: signIn.email,
      facility: createStore(() => facility),
      client: createPracticeClient(),
      sync: createSyncLoop(syncNothing, NO_WATCHER, (error) => errorLog.record('sync', error)),
      syncedChanges: createStore<{ caseIds: string[] }>(() => ({ caseIds: [] })),
      senders: { lapsed: createStore<{ clients: ApiClient[] }>(() => ({ clients: [] })) },
      reminders: NO_REMINDERS,
      async save(caseId, drafts) {
        const records = await saveDrafts(db, { caseId, drafts, author: user, now: clock.now() });
        await acceptWithoutSending(db);
        return records;
      },
    },
    async moveClockOn(by) {
      await storeClockLead(services, user.id, clockLead + by);
      clockLead += by;
    },
  };
}
