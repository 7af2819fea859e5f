import { HOUR, localMonth, toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator, storedCopy } from '../../test/callers';
import { admit, close, create, edit, observe } from '../../test/writes';

const api = apiForTests();
let sari;
let dewi;
let newCase;
let caseId;

beforeAll(async () => {
  sari = await newCoordinator(api);
  dewi = await newColleague(api, sari);
});

beforeEach(async () => {
  newCase = admit({ riskFactors: ['bleeding'] });
  caseId = newCase.id;
  await sari.push(newCase);
});

describe('from a phone that did not know of the closing', () => {
  let reading;
  let notes;
  let note;

  beforeEach(async () => {
    reading = observe(caseId, { valueNum: 90 });
    notes = create('deliveryNotes', { caseId, tearDegree: '1', companions: ['husband'] });
    note = create('note', { caseId, text: 'Infus RL', notedAt: toIso(Date.now()) });
    await dewi.push(note);
    await sari.push(reading, notes, close(caseId));
  });

  it.each([{ valueNum: 140 }, { deleted: true }, { fetus: 2 }])(
    'the change %j to a reading is refused',
    async (fields) => {
      expect(await dewi.push(edit(reading, fields))).toMatchObject([{ reason: 'case_closed' }]);
    },
  );

  it('striking out her earlier note is refused', async () => {
    expect(await dewi.push(edit(note, { deleted: true }))).toMatchObject([
      { reason: 'case_closed' },
    ]);
  });

  it('her correction of her own late reading is kept', async () => {
    const late = observe(caseId);
    await dewi.push(late);
    await dewi.push(edit(late, { valueNum: 100 }));

    expect((await storedCopy(sari, 'observations', late)).valueNum).toBe(100);
  });

  it('a field that was empty is kept, and one that stood is not', async () => {
    await dewi.push(edit(notes, { tearDegree: '2', suture: 'none' }));

    expect(await storedCopy(sari, 'deliveryNotes', notes)).toMatchObject({
      tearDegree: '1',
      suture: 'none',
    });
  });

  it('the audit tells the kept field from the refused one', async () => {
    await dewi.push(edit(notes, { tearDegree: '2', suture: 'none' }));

    expect((await sari.call(`GET /cases/${caseId}/audit`)).body.slice(-2)).toMatchObject([
      { status: 'ok', late: true, fields: { suture: 'none' } },
      { status: 'denied', late: false, fields: { tearDegree: '2' } },
    ]);
  });

  it('her correction of a field that she filled late is kept', async () => {
    await dewi.push(edit(notes, { suture: 'none' }), edit(notes, { suture: 'with_anaesthetic' }));

    expect((await storedCopy(sari, 'deliveryNotes', notes)).suture).toBe('with_anaesthetic');
  });

  it('the record tells what her late edits replaced', async () => {
    await dewi.push(edit(notes, { suture: 'none' }), edit(notes, { companions: ['friend'] }));

    expect((await storedCopy(sari, 'deliveryNotes', notes)).beforeLateEdits).toEqual({
      suture: null,
      companions: ['husband'],
    });
  });

  it('a new tick is kept, and one that stood stays', async () => {
    await dewi.push(edit(notes, { companions: ['friend'] }));

    expect((await storedCopy(sari, 'deliveryNotes', notes)).companions).toEqual([
      'husband',
      'friend',
    ]);
  });

  it("the same closing adds the mother's condition", async () => {
    await dewi.push(close(caseId, { motherCondition: 'unwell' }));

    expect((await storedCopy(sari, 'outcomes', newCase)).motherCondition).toBe('unwell');
  });
});

describe('a second closing', () => {
  const death = { motherCondition: 'died', diedAt: toIso(Date.now()) };

  it('adds no time or cause of death to a mother who was closed as alive', async () => {
    await sari.push(close(caseId, { motherCondition: 'unwell' }));
    const first = await storedCopy(sari, 'outcomes', newCase);

    await dewi.push(close(caseId, { ...death, deathCause: 'Ruptur uteri' }));

    expect(await storedCopy(sari, 'outcomes', newCase)).toEqual(first);
  });

  it('adds the cause to a death that has none', async () => {
    await sari.push(close(caseId, death));

    await dewi.push(close(caseId, { ...death, deathCause: 'Ruptur uteri' }));

    expect((await storedCopy(sari, 'outcomes', newCase)).deathCause).toBe('Ruptur uteri');
  });

  it("is refused a code beside a diagnosis in a colleague's own words", async () => {
    await sari.push(close(caseId, { diagnosisText: 'Partus normal' }));

    const results = await dewi.push(close(caseId, { icdCode: 'O15.1', icdTitle: 'Eklampsia' }));

    expect(results).toMatchObject([{ reason: 'case_closed', heldFields: ['icdCode', 'icdTitle'] }]);
  });
});

describe('reopening', () => {
  const hoursAgo = (hours) => ({ editedAt: toIso(Date.now() - hours * HOUR) });
  const reopen = (fields?, envelope?) =>
    create('reopening', { caseId, reason: 'Wrong weight', careGoesOn: false, ...fields }, envelope);

  beforeEach(() => sari.push({ ...close(caseId), ...hoursAgo(49) }));

  it('is refused to a midwife after 48 hours', async () => {
    expect(await dewi.push(reopen())).toMatchObject([{ reason: 'too_late_to_reopen' }]);
  });

  it('is taken from a midwife who did it in time, offline', async () => {
    expect(await dewi.push(reopen({}, hoursAgo(2)))).toMatchObject([{ status: 'ok' }]);
  });

  it('by a coordinator makes the case active at any time', async () => {
    await sari.push(reopen());

    expect((await storedCopy(sari, 'cases', newCase)).status).toBe('active');
  });

  it('needs a reason', async () => {
    expect(await sari.push(reopen({ reason: ' ' }))).toMatchObject([{ reason: 'invalid' }]);
  });

  it.each([
    [false, 'spontaneous_vaginal'],
    [true, 'active'],
  ])('with careGoesOn %s leaves the case in the report as %s', async (careGoesOn, tag) => {
    await sari.push(reopen({ careGoesOn }));

    const { body } = await sari.call(
      `GET /facility/report/cases?tag=${tag}&month=${localMonth(Date.now(), 'Asia/Jakarta')}`,
    );

    expect(body.cases.map(({ id }) => id)).toContain(caseId);
  });
});
