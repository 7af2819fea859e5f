import { screen } from '@testing-library/react-native';
import { renderApp, tap, type } from '../../../test/renderApp';

async function askForCode(email) {
  await renderApp({ user: null });
  await type({ 'E-mail address': email });
  await tap('Send code');
}

it('offers to try again when the server cannot be reached', async () => {
  await askForCode('sari@clinic.test');

  expect(await screen.findByText(/^The server cannot be reached/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

it('says when the address is not one', async () => {
  await askForCode('sari.clinic');

  expect(await screen.findByText('This is not an e-mail address')).toBeVisible();
});
