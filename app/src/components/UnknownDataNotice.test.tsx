import {
  birth,
  caseAdmitted,
  changed,
  closing,
  fhr,
  liquor,
  placenta,
  uterus,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, renderApp, tap, type } from '../../test/renderApp';

const unknownType = changed(fhr('09:30', 97), { type: 'oxygen_saturation' });
const unknownRisk = caseAdmitted('08:00', { riskFactors: ['diabetes'] });

describe('an unknown uterus code after a soft uterus', () => {
  beforeEach(() =>
    atBedside([
      birth('09:00'),
      placenta('09:10'),
      uterus('09:15', 'soft'),
      uterus('09:30', 'atonic'),
    ]),
  );

  it('leaves the warning open', () => {
    expect(screen.getByText('Soft uterus')).toBeOnTheScreen();
  });

  it('is named as needing a newer Lahira', () => {
    expect(screen.getByText(/need a newer Lahira to be shown: 1 · Uterus 09:30/)).toBeOnTheScreen();
  });
});

it('does not show an older heart rate as the latest after an unknown one', async () => {
  await atBedside([fhr('09:00', 140), fhr('09:30', 'irregular')]);

  expect(screen.getByTestId('latest-values')).not.toHaveTextContent(/140/);
});

it('does not say "No warnings" on the card of a case with an unknown entry', async () => {
  await renderApp({ entries: [caseAdmitted('08:00'), unknownType] });

  expect(await screen.findByTestId('case-card')).toHaveTextContent(
    / lateNeeds a newer LahiraRound/,
  );
});

it.each([
  ['type', unknownType],
  ['liquor code', liquor('09:30', 'M3')],
  ['answer', placenta('09:30', { suture: 'glue' })],
])('prints a partograph with an unknown %s, and says that it is not complete', async (_, entry) => {
  const { services } = await atBedside([entry]);

  await tap('More', 'Print partograph');

  expect(services.shared[0]).toContain('Entries that need a newer Lahira to be shown: 1');
});

it('keeps an unknown risk factor when the bed is edited', async () => {
  const { stored } = await atBedside([unknownRisk]);
  await tap('More', 'Edit admission');

  await type({ Bed: '5' });
  await tap('Save');

  expect((await stored()).case).toMatchObject({ bed: '5', riskFactors: ['diabetes'] });
});

it('treats a case with an unknown outcome as closed', async () => {
  await renderApp({ entries: [caseAdmitted('08:00'), closing('09:00', 'transferred')] });

  expect(await screen.findByText(/No active labours/)).toBeOnTheScreen();
});
