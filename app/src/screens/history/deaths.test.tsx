import { birth, caseAdmitted, changed, closing, iso } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../../test/renderApp';

const DEATHS =
  /Mother died 07\/01\/2027, 09:40 · Haemorrhage\s*Baby died 07\/01\/2027, 09:20 · Asphyxia/;

beforeEach(async () => {
  await renderApp({
    entries: [
      caseAdmitted('08:00', { status: 'closed' }),
      birth('09:00', { diedAt: iso('09:20'), deathCause: 'Asphyxia' }),
      changed(closing('09:50'), {
        motherCondition: 'died',
        diedAt: iso('09:40'),
        deathCause: 'Haemorrhage',
      }),
    ],
  });
  await tap(/^History/);
});

it('shows each death in History', async () => {
  expect(await screen.findByTestId('history-card')).toHaveTextContent(DEATHS);
});

it('shows each death on the closed case', async () => {
  await tap(/^Siti Aminah/);

  expect(await screen.findByRole('alert', { name: DEATHS })).toBeVisible();
});
