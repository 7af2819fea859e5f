import { everythingAt, fhr } from '@lahira/domain/test/labours';
import { readPdf } from './pdf';
import { expect, test } from './fixtures';

/** Case List, half an hour after everything was last recorded. */
async function atCaseList(clinic) {
  await clinic.admit(...everythingAt('09:30'));
  return clinic.phoneOf(clinic.sari);
}

async function enterUnevenRound(phone) {
  await phone.enter(['Fetal heart rate', '140'], ['Last digit', '4']);
  await phone.enter(['Count in 10 min', '3'], ['Seconds', '45']);
  await phone.enter(['Pulse', '80'], ['Last digit', '4']);
}

/** What reached the server for 10:00. */
const recorded =
  ({ sari }) =>
  async () =>
    (await sari.pull()).observations
      .filter(({ takenAt }) => takenAt === '2027-01-07T03:00:00.000Z')
      .map(({ type, valueNum, valueNum2, code, code2 }) =>
        [type, valueNum, valueNum2, code, code2].filter(Boolean).join(' '),
      );

test('FHR 144, 3 × 45 s and pulse 84 take 10 taps', async ({ clinic }) => {
  const phone = await atCaseList(clinic);

  await phone.startRound();
  await enterUnevenRound(phone);

  await expect.poll(recorded(clinic)).toEqual(['fhr 144', 'contraction 3 45', 'pulse 84']);
  await expect(phone.sheet).toBeHidden();
  expect(phone.taps).toBe(10);
});

test('FHR 140, 3 × 40 s and pulse 80 take 8 taps', async ({ clinic }) => {
  const phone = await atCaseList(clinic);

  await phone.startRound();
  await phone.enter(['Fetal heart rate', '140']);
  await phone.enter(['Count in 10 min', '3'], ['Seconds', '40']);
  await phone.enter(['Pulse', '80']);

  await expect.poll(recorded(clinic)).toEqual(['fhr 140', 'contraction 3 40', 'pulse 80']);
  expect(phone.taps).toBe(8);
});

test('a full examination takes 30 taps', async ({ clinic }) => {
  const phone = await atCaseList(clinic);

  await phone.openCase();
  await phone.tap('Full exam');
  await enterUnevenRound(phone);
  await phone.enter(
    ['Systolic', '120'],
    ['Last digit', '4'],
    ['Diastolic', '80'],
    ['Last digit', '2'],
  );
  await phone.enter(['Temperature', '36'], ['Last digit', '.8']);
  await phone.enter(['Dilation', '6']);
  await phone.enter(['Descent', '3/5']);
  await phone.enter(['Liquor', 'C · Clear']);
  await phone.enter(['Moulding', '0']);
  await phone.enter(['Protein', '−'], ['Acetone', '+']);

  await expect
    .poll(recorded(clinic))
    .toEqual([
      'fhr 144',
      'contraction 3 45',
      'pulse 84',
      'bp 124 82',
      'temp 36.8',
      'dilation 6',
      'descent 3',
      'liquor C',
      'moulding 0',
      'urine 0 1',
    ]);
  expect(phone.taps).toBe(30);
});

test('a referral PDF with a destination and a diagnosis is 5 taps from a warning', async ({
  clinic,
}) => {
  const phone = await clinic.atBedside(fhr('09:55', 90));
  phone.taps = 0;

  await phone.tap('Refer');
  await phone.type({ Destination: 'RSUD Kota', 'Search a diagnosis or code': 'gawat janin' });
  await phone.tap(/O68\.9/);
  const { pages } = await readPdf(await phone.shared('Share PDF'));

  expect(pages[0]).toMatch(/RSUD Kota.*Abnormal FHR.*O68\.9/);
  expect(phone.taps).toBe(5);
});

test('a double tap on Save stores one entry and leaves the next sheet untouched', async ({
  clinic,
}) => {
  const phone = await atCaseList(clinic);
  await phone.startRound();
  await phone.choose('Fetal heart rate', '140');

  await phone.saveButton().dblclick({ delay: 40 });

  await expect(phone.sheet).toContainText('2/3');
  await expect(phone.sheet.getByRole('alert')).toHaveText(['Saved FHR 140']);
  await phone.tap('Close');
  await expect.poll(async () => (await clinic.sari.pull()).observations.length).toBe(7);
});

test('a double tap on Skip skips one sheet', async ({ clinic }) => {
  const phone = await atCaseList(clinic);
  await phone.startRound();

  await phone.button('Skip').dblclick({ delay: 40 });

  await expect(phone.sheet).toContainText('2/3');
});
