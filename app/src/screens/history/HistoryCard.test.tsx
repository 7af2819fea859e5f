import { birth, caseAdmitted, closing } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../../test/renderApp';

it('lists twins by their numbers, whichever was recorded first', async () => {
  await renderApp({
    entries: [
      caseAdmitted('08:00', { fetusCount: 2, status: 'closed' }),
      birth('09:00', { fetus: 2, weightGrams: 2200 }),
      birth('09:10', { fetus: 1, weightGrams: 2600 }),
      closing('10:00'),
    ],
  });
  await tap(/^History/);

  expect(await screen.findByTestId('history-card')).toHaveTextContent(/2,600.*2,200/);
});
