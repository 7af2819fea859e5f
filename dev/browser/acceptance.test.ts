import { at, birth, closing, dilation, everythingAt, fhr } from '@lahira/domain/test/labours';
import { lightColors } from '@theme/colors';
import { startOfLine, tapHeartRate } from './chart';
import { expect, test } from './fixtures';
import { readPdf } from './pdf';
import { admitThroughForm, createFacility, signIn } from './routines';

test('acceptance check 1: a new case appears with no observations yet', async ({ clinic }) => {
  const phone = await clinic.phoneOf(clinic.sari);
  await expect(phone.text('No active labours. Start a new case.')).toBeVisible();

  await admitThroughForm(phone);
  await expect(phone.text('No observations yet.')).toBeVisible();
  await phone.goBack();

  await expect(phone.part('case-card')).toContainText(/SA.*No observations yet/s);
});

test('acceptance check 2: 4 cm at 10:00 starts the lines at 10:00 and 14:00', async ({
  clinic,
}) => {
  const phone = await clinic.atBedside();

  await phone.record('dilation', '4');

  expect(await startOfLine(phone, lightColors.warning)).toBe('10:00 / 4 cm');
  expect(await startOfLine(phone, lightColors.danger)).toBe('14:00 / 4 cm');
});

test('acceptance check 3: 5 cm at 13:00 crosses the alert line', async ({ clinic }) => {
  await clinic.setClock('13:00');
  const phone = await clinic.atBedside(dilation('10:00', 4));

  await phone.record('dilation', '5');

  await expect(phone.button(/Alert line crossed/)).toBeVisible();
});

test('acceptance check 4: FHR 100 is red and warns, and FHR 140 resolves it', async ({
  clinic,
}) => {
  const phone = await clinic.atBedside();

  await phone.record('fhr', '100');
  await expect(phone.part('panel-fhr').locator(`path[fill="${lightColors.danger}"]`)).toBeVisible();
  await phone.tap(/Abnormal FHR/);
  await expect(phone.part('warning-fhr_abnormal')).toContainText(/Open.*FHR 100 · 10:00/);

  await phone.goBack();
  await phone.record('fhr', '140');
  await phone.openFromMenu('Warnings');
  await expect(phone.part('warning-fhr_abnormal')).toContainText('Resolved');
});

test('acceptance check 5: blood pressure 90/120 is rejected', async ({ clinic }) => {
  const phone = await clinic.atBedside();

  await phone.startEntry('bp');
  await phone.enter(['Systolic', '90'], ['Diastolic', '120']);

  await expect(phone.sheet.getByRole('alert')).toHaveText('Systolic must exceed diastolic');
});

test('acceptance check 6: three offline observations sync to a second device', async ({
  clinic,
}) => {
  const first = await clinic.phoneOf();
  await signIn(first, clinic.api);
  await createFacility(first, 'Ratna');
  await first.openTab('Settings');
  await first.tap('Members');
  const second = await clinic.phoneOf();
  await signIn(second, clinic.api);
  await second.type({
    'Your name': 'Dewi',
    'Join code': await first.part('join-code').innerText(),
  });
  await second.tap('Continue');
  await first.goBack();
  await first.openTab('Labours');

  await first.setOffline(true);
  await admitThroughForm(first);
  await first.record('fhr', '140');
  await first.record('pulse', '80');
  await first.record('dilation', '5');
  await first.tap('Table');
  await expect(first.button(/Ratna · Not yet sent/)).toHaveCount(3);
  await first.setOffline(false);

  await expect(first.button(/Ratna · Synced/)).toHaveCount(3);
  await second.openCase();
  await second.tap('Table');
  await expect(second.button(/Ratna · Synced/)).toHaveText(['140', '5 cm', '80']);
});

test('acceptance check 7: six contractions on oxytocin warn', async ({ clinic }) => {
  const phone = await clinic.atBedside();
  await phone.startEntry('oxytocin');
  await phone.enter(['Drops a minute', '8']);

  await phone.startEntry('contraction');
  await phone.enter(['Count in 10 min', '6'], ['Seconds', '40']);

  await expect(phone.button(/Excessive contractions on oxytocin/)).toBeVisible();
});

test('acceptance check 8: a closed case moves to History and cannot be edited', async ({
  clinic,
}) => {
  const phone = await clinic.atBedside(fhr('09:00', 140));

  await phone.openFromMenu('Close case');
  await phone.select('Outcome', 'Spontaneous vaginal');
  await phone.tap(/^Time of birth/);
  await phone.pick(at('09:40'));
  await phone.type({ Weight: '3100', 'Apgar at 1 min': '8', 'Apgar at 5 min': '9' });
  await phone.tap('Review', 'Close case');
  await phone.button('Add Note').waitFor();
  await phone.goBack();

  await expect(phone.text('No active labours.')).toBeVisible();
  await phone.openTab('History');
  await phone.tap(/Siti Aminah.*3,100 g.*Spontaneous vaginal/, 'Chart');
  await expect(phone.button(/^Add /)).toHaveText(['Add Note']);
  await tapHeartRate(phone, '09:00', 140);
  await expect(phone.sheet).toContainText('FHR 140');
  await expect(phone.button(/^(Edit|Delete)$/)).toHaveCount(0);
});

for (const connection of ['online', 'offline']) {
  test(`acceptance check 9: a coded diagnosis goes into the referral PDF, ${connection}`, async ({
    clinic,
  }) => {
    await clinic.admit(fhr('09:00', 140), closing('10:00', 'referred_out'));
    const phone = await clinic.phoneOf(clinic.sari);
    await phone.openTab('History');
    await phone.tap(/Siti Aminah/, 'Referral summary');
    await phone.setOffline(connection === 'offline');

    await phone.type({ 'Search a diagnosis or code': 'obstructed labour' });
    await phone.tap(/Obstructed labour, unspecified/);
    const { pages } = await readPdf(await phone.shared('Share PDF'));

    expect(pages[0]).toContain('O66.9 Obstructed labour, unspecified');
  });
}

test("acceptance check 10: the report's CSV matches the screen", async ({ clinic }) => {
  await clinic.admit(dilation('08:00', 4), dilation('10:00', 5));
  await clinic.admit(birth('09:00', { weightGrams: 2400 }), closing('10:00'));
  await clinic.admit(closing('10:00', 'referred_out'));
  const phone = await clinic.phoneOf(clinic.sari);
  await phone.openTab('Settings');
  await phone.tap('Facility report', 'Export');

  const [, ...rows] = String(await phone.shared(/^Report CSV/)).split('\r\n');

  const counts = rows.map((row) => row.split(',').at(-1));
  expect(rows).toEqual(
    expect.arrayContaining([
      'January 2027,Cases,3',
      'January 2027,Outcome: Spontaneous vaginal,1',
      'January 2027,Crossed the alert line,1',
      'January 2027,Mothers referred,1',
    ]),
  );
  await expect(phone.part('report-count')).toHaveText(counts);
});

test('acceptance check 11: a midwife is not shown Members', async ({ clinic }) => {
  const phone = await clinic.phoneOf(await clinic.newMidwife());

  await phone.openTab('Settings');

  await expect(phone.button(/Sync status/)).toBeVisible();
  await expect(phone.button(/Members|Facility report/)).toHaveCount(0);
});

test('acceptance check 12: an FHR 35 minutes old rings', async ({ clinic }) => {
  await clinic.setClock('10:20');
  const phone = await clinic.atBedside(
    fhr('10:00', 140),
    ...everythingAt('10:20').filter(({ record }) => record.type !== 'fhr'),
  );
  await expect.poll(() => phone.reminders('pending')).not.toEqual([]);

  await clinic.setClock('10:35');

  await expect
    .poll(() => phone.reminders('rung'))
    .toMatchObject([
      { type: 'fhr', fireAt: at('10:35'), text: { title: 'An observation is overdue' } },
    ]);
});
