import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator } from '../../test/callers';

const api = apiForTests();
let sari;
let dewi;
let stranger;

const dismiss = (caller) => caller.call(`DELETE /facility/members/${stranger.user.id}/notice`);
const noticeHolders = async () =>
  new Set((await sari.pull()).members.find(({ id }) => id === stranger.user.id).newTo);

beforeEach(async () => {
  sari = await newCoordinator(api);
  dewi = await newColleague(api, sari);
  await sari.call(`PATCH /facility/members/${dewi.user.id}`, { role: 'coordinator' });
  stranger = await newColleague(api, sari);
});

it('tells every coordinator of a new member', async () => {
  expect(await noticeHolders()).toEqual(new Set([sari.user.id, dewi.user.id]));
});

it("keeps one coordinator's notice when another dismisses hers", async () => {
  await dismiss(sari);

  expect(await noticeHolders()).toEqual(new Set([dewi.user.id]));
});

it('keeps the notice of someone who left again, until it is dismissed', async () => {
  await stranger.call('POST /facility/leave');
  await dismiss(sari);

  expect(await noticeHolders()).toEqual(new Set([dewi.user.id]));
});

it("does not find the notice for another facility's coordinator", async () => {
  expect((await dismiss(await newCoordinator(api))).status).toBe(404);
});
