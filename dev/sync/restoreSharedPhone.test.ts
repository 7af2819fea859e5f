import { apiForTests } from '@lahira/server/test/apiForTests';
import { fetchAudit } from '@api/services/recordsApi';
import { backUp, labourOnServer, mark } from './backUp';
import { remove } from './leaving';
import { wardForTests } from './wardForTests';

const api = apiForTests();
const ward = wardForTests(api, beforeEach, afterEach);
const PIN = '1111';
let phone;
let dewi;
let caseId;

const changeTo = ({ email }) => phone.auth().unlockAs(email, PIN);
const namesOnPhone = () => phone.auth().signIns.map(({ user }) => user.name);

async function choosePin() {
  const { email, user } = phone.session();
  await phone.lock().choosePin(email, PIN);
  return { email, id: user.id };
}

async function addOwnerOf(ownPhone) {
  await phone.signIn(ownPhone.session().email);
  return choosePin();
}

beforeEach(async () => {
  phone = ward.dewi;
  dewi = await choosePin();
  ({ id: caseId } = await phone.admit());
  await phone.sync();
});

describe("an unmarked restore has lost Ani's membership, and she records on Dewi's phone", () => {
  beforeEach(async () => {
    const restore = await backUp(api);
    await phone.enrol({ name: 'Ani', joinCode: ward.sari.auth().credentials.facility.joinCode });
    await restore();
    await phone.observe(caseId, 80);
    await phone.sync();
  });

  it('her reading arrives in her name', async () => {
    const audit = await fetchAudit(ward.sari.session().client, caseId);

    expect(audit.at(-1)).toMatchObject({ status: 'ok', userName: 'Ani', sentBy: dewi.id });
  });

  it('she is not taken for a removed member', () => {
    expect(namesOnPhone()).toContain('Ani');
  });
});

it('takes a removed member off the phone although a restore lost her session', async () => {
  const restore = await backUp(api);
  const rina = await addOwnerOf(ward.rina);
  await restore();
  await remove(ward.sari, rina.id);

  await phone.sync();

  expect(namesOnPhone()).toEqual(['Dewi']);
});

it('repeats a lost removal once the coordinator comes to the front', async () => {
  const sari = await addOwnerOf(ward.sari);
  await changeTo(dewi);
  const restore = await backUp(api);
  await remove(ward.sari, ward.rina.session().user.id);
  await phone.sync();
  await restore();
  await mark(api);
  await phone.sync();

  await changeTo(sari);
  await phone.sync();

  expect((await ward.rina.sync()).failure).toBe('member_removed');
});

it('puts a lost reopening back before the reading of a colleague who is not in front', async () => {
  await addOwnerOf(ward.rina);
  await phone.closeCase(caseId);
  await phone.sync();
  const restore = await backUp(api);
  await phone.save(caseId, { entity: 'reopening', fields: { reason: 'Early', careGoesOn: true } });
  await phone.sync();
  await restore();
  await mark(api);
  await phone.observe(caseId, 80);
  await changeTo(dewi);

  await phone.sync();

  expect((await labourOnServer(api, caseId)).observations).toMatchObject([{ valueNum: 80 }]);
});
