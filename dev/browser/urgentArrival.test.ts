import { at, iso, urgentArrival } from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';

const ADMISSION = { 'Patient name': 'Siti Aminah', Age: '26', Gravida: '2', Para: '1' };

async function pickTimes(phone, times) {
  for (const [label, clock] of Object.entries(times)) {
    await phone.tap(phone.sheet.getByRole('button', { name: new RegExp(`^${label}:`) }));
    await phone.pick(at(clock));
  }
}

test('an urgent arrival starts in 2 taps', async ({ clinic }) => {
  const phone = await clinic.phoneOf(clinic.sari);

  await phone.tap('Urgent arrival', 'Not yet delivered');

  await expect(phone.button('Baby born')).toBeInViewport();
  await expect
    .poll(async () => (await clinic.sari.pull()).cases)
    .toMatchObject([{ admittedAt: iso('10:00') }]);
  expect(phone.taps).toBe(2);
});

test('a birth ten minutes after arrival takes 18 taps, with four picked times and her whole admission', async ({
  clinic,
}) => {
  const phone = await clinic.phoneOf(clinic.sari);

  await phone.tap('Urgent arrival', 'Just delivered here');
  await pickTimes(phone, {
    'Admitted at': '09:27',
    'Time of birth': '09:37',
    'Oxytocin 10 U IM': '09:38',
    'Placenta delivered': '09:46',
  });
  await phone.tap('Save', 'Fill in');
  await phone.type({ ...ADMISSION, Gestation: '39' });
  await phone.tap('Save');

  await expect
    .poll(() => clinic.sari.pull())
    .toMatchObject({
      cases: [{ patientName: 'Siti Aminah', gestationWeeks: 39, admittedAt: iso('09:27') }],
      births: [{ birthAt: iso('09:37') }],
      medications: [{ givenAt: iso('09:38') }],
      deliveryNotes: [{ placentaAt: iso('09:46'), place: 'facility' }],
    });
  expect(phone.taps).toBe(18);
});

test('a birth at home is entered and closed with no false time and no warning', async ({
  clinic,
}) => {
  const phone = await clinic.phoneOf(clinic.sari);

  await phone.tap('Urgent arrival', 'Delivered before arriving');
  await pickTimes(phone, { 'Time of birth': '07:00' });
  await phone.choose('Placenta out before arrival', 'Yes');
  await phone.choose('Place of birth', 'Her home');
  await phone.choose('Attended by', 'Traditional attendant');
  await phone.tap('Save');
  await phone.sheet.waitFor({ state: 'hidden' });
  await phone.openFromMenu('Close case');
  await phone.select('Outcome', 'Spontaneous vaginal');
  await phone.type(ADMISSION);
  await phone.tap('Review', 'Close case');

  await expect
    .poll(() => clinic.sari.pull())
    .toMatchObject({
      cases: [{ status: 'closed', age: 26, admittedAt: iso('10:00'), closedWarnings: [] }],
      births: [{ birthAt: iso('07:00'), attendedBy: 'traditional_attendant' }],
    });
});

test('Close case still shows an age that she typed once a colleague has filled in the admission', async ({
  clinic,
}) => {
  const sari = await clinic.atBedside(urgentArrival('09:00'));
  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  await sari.openFromMenu('Close case');
  await sari.type({ Age: '30' });

  await dewi.openCase();
  await dewi.tap('Fill in');
  await dewi.type(ADMISSION);
  await dewi.tap('Save');

  await expect(sari.box('Patient name')).toHaveValue('Siti Aminah');
  await expect(sari.box('Age')).toHaveValue('30');
});
