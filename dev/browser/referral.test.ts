import { referral } from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';

/** Sari has the referral open and has typed an escort. Dewi changes the destination and ticks a box. */
async function afterDewisChange(clinic) {
  const sari = await clinic.atBedside(referral('09:50', { destination: 'RSUD Kota' }));
  await sari.openFromMenu('Referral summary');
  await sari.type({ Escort: 'Bidan Ayu' });
  await sari.tick('Transport');

  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  await dewi.openCase();
  await dewi.openFromMenu('Referral summary');
  await dewi.type({ Destination: 'RS Harapan' });
  await dewi.tick('Blood donor');
  await dewi.tap('Save');
  await expect(sari.page.getByRole('textbox', { name: 'Destination' })).toHaveValue('RS Harapan');
  return sari;
}

test("an open referral shares a colleague's new destination with what she has typed", async ({
  clinic,
}) => {
  const sari = await afterDewisChange(clinic);

  expect(String(await sari.shared('As text'))).toMatch(/RS Harapan.*Bidan Ayu/s);
  await expect
    .poll(async () => (await clinic.sari.pull()).referrals[0].checklist)
    .toEqual(['transport', 'donor']);
});
