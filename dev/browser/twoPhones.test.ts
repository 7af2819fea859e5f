import { fhr } from '@lahira/domain/test/labours';
import { tapHeartRate } from './chart';
import { expect, test } from './fixtures';
import { createFacility, signIn } from './routines';

/** Sari and Dewi, each on the partograph of one labour. Dewi has lost her signal. */
async function bothAtBedside(clinic) {
  const sari = await clinic.atBedside(fhr('09:00', 140));
  const member = await clinic.newMidwife();
  const dewi = await clinic.phoneOf(member);
  await dewi.openCase();
  await dewi.setOffline(true);
  return { sari, dewi, member };
}

async function correctHeartRate(phone, tens) {
  await tapHeartRate(phone, '09:00', 140);
  await phone.tap('Edit');
  await phone.enter(['Fetal heart rate', tens]);
}

const storedRates =
  ({ sari }) =>
  async () =>
    (await sari.pull()).observations.map(({ valueNum }) => valueNum);

test('a reading saved offline while the case was being closed ends up on both', async ({
  clinic,
}) => {
  const { sari, dewi } = await bothAtBedside(clinic);
  await dewi.record('pulse', '90');
  await sari.openFromMenu('Close case');
  await sari.select('Outcome', 'Referred out');
  await sari.tap('Review', 'Close case');
  await expect.poll(async () => (await clinic.sari.pull()).cases[0].status).toBe('closed');

  await dewi.setOffline(false);

  for (const phone of [dewi, sari]) {
    await phone.tap('Table');
    await expect(phone.button(/Pulse 90/)).toHaveAccessibleName(
      /Dewi · Arrived after closing · Synced/,
    );
  }
});

test('a conflict is marked on the chart until she chooses between the copies', async ({
  clinic,
}) => {
  const { sari, dewi } = await bothAtBedside(clinic);
  await correctHeartRate(dewi, '130');
  await correctHeartRate(sari, '150');
  await expect.poll(storedRates(clinic)).toEqual([150]);

  await dewi.setOffline(false);
  await expect(dewi.part('panel-fhr')).toHaveText('?');
  await dewi.tap(/need your decision/);
  await expect(dewi.part('copy-mine')).toContainText(/FHR 130.*Dewi, 10:00/);
  await expect(dewi.part('copy-theirs')).toContainText(/FHR 150.*Sari, 10:00/);
  await dewi.tap('Keep mine');
  await dewi.goBack();

  await expect(dewi.part('panel-fhr')).toHaveText('');
  await expect.poll(storedRates(clinic)).toEqual([130]);
});

test.describe('a removed member with three unsent readings', () => {
  let sari;
  let dewi;

  test.beforeEach(async ({ clinic }) => {
    ({ sari, dewi } = await bothAtBedside(clinic));
    await dewi.record('fhr', '150');
    await dewi.record('pulse', '90');
    await dewi.record('dilation', '6');
    await sari.goBack();
    await sari.openTab('Settings');
    await sari.tap('Members', /^Dewi/, 'Remove from facility', 'Remove');
    await expect(sari.text('Dewi')).toHaveCount(0);
    await dewi.setOffline(false);
    await dewi.text('You were removed from the facility').waitFor();
  });

  test('is left with only her preferences, the clock and the error log', async () => {
    const { origins } = await dewi.page.context().storageState({ indexedDB: true });
    const [{ localStorage, indexedDB }] = origins;

    expect(localStorage.map(({ name }) => name).sort()).toEqual([
      'test/a/settings/clock',
      'test/a/settings/errorLog',
      'test/a/settings/preferences',
    ]);
    expect(indexedDB).toMatchObject([{ stores: [{ records: [] }] }]);
    expect(await dewi.reminders('pending')).toEqual([]);
  });

  test('leaves the readings in the audit', async () => {
    await sari.goBack();
    await sari.openTab('Labours');
    await sari.openCase();
    await sari.openFromMenu('Audit');

    await expect(sari.part('audit-line').filter({ hasText: /removed.*By Dewi/ })).toHaveText([
      /Dilation 6 cm/,
      /Pulse 90/,
      /FHR 150/,
    ]);
  });
});

test('a removed member who starts a facility sees nothing of the old one', async ({ clinic }) => {
  const { dewi, member } = await bothAtBedside(clinic);
  await clinic.sari.call(`DELETE /facility/members/${member.user.id}`);
  await dewi.setOffline(false);

  await signIn(dewi, clinic.api, member.email);
  await createFacility(dewi, 'Dewi');

  await expect(dewi.text('No active labours.')).toBeVisible();
});

test('a new role takes effect at the next sync', async ({ clinic }) => {
  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  await dewi.openTab('Settings');
  const sari = await clinic.phoneOf(clinic.sari);
  await sari.openTab('Settings');

  await sari.tap('Members', /^Dewi/, 'Make coordinator', 'Change role');

  await expect(dewi.button('Members')).toBeVisible();
});

test('an unsent reading survives a restart with no signal', async ({ clinic }) => {
  const { dewi } = await bothAtBedside(clinic);
  await dewi.record('fhr', '150');
  await expect(dewi.text('Saved FHR 150')).toBeVisible();

  await dewi.page.reload();

  await expect(dewi.part('case-card')).toContainText('FHR 150');
});

test('a lapsed session asks her to sign in again, and then sends what she recorded', async ({
  clinic,
}) => {
  const { dewi, member } = await bothAtBedside(clinic);
  await dewi.record('fhr', '150');
  await member.call('POST /auth/sign-out', { refreshToken: member.refreshToken });
  await dewi.setOffline(false);

  await dewi.tap(dewi.text('Sign in again to sync.'));
  await signIn(dewi, clinic.api, member.email);

  await expect.poll(storedRates(clinic)).toEqual([140, 150]);
});

test('an admission form that was open while a colleague heard a twin still saves', async ({
  clinic,
}) => {
  const { sari, dewi } = await bothAtBedside(clinic);
  await dewi.openFromMenu('Edit admission');
  await sari.openFromMenu('Edit admission');
  await sari.choose('Number of fetuses', '2');
  await sari.tap('Save', 'Round', 'Skip');
  await sari.enter(['Fetal heart rate', '90']);
  await dewi.setOffline(false);
  // The form hides the chart, so only the ring tells that the twin's heart rate has arrived.
  await expect
    .poll(() => dewi.reminders('rung'))
    .toContainEqual(expect.objectContaining({ type: expect.stringMatching(/^fhr_abnormal/) }));

  await dewi.type({ 'Record number': '00412' });
  await dewi.tap('Save');

  await expect
    .poll(async () => (await clinic.sari.pull()).cases)
    .toMatchObject([{ mrn: '00412', fetusCount: 2 }]);
});
