import { everythingAt } from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';

test('three cards fit a small phone', async ({ clinic }) => {
  for (const clock of ['09:00', '09:30', '09:50']) {
    await clinic.admit(...everythingAt(clock));
  }

  const phone = await clinic.phoneOf(clinic.sari);

  await expect(phone.part('case-card').nth(2)).toBeInViewport({ ratio: 1 });
});

test('a sheet slides into place', async ({ clinic }) => {
  const phone = await clinic.atBedside();
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });

  await phone.tap('More');

  await expect(phone.sheet).toHaveAttribute('style', /translateY\(0px\)/);
});

test('a sheet does not slide on a phone that reduces motion', async ({ clinic }) => {
  const phone = await clinic.atBedside();

  await phone.tap('More');

  await expect(phone.sheet).toHaveCSS('transform', 'none');
});
