import { randomUUID } from 'node:crypto';
import { ENTITY_NAMES } from '@lahira/domain';
import { sql } from 'kysely';
import { apiForTests } from '../../test/apiForTests';
import { newCoordinator } from '../../test/callers';
import { admit } from '../../test/writes';

const api = apiForTests();
let sari;
let lastSeq = 1000;

beforeAll(async () => {
  sari = await newCoordinator(api);
  await sari.push(admit());
});

function insertRecord(columns) {
  const id = randomUUID();
  lastSeq += 1;
  const valid = {
    facilityId: sari.facility.id,
    entity: 'note',
    id,
    caseId: id,
    seq: lastSeq,
    record: { id },
    merge: {},
  };
  return api.db
    .insertInto('records')
    .values({ ...valid, ...columns })
    .returningAll()
    .executeTakeFirst();
}

describe('the records table', () => {
  it.each([...ENTITY_NAMES, 'warning'])('takes the entity %s', async (entity) => {
    expect(await insertRecord({ entity })).toMatchObject({ entity });
  });

  it('refuses an unknown entity', async () => {
    await expect(insertRecord({ entity: 'banana' })).rejects.toThrow('entityIsKnown');
  });

  it.each(['7', '[]', 'null'])('refuses a body of %s', async (record) => {
    await expect(insertRecord({ record })).rejects.toThrow('recordIsObject');
  });

  it('refuses a merge state that is not an object', async () => {
    await expect(insertRecord({ merge: '7' })).rejects.toThrow('mergeIsObject');
  });

  it('refuses a repeated seq in a facility', async () => {
    const { seq } = await insertRecord({});

    await expect(insertRecord({ seq })).rejects.toThrow('seqIsUnique');
  });

  it('takes the same seq in another facility', async () => {
    const { seq } = await insertRecord({});
    const { facility } = await newCoordinator(api);

    expect(await insertRecord({ seq, facilityId: facility.id })).toMatchObject({ seq });
  });
});

describe('the write log', () => {
  it.each([
    'update "writeLog" set late = true',
    'delete from "writeLog"',
    'truncate "writeLog"',
    'truncate facilities cascade',
  ])('refuses %s', async (statement) => {
    await expect(sql.raw(statement).execute(api.db)).rejects.toThrow('append-only');
  });
});
