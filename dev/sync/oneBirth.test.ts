import { toIso } from '@lahira/domain';
import { recordBirth } from './births';
import { syncInTurn } from './twoPhones';
import { EARLIER, LATER, twoPhonesAtBirth } from './twoPhonesAtBirth';

const { clinic, birthOn, herChoices, bothRecord, dewiKeeps } = twoPhonesAtBirth();
let sari;
let dewi;
let caseId;

beforeEach(() => {
  ({ sari, dewi, caseId } = clinic);
});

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
