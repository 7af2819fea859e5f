import { DAY, HOUR, lateWarningsOf } from '@lahira/domain';
import { readCaseNotices } from '@db/caseNotices';
import { syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

async function noticesAfterSariCloses() {
  const { sari, caseId } = clinic;
  await sari.closeCase(caseId);
  await sari.sync();
  return (await readCaseNotices(sari.session().db)).map(({ kind }) => kind);
}

it("notes a colleague's reading that her phone lacked when she closed the case", async () => {
  await clinic.dewi.observe(clinic.caseId, 90);
  await clinic.dewi.sync();

  expect(await noticesAfterSariCloses()).toContain('unseen');
});

it('does not note a reading that had come before', async () => {
  await clinic.dewi.observe(clinic.caseId, 90);
  await syncInTurn(clinic.dewi, clinic.sari);

  expect(await noticesAfterSariCloses()).not.toContain('unseen');
});

it('does not note her own unsent reading', async () => {
  await clinic.sari.observe(clinic.caseId, 90);

  expect(await noticesAfterSariCloses()).not.toContain('unseen');
});

describe('an urgent reading that arrives after the closing', () => {
  beforeEach(async () => {
    const { sari, dewi, caseId } = clinic;
    await sari.closeCase(caseId);
    await dewi.observe(caseId, 90);
    await syncInTurn(sari, dewi);
  });

  it('rings for a colleague', async () => {
    await clinic.sari.sync();

    expect(await clinic.sari.ringingCaseIds()).toEqual([clinic.caseId]);
  });

  it('does not ring for whoever took it', async () => {
    expect(await clinic.dewi.ringingCaseIds()).toEqual([]);
  });

  it('does not ring once it is over a day old', async () => {
    clinic.api.clock.ahead += DAY + HOUR;
    await clinic.sari.sync();

    expect(await clinic.sari.ringingCaseIds()).toEqual([]);
  });
});

describe('a case that is closed again after a late heart rate of 90', () => {
  async function reopenAndClose(careGoesOn) {
    const { sari, dewi, caseId } = clinic;
    await sari.closeCase(caseId);
    await dewi.observe(caseId, 90);
    await syncInTurn(sari, dewi, sari);
    await sari.save(caseId, { entity: 'reopening', fields: { reason: 'Too early', careGoesOn } });
    await syncInTurn(sari, dewi);
    await sari.closeCase(caseId);
    await sari.sync();
  }
  const lateCodes = async () =>
    lateWarningsOf(await clinic.sari.labour(clinic.caseId), Date.now()).map(
      ({ ruleCode }) => ruleCode,
    );

  it('has no late warning if her care went on in between', async () => {
    await reopenAndClose(true);

    expect(await lateCodes()).toEqual([]);
  });

  it('keeps the late warning if the record was only corrected', async () => {
    await reopenAndClose(false);

    expect(await lateCodes()).toEqual(['fhr_abnormal']);
  });

  it('has a late warning for a reading that comes after the second closing', async () => {
    await reopenAndClose(true);
    await clinic.dewi.observe(clinic.caseId, 80);
    await syncInTurn(clinic.dewi, clinic.sari);

    expect(await lateCodes()).toEqual(['fhr_abnormal']);
  });
});
