import { DAY, MINUTE } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { call, newCoordinator, signIn } from '../../test/callers';
import { signAccessToken } from './accessTokens';

const api = apiForTests();
let sari;

const refresh = () => call(api, 'POST /auth/refresh', { refreshToken: sari.refreshToken });

beforeEach(async () => {
  sari = await newCoordinator(api);
});

it('knows her facility at her next sign-in', async () => {
  expect((await signIn(api, sari.email)).user).toEqual(sari.user);
});

it('lets an access token expire after 15 minutes', async () => {
  api.clock.ahead = 15 * MINUTE;

  expect((await sari.pull()).code).toBe('token_expired');
});

it('gives a working access token for the same refresh token again and again', async () => {
  api.clock.ahead = DAY;
  await refresh();
  sari.accessToken = (await refresh()).body.accessToken;

  expect((await sari.call('GET /sync')).status).toBe(200);
});

it('lets a refresh token lapse after 90 idle days', async () => {
  api.clock.ahead = 90 * DAY;

  expect((await refresh()).body.code).toBe('unauthorized');
});

it('revokes both tokens at sign-out', async () => {
  await call(api, 'POST /auth/sign-out', { refreshToken: sari.refreshToken });

  expect([(await refresh()).status, (await sari.call('GET /sync')).status]).toEqual([401, 401]);
});

it('refuses a token signed with another secret', async () => {
  const { id } = await api.db.selectFrom('sessions').select('id').executeTakeFirst();
  sari.accessToken = await signAccessToken({ now: Date.now, secret: 'another' }, id);

  expect((await sari.pull()).code).toBe('unauthorized');
});
