import { caseAdmitted, closing, everythingAt } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { SARI } from '../../../test/oldSqlite';
import { renderApp, tap } from '../../../test/renderApp';

it("shows a midwife her closed case's figures with no signal", async () => {
  await renderApp({
    user: { ...SARI, role: 'midwife' },
    entries: [
      caseAdmitted('08:00', { status: 'closed' }),
      ...everythingAt('08:00'),
      closing('08:50'),
    ],
  });

  await tap(/^History/, /Siti Aminah/, 'More', 'How well she was watched');

  expect(await screen.findByText(/^6 of 9 due checks/)).toBeVisible();
});
