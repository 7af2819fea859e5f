import { HOUR } from '@lahira/domain';
import { screen } from '@testing-library/react-native';
import { atBedside, renderApp, tap } from '../../../test/renderApp';

let clockError;

function prepare(services) {
  clockError = 0;
  services.now = () => services.uptime() + clockError;
}

async function correctTimeFromTenToOne() {
  clockError = 3 * HOUR;
  await screen.findByText('What time is it now?');
  await tap(/13:00/);
}

it('moves the admission time that an open form filled in', async () => {
  await renderApp({ prepare });
  await tap('New case');

  await correctTimeFromTenToOne();

  expect(await screen.findByText(/13:00/)).toBeVisible();
});

it('leaves a stored admission time in an open form', async () => {
  await atBedside([], { prepare });
  await tap('More', 'Edit admission');

  await correctTimeFromTenToOne();

  expect(await screen.findByText(/08:00/)).toBeVisible();
});
