import { applyChanges, assessLabour, groupBy, series } from '@lahira/domain';
import { apiForTests } from '@lahira/server/test/apiForTests';
import { startApiProcess } from '@lahira/server/test/startApiProcess';
import { dismissDenied } from '@db/outbox';
import { resolveConflict } from '@db/resolveConflict';
import { startPhone } from './phone';
import { workShift } from './simulatedShift';
import { syncInTurn } from './twoPhones';

const SEEDS = series(Number(process.env.SIMULATION_SEEDS ?? 8), 1);

const api = apiForTests();
let processes;

beforeAll(async () => {
  processes = await Promise.all([startApiProcess(api), startApiProcess(api)]);
});
afterAll(() => Promise.all(processes.map(({ stop }) => stop())));

describe.each(SEEDS)('after the shift with seed %i', (seed) => {
  /** Every write that a phone made, and the state in which it was last seen there. */
  const made = new Map();
  let phones;
  let caseIds;
  let onServer;
  let accepted;

  async function noteWrites(phone) {
    for (const { writeId, write, state } of await phone
      .session()
      .db.select('SELECT * FROM outbox')) {
      made.set(writeId, { ...JSON.parse(write), writeId, state });
    }
  }

  const laboursOn = (phone) => Promise.all(caseIds.map(phone.labour));

  beforeAll(async () => {
    phones = await Promise.all(series(3).map(() => startPhone(api)));
    const [first, ...others] = phones;
    await first.enrol();
    const { id: facilityId, joinCode } = first.auth().credentials.facility;
    await Promise.all(others.map((phone) => phone.enrol({ name: 'Dewi', joinCode })));

    caseIds = await workShift(
      seed,
      phones,
      processes.map(({ url }) => url),
      noteWrites,
    );
    phones.forEach(({ link }) => Object.assign(link, { signal: 'good' }));
    await Promise.all(phones.map((phone) => phone.sync()));
    await syncInTurn(...phones);
    await Promise.all(phones.map(noteWrites));

    const ofFacility = (table) =>
      api.db.selectFrom(table).selectAll().where('facilityId', '=', facilityId);
    onServer = await ofFacility('records').execute();
    const log = await ofFacility('writeLog').orderBy('position').execute();
    accepted = log
      .filter(({ result }) => result.status === 'ok')
      .map(({ writeId }) => made.get(writeId));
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
    const notShown = [...made.values()].filter(
      ({ state }) => state !== 'denied' && state !== 'conflict',
    );

    expect(new Set(notShown)).toEqual(
      new Set(accepted.map((write) => ({ ...write, state: 'sent' }))),
    );
  });

  it('every reading is what its accepted writes made it, each applied once', () => {
    const writesByReading = groupBy(
      accepted.filter(({ entity }) => entity === 'observation'),
      ({ id }) => id,
    );
    const expected = [...writesByReading].map(([id, writes]) =>
      writes.reduce((reading, { fields }) => applyChanges(reading, fields), {
        id,
        version: writes.length,
      }),
    );
    const stored = onServer
      .filter(({ entity }) => entity === 'observation')
      .map(({ record }) => record);
    const byId = (a, b) => a.id.localeCompare(b.id);

    expect(stored.sort(byId)).toMatchObject(expected.sort(byId));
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

    const now = Date.now();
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
