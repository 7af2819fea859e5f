import { CASE_ID, caseAdmitted } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { storeRoster } from '@session/roster';
import {
  PINS,
  stayAwayUntil,
  typePin,
  withColleague,
  withPins,
  withPractice,
} from '../../../test/people';
import { flush, renderApp, tap, type } from '../../../test/renderApp';

const entries = [caseAdmitted('08:00')];

async function renderUnlocked(options) {
  const app = await renderApp({ entries, ...options });
  await typePin(PINS.sari);
  return app;
}

it('shows a midwife who works alone no lock and no switcher', async () => {
  await stayAwayUntil(await renderApp({ entries }), '11:00');

  expect(screen.getByRole('button', { name: /^SA/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Change (midwife|workplace)/ })).toBeNull();
});

it('hides patients from a screen reader while it is locked', async () => {
  await renderApp({ entries, prepare: withPins });
  await screen.findByTestId('case-card', { includeHiddenElements: true });

  expect(screen.queryByTestId('case-card')).toBeNull();
});

it('keeps an open form beneath the lock, also when Back is pressed', async () => {
  const app = await renderUnlocked({ prepare: withPins });
  await tap('New case');
  await type({ 'Patient name': 'Rina' });

  await stayAwayUntil(app, '10:05');
  await app.pressBack();
  await typePin(PINS.sari);

  expect(await screen.findByDisplayValue('Rina')).toBeOnTheScreen();
});

it('takes the PIN of a midwife who has no facility at the moment', async () => {
  const credentials = { email: 'sari@clinic.test', user: null, facility: null };
  await renderUnlocked({
    user: null,
    firstText: credentials.email,
    async prepare(services) {
      await withPins(services);
      await storeRoster(services.keystore, { credentials, signIns: [] });
    },
  });

  expect(await screen.findByRole('heading', { name: 'Welcome' })).toBeOnTheScreen();
});

it('changes midwife in two taps and her PIN, and says who is recording on the partograph', async () => {
  await renderUnlocked({ prepare: withColleague });

  await tap('Change midwife', /^Dewi/);
  await typePin(PINS.dewi);
  await tap(/^SA/);

  expect(await screen.findByLabelText('Recording: Dewi')).toBeOnTheScreen();
});

describe('a tapped reminder for a labour at her other workplace', () => {
  it('opens it once she has unlocked', async () => {
    const { services } = await renderApp({
      prepare: (phone) => withPins(phone).then(() => withPractice(entries)(phone)),
    });

    await flush(() => services.reminders.tap(CASE_ID));
    await typePin(PINS.sari);

    expect(await screen.findByRole('heading', { name: 'Siti Aminah' })).toBeOnTheScreen();
    expect(screen.getByText('PMB Sari')).toBeOnTheScreen();
  });

  it('opens it only after asking about a form that she has begun', async () => {
    const { services } = await renderApp({ prepare: withPractice(entries) });
    await tap('New case');
    await type({ 'Patient name': 'Rina' });

    await flush(() => services.reminders.tap(CASE_ID));
    await tap('Discard');

    expect(await screen.findByRole('heading', { name: 'Siti Aminah' })).toBeOnTheScreen();
  });
});
