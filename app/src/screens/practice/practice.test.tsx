import { SARI } from '../../../test/oldSqlite';
import { CASE_ID, caseAdmitted, fhr } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { flush, renderApp, tap } from '../../../test/renderApp';

async function inPractice(realEntries = [], user = SARI) {
  const app = await renderApp({ entries: realEntries, user });
  await tap('Settings', 'Help and practice', 'Open Practice');
  await screen.findByText('PRACTICE · 10:00');
  return app;
}

const admit = () => tap('Urgent arrival', 'Not yet delivered');

it('says that a real labour is active', async () => {
  await inPractice([caseAdmitted('08:00')]);

  expect(screen.getByText('1 real labour is waiting')).toBeVisible();
});

it('says that a real labour has an open warning', async () => {
  await inPractice([caseAdmitted('08:00'), fhr('09:50', 100)]);

  expect(screen.getByText('Real ward: 1 warning')).toBeVisible();
});

it('records at the time that she has moved the clock to', async () => {
  await inPractice();

  await tap('Move the clock on', '+2 h');
  await admit();
  await tap('More', 'Audit');

  expect(await screen.findByText(/12:00–13:00/)).toBeVisible();
});

it('makes a check late on an open chart when she moves the clock on', async () => {
  await inPractice();
  await admit();

  await tap('Move the clock on', '+30 min');

  expect(await screen.findByText(/30 min late/)).toBeVisible();
});

it('leaves for the real case of a tapped reminder, also from an open sheet', async () => {
  const { services } = await inPractice([caseAdmitted('08:00')]);
  await tap('Urgent arrival');

  await flush(() => services.reminders.tap(CASE_ID));

  expect(await screen.findByRole('button', { name: 'Full exam' })).toBeVisible();
  expect(screen.queryByText(/^PRACTICE/)).toBeNull();
});

it('says that it is still Practice after five minutes untouched', async () => {
  const { setClock } = await inPractice();

  setClock('10:05');

  expect(await screen.findByText('This is still Practice')).toBeVisible();
});

it('does not take a moved clock for a pause', async () => {
  await inPractice();

  await tap('Move the clock on', '+30 min');
  await screen.findByText('PRACTICE · 10:30');

  expect(screen.queryByText('This is still Practice')).toBeNull();
});

it('shows an empty list once cleared', async () => {
  await inPractice();
  await admit();

  await tap('Back', 'Practice', 'Clear Practice', 'Clear');

  expect(await screen.findByRole('button', { name: 'New case' })).toBeVisible();
  expect(screen.queryByText(/Arrived/)).toBeNull();
});

it('marks a printed partograph and its file name', async () => {
  const { services } = await inPractice();
  await admit();

  await tap('More', 'Print partograph');

  expect([...services.cache]).toEqual([
    [expect.stringMatching(/^PRACTICE /), expect.stringContaining('NOT A REAL PATIENT')],
  ]);
});

it('marks a summary that is shared as text', async () => {
  const { services } = await inPractice();
  await admit();

  await tap('More', /^Referral summary/, 'As text');

  expect(services.shared).toEqual([expect.stringMatching(/^PRACTICE, NOT A REAL PATIENT/)]);
});

it('offers even a coordinator no FHIR file, which would bear no mark', async () => {
  await inPractice([], { ...SARI, role: 'coordinator' });
  await admit();

  await tap('More', /^Papers/);

  expect(screen.queryByText('FHIR file')).toBeNull();
});
