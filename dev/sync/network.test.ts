import { DAY, series, toIso } from '@lahira/domain';
import { syncStatesOf } from '@db/localLabour';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

it('sends a round and gets it back in one request', async () => {
  const { sari, caseId } = clinic;
  await Promise.all([sari.observe(caseId), sari.observe(caseId), sari.observe(caseId)]);
  sari.link.requests.length = 0;

  await sari.sync();

  expect([sari.link.requests, (await sari.labour(caseId)).queuedWrites]).toEqual([
    ['POST /sync'],
    [],
  ]);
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

it('keeps writes pending when a Wi-Fi login page answers 200', async () => {
  const { sari, caseId } = clinic;
  const { id } = await sari.observe(caseId);
  sari.link.signal = 'login page';

  const { failure } = await sari.sync();

  expect([failure, syncStatesOf(await sari.labour(caseId)).get(id)]).toEqual([
    'unreachable',
    'pending',
  ]);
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
  expect([arrived.flat().length, await sari.unsent()]).toEqual([4999, 0]);
});

it('cleans a pasted name, and syncs its case', async () => {
  const { sari, dewi } = clinic;
  const { id } = await sari.admit({ patientName: 'Ni\u0000 Luh \ud83c' });

  await syncInTurn(sari, dewi);

  expect((await dewi.labour(id)).case.patientName).toBe('Ni Luh');
});
