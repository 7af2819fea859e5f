import { caseAdmitted, everythingAt } from '@lahira/domain/test/labours';
import { render, screen, waitFor } from '@testing-library/react-native';
import { createAppContext } from '@context/AppContext';
import { App } from '../../App';
import { version } from '../../package.json';
import { fakeServices } from '../../test/fakeServices';
import { renderApp, tap, type } from '../../test/renderApp';

const fail = () => Promise.reject(new RangeError('Siti Aminah'));

async function shareReport(services) {
  await tap('Share a problem report');
  return services.shared.at(-1);
}

function waitForLogEntry(services, source) {
  return waitFor(() => {
    const entries = JSON.parse(services.settings.values.get('errorLog'));
    const entry = entries.find((each) => each.source === source);
    expect(entry).toBeDefined();
    return entry;
  });
}

describe('in Settings', () => {
  async function inSettings(options?) {
    const { services } = await renderApp(options);
    await tap(/^Settings/);
    return services;
  }

  it('stands beside the version', async () => {
    await inSettings();

    expect(screen.getByText(`Version ${version}`)).toBeVisible();
  });

  it('says why sync failed', async () => {
    const services = await inSettings();
    await waitForLogEntry(services, 'sync');

    expect(await shareReport(services)).toMatch(
      /sync · .*\nAppError unreachable.*GET \/time.*ECONNRESET/s,
    );
  });

  it('reports a fatal error without its message', async () => {
    const services = await inSettings();

    await services.uncaughtErrors.raise('fatal error', new TypeError('Siti Aminah'));

    expect(await shareReport(services)).toMatch(/fatal error · .*\nTypeError\n {2}at /);
  });

  it('reports a button that failed', async () => {
    const services = await inSettings();
    services.reminders.schedule = fail;

    await tap('Send a test reminder');

    expect(await shareReport(services)).toMatch(/action · .*\nRangeError/);
  });

  it.each([
    ['reminders', 'schedule'],
    ['query', 'missingPermissions'],
    ['mutation', 'permission'],
  ])('reports a failure of the kind "%s"', async (source, method) => {
    const services = await inSettings({
      entries: [caseAdmitted('08:00'), ...everythingAt('09:50')],
      prepare: ({ reminders }) => jest.spyOn(reminders, method).mockImplementation(fail),
    });

    expect(await shareReport(services)).toMatch(new RegExp(`· ${source} .*\nRangeError`));
  });
});

it('shares the component that crashed from the crash screen', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  function BrokenPicker() {
    throw new TypeError('broken');
  }
  const { services } = await renderApp({
    prepare: (phone) => Object.assign(phone, { DateTimePicker: BrokenPicker }),
  });

  await tap('New case', /^Admi/);

  expect(await shareReport(services)).toMatch(/Components:\n {2}at BrokenPicker/);
});

it('shares why the app could not start', async () => {
  const services = fakeServices('', Date.now);
  await services.settings.set('preferences', JSON.stringify({ language: 'en' }));
  services.keystore.get = fail;

  render(<App app={createAppContext(services)} />);

  expect(await shareReport(services)).toMatch(/start-up · .*\nRangeError/);
});

it('keeps a failed sign-in for a later report', async () => {
  const { services } = await renderApp({ user: null });
  await type({ 'E-mail address': 'sari@clinic.test' });

  await tap('Send code');

  expect((await waitForLogEntry(services, 'sign-in')).chain[1]).toContain('POST /auth/code');
});

it('keeps a failure to revoke the token at sign-out for a later report', async () => {
  const { services } = await renderApp();
  await tap(/^Settings/, 'Sign out');
  await screen.findByText('Sign out?');

  await tap('Sign out');

  expect((await waitForLogEntry(services, 'sign-out')).chain[1]).toContain('POST /auth/sign-out');
});
