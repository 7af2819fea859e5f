import { HOUR, MINUTE } from '@lahira/domain';
import { syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

async function nextRingOn(phone) {
  await phone.ringingCaseIds();
  return phone.services.reminders.pending.find(({ type }) => type === 'fhr').fireAt;
}

it('plans reminders for a case that a sync brought, with no screen open', async () => {
  expect(await clinic.dewi.ringingCaseIds()).toEqual([clinic.caseId]);
});

it('cancels them when a sync brings the closing', async () => {
  const { sari, dewi, caseId } = clinic;
  await sari.closeCase(caseId);
  await syncInTurn(sari, dewi);
  expect(await dewi.ringingCaseIds()).toEqual([]);
});

it('moves a reminder on when she saves the reading', async () => {
  const { dewi, caseId } = clinic;
  await dewi.observe(caseId);
  expect(await nextRingOn(dewi)).toBeGreaterThan(dewi.services.now() + 30 * MINUTE);
});

it('reads no other case again after a save', async () => {
  const { dewi, caseId } = clinic;
  const other = await dewi.admit();
  await dewi.ringingCaseIds();
  const select = jest.spyOn(dewi.session().db, 'select');
  await dewi.observe(caseId);
  await dewi.ringingCaseIds();
  expect(select.mock.calls.flat(2)).not.toContain(other.id);
});

it('sets no alarm at a start with reminders switched off', async () => {
  const { dewi } = clinic;
  await dewi.preferences().change({ remindersOn: false });
  await dewi.ringingCaseIds();
  const schedule = jest.spyOn(dewi.services.reminders, 'schedule');
  await dewi.restart();
  await dewi.ringingCaseIds();
  expect(schedule).not.toHaveBeenCalled();
});

it("waits a minute for the rest of a colleague's offline hours", async () => {
  const { api, sari, dewi, caseId } = clinic;
  await dewi.ringingCaseIds();
  await sari.observe(caseId);
  api.clock.ahead += 2 * HOUR;

  await syncInTurn(sari, dewi);

  expect((await nextRingOn(dewi)) - dewi.services.now()).toBeGreaterThan(MINUTE / 2);
});
