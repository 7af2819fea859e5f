import { DAY, MINUTE } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator, signIn } from '../../test/callers';

const api = apiForTests();
let sari;

const shownCode = async (caller) => (await caller.call('GET /facility/members')).body.joinCode;

beforeEach(async () => {
  sari = await newCoordinator(api);
});

it('takes a join code until it is 7 days old', async () => {
  api.clock.ahead = 7 * DAY - MINUTE;

  expect((await newColleague(api, sari)).user.facilityId).toBe(sari.facility.id);
});

it('shows the same code while it is live', async () => {
  expect(await shownCode(sari)).toBe(sari.facility.joinCode);
});

it('tells phones that the facility changed when its code is replaced', async () => {
  const { cursor } = await sari.pull();

  await sari.call('POST /facility/join-code');

  expect((await sari.pull(cursor)).facility.id).toBe(sari.facility.id);
});

it('never sends the code by sync', async () => {
  expect((await sari.pull()).facility).not.toHaveProperty('joinCode');
});

describe('after 7 days', () => {
  let later;

  beforeEach(async () => {
    api.clock.ahead = 7 * DAY;
    later = await signIn(api, sari.email);
  });

  it('refuses the old code', async () => {
    expect((await newColleague(api, sari)).code).toBe('wrong_join_code');
  });

  it('shows a code that works', async () => {
    const dewi = await newColleague(api, { facility: { joinCode: await shownCode(later) } });

    expect(dewi.user.facilityId).toBe(sari.facility.id);
  });

  it('shows one code to two who look at once', async () => {
    const [first, second] = await Promise.all([shownCode(later), shownCode(later)]);

    expect(first).toBe(second);
  });
});
