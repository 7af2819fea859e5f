import { inEveryAppearance } from './everyAppearance';
import { delivered, slowLabour, twinsAtRisk } from './sampleLabours';

inEveryAppearance('layout', async ({ clinic, open, shoot }) => {
  for (const labour of [slowLabour, twinsAtRisk, delivered]) {
    await clinic.admit(...labour());
  }
  const phone = await open(clinic.sari);
  const { page } = phone;
  const { common, entry, overview, partograph, types } = phone.words;

  for (const [place, name] of [
    [0, 'twins'],
    [2, 'delivered'],
    [1, 'slow'],
  ]) {
    await phone.openCase(place);
    await shoot(phone, name);
    await phone.tap(overview.open);
    await shoot(phone, `${name}-overview`);
    await phone.tap(common.close, partograph.table);
    await shoot(phone, `${name}-table`);
    await phone.goBack();
  }

  await phone.openCase(1);
  await page.setViewportSize({ width: 1024, height: 768 });
  await shoot(phone, 'tablet');
  await page.setViewportSize({ width: 640, height: 360 });
  await shoot(phone, 'sideways');
  await phone.tap(overview.open);
  await shoot(phone, 'sideways-overview');
  await phone.tap(common.close, partograph.table);
  await phone.button(overview.open).hover();
  await page.mouse.move(300, 200);
  await page.mouse.wheel(900, 0);
  await shoot(phone, 'sideways-table');
  await phone.tap(entry.fullExam);
  await phone.enter([types.fhr, '100']);
  await shoot(phone, 'sideways-keys');
});
