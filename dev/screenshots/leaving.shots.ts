import { iso } from '@lahira/domain/test/labours';
import { admit, observe } from '@lahira/server/test/writes';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('leaving', async ({ clinic, open, shoot }) => {
  const dewi = await clinic.newMidwife();
  await clinic.sari.call(`DELETE /facility/members/${dewi.user.id}`);
  const admission = admit({ patientName: 'Nurhayati Kusumaningrum', admittedAt: iso('08:00') });
  await dewi.push(
    admission,
    ...['08:30', '09:00', '09:30'].map((time) => observe(admission.id, { takenAt: iso(time) })),
  );

  const phone = await open(clinic.sari);
  const { formerMemberEntries, settings, signOut } = phone.words;
  await phone.button(/Dewi/).waitFor();
  await shoot(phone, 'notice');
  await phone.tap(/Dewi/);
  await shoot(phone, 'former-member-entries');
  await phone.button(formerMemberEntries.take).scrollIntoViewIfNeeded();
  await shoot(phone, 'former-member-entries-end');
  await phone.tap(formerMemberEntries.take);
  await phone.text(formerMemberEntries.empty).waitFor();
  await shoot(phone, 'taken');

  await phone.goBack();
  await phone.tap(/^NK /);
  await phone.setOffline(true);
  await phone.record('pulse', '90');
  await phone.goBack();
  await phone.openTab(settings.title);
  await phone.tap(settings.signOut);
  await shoot(phone, 'sign-out-offline');
  await phone.tap(settings.signOut);
  await phone.text(signOut.leftovers).waitFor();
  await shoot(phone, 'signed-out');
  await phone.page.reload();
  await phone.text(signOut.leftovers).waitFor();
  await phone.setOffline(false);
  await phone.text(signOut.leftovers).waitFor({ state: 'hidden' });
});
