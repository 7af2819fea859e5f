import { apiForTests } from '../../test/apiForTests';
import { NEW_FACILITY, newCoordinator, signIn } from '../../test/callers';

const api = apiForTests({ trustProxy: '127.0.0.1' });

const join = (caller, joinCode, ip = '127.0.0.2') =>
  caller.call('POST /facility/join', { name: 'Dewi', joinCode }, { 'x-forwarded-for': ip });

async function guessFiveTimes(ip?) {
  const guesser = await signIn(api);
  await Promise.all(Array.from({ length: 5 }, () => join(guesser, '000000', ip)));
  return guesser;
}

it('makes whoever creates a facility its coordinator', async () => {
  expect((await newCoordinator(api)).user.role).toBe('coordinator');
});

it('gives a join code without look-alike characters', async () => {
  expect((await newCoordinator(api)).facility.joinCode).toMatch(/^[^0O1IL2Z5S8B]{6}$/);
});

it('joins as a midwife with the code typed loosely', async () => {
  const { facility } = await newCoordinator(api);
  const code = facility.joinCode.toLowerCase();

  const { body } = await join(await signIn(api), ` ${code.slice(0, 3)}-${code.slice(3)}`);

  expect(body.user).toMatchObject({ facilityId: facility.id, role: 'midwife' });
});

it('refuses a second facility in the same session', async () => {
  const sari = await newCoordinator(api);

  expect((await sari.call('POST /facility', NEW_FACILITY)).body.code).toBe('already_member');
});

it('gives the membership to a phone that signed in before the facility was created', async () => {
  const early = await signIn(api);
  const { body } = await (await signIn(api, early.email)).call('POST /facility', NEW_FACILITY);

  expect((await early.call('GET /facility')).body.user).toEqual(body.user);
});

it('syncs nothing for an account without a facility', async () => {
  expect((await (await signIn(api)).pull()).code).toBe('no_facility');
});

it('stops an account after five wrong join codes', async () => {
  const { facility } = await newCoordinator(api);

  expect((await join(await guessFiveTimes(), facility.joinCode)).status).toBe(429);
});

describe('after thirty wrong join codes from one address behind the proxy', () => {
  beforeAll(() => Promise.all(Array.from({ length: 6 }, () => guessFiveTimes('127.0.0.3'))));

  it.each([
    ['127.0.0.3', 429],
    ['127.0.0.4', 200],
  ])('answers %s with %i', async (ip, status) => {
    const { facility } = await newCoordinator(api);

    expect((await join(await signIn(api), facility.joinCode, ip)).status).toBe(status);
  });
});
