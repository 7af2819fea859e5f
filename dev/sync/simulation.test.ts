import {
  applyChanges,
  assembleLabour,
  assessLabour,
  groupBy,
  MINUTE,
  series,
} from '@lahira/domain';
import { apiForTests } from '@lahira/server/test/apiForTests';
import { startSecondServer } from '@lahira/server/test/startApi';
import { dismissDenied } from '@db/outbox';
import { resolveConflict } from '@db/resolveConflict';
import { startPhone } from './phone';
import { workShift } from './simulatedShift';
import { factsInFrontOfHer } from './simulatedTruth';
import { syncInTurn } from './twoPhones';

const SEEDS = series(Number(process.env.SIMULATION_SEEDS ?? 8), 1);

let secondServer;

// Declared first, so that it stops before the database is dropped.
afterAll(() => secondServer.stop());
const api = apiForTests();
beforeAll(async () => {
  secondServer = await startSecondServer(api);
});

describe.each(SEEDS)('after the shift with seed %i', (seed) => {
  /** Every write that a phone made, and the state in which it was last seen there. */
  const made = new Map();
  let phones;
  let caseIds;
  let truth;
  let onServer;
  let log;

  async function noteWrites(phone) {
    for (const { writeId, state } of await phone.session().db.select('SELECT * FROM outbox')) {
      made.set(writeId, state);
    }
  }

  const readingsOnServer = () =>
    onServer.filter(({ entity }) => entity === 'observation').map(({ record }) => record);
  const laboursOn = (phone) => Promise.all(caseIds.map(phone.labour));

  beforeAll(async () => {
    phones = await Promise.all(series(3).map(() => startPhone(api)));
    const [first, ...others] = phones;
    first.link.apiUrl = secondServer.url;
    await first.enrol();
    const { id: facilityId, joinCode } = first.auth().credentials.facility;
    await Promise.all(others.map((phone) => phone.enrol({ name: 'Dewi', joinCode })));

    ({ caseIds, truth } = await workShift(seed, phones, api.clock, noteWrites));
    phones.forEach(({ link }) => Object.assign(link, { signal: 'good' }));
    await Promise.all(phones.map((phone) => phone.sync()));
    await syncInTurn(...phones);
    await Promise.all(phones.map(noteWrites));

    const ofFacility = (table) =>
      api.db.selectFrom(table).selectAll().where('facilityId', '=', facilityId);
    onServer = await ofFacility('records').execute();
    log = await ofFacility('writeLog').orderBy('position').execute();
  });
  afterAll(() => {
    phones.forEach((phone) => phone.discard());
    made.clear();
  });

  it("every phone holds the server's records", async () => {
    const byKey = (rows) =>
      Object.fromEntries(rows.map(({ entity, id, record }) => [entity + id, record]));
    const held = await Promise.all(
      phones.map((phone) => phone.session().db.select('SELECT * FROM records')),
    );

    expect(
      held.map((rows) => byKey(rows.map((row) => ({ ...row, record: JSON.parse(row.record) })))),
    ).toEqual(Array(3).fill(byKey(onServer)));
  });

  it('every write was accepted, or was shown as denied or in conflict', () => {
    const answered = (status) =>
      log.filter(({ result }) => result.status === status).map(({ writeId }) => writeId);
    // Her own later edit can end a conflict within the sync that raised it.
    const conflicts = answered('conflict');
    const notShown = [...made].filter(
      ([writeId, state]) =>
        state !== 'denied' && state !== 'conflict' && !conflicts.includes(writeId),
    );

    expect(answered('ok')).toEqual(expect.arrayContaining(notShown.map(([writeId]) => writeId)));
  });

  it('no phone is left with a write to send or to confirm', async () => {
    const unfinished = "SELECT write FROM outbox WHERE state IN ('pending', 'answered')";
    const left = await Promise.all(phones.map((phone) => phone.session().db.select(unfinished)));

    expect(left.flat()).toEqual([]);
  });

  it('the server logged no write but those that the phones made', () => {
    expect(log.filter(({ writeId }) => !made.has(writeId))).toEqual([]);
  });

  it('every reading is what its accepted writes made it', () => {
    const writes = log
      .filter(({ result }) => result.status === 'ok')
      .map(({ write }) => JSON.parse(write))
      .filter(({ entity }) => entity === 'observation');
    const expected = [...groupBy(writes, ({ id }) => id)].map(([id, ofReading]) =>
      ofReading.reduce((reading, { fields }) => applyChanges(reading, fields), { id }),
    );
    const byId = (a, b) => a.id.localeCompare(b.id);

    expect(readingsOnServer().sort(byId)).toMatchObject(expected.sort(byId));
  });

  it('every value that she confirmed is in the record or in front of her, unless it was knowingly replaced', async () => {
    const lost = [];
    for (const { phone, caseId, fact } of truth.confirmed) {
      if (
        !truth.givenUp.has(fact) &&
        !factsInFrontOfHer(await phone.labour(caseId)).includes(fact)
      ) {
        lost.push(fact);
      }
    }

    expect(lost).toEqual([]);
  });

  it('every reading is stored at the time when it was taken', () => {
    const misdated = readingsOnServer().filter(
      ({ id, takenAt }) => Math.abs(Date.parse(takenAt) - truth.takenAt.get(id)) >= MINUTE,
    );

    expect(misdated).toEqual([]);
  });

  it('no abnormal reading is resolved by one taken before it', () => {
    const wronglyResolved = [];
    for (const rows of groupBy(onServer, ({ caseId }) => caseId).values()) {
      const { warnings, readings } = assessLabour(assembleLabour(rows), api.clock.now());
      for (const { ruleCode, resolvedAt, findings } of warnings) {
        if (ruleCode === 'fhr_abnormal' && resolvedAt !== undefined) {
          const normalAt = truth.takenAt.get(readings.find(({ at }) => at === resolvedAt).id);
          wronglyResolved.push(...findings.filter(({ id }) => truth.takenAt.get(id) > normalAt));
        }
      }
    }

    expect(wronglyResolved).toEqual([]);
  });

  it('every phone judges each labour alike once she has decided on her own writes', async () => {
    for (const phone of phones) {
      const labours = await laboursOn(phone);
      const { db } = phone.session();
      await Promise.all(
        labours
          .flatMap(({ conflicts }) => conflicts)
          .map((conflict) => resolveConflict(db, conflict, 'theirs', 0)),
      );
      await Promise.all(
        labours
          .flatMap(({ deniedWrites }) => deniedWrites)
          .map((denied) => dismissDenied(db, denied)),
      );
    }

    const now = api.clock.now();
    const [first, ...others] = await Promise.all(
      phones.map(async (phone) =>
        (await laboursOn(phone)).map((labour) =>
          assessLabour(labour, now, labour.withServerCopies),
        ),
      ),
    );
    expect(others).toEqual([first, first]);
  });
});
