import { toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator, storedCopy } from '../../test/callers';
import { admit, close, create, edit, minutesAgo, observe } from '../../test/writes';

const api = apiForTests();
let sari;
let dewi;
let newCase;
let reading;

beforeAll(async () => {
  sari = await newCoordinator(api);
  dewi = await newColleague(api, sari);
});

beforeEach(async () => {
  newCase = { ...admit(), editedAt: minutesAgo(60) };
  reading = observe(newCase.id);
  await sari.push(newCase);
});

const newNote = (envelope?) =>
  create('note', { caseId: newCase.id, text: 'Infus RL', notedAt: toIso(Date.now()) }, envelope);

describe('two writers of one reading', () => {
  beforeEach(() => sari.push(reading, edit(reading, { valueNum: 150 })));

  it("answers the second with the server's copy", async () => {
    expect(await dewi.push(edit(reading, { valueNum: 130 }))).toMatchObject([
      { status: 'conflict', record: { valueNum: 150, version: 2 } },
    ]);
  });

  it('counts a deletion against an edit as a conflict', async () => {
    expect(await dewi.push(edit(reading, { deleted: true }))).toMatchObject([
      { status: 'conflict' },
    ]);
  });

  it("finds no conflict between one phone's own offline edits", async () => {
    expect(await sari.push(edit(reading, { valueNum: 130 }, { baseVersion: 0 }))).toMatchObject([
      { status: 'ok', version: 3 },
    ]);
  });
});

describe('two writers of one case', () => {
  it('keeps edits to different fields', async () => {
    await sari.push(edit(newCase, { bed: '3' }));
    await dewi.push(edit(newCase, { age: 31 }));

    expect(await storedCopy(sari, 'cases', newCase)).toMatchObject({ bed: '3', age: 31 });
  });

  it('keeps the newer edit of a field although it arrived first', async () => {
    await sari.push(edit(newCase, { bed: 'newer' }, { editedAt: minutesAgo(5) }));
    await dewi.push(edit(newCase, { bed: 'older' }, { editedAt: minutesAgo(10) }));

    expect((await storedCopy(sari, 'cases', newCase)).bed).toBe('newer');
  });

  it('takes an edit of the current version, whatever its time', async () => {
    await dewi.push(edit(newCase, { age: 31 }, { editedAt: '1970-01-01T00:00:00Z' }));

    expect((await storedCopy(sari, 'cases', newCase)).age).toBe(31);
  });
});

describe('deleting a case', () => {
  it('is not for a midwife who did not create it', async () => {
    expect(await dewi.push(edit(newCase, { deleted: true }))).toMatchObject([
      { reason: 'not_allowed' },
    ]);
  });

  it('is refused once it has a reading', async () => {
    await dewi.push(reading);

    expect(await sari.push(edit(newCase, { deleted: true }))).toMatchObject([
      { reason: 'case_not_empty' },
    ]);
  });

  it('is undone by a reading that arrives afterwards', async () => {
    await sari.push(edit(newCase, { deleted: true }));
    await dewi.push(reading);

    expect(await storedCopy(sari, 'cases', newCase)).toMatchObject({ deleted: false, version: 3 });
  });
});

describe('a note', () => {
  it('cannot be reworded', async () => {
    const note = newNote();

    expect((await sari.push(note, edit(note, { text: 'Other' })))[1].reason).toBe('not_allowed');
  });

  it('cannot be struck out by someone else', async () => {
    const note = newNote();
    await sari.push(note);

    expect(await dewi.push(edit(note, { deleted: true }))).toMatchObject([
      { reason: 'not_allowed' },
    ]);
  });
});

describe('a closed case', () => {
  const seenClosed = { caseVersion: 2 };

  beforeEach(() => sari.push(reading, close(newCase.id)));

  it('is marked closed, with the time', async () => {
    expect(await storedCopy(sari, 'cases', newCase)).toMatchObject({
      status: 'closed',
      closedAt: expect.any(String),
      version: 2,
    });
  });

  it('takes a reading from a phone that did not know, marked late', async () => {
    const late = observe(newCase.id);
    await dewi.push(late);

    expect((await storedCopy(sari, 'observations', late)).late).toBe(true);
  });

  it('refuses an edit from a phone that knew it was closed', async () => {
    expect(await dewi.push(edit(reading, { valueNum: 150 }, seenClosed))).toMatchObject([
      { reason: 'case_closed' },
    ]);
  });

  it('refuses a reading from the phone that closed it', async () => {
    expect(await sari.push(observe(newCase.id))).toMatchObject([{ reason: 'case_closed' }]);
  });

  it('keeps its first outcome', async () => {
    await dewi.push(close(newCase.id, { mode: 'caesarean' }));

    expect((await storedCopy(sari, 'outcomes', newCase)).mode).toBe('spontaneous_vaginal');
  });

  it('takes a note', async () => {
    expect(await dewi.push(newNote(seenClosed))).toMatchObject([{ status: 'ok' }]);
  });

  it('takes a referral', async () => {
    expect(
      await dewi.push(create('referral', { caseId: newCase.id, icdCode: 'O66.9' }, seenClosed)),
    ).toMatchObject([{ status: 'ok' }]);
  });
});
