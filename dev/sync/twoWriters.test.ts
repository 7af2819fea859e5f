import { assessLabour } from '@lahira/domain';
import { resolveConflict } from '@db/resolveConflict';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

/** Both change one reading before either syncs. Dewi syncs second, and gets the conflict. */
async function bothChange(sarisChange, dewisChange) {
  const { sari, dewi, caseId } = clinic;
  await sari.observe(caseId, 140);
  await syncInTurn(sari, dewi);
  const [reading] = (await dewi.labour(caseId)).observations;
  await sari.change('observation', reading, sarisChange);
  await dewi.change('observation', reading, dewisChange);
  await syncInTurn(sari, dewi);
  return dewi.labour(caseId);
}

async function ratesAfterChoosing(choice, { conflicts: [conflict] }) {
  const { sari, dewi, caseId } = clinic;
  await resolveConflict(dewi.session().db, conflict, choice, Date.now());
  await syncInTurn(dewi, sari);
  return { sari: await ratesOn(sari, caseId), dewi: await ratesOn(dewi, caseId) };
}

describe('a reading that two midwives change', () => {
  it('keeps both copies, each with its author', async () => {
    const { conflicts } = await bothChange({ valueNum: 150 }, { valueNum: 130 });

    expect(conflicts).toMatchObject([
      {
        mine: { valueNum: 130, updatedBy: clinic.dewi.session().user.id },
        theirs: { valueNum: 150, updatedBy: clinic.sari.session().user.id },
      },
    ]);
  });

  it("warns of the colleague's copy until she chooses", async () => {
    const labour = await bothChange({ valueNum: 100 }, { valueNum: 130 });

    expect(assessLabour(labour, Date.now(), labour.withServerCopies).warnings).toMatchObject([
      { ruleCode: 'fhr_abnormal' },
    ]);
  });

  it.each([
    ['mine', 130],
    ['theirs', 150],
  ])('ends the same on both phones when she keeps %s', async (choice, rate) => {
    expect(
      await ratesAfterChoosing(choice, await bothChange({ valueNum: 150 }, { valueNum: 130 })),
    ).toEqual({ sari: [rate], dewi: [rate] });
  });

  it('comes back when she keeps her edit against a deletion', async () => {
    expect(
      await ratesAfterChoosing('mine', await bothChange({ deleted: true }, { valueNum: 130 })),
    ).toEqual({ sari: [130], dewi: [130] });
  });

  it('goes when she keeps her deletion against an edit', async () => {
    expect(
      await ratesAfterChoosing('mine', await bothChange({ valueNum: 150 }, { deleted: true })),
    ).toEqual({ sari: [], dewi: [] });
  });
});

it('keeps a case on her list when its deletion arrives while her reading waits', async () => {
  const { sari, dewi, caseId } = clinic;
  await sari.change('case', (await sari.labour(caseId)).case, { deleted: true });
  dewi.link.inFlight = () => {
    dewi.link.signal = 'none';
    return dewi.observe(caseId);
  };

  await syncInTurn(sari, dewi);

  expect((await dewi.labour(caseId)).case).toMatchObject({ version: 2, deleted: false });
});

describe('a case that one phone closes', () => {
  beforeEach(async () => {
    await clinic.sari.closeCase(clinic.caseId);
    await clinic.sari.sync();
  });

  it('takes a reading that the other saved offline, marked late on both', async () => {
    const { sari, dewi, caseId } = clinic;
    await dewi.observe(caseId);

    await syncInTurn(dewi, sari);

    for (const phone of [sari, dewi]) {
      expect((await phone.labour(caseId)).observations).toMatchObject([{ late: true }]);
    }
  });

  it('is read-only on the other once it has synced', async () => {
    await clinic.dewi.sync();

    await expect(clinic.dewi.observe(clinic.caseId)).rejects.toMatchObject({ code: 'case_closed' });
  });

  it("shows the other's different closing as refused, with the reason", async () => {
    await clinic.dewi.save(clinic.caseId, { entity: 'outcome', fields: { mode: 'caesarean' } });

    await clinic.dewi.sync();

    expect((await clinic.dewi.labour(clinic.caseId)).deniedWrites).toMatchObject([
      { reason: 'case_closed' },
    ]);
  });
});

it('keeps a typed referral reason when an offline colleague later saves the suggestion', async () => {
  const { sari, dewi, caseId } = clinic;
  await sari.save(caseId, { entity: 'referral', fields: { referralReason: 'PEB, nyeri kepala' } });
  await dewi.save(caseId, { entity: 'referral', fields: { suggestedReason: 'Hipertensi' } });

  await syncInTurn(sari, dewi, sari);

  expect((await sari.labour(caseId)).referral.referralReason).toBe('PEB, nyeri kepala');
});
