import { databaseNameOf } from '@session/openWorkplace';
import stored from './fixtures/v1/phone.json';
import { startUpgradedApi, startUpgradedPhone } from './version1';
import { version1Phone } from './version1Phone';

const FACILITY_DATABASE = databaseNameOf(JSON.parse(stored.keystore.credentials).user.facilityId);
let api;
let uninterrupted;
let phone;
let databases;

async function heldBy({ session }) {
  const { db, cursorStore } = session();
  const outbox = await db.select('SELECT * FROM outbox ORDER BY position');
  return {
    records: await db.select('SELECT * FROM records ORDER BY caseId, entity, id'),
    cases: await db.select('SELECT * FROM caseIndex ORDER BY id'),
    writes: outbox.map(({ position, ...write }) => write),
    pull: await db.select('SELECT needsFullPull FROM identity'),
    cursor: await cursorStore.read(),
  };
}

beforeAll(async () => {
  api = await startUpgradedApi();
  const upgraded = await startUpgradedPhone(api);
  uninterrupted = await heldBy(upgraded);
  upgraded.discard();
});
afterAll(() => api.stop());

beforeEach(async () => {
  ({ phone } = await version1Phone(api));
  ({ databases } = phone.services);
});
afterEach(() => phone.discard());

it('makes no second copy of her database', async () => {
  const file = databases.files.get(stored.databaseName);

  await phone.restart();

  expect(databases.files.get(FACILITY_DATABASE)).toBe(file);
});

it("gives the same result where it must copy into the facility's database", async () => {
  await databases.open(FACILITY_DATABASE);

  await phone.restart();

  expect(await heldBy(phone)).toEqual(uninterrupted);
});

describe('a first start that was killed', () => {
  it.each([
    ['in a migration', 'INSERT ON migrations WHEN (SELECT count(*) FROM migrations) = 2'],
    ['as her writes got their author', 'UPDATE OF authorId ON outbox'],
  ])('%s loses nothing', async (_, event) => {
    const file = databases.files.get(stored.databaseName);
    file.run(`CREATE TRIGGER kill BEFORE ${event} BEGIN SELECT RAISE(FAIL, 'killed'); END`);
    await expect(phone.restart()).rejects.toThrow('killed');
    file.run('DROP TRIGGER kill');

    await phone.restart();

    expect(await heldBy(phone)).toEqual(uninterrupted);
  });

  it('just before the file was renamed loses nothing', async () => {
    jest.spyOn(databases, 'rename').mockRejectedValueOnce(new Error('killed'));
    await expect(phone.restart()).rejects.toThrow('killed');

    await phone.restart();

    expect(await heldBy(phone)).toEqual(uninterrupted);
  });

  it('just after the file was renamed loses nothing', async () => {
    const { rename } = databases;
    jest.spyOn(databases, 'rename').mockImplementationOnce(async (name, newName) => {
      await rename(name, newName);
      throw new Error('killed');
    });
    await expect(phone.restart()).rejects.toThrow('killed');

    await phone.restart();

    expect(await heldBy(phone)).toEqual(uninterrupted);
  });
});
