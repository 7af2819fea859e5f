import { toIso, type Facility, type SyncedRecord, type User } from '@lahira/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPublicClient } from '@api/client';
import { waitForChange } from '@api/services/recordsApi';
import { fetchServerTime } from '@api/services/timeApi';
import type { AppServices } from '@clock/withTrueTime';
import { readFacility } from '@db/facility';
import { databaseIdOf } from '@db/identity';
import { migrate } from '@db/migrate';
import { hasWritesToSend } from '@db/nextPush';
import { mayHoldOnlyCopy, stopDoubtingServer } from '@db/onlyCopy';
import { saveDrafts, type Draft } from '@db/saveDrafts';
import { shareLabourReads, type SharedDatabase } from '@db/shareLabourReads';
import type { ErrorLog } from '@errors/createErrorLog';
import type { ReminderSettings } from '@reminders/reminderSettings';
import { startReminders, type Reminders } from '@reminders/startReminders';
import { createByteBudget } from '@sync/createByteBudget';
import { createSyncLoop, type SyncLoop } from '@sync/createSyncLoop';
import { createWatcher, NO_WATCHER } from '@sync/createWatcher';
import { createCursorStore, type CursorStore } from '@sync/cursorStore';
import { pushWithoutPulling } from '@sync/pushNext';
import { createSenders, type MembershipEnd, type Senders } from './createSenders';
import type { SignIn } from './credentials';
import { followClock } from './followClock';
import { confirmRemovals, syncUnderAnySession } from './syncUnderAnySession';

/** One facility's part of the phone. It stays open while its members come and go. */
export interface Workplace extends SharedDatabase {
  /** Someone is signed in to it. Otherwise it only sends what was left. */
  isInUse: boolean;
  /** As the last sync brought it. Screens read it with `useFacility`. */
  facility: StoreApi<Facility>;
  cursorStore: CursorStore;
  sync: SyncLoop;
  reminders: Reminders;
  /** The cases that sync has just changed. */
  syncedChanges: StoreApi<{ caseIds: string[] }>;
  senders: Senders;
  saveAs(author: User, caseId: string, drafts: Draft[]): Promise<SyncedRecord[]>;
  /** Stops sync and reminders, and waits for saves under way. */
  close(): Promise<void>;
}

interface WorkplaceOptions {
  facilityAtSignIn: Facility;
  signedIn: SignIn[];
  signedOut: SignIn[];
  reminderSettings: StoreApi<ReminderSettings>;
  onMembershipEnd(userId: string, end: MembershipEnd): void;
}

export function databaseNameOf(facilityId: string): string {
  return `lahira-facility-${facilityId}.db`;
}

export async function openWorkplace(
  services: AppServices,
  errorLog: ErrorLog,
  { facilityAtSignIn, signedIn, signedOut, reminderSettings, onMembershipEnd }: WorkplaceOptions,
): Promise<Workplace> {
  const { databases, settings, clock, now } = services;
  const opened = await databases.open(databaseNameOf(facilityAtSignIn.id));
  const { db, labourOf } = shareLabourReads(opened);
  await migrate(db);

  const requests = new AbortController();
  const { signal } = requests;
  const senders = createSenders({ services, db, signal, onMembershipEnd });
  await senders.set(signedIn, signedOut);
  const isInUse = signedIn.length > 0;

  const cursorStore = createCursorStore(settings, await databaseIdOf(db));
  const syncedChanges = createStore<{ caseIds: string[] }>(() => ({ caseIds: [] }));
  const announce = (caseIds: string[]) => syncedChanges.setState({ caseIds });
  const knownFacility = (await readFacility(db)) ?? facilityAtSignIn;
  const facility = createStore(() => knownFacility);
  const announceFacility = (changed: Facility) => facility.setState(changed, true);
  const { syncedAt } = await cursorStore.read();
  const publicClient = createPublicClient(services.apiUrl, signal);
  const corrections = await followClock(clock, db, announce, errorLog);
  if (syncedAt !== undefined) {
    clock.doubtIfBefore(syncedAt);
  }

  const parts = { db, budget: createByteBudget(now), now, announce, cursorStore, announceFacility };
  const logFailure = (error: unknown) => errorLog.record('sync', error);
  async function syncWithServer(): Promise<{ serverTime: string }> {
    // Before every push, so that no time from a wrong clock reaches a colleague.
    await clock.measure(() => fetchServerTime(publicClient));
    await corrections.catchUp();

    if (!isInUse && !(await mayHoldOnlyCopy(db))) {
      await pushWithoutPulling({ ...parts, client: senders.firstClient(), senders: senders.all() });
      return { serverTime: toIso(now()) };
    }
    const page = await syncUnderAnySession(senders, parts);
    await confirmRemovals(senders, parts, logFailure);
    await stopDoubtingServer(db);
    return page;
  }
  const watcher = createWatcher({
    waitForChange: (query, waiting) => waitForChange(senders.firstClient(), query, waiting),
    readCursor: async () => (await cursorStore.read()).cursor ?? '',
    hasWritesToSend: () => hasWritesToSend(db),
    now,
  });
  const sync = createSyncLoop(syncWithServer, isInUse ? watcher : NO_WATCHER, logFailure, syncedAt);
  const reminders = startReminders(
    services,
    { db, labourOf },
    facilityAtSignIn.id,
    reminderSettings,
    () => senders.pullers().map(({ userId }) => userId),
  );
  syncedChanges.subscribe(({ caseIds }) => reminders.plan(caseIds));

  return {
    isInUse,
    facility,
    db,
    labourOf,
    cursorStore,
    sync,
    reminders,
    syncedChanges,
    senders,
    async saveAs(author, caseId, drafts) {
      const save = { caseId, drafts, author, now: now() };
      const records = await corrections.inTurn(() => saveDrafts(db, save));
      reminders.planAfterSave(caseId);
      return records;
    },
    async close() {
      const stopped = sync.stop();
      requests.abort();
      await Promise.all([
        stopped,
        reminders.stop(),
        corrections.inTurn(async () => corrections.stop()),
      ]);
    },
  };
}
