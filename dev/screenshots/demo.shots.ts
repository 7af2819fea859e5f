import { newEmail } from '@lahira/server/test/callers';
import { seedDemo } from '../demo/seedDemo';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('demo', async ({ clinic, open, shoot }) => {
  const now = Date.now();
  clinic.api.clock.stoppedAt = now;
  const logins = { coordinator: newEmail(), midwife: newEmail() };
  const { coordinator, midwife } = await seedDemo(clinic.api, logins, now);
  const phone = await open(midwife);
  const { emergency, history, report, settings } = phone.words;
  await phone.button(/^AC/).waitFor();
  await phone.openTab(history.title);
  await phone.part('history-card').first().waitFor();
  await shoot(phone, 'history');
  await phone.openTab(phone.words.caseList.title);
  await shoot(phone, 'list');
  await phone.part('case-card').last().scrollIntoViewIfNeeded();
  await shoot(phone, 'list-end');
  await phone.tap(/^AC/);
  await shoot(phone, 'chart');
  await phone.goBack();
  await phone.tap(/^DC/);
  await shoot(phone, 'twins');
  await phone.goBack();
  await phone.tap(/^BC/, emergency.title);
  await shoot(phone, 'emergency');

  const office = await open(coordinator);
  await office.button(/^AC/).waitFor();
  await office.startRound();
  await office.choose(office.words.types.fhr, '140');
  await shoot(office, 'round');
  await office.page.reload();
  await office.openTab(settings.title);
  await office.tap(report.title);
  await office.button(report.export).waitFor();
  await shoot(office, 'report');
});
