import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('restart', async ({ clinic, open, shoot }) => {
  const phone = await open(clinic.sari);
  const { caseList, damagedKey, fields, unsavedForm } = phone.words;
  await phone.tap(caseList.newCase);
  await phone.type({ [fields.patientName]: 'Rina Wulandari', [fields.age]: '26' });
  await shoot(phone, 'half-filled');

  await phone.page.reload();
  await phone.page.getByText(unsavedForm.restored).waitFor();
  await shoot(phone, 'restored');

  await phone.page.evaluate(() => window.phone.damageKey());
  await phone.page.reload();
  await phone.page.getByText(damagedKey.title).waitFor();
  await shoot(phone, 'damaged-key');
  await phone.tap(damagedKey.signIn);
  await shoot(phone, 'sign-in-again');
});
