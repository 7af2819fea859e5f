import { at, CASE_ID, caseAdmitted, everythingAt } from '@lahira/domain/test/labours';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { atBedside, choose, flush, renderApp, tap } from '../../../test/renderApp';

const entries = [caseAdmitted('08:00'), ...everythingAt('09:50')];

async function inSettings(prepare?) {
  const { services } = await renderApp({ entries, prepare });
  await tap(/^Settings/);
  return services.reminders;
}

it('changes the language at once', async () => {
  await inSettings();

  await choose('Language', 'Bahasa Indonesia');

  expect(screen.getByRole('heading', { name: 'Pengaturan' })).toBeVisible();
});

it('words pending reminders in the new language', async () => {
  const reminders = await inSettings();

  await choose('Language', 'Bahasa Indonesia');

  await waitFor(() => expect(reminders.pending[0].text.title).toBe('Ada observasi yang terlambat'));
});

it('cancels every reminder when they are switched off', async () => {
  const reminders = await inSettings();
  await waitFor(() => expect(reminders.pending).toHaveLength(3));

  await flush(() => fireEvent.press(screen.getByRole('switch', { name: 'Reminders' })));

  await waitFor(() => expect(reminders.pending).toEqual([]));
});

it("leads to the phone's settings when notifications are refused", async () => {
  const reminders = await inSettings((services) => {
    services.reminders.answer = 'denied';
    return services.settings.set(
      'preferences',
      JSON.stringify({ language: 'en', hasSetUpRinging: true }),
    );
  });

  await tap('Allow');

  expect(reminders.settingsOpened).toEqual(['notifications']);
});

it('sends a test reminder', async () => {
  const reminders = await inSettings();

  await tap('Send a test reminder');

  expect(reminders.ringUntil(at('10:00:05'))).toMatchObject([
    { text: { title: 'Reminders work on this phone' } },
  ]);
});

it('opens her case when a reminder is tapped', async () => {
  const reminders = await inSettings();

  await flush(() => reminders.tap(CASE_ID));

  expect(screen.getByRole('heading', { name: 'Siti Aminah' })).toBeVisible();
});

it('stops the reminders at sign-out', async () => {
  const reminders = await inSettings();
  await tap('Sign out');
  await screen.findByText('Sign out?');

  await tap('Sign out');

  await screen.findByText('E-mail address');
  expect(reminders.pending).toEqual([]);
});

it('says how many entries are unsent before she signs out', async () => {
  await atBedside();
  await tap('Baby born', 'Back', /^Settings/);

  await tap('Sign out');

  expect(await screen.findByText(/^Entries not sent or not decided yet: 1\./)).toBeVisible();
});
