import { fhr } from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';

test('a dismissed notice of a new member goes away', async ({ clinic }) => {
  await clinic.newMidwife();
  const sari = await clinic.phoneOf(clinic.sari);
  await sari.text(/^Dewi has joined/).waitFor();

  await sari.tap('Dismiss notice');

  await expect(sari.text(/^Dewi has joined/)).toHaveCount(0);
});

test('an open Members screen follows a change of the join code', async ({ clinic }) => {
  const sari = await clinic.phoneOf(clinic.sari);
  await sari.openTab('Settings');
  await sari.tap('Members');
  await sari.part('join-code').waitFor();

  const { body } = await clinic.sari.call('POST /facility/join-code');

  await expect(sari.part('join-code')).toHaveText(body.joinCode);
});

test("a new time zone changes the times on a colleague's phone", async ({ clinic }) => {
  await clinic.admit(fhr('09:10', 140));
  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  await dewi.openCase();
  await dewi.tap(dewi.words.partograph.table);
  const sari = await clinic.phoneOf(clinic.sari);
  await sari.openTab('Settings');

  await sari.tap('Facility details');
  await sari.choose('Time zone', 'WITA');
  await sari.tap('Save');

  await expect(dewi.text(/10:10/).first()).toBeVisible();
});
