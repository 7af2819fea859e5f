import { DAY, series, toIso } from '@lahira/domain';
import { syncStatesOf } from '@db/localLabour';
import { hasWritesToSend } from '@db/nextPush';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

describe('syncing a round of three readings', () => {
  beforeEach(async () => {
    const { sari, caseId } = clinic;
    await Promise.all([sari.observe(caseId), sari.observe(caseId), sari.observe(caseId)]);
    sari.link.requests.length = 0;
    await sari.sync();
  });

  it('takes one request', () => {
    expect(clinic.sari.link.requests).toEqual(['POST /sync']);
  });

  it('leaves no write queued', async () => {
    expect((await clinic.sari.labour(clinic.caseId)).queuedWrites).toEqual([]);
  });
});

it('neither doubles nor contests a write when the reply to its push is lost', async () => {
  const { sari, caseId } = clinic;
  await sari.observe(caseId);
  sari.link.signal = 'loses replies';
  await sari.sync();
  sari.link.signal = 'good';

  await sari.sync();

  expect(await sari.labour(caseId)).toMatchObject({
    observations: [{ version: 1 }],
    queuedWrites: [],
  });
});

it('delivers an edit made while the reading was being pushed', async () => {
  const { sari, dewi, caseId } = clinic;
  const reading = await sari.observe(caseId, 140);
  sari.link.inFlight = () => sari.change('observation', reading, { valueNum: 150 });

  await syncInTurn(sari, dewi);

  expect(await ratesOn(dewi, caseId)).toEqual([150]);
});

it('counts a Wi-Fi login page as no connection', async () => {
  clinic.sari.link.signal = 'login page';

  expect((await clinic.sari.sync()).failure).toBe('unreachable');
});

it.each([
  [500, 'unavailable'],
  [502, 'unavailable'],
  [503, 'unavailable'],
  [511, 'unreachable'],
])("reads a proxy's %i page as %s", async (status, failure) => {
  clinic.sari.link.proxyError = status;

  expect((await clinic.sari.sync()).failure).toBe(failure);
});

it.each([
  ['knows the time', 0],
  ['has a stopped clock', -91 * DAY],
])('asks her to sign in again when the session has lapsed on a phone that %s', async (_, error) => {
  clinic.api.clock.ahead = 91 * DAY;
  clinic.sari.clock.error = error;

  expect((await clinic.sari.sync()).failure).toBe('unauthorized');
});

it('keeps writes pending when a Wi-Fi login page answers 200', async () => {
  const { sari, caseId } = clinic;
  const { id } = await sari.observe(caseId);
  sari.link.signal = 'login page';

  await sari.sync();

  expect(syncStatesOf(await sari.labour(caseId)).get(id)).toBe('pending');
});

describe('when the token expires offline with a write waiting', () => {
  beforeEach(async () => {
    clinic.sari.link.signal = 'none';
    await clinic.sari.observe(clinic.caseId);
    clinic.api.clock.ahead = DAY;
    await clinic.sari.sync();
    await clinic.sari.restart();
  });

  it('stays signed in, with nothing wiped', async () => {
    expect(await ratesOn(clinic.sari, clinic.caseId)).toEqual([140]);
  });

  it.each([
    ['knows the time', 0],
    ['is a day slow', -DAY],
  ])('sends it on reconnecting from a phone that %s', async (_, error) => {
    clinic.sari.clock.error = error;
    clinic.sari.link.signal = 'good';

    await clinic.sari.sync();

    expect(await clinic.sari.unsent()).toBe(0);
  });
});

it('drains 5,000 waiting writes past a malformed one', async () => {
  const { sari, dewi } = clinic;
  const caseIds = (await Promise.all(series(25).map(() => sari.admit()))).map(({ id }) => id);
  const reading = {
    entity: 'observation',
    fields: { type: 'fhr', valueNum: 140, takenAt: toIso(Date.now()) },
  };
  await Promise.all(caseIds.map((caseId) => sari.session().save(caseId, Array(200).fill(reading))));
  await sari
    .session()
    .db.batch([
      ["UPDATE outbox SET write = replace(write, 'fhr', 'oops') WHERE position = 2500", []],
    ]);

  await syncInTurn(sari, dewi);

  const arrived = await Promise.all(caseIds.map((caseId) => ratesOn(dewi, caseId)));
  expect(arrived.flat()).toHaveLength(4999);
  expect(await hasWritesToSend(sari.session().db)).toBe(false);
});

it('cleans a pasted name, and syncs its case', async () => {
  const { sari, dewi } = clinic;
  const { id } = await sari.admit({ patientName: 'Ni\u0000 Luh \ud83c' });

  await syncInTurn(sari, dewi);

  expect((await dewi.labour(id)).case.patientName).toBe('Ni Luh');
});
