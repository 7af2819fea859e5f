import {
  birth,
  bloodLoss,
  caseAdmitted,
  closing,
  fhr,
  newerCopy,
  placenta,
  referral,
  urgentArrival,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, renderApp, tap, type } from '../../../test/renderApp';

const born = birth('09:00', { mode: 'spontaneous_vaginal', apgar5: 9 });

describe('the review of a case with entries missing', () => {
  let app;

  beforeEach(async () => {
    app = await atBedside([born]);
    await tap('Close case', 'Review');
  });

  it('points out what is missing', () => {
    expect(
      screen.getByText(
        'Not recorded: Weight, Oxytocin injection, Placenta, Blood loss, 6 of the 6 checks after the birth, First breastfeed (IMD), Vitamin K1, Eye ointment, HB0 vaccine, Delivery notes',
      ),
    ).toBeVisible();
  });

  it('still lets the case be closed', async () => {
    await tap('Close case');

    expect((await app.stored()).outcome.mode).toBe('spontaneous_vaginal');
  });
});

it.each(['3.100', '3100', '3,100'])('reads a weight of %s as 3,100 g', async (typed) => {
  const app = await atBedside([born]);
  await tap('Close case');

  await type({ Weight: typed });
  await tap('Review', 'Close case');

  expect((await app.stored()).births).toMatchObject([{ weightGrams: 3100 }]);
});

it('names the range in grams for an impossible weight', async () => {
  await atBedside([born]);
  await tap('Close case');

  await type({ Weight: '31' });
  await tap('Review');

  expect(screen.getByText('Enter a number from 200 to 7,000')).toBeVisible();
});

it('asks about an unlikely weight only once', async () => {
  await atBedside([born]);
  await tap('Close case');
  await type({ Weight: '5200' });
  await tap('Review', 'It is right', 'Cancel');

  await tap('Review');

  expect(screen.getByText('Close this case?')).toBeVisible();
});

it('closes a referred woman with no birth', async () => {
  const app = await atBedside([referral('09:30', { destination: 'RSUD' })]);

  await tap('More', 'Close case', 'Review', 'Close case');

  expect(await app.stored()).toMatchObject({ outcome: { mode: 'referred_out' }, births: [] });
});

it('takes a signed note after closing', async () => {
  await renderApp({
    entries: [caseAdmitted('08:00', { status: 'closed' }), fhr('09:00', 140), closing('09:30')],
  });
  await tap(/^History/, /^Siti Aminah/, 'Table', 'Add Note');

  await type({ 'What was done or seen': 'Arrived safely' });
  await tap('Save');

  expect(await screen.findByRole('button', { name: /^Note: Arrived safely/ })).toHaveTextContent(
    /Sari/,
  );
});

it('reviews an urgent arrival under the name that she has just typed', async () => {
  await renderApp({ entries: [urgentArrival('08:00'), born] });
  await tap(/^Arrived/, 'Close case');
  await type({ 'Patient name': 'Maria Ulfa', Age: '24', Gravida: '2', Para: '1' });

  await tap('Review');

  expect(await screen.findByText('Maria Ulfa')).toBeVisible();
});

it('points out a warning that nobody has acknowledged', async () => {
  await atBedside([born, placenta('09:10'), bloodLoss('09:50', 500)]);

  await tap('Close case', 'Review');

  expect(await screen.findByText('Open warnings: Haemorrhage')).toBeVisible();
});

describe('a closing that she finishes after a colleague has closed the case', () => {
  let app;

  beforeEach(async () => {
    app = await atBedside([born]);
    await tap('Close case');
    await type({ Weight: '3100' });
    await app.restart([
      newerCopy(caseAdmitted('08:00'), { status: 'closed' }),
      newerCopy(closing('09:55', 'referred_out'), { recordedBy: 'dewi' }),
    ]);
    await screen.findByDisplayValue('3100');
    await choose("Mother's condition", 'Well');
    await tap('Review', 'Close case');
  });

  it("leaves the colleague's closing on the screen", async () => {
    expect(await screen.findByText('Closed 07/01/2027, 09:55 · Referred out')).toBeVisible();
  });

  it('says that the first outcome stands', async () => {
    expect(
      await screen.findByText('The case was already closed. That outcome stands.'),
    ).toBeVisible();
  });

  it('keeps what she added', async () => {
    expect((await app.stored()).births).toMatchObject([{ weightGrams: 3100 }]);
  });
});
