import { screen } from '@testing-library/react-native';
import { UnreadableSecretError } from '@services/keystore';
import { renderApp, tap } from '../../../test/renderApp';

let app;
let reading;

beforeEach(async () => {
  app = await renderApp();
  const { keystore } = app.services;
  reading = jest.spyOn(keystore, 'get').mockImplementation(async (key) => {
    if (keystore.values.has(key)) {
      throw new UnreadableSecretError();
    }
    return null;
  });
});

it('lets her sign in again', async () => {
  await app.restart();

  await tap('Sign in again', 'Sign in again');

  expect(await screen.findByRole('button', { name: /^Send/ })).toBeVisible();
});

it('keeps her sign-in if the keystore was only busy', async () => {
  await app.restart();
  await screen.findByText('Your sign-in cannot be read');
  reading.mockRestore();

  await tap('Try again');

  expect(await screen.findByRole('button', { name: 'New case' })).toBeVisible();
});

it("is offered also if only a signed-out member's tokens are stored", async () => {
  await app.services.keystore.clear();
  await app.services.keystore.set('signedOut', '[]');

  await app.restart();

  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeVisible();
});
