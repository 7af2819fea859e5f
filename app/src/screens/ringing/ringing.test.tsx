import { createAppContext } from '@context/AppContext';
import { App } from '../../../App';
import { CASE_ID, caseAdmitted, changed } from '@lahira/domain/test/labours';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { stayAwayUntil } from '../../../test/people';
import { flush, renderApp, tap, type } from '../../../test/renderApp';

const OTHER_ID = '00000000-0000-4000-8000-0000000000aa';
const SITI = caseAdmitted('08:00');
const RATNA = changed(caseAdmitted('08:00', { patientName: 'Ratna Wati' }), { id: OTHER_ID });
const SET_UP = 'Let this phone ring';
const LATE = /alarms are not allowed/;

async function onPhone(settings, entries = [SITI]) {
  const prepare = (services) => Object.assign(services.reminders, settings);
  const app = await renderApp({ entries, prepare });
  return { ...app, reminders: app.services.reminders };
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('at her first case', () => {
  it('shows nothing on a phone that will ring', async () => {
    await onPhone({});

    expect(screen.queryByText(/ring|late:/)).toBeNull();
  });

  it('leads her to the page for exact alarms', async () => {
    const { reminders } = await onPhone({ missing: ['exact_alarms'] });

    await tap('Open settings');

    expect(reminders.settingsOpened).toEqual(['exact_alarms']);
  });

  it('goes on to the battery saver when she comes back with alarms allowed', async () => {
    const app = await onPhone({ missing: ['exact_alarms'], isBatterySaverInstalled: true });
    await screen.findByText('Step 1 of 2');

    app.reminders.missing = [];
    await stayAwayUntil(app, '10:00');

    expect(await screen.findByText(/battery saver can stop/)).toBeVisible();
  });

  it('ends when she says that the battery saver is set', async () => {
    await onPhone({ isBatterySaverInstalled: true });

    await tap('Open settings', 'Done');

    expect(screen.queryByText(SET_UP)).toBeNull();
  });

  it('does not ask again after a restart', async () => {
    const { restart } = await onPhone({ missing: ['exact_alarms'] });
    await tap('Not now');

    await restart();

    await screen.findByText(LATE);
    expect(screen.queryByText(SET_UP)).toBeNull();
  });
});

describe('Case List', () => {
  it('leads back to what she put off', async () => {
    await onPhone({ answer: 'denied' });

    await tap('Not now', /This phone will not ring/);

    expect(screen.getByText(SET_UP)).toBeVisible();
  });

  it('says nothing while no labour is active', async () => {
    await onPhone({ missing: ['exact_alarms'] }, []);

    expect(screen.queryByText(LATE)).toBeNull();
  });

  it('switches reminders on again with one tap', async () => {
    const preferences = JSON.stringify({ language: 'en', remindersOn: false });
    const prepare = ({ settings }) => settings.set('preferences', preferences);
    const { services } = await renderApp({ entries: [SITI], prepare });

    await tap(/reminders are switched off/);

    expect(services.reminders.pending).not.toEqual([]);
  });

  it('says that reminders could not be set', async () => {
    await onPhone({ schedule: () => Promise.reject(new Error('failed')) });

    expect(await screen.findByRole('button', { name: /could not be set/ })).toBeVisible();
  });
});

it('keeps her Undo when reminders then fail', async () => {
  const { services } = await onPhone({ schedule: () => Promise.reject(new Error('failed')) });
  await tap(/^SA/, 'Baby born');

  await flush(() => services.background.wake());

  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

it('silences what rings for a woman when her case is opened', async () => {
  const { reminders } = await onPhone({}, [SITI, RATNA]);

  await tap(/^SA/);

  expect(reminders.silencedCaseIds).toEqual([CASE_ID]);
});

it('is locked when Android makes the screens anew after five minutes away', async () => {
  const { services, setClock } = await onPhone({});
  screen.unmount();
  const app = createAppContext(services);
  await app.start();
  await app.lock.getState().choosePin('sari@clinic.test', '2580');
  app.lock.getState().goAway();
  setClock('10:06');

  render(<App app={app} />);

  await waitFor(() => expect(app.lock.getState().isLocked).toBe(true));
});

describe('a tapped reminder', () => {
  it('takes the place of the partograph before it', async () => {
    const { reminders } = await onPhone({}, [SITI, RATNA]);
    for (const caseId of [CASE_ID, OTHER_ID, CASE_ID]) {
      await flush(() => reminders.tap(caseId));
    }

    await tap('Back');

    expect(screen.getByRole('button', { name: 'New case' })).toBeVisible();
  });

  it('leaves a half-filled form open beneath it', async () => {
    const { reminders } = await onPhone({});
    await tap('New case');
    await type({ Age: '27' });

    await flush(() => reminders.tap(CASE_ID));
    await tap('Back');

    expect(screen.getByDisplayValue('27')).toBeVisible();
  });
});
