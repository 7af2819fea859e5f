import type { Write } from '@lahira/domain';
import { birth } from '@lahira/domain/test/labours';
import { close, edit } from '@lahira/server/test/writes';
import { expect, test } from './fixtures';

/** Dewi is at the bedside after a birth. `sariPushes` also lets her phone hear of the write. */
async function dewiAtBedside(clinic) {
  const caseId = await clinic.admit(birth('09:00', { mode: 'spontaneous_vaginal' }));
  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  await dewi.openCase();

  async function sariPushes(write) {
    await dewi.setOffline(true);
    await clinic.sari.push(write);
    await dewi.setOffline(false);
  }
  return { caseId, dewi, sariPushes };
}

test('delivery notes in progress are saved after a colleague closes the case', async ({
  clinic,
}) => {
  const { caseId, dewi, sariPushes } = await dewiAtBedside(clinic);
  await dewi.tap('Delivery notes', 'Newborn');
  await dewi.page.getByRole('textbox', { name: 'Birth defect' }).fill('Cleft lip');

  await sariPushes(close(caseId));
  await expect(dewi.page.getByRole('alert').filter({ hasText: 'Closed by Sari' })).toBeVisible();
  await dewi.tap('Save');

  await expect
    .poll(async () => (await clinic.sari.pull()).deliveryNotes)
    .toMatchObject([{ birthDefect: 'Cleft lip', late: true }]);
});

test("Close case keeps her weight and a colleague's length", async ({ clinic }) => {
  const { caseId, dewi, sariPushes } = await dewiAtBedside(clinic);
  const [{ id, version }] = (await clinic.sari.pull()).births;
  await dewi.tap('Close case');
  await dewi.page.getByRole('textbox', { name: 'Weight' }).fill('3100');

  await sariPushes(
    edit({ entity: 'birth', id } as Write, { caseId, lengthCm: 49 }, { baseVersion: version }),
  );
  await expect(dewi.page.getByRole('textbox', { name: 'Length' })).toHaveValue('49');
  await dewi.tap('Review', 'Close case');

  await expect
    .poll(async () => (await clinic.sari.pull()).births)
    .toMatchObject([{ weightGrams: 3100, lengthCm: 49 }]);
});

test("Close case does not take a colleague's outcome for her unsaved answer", async ({
  clinic,
}) => {
  const caseId = await clinic.admit(birth('09:00'));
  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  await dewi.openCase();
  await dewi.tap('Close case');
  await dewi.setOffline(true);
  await clinic.sari.push(close(caseId));
  await dewi.setOffline(false);
  await expect(dewi.page.getByRole('combobox', { name: 'Outcome' })).not.toHaveValue('');

  await dewi.goBack();

  await expect(dewi.button('Papers')).toBeVisible();
});

test('the emergency page takes entries again only once she reopens what a colleague closed', async ({
  clinic,
}) => {
  const { caseId, dewi, sariPushes } = await dewiAtBedside(clinic);
  await dewi.tap('Emergency');

  await sariPushes(close(caseId));
  await expect(dewi.button('Reopen to correct')).toBeVisible();
  await expect(dewi.button(/^Pulse/)).toBeHidden();
  await dewi.tap('Reopen to correct');
  await dewi.type({ Reason: 'She is bleeding' });
  await dewi.tap('Reopen');

  await expect(dewi.button(/^Pulse/)).toBeVisible();
});

test('a notice comes into view on a list that is scrolled down', async ({ clinic }) => {
  const caseId = await clinic.admit(birth('09:00', { mode: 'spontaneous_vaginal' }));
  for (let others = 0; others < 5; others += 1) {
    await clinic.admit();
  }
  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  await dewi.part('case-card').nth(5).scrollIntoViewIfNeeded();

  await clinic.sari.push(close(caseId));

  await expect(dewi.text(/Closed by Sari/)).toBeInViewport();
});
