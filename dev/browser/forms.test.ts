import { expect, test } from './fixtures';

test('a refused form scrolls to its first error', async ({ clinic }) => {
  const phone = await clinic.phoneOf(clinic.sari);
  await phone.tap('New case');
  await phone.type({ 'Risk notes': 'a'.repeat(2001) });

  await phone.tap('Start partograph');

  await expect(phone.page.getByLabel('Patient name')).toBeInViewport();
});
