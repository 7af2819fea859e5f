import { screen } from '@testing-library/react-native';
import { renderApp, tap, type } from '../../../test/renderApp';

async function askForCode(email) {
  await renderApp({ user: null });
  await type({ 'E-mail address': email });
  await tap('Send code');
}

describe('when the server cannot be reached', () => {
  beforeEach(async () => {
    await askForCode('sari@clinic.test');
  });

  it('shows the failure', async () => {
    expect(await screen.findByText(/^The server cannot be reached/)).toBeVisible();
  });

  it('offers to try again', () => {
    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

it('says when the address is not one', async () => {
  await askForCode('sari.clinic');

  expect(await screen.findByText('This is not an e-mail address')).toBeVisible();
});

it('lets her enter a code that she already has', async () => {
  await renderApp({ user: null });
  await type({ 'E-mail address': 'sari@clinic.test' });

  await tap('I already have a code');

  expect(await screen.findByText(/If a code reaches sari@clinic.test/)).toBeVisible();
});
