import { apiForTests } from '../../test/apiForTests';
import { NEW_FACILITY, newCoordinator, signIn } from '../../test/callers';

const api = apiForTests();
const PRACTICE = { name: 'Sari', facility: { ...NEW_FACILITY.facility, name: 'PMB Sari' } };
let sari;
let adding;

beforeEach(async () => {
  sari = await newCoordinator(api);
  adding = await signIn(api, sari.email, { addsMembership: true });
});

it('gives a session for each membership at sign-in, the oldest first', async () => {
  await adding.call('POST /facility', PRACTICE);

  expect(await signIn(api, sari.email)).toMatchObject({
    facility: { name: 'Puskesmas Melati' },
    otherSessions: [{ facility: { name: 'PMB Sari' } }],
  });
});

it('makes a coordinator a midwife in a facility that she joins', async () => {
  const { joinCode } = (await newCoordinator(api)).facility;
  await adding.call('POST /facility/join', { name: 'Sari', joinCode });

  expect((await adding.call('GET /facility/members')).body.code).toBe('coordinator_only');
});

it('creates one facility when the request comes twice at once', async () => {
  await Promise.all([PRACTICE, PRACTICE].map((body) => adding.call('POST /facility', body)));

  expect((await signIn(api, sari.email)).otherSessions).toHaveLength(1);
});

it('gives the new membership to a session that asks after a lost reply', async () => {
  await adding.call('POST /facility', PRACTICE);

  expect((await adding.call('GET /facility')).body.facility.name).toBe('PMB Sari');
});

it('keeps her membership when she joins her own facility again', async () => {
  const { joinCode } = sari.facility;
  const { body } = await adding.call('POST /facility/join', { name: 'Sari', joinCode });

  expect(body.user).toEqual(sari.user);
});

it('keeps her membership when she sets up a facility of the same name again', async () => {
  expect((await adding.call('POST /facility', NEW_FACILITY)).body.user).toEqual(sari.user);
});
