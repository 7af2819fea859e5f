import { birth, caseAdmitted, dilation, placenta } from '@lahira/domain/test/labours';
import { admitThroughForm } from './routines';
import { expect, test } from './fixtures';

async function checkAfterBirth(phone, { pulse = '80', bloodLoss = '20', withTemperature = false }) {
  await phone.tap('Round');
  await phone.enter(['Systolic', '120'], ['Last digit', '0'], ['Diastolic', '80']);
  await phone.enter(['Pulse', pulse]);
  await phone.enter(['Uterus', 'Firm'], ['Fundal height', '-2']);
  await phone.enter(['Bladder', 'Empty']);
  await phone.enter(['Blood loss', bloodLoss]);
  if (withTemperature) {
    await phone.enter(['Temperature', '37']);
  }
}

test('a labour runs from the first stage to closing, with nothing missing', async ({ clinic }) => {
  const phone = await clinic.phoneOf(clinic.sari);
  await admitThroughForm(phone);
  await phone.record('dilation', '6');
  await expect(phone.text(/^Active phase/)).toBeVisible();

  await clinic.setClock('13:00');
  await phone.record('dilation', '10');
  await expect(phone.text('Second stage for 0 min')).toBeVisible();
  await clinic.setClock('13:50');
  await phone.tap('Baby born', 'Oxytocin 10 U IM: Given');
  await expect(phone.text('Third stage for 0 min')).toBeVisible();
  await phone.tap(/^Baby born/);
  await phone.type({
    Weight: '3.100',
    Length: '49,5',
    'Apgar at 1 min': '8',
    'Apgar at 5 min': '9',
  });
  await phone.choose('Sex', 'Girl');
  await phone.choose('Mode of birth', 'Spontaneous vaginal');
  await phone.tap('Save');

  await clinic.setClock('14:00');
  await phone.tap('Placenta: Delivered');
  await expect(phone.text('Fourth stage for 0 min')).toBeVisible();
  for (const clock of ['14:15', '14:30', '14:45', '15:00', '15:30', '16:00']) {
    await clinic.setClock(clock);
    await checkAfterBirth(phone, { withTemperature: ['14:15', '15:30', '16:00'].includes(clock) });
    await expect(phone.sheet).toBeHidden();
  }
  await expect(phone.part('checks')).toContainText('6/6');

  await phone.tap('Close case');
  await phone.choose("Mother's condition", 'Well');
  await phone.tap('Review');
  await expect(phone.sheet).toContainText(
    '07/01/2027, 13:50 · Girl · 3,100 g · 49.5 cm · Apgar 8/9',
  );
  await expect(phone.sheet).not.toContainText('Not recorded');
  await phone.tap('Close case');

  await expect(phone.text('Closed 07/01/2027, 16:00 · Spontaneous vaginal')).toBeVisible();
  await expect.poll(() => phone.reminders('pending')).toEqual([]);
});

test('twins are two births, and one may be stillborn', async ({ clinic }) => {
  const phone = await clinic.atBedside(
    caseAdmitted('08:00', { fetusCount: 2 }),
    dilation('09:40', 10),
  );

  await phone.tap('Baby 1 born', 'Baby 2 born', 'Close case');
  await phone.select('Outcome', 'Spontaneous vaginal');
  await phone.type({ Weight: '2400' }, phone.part('baby-1'));
  await phone.type({ Weight: '1900' }, phone.part('baby-2'));
  await phone.choose('Condition at birth', 'Stillborn', phone.part('baby-2'));
  await phone.tap('Review', 'Close case');

  await expect
    .poll(async () => (await clinic.sari.pull()).births)
    .toMatchObject([
      { fetus: 1, liveBirth: true, weightGrams: 2400 },
      { fetus: 2, liveBirth: false, weightGrams: 1900 },
    ]);
});

test('300 mL with pulse 110 warns of haemorrhage before the check is over', async ({ clinic }) => {
  const phone = await clinic.atBedside(birth('09:40'), placenta('09:50'));

  await checkAfterBirth(phone, { pulse: '110', bloodLoss: '300' });

  await expect(phone.sheet.getByRole('alert')).toHaveText('Haemorrhage: Blood loss 300 mL');
});
