import { HOUR, MINUTE } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { call, newEmail, signIn } from '../../test/callers';
import { startApiProcess } from '../../test/startApiProcess';

const api = apiForTests();
let email;

const askForCode = () => call(api, 'POST /auth/code', { email });
const verify = (code = api.inbox.codeFor(email), server = api) =>
  call(server, 'POST /auth/verify', { email, code });
const wrongCode = () => (api.inbox.codeFor(email) === '000000' ? '111111' : '000000');
const times = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));
const guessWrong = (count) => times(count, () => verify(wrongCode()));

beforeEach(async () => {
  email = newEmail();
  await askForCode();
});

it('signs in with the code that came by SMTP', async () => {
  expect((await verify()).body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    otherSessions: [],
    user: null,
    facility: null,
  });
});

it('takes the address and the code as people type them', async () => {
  const sent = api.inbox.codeFor(email);
  const code = ` ${sent.slice(0, 3)} ${sent.slice(3)}`;

  expect(
    (await call(api, 'POST /auth/verify', { email: ` ${email.toUpperCase()} `, code })).status,
  ).toBe(200);
});

it('stores only a hash of the code', async () => {
  const stored = await api.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

  expect(Object.values(stored)).not.toContain(api.inbox.codeFor(email));
});

it('takes a code once', async () => {
  await verify();

  expect((await verify()).body.code).toBe('wrong_code');
});

it.each([
  [9, 200],
  [10, 401],
])('answers a code that is %i minutes old with %i', async (minutes, status) => {
  api.clock.ahead = minutes * MINUTE;

  expect((await verify()).status).toBe(status);
});

it.each([
  [4, 200],
  [5, 429],
])('answers the right code after %i wrong ones with %i', async (wrong, status) => {
  await guessWrong(wrong);

  expect((await verify()).status).toBe(status);
});

it('keeps counting wrong codes after a new one is sent', async () => {
  await guessWrong(4);
  await askForCode();
  await guessWrong(1);

  expect((await verify()).body.code).toBe('locked');
});

it('says at the fifth wrong code that it has locked', async () => {
  await guessWrong(4);

  expect((await verify(wrongCode())).body.code).toBe('locked');
});

it('locks for 15 minutes from the fifth wrong code', async () => {
  await guessWrong(4);
  api.clock.ahead = 9 * MINUTE;
  await guessWrong(1);

  api.clock.ahead = 23 * MINUTE;

  expect((await askForCode()).body.code).toBe('locked');
});

it('forgets wrong codes after 15 minutes', async () => {
  await guessWrong(4);
  api.clock.ahead = 15 * MINUTE;
  await askForCode();
  await guessWrong(4);

  expect((await verify()).status).toBe(200);
});

it('still takes a code after a newer one was sent', async () => {
  const first = api.inbox.codeFor(email);
  await askForCode();

  expect((await verify(first)).status).toBe(200);
});

it('lifts the lock after 15 minutes', async () => {
  await guessWrong(5);
  api.clock.ahead = 15 * MINUTE;
  await askForCode();

  expect((await verify()).status).toBe(200);
});

it('ends no session when it locks', async () => {
  const { refreshToken } = await signIn(api, email);
  await askForCode();
  await guessWrong(5);

  expect((await call(api, 'POST /auth/refresh', { refreshToken })).status).toBe(200);
});

it('locks at five when wrong codes reach two API processes all at once', async () => {
  const second = await startApiProcess(api);

  const replies = await times(30, (index) =>
    verify(wrongCode(), index % 2 === 0 ? api : second),
  ).finally(second.stop);

  expect(replies.map(({ body }) => body.code).sort()).toEqual([
    ...Array(26).fill('locked'),
    ...Array(4).fill('wrong_code'),
  ]);
});

it.each([
  [0, 429],
  [HOUR, 204],
])('answers a sixth unused code, %i ms later, with %i', async (later, status) => {
  await times(4, askForCode);
  api.clock.ahead = later;

  expect((await askForCode()).status).toBe(status);
});
