import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '@lahira/domain';
import { CASE_FIELDS } from '@lahira/domain/test/caseFields';
import { fetchAudit } from '@api/services/recordsApi';
import { openCaseIds } from '@db/caseIndex';
import { createStores } from '@store/createStores';
import { filesOn, remove } from './leaving';
import { ratesOn, twoPhones } from './twoPhones';

const clinic = twoPhones();
let sari;
let dewi;
let app;
let exerciseId;

/** Starts the app on Dewi's phone, from what is stored there. */
async function startApp() {
  app = createStores(dewi.services, dewi.errorLog);
  await app.start();
}

async function syncRealWard() {
  await app.auth.getState().session.sync.syncNow();
  await app.auth.getState().resume();
}

const ward = () => app.practice.getState().ward;

/** Erasing runs in the store's queue, and `enter` waits its turn there. */
const afterErasing = () => app.practice.getState().enter();

/** Dewi has admitted a woman in Practice. Her facility has one real labour. */
beforeEach(async () => {
  ({ sari, dewi } = clinic);
  await startApp();
  await app.practice.getState().enter();
  exerciseId = randomUUID();
  const fields = { ...CASE_FIELDS, admittedAt: toIso(ward().clock.now()) };
  await ward().session.save(exerciseId, [{ entity: 'case', fields }]);
});

it('holds no real case', async () => {
  expect(await openCaseIds(ward().session.db)).toEqual([exerciseId]);
});

it("sends nothing to a colleague's phone", async () => {
  await ward().session.sync.syncNow();
  await syncRealWard();
  await sari.sync();

  expect(filesOn(sari)).not.toContain(exerciseId);
});

it('refuses a call to the server', async () => {
  await expect(fetchAudit(ward().session.client, clinic.caseId)).rejects.toMatchObject({
    code: 'in_practice',
  });
});

it('still receives the readings of a real labour', async () => {
  await sari.observe(clinic.caseId, 150);
  await sari.sync();
  await syncRealWard();

  expect(await ratesOn(dewi, clinic.caseId)).toContain(150);
});

it('rings only for the real labour', async () => {
  expect(await dewi.ringingCaseIds()).toEqual([clinic.caseId]);
});

it('opens the real ward after a restart', async () => {
  await startApp();

  expect(ward()).toBeUndefined();
});

describe('with its clock moved on', () => {
  beforeEach(() => ward().moveClockOn(4 * HOUR));

  it("leaves the true clock's stored state alone", async () => {
    await dewi.services.clock.whenStored();
    const stored = await dewi.services.settings.get('clock');

    ward().clock.watch();
    await ward().clock.whenStored();

    expect(await dewi.services.settings.get('clock')).toBe(stored);
  });

  it('goes on from the same cases and time after a restart', async () => {
    await startApp();
    await app.practice.getState().enter();

    expect(await openCaseIds(ward().session.db)).toEqual([exerciseId]);
    expect((ward().clock.now() - dewi.services.now()) / HOUR).toBeCloseTo(4);
  });

  it('is empty and at the true time once cleared', async () => {
    await app.practice.getState().clear();

    expect(await openCaseIds(ward().session.db)).toEqual([]);
    expect((ward().clock.now() - dewi.services.now()) / HOUR).toBeCloseTo(0);
  });
});

it('is erased when she signs out', async () => {
  await app.auth.getState().signOut();
  await afterErasing();

  expect(filesOn(dewi)).not.toContain(exerciseId);
});

it('is closed and erased when she is removed', async () => {
  await remove(sari, dewi.session().user.id);
  await syncRealWard();
  await afterErasing();

  expect(ward()).toBeUndefined();
  expect(filesOn(dewi)).not.toContain(exerciseId);
});
