import { caseAdmitted, changed, closing } from '@lahira/domain/test/labours';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, renderApp, tap, type } from '../../../test/renderApp';

const closedCase = (id, clock) => [
  caseAdmitted(clock, { id, patientName: id, status: 'closed' }),
  changed(closing(clock), { id, caseId: id }),
];

const names = () =>
  screen.queryAllByText(/^(Ani|Budiarti|Citra)$/).map(({ children }) => children.join());
let app;

beforeEach(async () => {
  app = await renderApp({
    entries: [
      ...closedCase('Ani', '23:59'),
      ...closedCase('Budiarti', '00:00+1'),
      ...closedCase('Citra', '00:00+2'),
    ],
  });
  await tap(/^History/);
});

it('narrows the list as she types', async () => {
  await type({ 'Name, record number or NIK': 'BUDI' });

  await waitFor(() => expect(names()).toEqual(['Budiarti']));
});

it("filters by whole days in the facility's time zone", async () => {
  await tap('Admitted from: Any date');
  await app.pick('15:00+1');
  await tap('Until: Any date');
  await app.pick('06:00+1');

  await waitFor(() => expect(names()).toEqual(['Budiarti']));
});

it('says that no case matches a filter', async () => {
  await tap('Filter');
  await choose('Outcome', 'Caesarean');
  await tap('Done');

  expect(await screen.findByText(/^No closed case matches/)).toBeVisible();
});
