import { iso } from '@lahira/domain/test/labours';
import { admit } from '@lahira/server/test/writes';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('people', async ({ clinic, open, shoot }) => {
  const dewi = await clinic.newMidwife();
  await dewi.push(
    admit({ patientName: 'Nurhayati Kusumaningrum', bed: '3', admittedAt: iso('08:00') }),
  );
  const phone = await open(clinic.sari);
  const { people, settings, signIn, setUp, codes } = phone.words;

  async function enterCode(email) {
    await phone.tap(signIn.sendCode);
    await phone.box(signIn.code).waitFor();
    await phone.type({ [signIn.code]: clinic.api.inbox.codeFor(email) });
    await phone.tap(signIn.submit);
  }

  await phone.openTab(settings.title);
  await phone.button(new RegExp(people.addWorkplace)).scrollIntoViewIfNeeded();
  await shoot(phone, 'settings');
  await phone.tap(new RegExp(people.addColleague), ...'11');
  await shoot(phone, 'choose-pin');
  await phone.tap(...'111111');
  await phone.type({ [signIn.email]: dewi.email });
  await shoot(phone, 'add-colleague');
  await enterCode(dewi.email);
  await phone.tap(...'22222222');
  await phone.openCase();
  await shoot(phone, 'shared-partograph');
  await phone.goBack();

  await phone.openTab(settings.title);
  await phone.tap(new RegExp(people.addWorkplace));
  await shoot(phone, 'add-workplace');
  await enterCode(dewi.email);
  await phone.choose(setUp.facility, setUp.create);
  await phone.type({ [setUp.facilityName]: 'PMB Dewi Anggraini' });
  await phone.select(setUp.facilityType, codes.independent);
  await shoot(phone, 'set-up');
  await phone.tap(setUp.submit, people.change);
  await shoot(phone, 'switcher');

  await phone.setOffline(true);
  await phone.tap(clinic.sari.facility.name);
  await shoot(phone, 'case-list');
  await phone.openCase();
  await shoot(phone, 'partograph');
  await phone.startEntry('pulse');
  await shoot(phone, 'sheet');

  await phone.page.reload();
  await phone.tap(...'0000'.repeat(5));
  await shoot(phone, 'locked');
  await phone.tap(people.changeMidwife, /^Sari/, ...'1111');
  await phone.openTab(settings.title);
  await phone.tap(settings.signOut);
  await shoot(phone, 'sign-out');
});
