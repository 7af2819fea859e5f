import {
  birth,
  bladder,
  bloodLoss,
  bp,
  caseAdmitted,
  dilation,
  injection,
  iso,
  placenta,
  pulse,
  temp,
  uterus,
} from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';

async function checkAfterBirth(phone, { bpm = '80', millilitres = '20', withTemperature = false }) {
  await phone.tap('Round');
  await phone.press(['Systolic', '120'], ['Diastolic', '80'], ['Last digit', '0']);
  await phone.press(['Pulse', bpm], ['Last digit', '0']);
  await phone.press(['Uterus', 'Firm'], ['Fundal height', '2 below the navel']);
  await phone.press(['Bladder', 'Empty']);
  await phone.press(['Blood loss', millilitres]);
  if (withTemperature) {
    await phone.press(['Temperature', '37'], ['Last digit', '.0']);
  }
}

const CHECK_TIMES = ['08:15', '08:30', '08:45', '09:00', '09:30', '10:00'];
const BABY = {
  babySex: 'F',
  weightGrams: 3100,
  lengthCm: 49.5,
  apgar1: 8,
  apgar5: 9,
  mode: 'spontaneous_vaginal',
};

test('6 cm starts the active phase', async ({ clinic }) => {
  const phone = await clinic.atBedside();

  await phone.record('dilation', '6');

  await expect(phone.text(/^Active phase/)).toBeVisible();
});

test('10 cm starts the second stage', async ({ clinic }) => {
  const phone = await clinic.atBedside(dilation('08:00', 8));

  await phone.record('dilation', '10');

  await expect(phone.text('Second stage for 0 min')).toBeVisible();
});

test('the birth starts the third stage', async ({ clinic }) => {
  const phone = await clinic.atBedside(dilation('09:30', 10));

  await phone.tap('Baby born');

  await expect(phone.text('Third stage for 0 min')).toBeVisible();
});

test('one tap records the oxytocin injection', async ({ clinic }) => {
  const phone = await clinic.atBedside(birth('10:00'));

  await phone.tap('Oxytocin 10 U IM: Given');

  await expect.poll(async () => (await clinic.sari.pull()).medications).toHaveLength(1);
});

test("the baby's details are stored from numbers typed the Indonesian way", async ({ clinic }) => {
  const phone = await clinic.atBedside(birth('09:55'));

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

  await expect.poll(async () => (await clinic.sari.pull()).births).toMatchObject([BABY]);
});

test('the placenta starts the fourth stage', async ({ clinic }) => {
  const phone = await clinic.atBedside(birth('09:50'));

  await phone.tap('Placenta: Delivered');

  await expect(phone.text('Fourth stage for 0 min')).toBeVisible();
});

test('six rounds in two hours complete the checks after the birth', async ({ clinic }) => {
  await clinic.setClock('08:00');
  const phone = await clinic.atBedside(caseAdmitted('04:00'), birth('07:50'), placenta('08:00'));

  for (const clock of CHECK_TIMES) {
    await clinic.setClock(clock);
    await checkAfterBirth(phone, { withTemperature: ['08:15', '09:30', '10:00'].includes(clock) });
    await phone.press([phone.words.types.baby_check, phone.words.readings.wellBaby]);
    await phone.sheet.waitFor({ state: 'hidden' });
  }

  await expect(phone.part('checks')).toContainText('6/6');
});

test.describe('closing a fully recorded labour', () => {
  let phone;

  test.beforeEach(async ({ clinic }) => {
    phone = await clinic.atBedside(
      caseAdmitted('04:00'),
      birth('07:50', {
        ...BABY,
        imdAt: iso('07:55'),
        vitaminKAt: iso('08:50'),
        eyeOintmentAt: iso('08:50'),
        hepatitisBAt: iso('09:50'),
      }),
      injection('07:50'),
      placenta('08:00', { place: 'facility', episiotomy: false, placentaComplete: true }),
      ...CHECK_TIMES.flatMap((clock) => [
        bp(clock, 120, 80),
        pulse(clock, 80),
        uterus(clock, 'firm'),
        bladder(clock, 'empty'),
        bloodLoss(clock, 20),
        temp(clock, 37),
      ]),
    );
    await phone.tap('Close case');
    await phone.choose("Mother's condition", 'Well');
    await phone.tap('Review');
  });

  test('reads the birth back', async () => {
    await expect(phone.sheet).toContainText(
      '07/01/2027, 07:50 · Girl · 3,100 g · 49.5 cm · Apgar 8/9',
    );
  });

  test('finds nothing missing', async () => {
    await expect(phone.sheet).not.toContainText('Not recorded:');
  });

  test('shows the case as closed, with its outcome', async () => {
    await phone.tap('Close case');

    await expect(phone.text('Closed 07/01/2027, 10:00 · Spontaneous vaginal')).toBeVisible();
  });
});

test('closing a case cancels its reminders', async ({ clinic }) => {
  const phone = await clinic.atBedside(birth('09:50', BABY), placenta('09:55'));
  await expect.poll(() => phone.reminders('pending')).not.toEqual([]);

  await phone.tap('Close case', 'Review', 'Close case');

  await expect.poll(() => phone.reminders('pending')).toEqual([]);
});

test('twins are two births, and one may be stillborn', async ({ clinic }) => {
  const phone = await clinic.atBedside(
    caseAdmitted('08:00', { fetusCount: 2 }),
    dilation('09:40', 10),
  );

  await phone.tap('Baby 1 born', 'Baby 2 born');
  await phone.tap(phone.sheet.getByRole('button', { name: 'Baby 2 born' }), 'Close case');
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

  await checkAfterBirth(phone, { bpm: '110', millilitres: '300' });
  await phone.tap('Save Blood loss 300 mL');

  await expect(phone.sheet.getByRole('alert')).toHaveText(['Haemorrhage: Blood loss 300 mL']);
});
