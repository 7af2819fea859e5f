import type { Facility, SyncedRecord, User } from '@lahira/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPublicClient, createSessionClient, type ApiClient, type Tokens } from '@api/client';
import { waitForChange } from '@api/services/recordsApi';
import { fetchServerTime } from '@api/services/timeApi';
import type { AppServices } from '@clock/withTrueTime';
import { readFacility } from '@db/facility';
import { databaseIdOf } from '@db/identity';
import { migrate } from '@db/migrate';
import { hasWritesToSend } from '@db/nextPush';
import { saveDrafts, type Draft } from '@db/saveDrafts';
import type { ErrorLog } from '@errors/createErrorLog';
import { createReminderManager, type ReminderManager } from '@reminders/createReminderManager';
import type { Database } from '@services/database';
import { createByteBudget } from '@sync/createByteBudget';
import { createSyncLoop, type SyncLoop } from '@sync/createSyncLoop';
import { createWatcher } from '@sync/createWatcher';
import { createCursorStore } from '@sync/cursorStore';
import { syncOnce } from '@sync/syncOnce';
import { followClock } from './followClock';

/** Everything on the phone that belongs to one membership of one facility. */
export interface Session {
  user: User;
  /** As the last sync brought it. Screens read it with `useFacility`. */
  facility: StoreApi<Facility>;
  db: Database;
  client: ApiClient;
  sync: SyncLoop;
  reminders: ReminderManager;
  /** The cases that sync has just changed. */
  syncedChanges: StoreApi<{ caseIds: string[] }>;
  save(caseId: string, drafts: Draft[]): Promise<SyncedRecord[]>;
  /** Stops sync and reminders, and leaves the records on the phone. */
  close(): Promise<void>;
  /** Deletes the records from the phone. Call `close` first. */
  wipe(): Promise<void>;
}

export async function openSession(
  services: AppServices,
  errorLog: ErrorLog,
  tokens: Tokens,
  user: User,
  facilityAtSignIn: Facility,
): Promise<Session> {
  const { databases, settings, clock, now } = services;
  const name = `lahira-${user.id}.db`;
  const db = await databases.open(name);
  await migrate(db);

  const requests = new AbortController();
  const client = createSessionClient(services, tokens, requests.signal);
  const cursorStore = createCursorStore(settings, await databaseIdOf(db));
  const syncedChanges = createStore<{ caseIds: string[] }>(() => ({ caseIds: [] }));
  const announce = (caseIds: string[]) => syncedChanges.setState({ caseIds });
  const knownFacility = (await readFacility(db)) ?? facilityAtSignIn;
  const facility = createStore(() => knownFacility);
  const announceFacility = (changed: Facility) => facility.setState(changed, true);
  const { syncedAt } = await cursorStore.read();
  const publicClient = createPublicClient(services.apiUrl, requests.signal);
  const corrections = await followClock(clock, db, announce, errorLog);
  if (syncedAt !== undefined) {
    clock.doubtIfBefore(syncedAt);
  }

  /** Must come before every push, so that no time from a wrong clock reaches a colleague. */
  async function checkClock(): Promise<void> {
    await clock.measure(() => fetchServerTime(publicClient));
    await corrections.catchUp();
  }

  const budget = createByteBudget(now);
  const watcher = createWatcher({
    waitForChange: (query, signal) => waitForChange(client, query, signal),
    readCursor: async () => (await cursorStore.read()).cursor ?? '',
    hasWritesToSend: () => hasWritesToSend(db),
    now,
  });
  const sync = createSyncLoop(
    async () => {
      await checkClock();
      return syncOnce({ db, client, cursorStore, budget, now, announce, announceFacility });
    },
    watcher,
    (error) => errorLog.record('sync', error),
    syncedAt,
  );
  const reminders = createReminderManager(services, db);

  return {
    user,
    facility,
    db,
    client,
    sync,
    reminders,
    syncedChanges,
    save(caseId, drafts) {
      const save = { caseId, drafts, author: user, now: now() };
      return corrections.inTurn(() => saveDrafts(db, save));
    },
    async close() {
      const stopped = sync.stop();
      requests.abort();
      corrections.stop();
      await Promise.all([stopped, reminders.stop(), services.files.clear()]);
    },
    async wipe() {
      await cursorStore.clear();
      await databases.remove(name);
    },
  };
}
