import { birth, fhr, placenta, temp } from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';
import { readPdf } from './pdf';
import { atCaseList, recorded } from './routines';

async function enterUnevenRound(phone) {
  await phone.press(['Fetal heart rate', '140'], ['Last digit', '4']);
  await phone.press(['Count in 10 min', '3'], ['Seconds', '45']);
  await phone.press(['Pulse', '80'], ['Last digit', '4']);
}

test('FHR 144, 3 × 45 s and pulse 84 take 7 taps', async ({ clinic }) => {
  const phone = await atCaseList(clinic);

  await phone.startRound();
  await enterUnevenRound(phone);

  await expect.poll(recorded(clinic)).toEqual(['fhr 144', 'contraction 3 45', 'pulse 84']);
  await expect(phone.sheet).toBeHidden();
  expect(phone.taps).toBe(7);
});

test('FHR 140, 3 × 40 s and pulse 80 take 7 taps, with Save in place of a last 0', async ({
  clinic,
}) => {
  const phone = await atCaseList(clinic);

  await phone.startRound();
  await phone.enter(['Fetal heart rate', '140']);
  await phone.press(['Count in 10 min', '3'], ['Seconds', '40']);
  await phone.enter(['Pulse', '80']);

  await expect.poll(recorded(clinic)).toEqual(['fhr 140', 'contraction 3 40', 'pulse 80']);
  expect(phone.taps).toBe(7);
});

test('a full examination takes 21 taps', async ({ clinic }) => {
  const phone = await atCaseList(clinic);

  await phone.openCase();
  await phone.tap('Full exam');
  await enterUnevenRound(phone);
  await phone.press(['Systolic', '120'], ['Last digit', '4']);
  await phone.press(['Diastolic', '80'], ['Last digit', '2']);
  await phone.press(['Temperature', '36'], ['Last digit', '.8']);
  await phone.press(['Dilation', '6'], ['Descent', '3/5']);
  await phone.press(['Liquor', 'C · Clear'], ['Moulding', '0']);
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
  expect(phone.taps).toBe(21);
});

test('a check after the birth, with the baby, takes 12 taps', async ({ clinic }) => {
  await clinic.admit(birth('09:25'), placenta('09:30'), temp('09:45', 37));
  const phone = await clinic.phoneOf(clinic.sari);

  await phone.startRound();
  await phone.press(['Systolic', '110'], ['Last digit', '8']);
  await phone.press(['Diastolic', '70'], ['Last digit', '6']);
  await phone.press(['Pulse', '80'], ['Last digit', '4']);
  await phone.press(['Uterus', 'Firm'], ['Fundal height', '2 below the navel']);
  await phone.press(['Bladder', 'Empty'], ['Blood loss', '20']);
  await phone.press([phone.words.types.baby_check, phone.words.readings.wellBaby]);

  await expect
    .poll(recorded(clinic))
    .toEqual([
      'bp 118 76',
      'pulse 84',
      'uterus -2 firm',
      'bladder empty',
      'blood_loss 20',
      'baby_check well',
    ]);
  expect(phone.taps).toBe(12);
});

test('the delivery notes of a normal birth, with her husband there, take 6 taps', async ({
  clinic,
}) => {
  await clinic.admit(birth('09:25'), placenta('09:30'));
  const phone = await clinic.phoneOf(clinic.sari);

  await phone.openCase();
  await phone.tap('Delivery notes', 'All of this is right', 'Second stage');
  await phone.tick('Husband');
  await phone.tap('Save');

  await expect
    .poll(async () => (await clinic.sari.pull()).deliveryNotes)
    .toMatchObject([
      {
        place: 'facility',
        episiotomy: false,
        companions: ['husband'],
        fetalDistress: false,
        shoulderDystocia: false,
        cordTraction: true,
        fundalMassage: true,
        placentaComplete: true,
        tearDegree: '0',
        atony: false,
      },
    ]);
  expect(phone.taps).toBe(6);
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

test("the sheet's top, its keys and Save keep their places through a round", async ({ clinic }) => {
  const phone = await clinic.atBedside();
  async function placesOn(group) {
    const pads = [group, 'Last digit'].map((name) => phone.sheet.getByRole('radiogroup', { name }));
    await pads[0].hover();
    const parts = [phone.sheet, ...pads, phone.saveButton()];
    return Promise.all(parts.map(async (part) => (await part.boundingBox()).y));
  }
  await phone.tap('Round');
  const first = await placesOn('Fetal heart rate');

  await enterUnevenRound(phone);
  const pressure = await placesOn('Systolic');
  await phone.tap('Skip');

  expect([pressure, await placesOn('Temperature')]).toEqual([first, first]);
});
