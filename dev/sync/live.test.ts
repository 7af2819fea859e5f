import { setTimeout as sleep } from 'node:timers/promises';
import { removeMember } from '@api/services/facilityApi';
import { ratesOn, twoPhones } from './twoPhones';

const clinic = twoPhones();
let pause;

async function until(isTrue) {
  while (!(await isTrue())) {
    await sleep(10);
  }
}

beforeEach(async () => {
  const { link, session } = clinic.dewi;
  pause = session().sync.keepSyncing();
  await until(() => link.requests.includes('GET /sync/wait'));
  link.requests.length = 0;
});
afterEach(() => pause());

it("brings a colleague's reading to a waiting phone", async () => {
  const { sari, dewi, caseId } = clinic;

  await sari.observe(caseId, 80);
  await sari.sync();
  await until(() => dewi.link.requests.includes('GET /sync/wait'));

  expect(await ratesOn(dewi, caseId)).toEqual([80]);
});

it("makes no pull after a waiting phone's own push", async () => {
  const { dewi, caseId } = clinic;

  await dewi.observe(caseId);
  await dewi.sync();
  await until(() => dewi.link.requests.includes('GET /sync/wait'));

  expect(dewi.link.requests).toEqual(['POST /sync', 'GET /sync/wait']);
});

it('wipes the phone of a member who is removed while it waits', async () => {
  const { sari, dewi } = clinic;

  await removeMember(sari.session().client, dewi.session().user.id);
  await until(() => dewi.auth().membershipEnd === 'removed');

  expect(dewi.services.databases.files.size).toBe(0);
});
