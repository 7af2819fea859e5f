import { differencesIn, MINUTE, toIso } from '@lahira/domain';
import { resolveConflict } from '@db/resolveConflict';
import { minutesAgo, recordBirth } from './births';
import { syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();
const EARLIER = minutesAgo(5);
const LATER = minutesAgo(2);
let sari;
let dewi;
let caseId;

beforeEach(() => {
  ({ sari, dewi, caseId } = clinic);
});

const birthOn = async (phone) => (await phone.labour(caseId)).births[0];
const herChoices = async () => (await dewi.labour(caseId)).conflicts.map(differencesIn);

/** Neither has seen the other's. Dewi syncs second. */
async function bothRecord(saris, dewis) {
  await recordBirth(sari, caseId, { birthAt: EARLIER, ...saris });
  await recordBirth(dewi, caseId, { birthAt: EARLIER, ...dewis });
  await syncInTurn(sari, dewi, sari);
}

async function dewiKeeps(choice) {
  const [conflict] = (await dewi.labour(caseId)).conflicts;
  await resolveConflict(dewi.session().db, conflict, choice, Date.now());
  await syncInTurn(dewi, sari);
}

it('keeps the details that each of them gave', async () => {
  await bothRecord({ lengthCm: 49 }, { weightGrams: 3100, apgar1: 8 });

  expect(await birthOn(sari)).toMatchObject({ lengthCm: 49, weightGrams: 3100, apgar1: 8 });
});

it('asks nothing about two taps within one minute', async () => {
  await bothRecord({}, { birthAt: toIso(Date.parse(EARLIER) + 20_000) });

  expect(await herChoices()).toEqual([]);
});

it("does not put a bare stamp's defaults over a colleague's values", async () => {
  await bothRecord({ liveBirth: false, babySex: 'F' }, {});

  expect(await birthOn(dewi)).toMatchObject({ liveBirth: false, babySex: 'F' });
});

it('asks only about the fields in which both gave different values', async () => {
  await bothRecord(
    { weightGrams: 3100, lengthCm: 49 },
    { weightGrams: 3200, lengthCm: 49, apgar1: 8 },
  );

  expect(await herChoices()).toEqual([{ weightGrams: 3200 }]);
});

it("leaves a colleague's details when she keeps her bare stamp", async () => {
  await bothRecord({ weightGrams: 3100 }, { birthAt: LATER });

  await dewiKeeps('mine');

  expect(await birthOn(sari)).toMatchObject({ birthAt: LATER, weightGrams: 3100 });
});

it.each([
  [{ apgar1: 8 }, { liveBirth: false }, { liveBirth: false, apgar1: null }],
  [{ liveBirth: false }, { apgar1: 8 }, { liveBirth: true, apgar1: 8 }],
])('asks instead of joining %j and %j', async (saris, dewis, asked) => {
  await bothRecord(saris, dewis);

  expect(await herChoices()).toEqual([asked]);
});

describe('while she has yet to choose the time', () => {
  beforeEach(() => bothRecord({}, { birthAt: LATER, weightGrams: 2200 }));

  it('sends her further details', async () => {
    await recordBirth(dewi, caseId, { lengthCm: 45 });
    await syncInTurn(dewi, sari);

    expect((await birthOn(sari)).lengthCm).toBe(45);
  });

  it('does not ask about her own correction', async () => {
    await recordBirth(dewi, caseId, { weightGrams: 2300 });
    await dewi.sync();

    expect(await herChoices()).toEqual([{ birthAt: LATER }]);
  });

  it.each([
    ['sari', LATER],
    ['dewi', EARLIER],
  ])("drops the question when %s corrects her time to the other's", async (who, birthAt) => {
    await recordBirth(clinic[who], caseId, { birthAt });
    await syncInTurn(sari, dewi);

    expect(await dewi.unsent()).toBe(0);
  });

  it('takes her choice after the colleague has closed the case', async () => {
    await sari.closeCase(caseId);
    await syncInTurn(sari, dewi);

    await dewiKeeps('mine');

    expect((await birthOn(sari)).birthAt).toBe(LATER);
  });
});

describe('a stillbirth that she records and closes offline, after a colleague tapped Baby born', () => {
  beforeEach(async () => {
    await recordBirth(sari, caseId, { birthAt: EARLIER });
    await recordBirth(dewi, caseId, { birthAt: LATER });
    await recordBirth(dewi, caseId, { liveBirth: false, weightGrams: 2200 });
    await dewi.closeCase(caseId);
    await syncInTurn(sari, dewi, sari);
  });

  it('is stored before she chooses anything', async () => {
    expect(await birthOn(sari)).toMatchObject({ liveBirth: false, weightGrams: 2200 });
  });

  it('takes her choice of time, although she closed the case', async () => {
    await dewiKeeps('mine');

    expect((await birthOn(sari)).birthAt).toBe(LATER);
  });
});

describe('a birth that one of them deletes', () => {
  beforeEach(() => bothRecord({ liveBirth: false }, {}));

  it('does not return with the next Baby born', async () => {
    await sari.change('birth', await birthOn(sari), { deleted: true });
    await recordBirth(sari, caseId, { birthAt: LATER });
    await syncInTurn(sari, dewi);

    expect(await birthOn(dewi)).toMatchObject({ birthAt: LATER, liveBirth: true, deleted: false });
  });

  it('asks her first if a colleague has added to it', async () => {
    await recordBirth(sari, caseId, { weightGrams: 2200 });
    await dewi.change('birth', await birthOn(dewi), { deleted: true });
    await syncInTurn(sari, dewi);

    expect(await herChoices()).toEqual([{ deleted: true }]);
  });

  it('comes back when the other keeps what she added', async () => {
    await sari.change('birth', await birthOn(sari), { deleted: true });
    await recordBirth(dewi, caseId, { weightGrams: 2200 });
    await syncInTurn(sari, dewi);

    await dewiKeeps('mine');

    expect(await birthOn(sari)).toMatchObject({ weightGrams: 2200, deleted: false });
  });
});

describe('a weight that she adds offline to a birth that a colleague takes back', () => {
  beforeEach(async () => {
    await recordBirth(sari, caseId, { birthAt: EARLIER });
    await syncInTurn(sari, dewi);
    await sari.change('birth', await birthOn(sari), { deleted: true });
    await recordBirth(dewi, caseId, { weightGrams: 3200 });
  });

  async function sariRecordsAgain(birthAt) {
    await recordBirth(sari, caseId, { birthAt });
    await syncInTurn(sari, dewi, sari);
  }

  const afterTheWeighing = () => toIso(Date.now() + 2 * MINUTE);

  it('does not go to a baby who is born afterwards', async () => {
    await sariRecordsAgain(afterTheWeighing());

    expect((await birthOn(sari)).weightGrams).toBeUndefined();
  });

  it('goes to that baby if she keeps it', async () => {
    await sariRecordsAgain(afterTheWeighing());

    await dewiKeeps('mine');

    expect((await birthOn(sari)).weightGrams).toBe(3200);
  });

  it('goes to a baby who had been born by then', async () => {
    await sariRecordsAgain(LATER);

    expect((await birthOn(sari)).weightGrams).toBe(3200);
  });
});

describe("when she takes back her own entry without having seen a colleague's", () => {
  beforeEach(() => bothRecord({}, {}));

  async function dewiTakesBack(name, saris, dewis) {
    await recordBirth(sari, caseId, { [name]: saris });
    await recordBirth(dewi, caseId, { [name]: dewis });
    await recordBirth(dewi, caseId, { [name]: undefined });
    await syncInTurn(sari, dewi, sari);
  }

  it("shows her the colleague's vitamin K", async () => {
    await dewiTakesBack('vitaminKAt', EARLIER, LATER);

    expect((await birthOn(dewi)).vitaminKAt).toBe(EARLIER);
  });

  it('leaves her nothing to decide', async () => {
    await dewiTakesBack('vitaminKAt', EARLIER, LATER);

    expect(await dewi.unsent()).toBe(0);
  });

  it('keeps the ventilation that both had ticked', async () => {
    await dewiTakesBack('resuscitation', ['ventilated'], ['ventilated']);

    expect((await birthOn(sari)).resuscitation).toEqual(['ventilated']);
  });
});

describe('a birth that both recorded, when one takes back her own', () => {
  const stamp = (phone) => recordBirth(phone, caseId, { birthAt: EARLIER });
  const undo = (phone, birth) => phone.change('birth', birth, { deleted: true });
  let saris;
  let dewis;

  beforeEach(async () => {
    dewis = await stamp(dewi);
    saris = await stamp(sari);
  });

  it('asks her first if she had not synced', async () => {
    await undo(dewi, dewis);
    await syncInTurn(sari, dewi);

    expect(await herChoices()).toEqual([{ deleted: true }]);
  });

  it('asks her first if hers had reached the server before the other', async () => {
    await syncInTurn(dewi, sari);
    await undo(dewi, dewis);
    await dewi.sync();

    expect(await herChoices()).toEqual([{ deleted: true }]);
  });

  it("stays as the colleague's", async () => {
    await undo(dewi, dewis);
    await syncInTurn(sari, dewi, sari);

    expect(await birthOn(sari)).toMatchObject({ recordedBy: saris.recordedBy, deleted: false });
  });

  it('goes once both have taken it back', async () => {
    await syncInTurn(sari, dewi);
    await undo(dewi, dewis);
    await undo(sari, saris);
    await syncInTurn(dewi, sari);

    expect((await birthOn(sari)).deleted).toBe(true);
  });
});

describe('a birth that Dewi recorded at the bedside, and Sari later in Close case', () => {
  let dewis;

  beforeEach(async () => {
    dewis = await recordBirth(dewi, caseId, { birthAt: EARLIER });
  });

  async function sariRecordsAndSyncsFirst(birthAt) {
    const saris = await recordBirth(sari, caseId, { birthAt, recordedAtClosing: true });
    await syncInTurn(sari, dewi, sari);
    return saris;
  }

  it("is Dewi's when their times agree", async () => {
    await sariRecordsAndSyncsFirst(EARLIER);

    expect((await birthOn(sari)).recordedBy).toBe(dewis.recordedBy);
  });

  it('no longer counts as first recorded at closing', async () => {
    await sariRecordsAndSyncsFirst(EARLIER);

    expect((await birthOn(sari)).recordedAtClosing).toBeUndefined();
  });

  it("is Dewi's although the closing arrived before hers", async () => {
    await recordBirth(sari, caseId, { birthAt: EARLIER, recordedAtClosing: true });
    await sari.closeCase(caseId);
    await syncInTurn(sari, dewi, sari);

    expect((await birthOn(sari)).recordedBy).toBe(dewis.recordedBy);
  });

  it("is Dewi's once she keeps her time", async () => {
    await sariRecordsAndSyncsFirst(LATER);

    await dewiKeeps('mine');

    expect((await birthOn(sari)).recordedBy).toBe(dewis.recordedBy);
  });

  it("stays Sari's if Dewi gives up her time, which may have been a slip", async () => {
    const saris = await sariRecordsAndSyncsFirst(LATER);

    await dewiKeeps('theirs');

    expect((await birthOn(sari)).recordedBy).toBe(saris.recordedBy);
  });
});
