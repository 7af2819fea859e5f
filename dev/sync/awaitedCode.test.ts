import { MINUTE } from '@lahira/domain';
import { apiForTests } from '@lahira/server/test/apiForTests';
import { newEmail } from '@lahira/server/test/callers';
import { startPhone } from './phone';

const api = apiForTests();
let phone;
let email;

beforeEach(async () => {
  phone = await startPhone(api);
  email = newEmail();
  await phone.auth().requestCode(email);
});
afterEach(() => phone.discard());

it('still waits for her code after the app was ended', async () => {
  await phone.restart();

  expect(phone.auth().awaitedCode).toMatchObject({ email });
});

it('starts afresh once the code has expired', async () => {
  api.clock.ahead = 10 * MINUTE;

  await phone.restart();

  expect(phone.auth().awaitedCode).toBeUndefined();
});

it('stops waiting once she has signed in', async () => {
  await phone.auth().signIn(email, api.inbox.codeFor(email));

  await phone.restart();

  expect(phone.auth().awaitedCode).toBeUndefined();
});
