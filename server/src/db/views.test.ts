import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ENTITIES } from '@lahira/domain';
import { sql } from 'kysely';
import { apiForTests } from '../../test/apiForTests';
import { newCoordinator } from '../../test/callers';
import { admit, close, create, edit, observe } from '../../test/writes';

const TIME = '2026-02-01T03:00:00Z';

const api = apiForTests();
const newCase = admit({ admittedAt: TIME, age: 31, riskFactors: ['bleeding'] });
const caseId = newCase.id;
const birth = (fields) => create('birth', { caseId, birthAt: TIME, ...fields });
let sari;

beforeEach(async () => {
  sari = await newCoordinator(api);
  await sari.push(newCase);
});

const rowsOf = (view) =>
  api.db.selectFrom(view).selectAll().where('facilityId', '=', sari.facility.id).execute();

async function columnsOf(view) {
  const tables = await api.db.introspection.getTables();
  return tables.find(({ name }) => name === view).columns;
}

it.each([
  ['cases', 'case'],
  ['observations', 'observation'],
  ['medications', 'medication'],
  ['births', 'birth'],
  ['outcomes', 'outcome'],
])('has a column in %s for every field that a phone writes', async (view, entity) => {
  const columns = (await columnsOf(view)).map(({ name }) => name);

  expect(columns).toEqual(expect.arrayContaining(Object.keys(ENTITIES[entity].schema.shape)));
});

it('shows a case in typed columns', async () => {
  expect(await rowsOf('cases')).toMatchObject([
    {
      id: caseId,
      age: 31,
      admittedAt: new Date(TIME),
      riskFactors: ['bleeding'],
      status: 'active',
      closedAt: null,
      createdBy: sari.user.id,
      deleted: false,
    },
  ]);
});

it('lets SQL calculate with the values of observations', async () => {
  await sari.push(observe(caseId, { type: 'temp', valueNum: 36.8 }));

  const { rows } =
    await sql`select "valueNum" + 0.2 = 37 as "isExact" from observations where type = 'temp'`.execute(
      api.db,
    );

  expect(rows).toEqual([{ isExact: true }]);
});

it('keeps a deleted observation, marked deleted', async () => {
  const reading = observe(caseId);
  await sari.push(reading, edit(reading, { deleted: true }));

  expect(await rowsOf('observations')).toMatchObject([{ id: reading.id, deleted: true }]);
});

it('shows a medication in typed columns', async () => {
  await sari.push(
    create('medication', {
      caseId,
      kind: 'oxytocin',
      name: 'Oksitosin',
      dropsPerMin: 8,
      givenAt: TIME,
    }),
  );

  expect(await rowsOf('medications')).toMatchObject([
    { caseId, kind: 'oxytocin', dropsPerMin: 8, givenAt: new Date(TIME) },
  ]);
});

it('shows a warning in typed columns', async () => {
  const slow = observe(caseId, { valueNum: 95, takenAt: TIME });
  await sari.push(slow);

  expect(await rowsOf('warnings')).toContainEqual(
    expect.objectContaining({
      ruleCode: 'fhr_abnormal',
      sourceId: slow.id,
      triggeredAt: new Date(TIME),
      urgent: true,
    }),
  );
});

it('shows each twin as a birth', async () => {
  await sari.push(birth({ fetus: 1 }), birth({ fetus: 2 }));

  expect(await rowsOf('births')).toHaveLength(2);
});

describe('an outcome', () => {
  const baby = { babySex: 'F', weightGrams: 3100, apgar1: 8, apgar5: 9 };
  const referral = {
    referralReason: 'Partus macet',
    icdCode: 'O66.9',
    icdTitle: 'Obstructed labour',
  };

  it("has the baby's details", async () => {
    await sari.push(birth(baby), close(caseId));

    expect(await rowsOf('outcomes')).toMatchObject([{ ...baby, birthAt: new Date(TIME) }]);
  });

  it("has the referral's details", async () => {
    await sari.push(
      create('referral', { caseId, ...referral }),
      close(caseId, { mode: 'referred_out' }),
    );

    expect(await rowsOf('outcomes')).toMatchObject([referral]);
  });

  it("keeps the diagnosis at closing apart from the referral's", async () => {
    await sari.push(
      create('referral', { caseId, ...referral }),
      close(caseId, { icdCode: 'O63.0', icdTitle: 'Prolonged first stage' }),
    );

    expect(await rowsOf('outcomes')).toMatchObject([{ icdCode: 'O66.9', finalIcdCode: 'O63.0' }]);
  });

  it('is one row for twins, with the first baby', async () => {
    await sari.push(
      birth({ fetus: 2, weightGrams: 1900 }),
      birth({ fetus: 1, weightGrams: 2400 }),
      close(caseId),
    );

    expect(await rowsOf('outcomes')).toMatchObject([{ weightGrams: 2400 }]);
  });

  it('leaves out a deleted birth', async () => {
    await sari.push(birth({ deleted: true }), close(caseId));

    expect(await rowsOf('outcomes')).toMatchObject([{ birthAt: null }]);
  });

  it("takes nothing from another facility's case of the same id", async () => {
    const outsider = await newCoordinator(api);
    await outsider.push(newCase, birth(baby), create('referral', { caseId, ...referral }));
    await sari.push(close(caseId));

    expect(await rowsOf('outcomes')).toMatchObject([{ birthAt: null, icdCode: null }]);
  });
});

it('answers the example query in docs/database.md', async () => {
  const page = await readFile(path.join(__dirname, '../../../docs/database.md'), 'utf8');
  const [, example] = /```sql\n(select[^`]+)```/.exec(page);
  const slowCase = admit({ admittedAt: '2025-06-01T00:30:00+07:00' });
  await sari.push(
    slowCase,
    observe(slowCase.id, { type: 'dilation', valueNum: 4, takenAt: '2025-06-01T01:00:00+07:00' }),
    observe(slowCase.id, { type: 'dilation', valueNum: 5, takenAt: '2025-06-01T04:00:00+07:00' }),
  );

  const { rows } = await sql.raw(example).execute(api.db);

  expect(rows).toContainEqual({
    facility: 'Puskesmas Melati',
    month: '2025-06',
    cases: 1,
    caesareans: 0,
    past_alert_line: 1,
  });
});
