import { apiForTests } from '../../test/apiForTests';
import { NEW_FACILITY, newCoordinator, signIn } from '../../test/callers';

const api = apiForTests({ trustProxy: '127.0.0.1' });

const join = (caller, joinCode, network = '127.0.0.2') =>
  caller.call('POST /facility/join', { name: 'Dewi', joinCode }, { 'x-forwarded-for': network });

async function guessFiveTimes(network?) {
  const guesser = await signIn(api);
  await Promise.all(Array.from({ length: 5 }, () => join(guesser, '000000', network)));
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

  const { body } = await join(
    await signIn(api),
    facility.joinCode.toLowerCase().replace(/^.../, ' $&-'),
  );

  expect(body.user).toMatchObject({ facilityId: facility.id, role: 'midwife' });
});

it('refuses a second facility', async () => {
  const sari = await newCoordinator(api);

  expect((await sari.call('POST /facility', NEW_FACILITY)).body.code).toBe('already_member');
});

it('lets a phone that signed in before the set-up claim her membership', async () => {
  const early = await signIn(api);
  const { body } = await (await signIn(api, early.email)).call('POST /facility', NEW_FACILITY);

  expect((await early.call('GET /facility')).body.user).toEqual(body.user);
});

it('syncs nothing before she has a facility', async () => {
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
  ])('answers %s with %i', async (network, status) => {
    const { facility } = await newCoordinator(api);

    expect((await join(await signIn(api), facility.joinCode, network)).status).toBe(status);
  });
});
