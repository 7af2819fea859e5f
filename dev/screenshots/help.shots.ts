import { iso } from '@lahira/domain/test/labours';
import { admit } from '@lahira/server/test/writes';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('help', async ({ clinic, open, shoot, keep }) => {
  await clinic.sari.push(admit({ admittedAt: iso('08:00') }));
  const phone = await open(clinic.sari);
  const { arrival, common, entry, help, howTo, partograph, practice, settings } = phone.words;

  await phone.openTab(settings.title);
  await phone.tap(help.row);
  await shoot(phone, 'help');
  const topics = {
    legend: help.legend,
    limits: help.limits,
    intervals: help.intervals,
    'how-to': howTo.record.title,
  };
  for (const [name, title] of Object.entries(topics)) {
    await phone.tap(title);
    await phone.button(title).evaluate((heading) => heading.scrollIntoView());
    await shoot(phone, name);
    await phone.button(title).evaluate((heading) => heading.parentElement.scrollIntoView(false));
    await shoot(phone, `${name}-end`);
    await phone.tap(title);
  }

  await phone.tap(practice.open);
  await shoot(phone, 'practice');
  await phone.tap(arrival.title, arrival.undelivered, entry.round);
  await shoot(phone, 'practice-round');
  await phone.tap(common.close);
  await phone.record('dilation', '5');
  await phone.tap(practice.moveClock);
  await shoot(phone, 'practice-clock');
  await phone.tap(/^\+30/);
  await shoot(phone, 'practice-chart');
  await phone.tap(partograph.menu);
  await keep('practice.pdf', await phone.shared(partograph.print));
  await phone.goBack();
  await phone.openTab(practice.title);
  await shoot(phone, 'practice-tab');
});
