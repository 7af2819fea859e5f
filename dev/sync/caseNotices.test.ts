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
