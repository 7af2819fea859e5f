import { expect, test } from './fixtures';

test('a refused form scrolls to its first error', async ({ clinic }) => {
  const phone = await clinic.phoneOf(clinic.sari);
  await phone.tap('New case');
  await phone.type({ 'Risk notes': 'a'.repeat(2001) });

  await phone.tap('Start partograph');

  await expect(phone.page.getByLabel('Patient name')).toBeInViewport();
});

test('160/100 typed key by key in one box fills both', async ({ clinic }) => {
  const phone = await clinic.atBedside();
  await phone.startEntry('bp');
  await phone.tap(phone.box('Systolic'));
  // The preview selects a box's text on a timer, which would take a key that came first.
  await phone.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));

  await phone.page.keyboard.type('160/100', { delay: 100 });

  await expect(phone.saveButton()).toHaveText('Save BP 160/100');
});
