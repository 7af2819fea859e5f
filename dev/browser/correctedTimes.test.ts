import { at, birth, fhr } from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';

/** Sari and Dewi both have the same sheet open. */
async function onOneSheet(clinic, entry, ...taps) {
  const sari = await clinic.atBedside(entry);
  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  await dewi.openCase();
  await Promise.all([sari.tap(...taps), dewi.tap(...taps)]);
  return { sari, dewi };
}

test("an open sheet of birth times shows a colleague's correction", async ({ clinic }) => {
  const { sari, dewi } = await onOneSheet(clinic, birth('09:50'), 'More', /^Birth, injection/);

  await dewi.tap(/^Time of birth:.*09:50/);
  await dewi.pick(at('09:42'));
  await dewi.tap('Save');

  await expect(sari.button(/^Time of birth:.*09:42/)).toBeVisible();
});

test("an open edit of a reading shows a colleague's correction of its time", async ({ clinic }) => {
  const { sari, dewi } = await onOneSheet(
    clinic,
    fhr('09:50', 140),
    'Table',
    /^FHR 140 · 09:50/,
    'Edit',
  );

  await dewi.tap('Time: 09:50');
  await dewi.choose('Time', '20 min ago');
  await dewi.tap(dewi.saveButton());

  await expect(sari.button('Time: 09:40')).toBeVisible();
});
