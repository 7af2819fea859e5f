import { randomUUID } from 'node:crypto';
import { fakeServices } from '@lahira/app/test/fakeServices';
import {
  caseIdOf,
  HOUR,
  toIso,
  type Entity,
  type Fields,
  type Observation,
  type SyncedRecord,
} from '@lahira/domain';
import { CASE_FIELDS } from '@lahira/domain/test/caseFields';
import { NEW_FACILITY, newEmail } from '@lahira/server/test/callers';
import type { TestApi } from '@lahira/server/test/startApi';
import initSqlJs from 'sql.js';
import type { Enrolment } from '@api/services/facilityApi';
import { withTrueTime } from '@clock/withTrueTime';
import { readLabour } from '@db/readLabour';
import { countWaiting } from '@db/readOutbox';
import type { Draft } from '@db/saveDrafts';
import { createErrorLog } from '@errors/createErrorLog';
import { createStores } from '@store/createStores';
import { syncInBackground } from '@store/syncInBackground';
import { startLink } from './link';

const loadingSqlite = initSqlJs();

export type TestPhone = Awaited<ReturnType<typeof startPhone>>;

/** The app's real session, SQLite and sync, without its screens. It syncs only when told to. */
export async function startPhone(api: TestApi) {
  const { Database } = await loadingSqlite;
  const link = await startLink(api.url);
  /** Setting `error` is setting the phone's clock. */
  const clock = { error: 0 };
  let bootedAt = api.clock.now() - HOUR;
  const device = {
    ...fakeServices(
      link.url,
      () => api.clock.now() + clock.error,
      () => new Database(),
    ),
    uptime: () => api.clock.now() - bootedAt,
  };
  const errorLog = createErrorLog(device);
  const services = withTrueTime(device, errorLog);
  let stores = createStores(services, errorLog);

  const auth = () => stores.auth.getState();
  const session = () => auth().session!;
  const save = async (caseId: string, draft: object) =>
    (await session().save(caseId, [draft as Draft]))[0]!;

  const afterSync = () => auth().whenIdle();

  async function sync() {
    const loop = session().sync;
    await loop.syncNow();
    await afterSync();
    return loop.status.getState();
  }

  /** As after the app was killed: only what was stored is left. */
  async function restart() {
    await services.clock.whenStored();
    Object.assign(services, withTrueTime(device, errorLog));
    stores = createStores(services, errorLog);
    await stores.start();
  }

  async function signIn(email = newEmail(), options?: { addsWorkplace: boolean }) {
    await auth().requestCode(email);
    await auth().signIn(email, api.inbox.codeFor(email), options);
  }

  return {
    link,
    clock,
    services,
    errorLog,
    auth,
    lock: () => stores.lock.getState(),
    preferences: () => stores.preferences.getState(),
    session,
    save,
    sync,
    /** Sends what members left when they signed out. */
    async sendLeftovers() {
      await Promise.all(auth().otherWorkplaces.map((workplace) => workplace.sync.syncNow()));
      await afterSync();
    },
    /** As when the system wakes the app, which it may have ended before. */
    wake({ wasEnded = false } = {}) {
      if (wasEnded) {
        stores = createStores(services, errorLog);
      }
      return syncInBackground(stores, services.clock);
    },
    start: () => stores.start(),
    signIn,
    async enrol(enrolment: Enrolment = NEW_FACILITY, email?: string) {
      await signIn(email);
      await auth().enrol(enrolment);
      await sync();
    },
    installDatabase: (name: string, file: Uint8Array) =>
      services.databases.files.set(name, new Database(file)),
    restart,
    /** As after the battery ran out: the clock comes back this far ahead, and the uptime at zero. */
    reboot(clockError = clock.error) {
      bootedAt = api.clock.now();
      clock.error = clockError;
      return restart();
    },
    admit: (fields?: Fields) =>
      save(randomUUID(), {
        entity: 'case',
        fields: { ...CASE_FIELDS, admittedAt: toIso(services.now()), ...fields },
      }),
    observe: (caseId: string, valueNum = 140) =>
      save(caseId, {
        entity: 'observation',
        fields: { type: 'fhr', valueNum, takenAt: toIso(services.now()) },
      }) as Promise<Observation>,
    change: (entity: Entity, before: SyncedRecord, fields: Fields) =>
      save(caseIdOf(before), { entity, before, fields }),
    closeCase: (caseId: string) =>
      save(caseId, { entity: 'outcome', fields: { mode: 'referred_out' } }),
    labour: (caseId: string) => readLabour(session().db, caseId),
    /** The cases that have a reminder pending, once every workplace has planned. */
    async ringingCaseIds() {
      const workplaces = [session(), ...auth().otherWorkplaces];
      await Promise.all(workplaces.map(({ reminders }) => reminders.plan()));
      return [...new Set(services.reminders.pending.map(({ caseId }) => caseId))];
    },
    unsent: () => countWaiting(session().db),
    discard() {
      link.close();
      services.databases.files.forEach((sqlite) => sqlite.close());
    },
  };
}
