import { birth } from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';

async function openReport(phone) {
  await phone.openTab('Settings');
  await phone.tap('Facility report');
}

test("an open report takes in a colleague's case, and exports the new count", async ({
  clinic,
}) => {
  const phone = await clinic.phoneOf(clinic.sari);
  await openReport(phone);
  await phone.button('0 Babies born').waitFor();

  await clinic.admit(birth('09:00'));

  await phone.button('1 Babies born').waitFor();
  await phone.tap('Export');
  expect(String(await phone.shared(/^Report CSV/))).toContain('Babies born,1');
});

test('offline after a restart, she sees the last report with its date', async ({ clinic }) => {
  await clinic.admit(birth('09:00'));
  const phone = await clinic.phoneOf(clinic.sari);
  await openReport(phone);
  await phone.button('1 Babies born').waitFor();
  await phone.setOffline(true);
  await phone.page.reload();

  await openReport(phone);

  await expect(phone.button('1 Babies born')).toBeVisible();
  await expect(phone.text('As fetched on 07/01/2027, 10:00.')).toBeVisible();
});
