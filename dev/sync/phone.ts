import { randomUUID } from 'node:crypto';
import { fakeServices } from '@lahira/app/test/fakeServices';
import {
  caseIdOf,
  toIso,
  type Entity,
  type Fields,
  type Observation,
  type SyncedRecord,
} from '@lahira/domain';
import { NEW_FACILITY, newEmail } from '@lahira/server/test/callers';
import type { TestApi } from '@lahira/server/test/startApi';
import { CASE_FIELDS } from '@lahira/domain/test/caseFields';
import initSqlJs from 'sql.js';
import type { Enrolment } from '@api/services/facilityApi';
import { readLabour } from '@db/readLabour';
import { countUnsent } from '@db/readOutbox';
import type { Draft } from '@db/saveDrafts';
import { createErrorLog } from '@errors/createErrorLog';
import { createAuthStore } from '@store/createAuthStore';
import { startLink } from './link';

const loadingSqlite = initSqlJs();

export type TestPhone = Awaited<ReturnType<typeof startPhone>>;

/** The app's real session, SQLite and sync, without its screens. It syncs only when told to. */
export async function startPhone(api: TestApi) {
  const { Database } = await loadingSqlite;
  const link = await startLink(api.url);
  const clock = { error: 0 };
  const services = fakeServices(
    link.url,
    () => api.clock.now() + clock.error,
    () => new Database(),
  );
  const errorLog = createErrorLog(services);
  let store = createAuthStore(services, errorLog);

  const auth = () => store.getState();
  const session = () => auth().session!;
  const save = async (caseId: string, draft: object) =>
    (await session().save(caseId, [draft as Draft]))[0]!;

  async function sync() {
    const loop = session().sync;
    await loop.syncNow();
    return loop.status.getState();
  }

  async function signIn(email = newEmail()) {
    await auth().requestCode(email);
    await auth().signIn(email, api.inbox.codeFor(email));
  }

  return {
    link,
    clock,
    services,
    errorLog,
    auth,
    session,
    save,
    sync,
    signIn,
    async enrol(enrolment: Enrolment = NEW_FACILITY, email?: string) {
      await signIn(email);
      await auth().enrol(enrolment);
      await sync();
    },
    installDatabase: (name: string, file: Uint8Array) =>
      services.databases.files.set(name, new Database(file)),
    /** As after the app was killed: only what was stored is left. */
    restart() {
      store = createAuthStore(services, errorLog);
      return auth().resume();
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
    unsent: () => countUnsent(session().db),
    discard() {
      link.close();
      services.databases.files.forEach((sqlite) => sqlite.close());
    },
  };
}
