import { HOUR } from '@lahira/domain';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('clock', async ({ clinic, open, shoot }) => {
  await clinic.admit();
  const phone = await open(clinic.sari);
  const { words, page } = phone;
  const setClockError = (error) => page.evaluate((ms) => window.phone.setClockError(ms), error);
  await phone.openCase();
  await phone.setOffline(true);
  await Promise.all([page.waitForEvent('load'), page.evaluate(() => window.phone.reboot())]);
  await phone.openCase();

  await setClockError(3 * HOUR);
  await phone.text(words.clock.questionTitle).waitFor();
  await shoot(phone, 'clock-question');

  await phone.tap(new RegExp(`^${words.clock.byPhone}\\s*\\d`));
  await phone.record('fhr', '140');
  await phone.record('fhr', '150');
  await phone.setOffline(false);
  await phone.text(words.clock.movedTitle).waitFor();
  await shoot(phone, 'clock-moved-times');

  await phone.tap(words.common.close);
  await shoot(phone, 'clock-banner');
});
