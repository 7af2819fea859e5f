import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('ringing', async ({ clinic, open, shoot }) => {
  const phone = await open(clinic.sari);
  const { words, page } = phone;
  await page.evaluate(() =>
    Object.assign(window.phone.reminders, {
      missing: ['exact_alarms'],
      isBatterySaverInstalled: true,
    }),
  );
  await clinic.admit();
  await phone.text(words.reminders.setUp.title).waitFor();
  await shoot(phone, 'exact-alarms');

  await phone.tap(words.reminders.setUp.skip, words.reminders.setUp.openSettings);
  await shoot(phone, 'battery-saver');

  await phone.tap(words.reminders.setUp.done);
  await shoot(phone, 'case-list');
});
