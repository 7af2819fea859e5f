import { DAY, MINUTE, series, toIso } from '@lahira/domain';
import { apiForTests } from '@lahira/server/test/apiForTests';
import { fetchAudit } from '@api/services/recordsApi';
import { openCaseIds } from '@db/caseIndex';
import { readHistory } from '@db/readHistory';
import { resolveConflict } from '@db/resolveConflict';
import { backUp, labourOnServer, mark } from './backUp';
import { longNote } from './longNote';
import { ratesOn, syncInTurn } from './twoPhones';
import { wardForTests } from './wardForTests';

const api = apiForTests();

const readingOn = async (phone, caseId) => (await phone.labour(caseId)).observations[0];
const historyOn = async (phone) =>
  (await readHistory(phone.session().db, { search: '' }, 0)).map((labour) => labour.case.id);
const ratesOnServer = (caseId) => ratesOn({ labour: () => labourOnServer(api, caseId) }, caseId);

async function correct(phone, caseId, fields) {
  await phone.change('observation', await readingOn(phone, caseId), fields);
}

async function admitWithReading(phone) {
  const { id } = await phone.admit({ admittedAt: toIso(Date.now() - DAY) });
  await phone.observe(id, 140);
  return id;
}

describe("a restore loses Dewi's night, and she has signed out", () => {
  const ward = wardForTests(api);
  let corrected;
  let closed;
  let admitted;

  beforeAll(async () => {
    const { dewi, rina } = ward;
    corrected = await admitWithReading(dewi);
    closed = await admitWithReading(dewi);
    await dewi.sync();
    const restore = await backUp(api);
    await correct(dewi, corrected, { valueNum: 90 });
    await dewi.closeCase(closed);
    admitted = await admitWithReading(dewi);
    await syncInTurn(dewi, rina);
    await dewi.auth().signOut();
    await restore();
    await rina.observe(admitted, 150);
    await rina.sync();
  });

  describe('until it is marked', () => {
    it("a colleague's phone still shows her correction", async () => {
      expect(await ratesOn(ward.rina, corrected)).toEqual([90]);
    });

    it('the case that she closed is in History and not on Case List', async () => {
      expect(await historyOn(ward.rina)).toEqual([closed]);
      expect(await openCaseIds(ward.rina.session().db)).not.toContain(closed);
    });

    it('the server takes none of her records', async () => {
      expect(await ratesOnServer(corrected)).toEqual([140]);
      expect(await labourOnServer(api, admitted)).toBeUndefined();
    });
  });

  describe('once it is marked', () => {
    beforeAll(async () => {
      await mark(api);
      await ward.rina.restart();
      await syncInTurn(ward.rina, ward.sari);
    });

    it('her correction reaches a phone that never had it, with its warning', async () => {
      expect(await ward.sari.labour(corrected)).toMatchObject({
        observations: [{ valueNum: 90 }],
        storedWarnings: expect.arrayContaining([
          expect.objectContaining({ ruleCode: 'fhr_abnormal' }),
        ]),
      });
    });

    it('the case that she closed is closed on the server', async () => {
      expect((await labourOnServer(api, closed)).case.status).toBe('closed');
    });

    it('a new reading for the woman whom she admitted is accepted', async () => {
      expect(await ratesOnServer(admitted)).toEqual([140, 150]);
      expect(await ward.rina.unsent()).toBe(0);
    });

    it('the audit names her as the author, and the colleague who put it back', async () => {
      expect((await fetchAudit(ward.sari.session().client, corrected)).at(-1)).toMatchObject({
        userName: 'Dewi',
        putBackBy: ward.rina.session().user.id,
        before: { valueNum: 140 },
        fields: { valueNum: 90 },
      });
    });

    it('the next sync is one request again', async () => {
      ward.rina.link.requests = [];

      await ward.rina.sync();

      expect(ward.rina.link.requests).toEqual(['GET /sync']);
    });
  });
});

describe("Sari edits the older copies on the restored server before Dewi's are put back", () => {
  const ward = wardForTests(api);
  const earlier = toIso(Date.now() - 10 * MINUTE);
  let otherField;
  let sameField;

  beforeAll(async () => {
    const { sari, dewi, rina } = ward;
    otherField = await admitWithReading(sari);
    sameField = await admitWithReading(sari);
    await syncInTurn(sari, dewi);
    const restore = await backUp(api);
    await correct(dewi, otherField, { valueNum: 90 });
    await correct(dewi, sameField, { valueNum: 90 });
    await dewi.change('case', (await dewi.labour(otherField)).case, { mrn: 'RM-1', bed: '1' });
    await dewi.closeCase(otherField);
    await syncInTurn(dewi, rina);
    await restore();
    await correct(sari, otherField, { takenAt: earlier });
    await correct(sari, sameField, { valueNum: 145 });
    await sari.change('case', (await sari.labour(otherField)).case, { bed: '2' });
    await syncInTurn(sari, dewi);
    await mark(api);
    await syncInTurn(dewi, rina);
  });

  it('edits to different fields of a reading both stand', async () => {
    expect((await labourOnServer(api, otherField)).observations).toMatchObject([
      { valueNum: 90, takenAt: earlier },
    ]);
  });

  it('the case has the newest value of each field, and its closing', async () => {
    expect((await labourOnServer(api, otherField)).case).toMatchObject({
      mrn: 'RM-1',
      bed: '2',
      status: 'closed',
    });
  });

  it('two values of one reading are a conflict on the first phone to put it back', async () => {
    expect((await ward.dewi.labour(sameField)).conflicts).toMatchObject([
      { mine: { valueNum: 90 }, theirs: { valueNum: 145 } },
    ]);
    expect((await ward.rina.labour(sameField)).conflicts).toEqual([]);
  });

  describe('and Dewi keeps her value', () => {
    beforeAll(async () => {
      const { dewi } = ward;
      const [conflict] = (await dewi.labour(sameField)).conflicts;
      await resolveConflict(dewi.session().db, conflict, 'mine', Date.now());
      await dewi.sync();
    });

    it('the server has it', async () => {
      expect(await ratesOnServer(sameField)).toEqual([90]);
    });
  });
});

describe('two phones hold different lost corrections', () => {
  const ward = wardForTests(api);

  it.each([
    ['rina', 'dewi'],
    ['dewi', 'rina'],
  ])('the later one stands when %s syncs before %s', async (first, second) => {
    const { dewi, rina } = ward;
    const restore = await backUp(api);
    const caseId = await admitWithReading(dewi);
    await correct(dewi, caseId, { valueNum: 90 });
    await syncInTurn(dewi, rina);
    await correct(dewi, caseId, { valueNum: 95 });
    await dewi.sync();
    await restore();
    await mark(api);

    await syncInTurn(ward[first], ward[second], rina);

    expect(await ratesOnServer(caseId)).toEqual([95]);
    expect(await ratesOn(rina, caseId)).toEqual([95]);
  });
});

describe('one phone holds a lost case', () => {
  const ward = wardForTests(api, beforeEach, afterEach);
  let caseId;

  beforeEach(async () => {
    const { dewi } = ward;
    const restore = await backUp(api);
    caseId = await admitWithReading(dewi);
    await dewi.session().save(
      caseId,
      series(35).map(() => ({ entity: 'note', fields: longNote() })),
    );
    await dewi.sync();
    await restore();
  });

  it('puts back 35 long notes at 2 kB/s with no time-out', async () => {
    const { link } = ward.dewi;
    await mark(api);
    link.throttle = { bytesPerSecond: 2000, pass: (ms) => (api.clock.ahead += ms) };

    await ward.dewi.sync();

    expect((await labourOnServer(api, caseId)).notes).toHaveLength(35);
    expect(link.timeOuts).toBe(0);
  });

  it('keeps it through a sign-out before the restore is marked', async () => {
    const { dewi } = ward;
    const { email } = dewi.auth().credentials;
    await dewi.sync();
    await dewi.auth().signOut();
    await mark(api);

    await dewi.signIn(email);
    await dewi.sync();

    expect(await ratesOnServer(caseId)).toEqual([140]);
  });

  it('cannot put it back more than 30 days after the mark', async () => {
    await mark(api);
    api.clock.ahead = 31 * DAY;

    await ward.dewi.sync();

    expect(await labourOnServer(api, caseId)).toBeUndefined();
    expect(await ratesOn(ward.dewi, caseId)).toEqual([140]);
  });
});
