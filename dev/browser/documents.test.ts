import { series } from '@lahira/domain';
import {
  birth,
  caseAdmitted,
  closing,
  dilation,
  drug,
  everythingAt,
  fhr,
  injection,
  liquor,
  placenta,
} from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';
import { readPdf } from './pdf';

const NAME = '<b>Ni Luh & "Ayu"</b>';
const admitted = caseAdmitted('08:00', { patientName: NAME, riskFactors: ['previous_caesarean'] });

async function printPartograph(phone) {
  await phone.tap('More');
  return readPdf(await phone.shared('Print partograph'));
}

test('the referral is a letter and a chart, with her text as she typed it', async ({ clinic }) => {
  const phone = await clinic.atBedside(
    admitted,
    ...everythingAt('09:00'),
    liquor('08:30', 'M'),
    liquor('09:00', 'C'),
    drug('09:10', 'RL <500 mL>'),
  );
  await phone.openFromMenu('Refer her');

  const { pages } = await readPdf(await phone.shared('Share PDF'));

  expect(pages).toEqual([
    expect.stringContaining(NAME),
    expect.stringMatching(/PARTOGRAPH.*Alert.*Action/),
  ]);
  expect(pages[0]).toMatch(
    /BAKSOKUDA.*Previous caesarean.*RL <500 mL>.*FHR 138.*Liquor Meconium.*Resolved 09:00.*Sari/,
  );
});

test('an ordinary labour prints on the two sides of one A4 sheet', async ({ clinic }) => {
  const phone = await clinic.atBedside(
    admitted,
    ...everythingAt('08:00'),
    dilation('09:20', 10),
    birth('09:45', { weightGrams: 3100 }),
    injection('09:46'),
    placenta('09:55'),
  );

  const { pages, millimetres } = await printPartograph(phone);

  expect(millimetres).toEqual([210, 297]);
  expect(pages).toEqual([
    expect.stringContaining(NAME),
    expect.stringMatching(/second stage 25 min.*1 min after the birth.*3,100 g/),
  ]);
});

test('a 30-hour labour runs on to a second front sheet, on F4', async ({ clinic }) => {
  await clinic.setClock('14:00+1');
  const hours = series(31, 8).map(
    (hour) => `${String(hour % 24).padStart(2, '0')}:00+${Math.floor(hour / 24)}`,
  );
  await clinic.admit(
    admitted,
    dilation('08:00', 2),
    dilation('14:00', 4),
    ...hours.map((clock) => fhr(clock, 142)),
  );
  const phone = await clinic.phoneOf(clinic.sari, { paper: 'F4' });
  await phone.openCase();

  const { pages, millimetres } = await printPartograph(phone);

  expect(millimetres).toEqual([215, 330]);
  expect(pages).toEqual([
    expect.stringMatching(/Sheet 1 of 2.*14:00.*05:00/),
    expect.stringMatching(/Sheet 2 of 2.*06:00.*14:00/),
    expect.stringMatching(
      /DELIVERY NOTES.*Latent phase.*08:00 FHR 142; Dilation 2 cm.*13:00 FHR 142/,
    ),
  ]);
});

test('the claim file is two taps from a closed case, with no signal', async ({ clinic }) => {
  await clinic.admit(
    admitted,
    dilation('08:00', 8),
    birth('09:00', { babyName: 'Putu' }),
    closing('09:55'),
  );
  const phone = await clinic.phoneOf(clinic.sari);
  await phone.openTab('History');
  await phone.tap(phone.part('history-card'));
  await phone.setOffline(true);

  await phone.tap('Papers');
  const { pages } = await readPdf(await phone.shared('Claim file: Share PDF'));

  expect(pages).toEqual([
    expect.stringContaining(`${NAME} Page 1/4 PARTOGRAPH`),
    expect.stringContaining('DELIVERY NOTES'),
    expect.stringMatching(/BIRTH LETTER.*Thursday.*Putu.*Attendant Sari/),
    expect.stringContaining('CLAIM FILE'),
  ]);
});

test('the timed account gives what a corrected entry said before', async ({ clinic }) => {
  const phone = await clinic.atBedside(admitted, birth('09:00', { babyName: 'Putu' }));
  await phone.openFromMenu(/^Papers/);
  await phone.tap(/^Identity/);
  await phone.type({ "Baby's name": 'Kadek' });
  await phone.tap('Save');
  await phone.button('Claim file: Share PDF').waitFor();
  await expect.poll(() => clinic.sari.pull()).toMatchObject({ births: [{ babyName: 'Kadek' }] });
  await phone.goBack();
  await phone.openFromMenu('Audit');

  const { pages } = await readPdf(await phone.shared('Print as a timed account'));

  expect(pages).toEqual([expect.stringMatching(/09:00 Baby born.*CORRECTIONS.*Putu → Kadek/)]);
});
