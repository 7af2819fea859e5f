import { series } from '@lahira/domain';
import { apiForTests } from '@lahira/server/test/apiForTests';
import { newCoordinator } from '@lahira/server/test/callers';
import { admit, close, create, edit, observe } from '@lahira/server/test/writes';
import { openCaseIds } from '@db/caseIndex';
import { pushAll } from '../demo/pushAll';
import { longNote } from './longNote';
import { startPhone } from './phone';
import { ratesOn } from './twoPhones';

const api = apiForTests();
const active = admit();
let colleague;
let phone;

/** The time that a call would take passes on the clocks alone. */
function throttleTo(bytesPerSecond) {
  phone.link.throttle = { bytesPerSecond, pass: (ms) => (api.clock.ahead += ms) };
}

beforeEach(async () => {
  colleague = await newCoordinator(api);
  await colleague.push(active, observe(active.id));
  phone = await startPhone(api);
  await phone.signIn(colleague.email);
  throttleTo(2000);
});
afterEach(() => phone.discard());

const readings = (caseId, count) => series(count).map(() => observe(caseId));
const longNotes = (count) => series(count).map(() => ({ entity: 'note', fields: longNote() }));
const countCases = async () => (await phone.session().db.select('SELECT id FROM caseIndex')).length;

function closedCases(count) {
  return series(count).flatMap(() => {
    const old = admit();
    return [old, ...readings(old.id, 100), close(old.id)];
  });
}

/** Syncs, and loses the signal once the first reply that changes anything is stored. */
async function syncOneCall() {
  const unsubscribe = phone.session().syncedChanges.subscribe(() => {
    phone.link.signal = 'none';
  });
  await phone.sync();
  unsubscribe();
  phone.link.signal = 'good';
}

describe('a first sync of one active and 20 closed cases', () => {
  beforeEach(() => pushAll(colleague, closedCases(20)));

  it('completes at 2 kB/s at the first try', async () => {
    await phone.sync();

    expect(await countCases()).toBe(21);
  });

  it('brings the active case first and alone', async () => {
    await syncOneCall();

    expect(await phone.session().db.select('SELECT DISTINCT caseId FROM records')).toEqual([
      { caseId: active.id },
    ]);
  });

  it('completes at 0.5 kB/s, once time-outs have shrunk its pages', async () => {
    throttleTo(500);
    await phone.sync();
    await phone.sync();

    await phone.sync();

    expect(phone.link.timeOuts).toBeGreaterThan(0);
    expect(await countCases()).toBe(21);
  });
});

describe('a case that takes several pages', () => {
  // The edit puts the case's own record on the first page.
  beforeEach(() => pushAll(colleague, [...readings(active.id, 2000), edit(active, { bed: '2' })]));

  it('is on no list while only a part has arrived', async () => {
    await syncOneCall();

    expect(await openCaseIds(phone.session().db)).toEqual([]);
  });

  it('is listed once the rest has arrived, also after a restart', async () => {
    await syncOneCall();
    await phone.restart();

    await phone.sync();

    expect(await openCaseIds(phone.session().db)).toEqual([active.id]);
    expect(await ratesOn(phone, active.id)).toHaveLength(2001);
  });
});

describe('with 35 long notes saved before an FHR of 80', () => {
  beforeEach(async () => {
    await phone.sync();
    await phone.session().save(active.id, longNotes(35));
    await phone.observe(active.id, 80);
  });

  it('sends the reading in the first call', async () => {
    await syncOneCall();

    expect((await colleague.pullAll()).observations).toMatchObject([{}, { valueNum: 80 }]);
  });

  it('sends everything at 2 kB/s at the first try', async () => {
    await phone.sync();

    expect(await phone.unsent()).toBe(0);
  });
});

it.each([
  [
    '35 long notes',
    () => series(35).map(() => create('note', { caseId: active.id, ...longNote() })),
  ],
  ['20 closed cases', () => closedCases(20)],
])("brings a colleague's FHR of 80 ahead of the %s before it", async (_, earlierWrites) => {
  await phone.sync();
  await pushAll(colleague, [...earlierWrites(), observe(active.id, { valueNum: 80 })]);

  await syncOneCall();

  expect(await ratesOn(phone, active.id)).toEqual([80, 140]);
});
