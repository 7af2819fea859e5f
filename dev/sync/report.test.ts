import { figuresOf, HOUR, localMonth, qualityOf, toIso } from '@lahira/domain';
import { fetchReport } from '@api/services/reportApi';
import { openCaseIds } from '@db/caseIndex';
import { fetchMissingCase } from '@sync/fetchMissingCase';
import { backUp, mark } from './backUp';
import { ratesOn, twoPhones } from './twoPhones';

const clinic = twoPhones();

describe('a counted case that sync has not brought', () => {
  let caseId;

  beforeEach(async () => {
    const { sari, dewi } = clinic;
    ({ id: caseId } = await dewi.admit());
    await dewi.observe(caseId, 140);
    await dewi.sync();
    await fetchMissingCase(sari.session().db, sari.session().client, caseId);
  });

  it('is fetched with its readings', async () => {
    expect(await ratesOn(clinic.sari, caseId)).toEqual([140]);
  });

  it('still enters the lists at the next sync', async () => {
    await clinic.sari.sync();

    expect(await openCaseIds(clinic.sari.session().db)).toContain(caseId);
  });
});

it("reports the phone's own figures for a closed case that was put back after a restore", async () => {
  const { api, sari } = clinic;
  const admittedAt = Date.now() - HOUR;
  const restore = await backUp(api);
  const { id } = await sari.admit({ admittedAt: toIso(admittedAt) });
  await sari.observe(id, 140);
  await sari.closeCase(id);
  const offline = figuresOf([qualityOf(await sari.labour(id))]);
  await sari.sync();
  await restore();
  await mark(api);

  await sari.sync();

  const report = await fetchReport(sari.session().client, localMonth(admittedAt, 'Asia/Jakarta'));
  expect(report.quality).toEqual({ ...offline, bedsideEntries: { done: 1, outOf: 1 } });
});
