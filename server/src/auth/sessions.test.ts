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

it('returns the membership at the next sign-in', async () => {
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

describe('signing out', () => {
  beforeEach(() => call(api, 'POST /auth/sign-out', { refreshToken: sari.refreshToken }));

  it('revokes the refresh token', async () => {
    expect((await refresh()).status).toBe(401);
  });

  it('revokes the access token', async () => {
    expect((await sari.call('GET /sync')).status).toBe(401);
  });
});

it('refuses a token signed with another secret', async () => {
  const { id } = await api.db.selectFrom('sessions').select('id').executeTakeFirst();
  sari.accessToken = await signAccessToken({ now: Date.now, secret: 'another' }, id);

  expect((await sari.pull()).code).toBe('unauthorized');
});
