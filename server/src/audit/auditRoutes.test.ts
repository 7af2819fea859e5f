import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { birthId, series } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator } from '../../test/callers';
import { admit, create, edit, minutesAgo, observe } from '../../test/writes';
import { readAudit } from './readAudit';

const api = apiForTests();
const newCase = admit();
const reading = observe(newCase.id);

async function auditAfter(...writes) {
  const sari = await newCoordinator(api);
  await sari.push(newCase, reading, ...writes);
  return (await sari.call(`GET /cases/${newCase.id}/audit`)).body;
}

it('lists every write in order, with its author', async () => {
  expect(await auditAfter()).toMatchObject([
    { entity: 'case', userName: 'Sari' },
    { entity: 'observation', userName: 'Sari' },
  ]);
});

it('holds the old and the new value of an edit', async () => {
  expect((await auditAfter(edit(reading, { valueNum: 150 }))).at(-1)).toMatchObject({
    before: { valueNum: 140 },
    fields: { valueNum: 150 },
  });
});

it('holds a denied write, with the reason', async () => {
  expect((await auditAfter(edit(reading, { valueNum: 999 }))).at(-1)).toMatchObject({
    status: 'denied',
    reason: 'invalid',
    fields: { valueNum: 999 },
  });
});

it("does not tell a value that lost to a colleague's newer one as applied", async () => {
  const sari = await newCoordinator(api);
  const dewi = await newColleague(api, sari);
  const earlier = { base: {}, editedAt: minutesAgo(10) };
  await sari.push(newCase, edit(newCase, { bed: '2' }));

  await dewi.push(edit(newCase, { bed: '5', mrn: '77' }, earlier));

  const { body: audit } = await sari.call(`GET /cases/${newCase.id}/audit`);
  expect(audit.slice(-2).map(({ status, fields }) => [status, fields])).toEqual([
    ['ok', { mrn: '77' }],
    ['denied', { bed: '5' }],
  ]);
});

describe("a change by someone who had not seen a colleague's", () => {
  async function lastEntryAfter(colleaguesWrite, herWrite) {
    const sari = await newCoordinator(api);
    const dewi = await newColleague(api, sari);
    await sari.push(newCase, reading, colleaguesWrite);
    await dewi.push(herWrite);
    return (await sari.call(`GET /cases/${newCase.id}/audit`)).body.at(-1);
  }

  it.each([
    ['deletion', { deleted: true }],
    ['edit', { valueNum: 150 }],
  ])('starts from the value that she saw, if it is a refused %s', async (_, fields) => {
    const corrected = edit(reading, { valueNum: 100 });
    const hers = edit(reading, fields, { base: reading.fields });

    expect(await lastEntryAfter(corrected, hers)).toMatchObject({
      status: 'conflict',
      before: { valueNum: 140 },
      fields,
    });
  });

  it("starts from the server's value if it came from version 1, which sends no base", async () => {
    const corrected = edit(reading, { valueNum: 100 });
    const hers = edit(reading, { deleted: true });

    expect(await lastEntryAfter(corrected, hers)).toMatchObject({
      status: 'conflict',
      before: { valueNum: 100 },
    });
  });

  it('starts from the value that it replaced, if it was accepted', async () => {
    const moved = edit(newCase, { bed: '2' }, { editedAt: newCase.editedAt });
    const hers = edit(newCase, { bed: '5' }, { base: newCase.fields });

    expect(await lastEntryAfter(moved, hers)).toMatchObject({ status: 'ok', before: { bed: '2' } });
  });

  it('also gives the value that she saw, if it replaced another', async () => {
    const moved = edit(newCase, { bed: '2' }, { editedAt: newCase.editedAt });
    const hers = edit(newCase, { bed: '5', mrn: '77' }, { base: { ...newCase.fields, bed: '1' } });

    expect((await lastEntryAfter(moved, hers)).seen).toEqual({ bed: '1' });
  });

  it("replaces none of a colleague's ticks", async () => {
    const ticked = edit(newCase, { riskFactors: ['hypertension'] });
    const hers = edit(newCase, { riskFactors: ['not_head_down'] }, { base: newCase.fields });

    expect((await lastEntryAfter(ticked, hers)).seen).toBeUndefined();
  });

  describe('a record that both of them began', () => {
    const begun = (entity, fields, id = newCase.id) =>
      create(entity, { caseId: newCase.id, ...fields }, { id, base: {} });
    const born = (fields) =>
      begun('birth', { fetus: 1, birthAt: newCase.editedAt, ...fields }, birthId(newCase.id, 1));
    const stillborn = born({ liveBirth: false, weightGrams: 1900 });

    it.each([
      ['birth', stillborn, born({ weightGrams: 2000 })],
      [
        'set of delivery notes',
        begun('deliveryNotes', { tearDegree: '2' }),
        begun('deliveryNotes', { tearDegree: '0' }),
      ],
    ])("does not tell her refused %s as an edit of the colleague's", async (_, theirs, hers) => {
      const entry = await lastEntryAfter(theirs, hers);

      expect(entry.status).not.toBe('ok');
      expect(entry.before).toBeUndefined();
    });

    it('says that she saw no time of the placenta, if her earlier one stood', async () => {
      const placentaAt = (minutes) => begun('deliveryNotes', { placentaAt: minutesAgo(minutes) });

      expect(await lastEntryAfter(placentaAt(1), placentaAt(12))).toMatchObject({
        status: 'ok',
        seen: { placentaAt: null },
      });
    });

    it('does not take a default for a value that she had not seen', async () => {
      const entry = await lastEntryAfter(born({ babySex: 'unknown' }), born({ babySex: 'F' }));

      expect([entry.fields, entry.seen]).toEqual([{ babySex: 'F' }, undefined]);
    });

    it('says which baby a refused value was for', async () => {
      const { fields } = await lastEntryAfter(stillborn, born({ weightGrams: 2000 }));

      expect(fields).toEqual({ fetus: 1, weightGrams: 2000 });
    });
  });

  it('holds only her own ticks if it was refused', async () => {
    const ticked = edit(newCase, { riskFactors: ['hypertension'] });
    const hers = edit(
      newCase,
      { riskFactors: ['not_head_down'], age: 999 },
      { base: newCase.fields },
    );

    expect(await lastEntryAfter(ticked, hers)).toMatchObject({
      status: 'denied',
      fields: { riskFactors: ['not_head_down'] },
    });
  });
});

it("keeps the log's own notes out of the result of a push, and of its repeat", async () => {
  const sari = await newCoordinator(api);
  const dewi = await newColleague(api, sari);
  const overtaken = edit(newCase, { bed: '5' }, { editedAt: minutesAgo(10) });
  await sari.push(newCase, edit(newCase, { bed: '2' }));

  const results = [...(await dewi.push(overtaken)), ...(await dewi.push(overtaken))];

  expect(results).toEqual(Array(2).fill({ writeId: overtaken.writeId, status: 'ok', version: 2 }));
});

it('lists every write of a case with more than one batch of them', async () => {
  const readings = series(450).map(() => observe(newCase.id));

  const audit = await auditAfter(...readings);

  expect(audit.slice(2).map(({ id }) => id)).toEqual(readings.map(({ id }) => id));
});

describe('an oversized write', () => {
  const huge = 'x'.repeat(2_000_000);
  const note = create('note', { caseId: newCase.id, text: huge, notedAt: newCase.editedAt });

  it.each([
    ['a refused note', note],
    ['a reading with an unknown field', observe(newCase.id, { padding: huge })],
    ['something that is no write', { huge }],
  ])('takes under 1 kB in the log when it is %s', async (_, write) => {
    const sari = await newCoordinator(api);
    await sari.push(newCase, write);

    const logged = await api.db
      .selectFrom('writeLog')
      .select('write')
      .orderBy('position', 'desc')
      .executeTakeFirst();

    expect(logged.write.length).toBeLessThan(1000);
  });

  it('is in the audit with the beginning of its text', async () => {
    expect((await auditAfter(note)).at(-1)).toMatchObject({
      reason: 'invalid',
      fields: { text: `${'x'.repeat(200)}…` },
    });
  });

  it('is read one to a batch where version 1 logged it whole', async () => {
    const { facility, user } = await newCoordinator(api);
    const entry = {
      facilityId: facility.id,
      userId: user.id,
      caseId: newCase.id,
      editedAt: new Date(),
      receivedAt: new Date(),
      write: JSON.stringify(note),
      result: { status: 'denied', reason: 'invalid' },
      late: false,
    };
    await api.db.insertInto('writeLog').values([entry, entry, entry]).execute();

    const batches = await Readable.from(readAudit(api.db, facility.id, newCase.id)).toArray();

    expect(batches.map(({ length }) => length)).toEqual([1, 1, 1]);
  });
});

describe('a page of the audit', () => {
  const readings = series(50).map(() => observe(newCase.id));

  async function pageAt(query) {
    const sari = await newCoordinator(api);
    await sari.push(newCase, ...readings);
    return (await sari.call(`GET /cases/${newCase.id}/audit?${query}`)).body;
  }

  it('fits in the bytes asked for', async () => {
    const page = await pageAt('maxBytes=1500');

    expect(gzipSync(JSON.stringify(page)).length).toBeLessThanOrEqual(1500);
  });

  it('starts after the write that it names', async () => {
    const [first] = await pageAt(`maxBytes=1500&after=${readings[9].writeId}`);

    expect(first.id).toBe(readings[10].id);
  });
});
