import { apiForTests } from '@lahira/server/test/apiForTests';
import { NEW_FACILITY, newEmail, signIn } from '@lahira/server/test/callers';
import {
  changeFacility,
  changeProfile,
  changeRole,
  fetchMembers,
  removeMember,
} from '@api/services/facilityApi';
import { fetchAudit } from '@api/services/recordsApi';
import { backUp, labourOnServer, mark } from './backUp';
import { startPhone } from './phone';
import { ratesOn, syncInTurn } from './twoPhones';
import { wardForTests } from './wardForTests';

const api = apiForTests();

const idOf = (phone) => phone.session().user.id;
const membersSeenBy = (phone) => fetchMembers(phone.session().client);

describe("a restore loses Rina's removal, Dewi's promotion and the facility's new name", () => {
  const ward = wardForTests(api);

  beforeAll(async () => {
    const { sari, dewi, rina } = ward;
    const { client } = sari.session();
    const restore = await backUp(api);
    await removeMember(client, idOf(rina));
    await changeRole(client, idOf(dewi), 'coordinator');
    await changeFacility(client, { ...NEW_FACILITY.facility, name: 'Klinik Mawar' });
    await syncInTurn(sari, dewi);
    await restore();
    await mark(api);
    // An edit of her own must not shield her from the removal.
    await changeProfile(rina.session().client, { name: 'Rina', regNumber: 'STR-9' });
    await dewi.sync();
  });

  it('the old join code does not work', async () => {
    const { joinCode } = ward.sari.auth().credentials.facility;
    const stranger = await signIn(api);

    const { body } = await stranger.call('POST /facility/join', { name: 'Ani', joinCode });

    expect(body.code).toBe('wrong_join_code');
  });

  it("Dewi's own phone cannot make her a coordinator", async () => {
    expect((await membersSeenBy(ward.sari)).members).toMatchObject([
      { name: 'Dewi', role: 'midwife' },
      { name: 'Rina' },
      { name: 'Sari' },
    ]);
  });

  describe("once the coordinator's phone has synced", () => {
    beforeAll(() => syncInTurn(ward.sari, ward.dewi));

    it('Rina is shut out', async () => {
      expect((await ward.rina.sync()).failure).toBe('member_removed');
    });

    it('Dewi is a coordinator', async () => {
      expect((await membersSeenBy(ward.sari)).members[0]).toMatchObject({
        name: 'Dewi',
        role: 'coordinator',
      });
    });

    it('the facility has its new name', () => {
      expect(ward.dewi.session().facility.getState().name).toBe('Klinik Mawar');
    });
  });
});

describe('Ani enrolled after the dump, and has one sent and one unsent reading', () => {
  const ward = wardForTests(api);
  const join = async () => ({ name: 'Ani', joinCode: (await membersSeenBy(ward.sari)).joinCode });
  let ani;
  let caseId;

  async function loseEnrolment(enrolment) {
    const email = newEmail();
    const restore = await backUp(api);
    ani = await startPhone(api);
    await ani.enrol(enrolment, email);
    ({ id: caseId } = await ani.admit());
    await ani.observe(caseId, 130);
    await ani.sync();
    await restore();
    await mark(api);
    await ani.observe(caseId, 150);
    await ani.sync();
    await ani.signIn(email);
  }

  async function enrolAgain(enrolment) {
    await ani.auth().enrol(enrolment);
    await ani.sync();
  }

  afterEach(() => ani.discard());

  it('both arrive under her name once she has joined again', async () => {
    await loseEnrolment(await join());

    await enrolAgain(await join());

    await ward.sari.sync();
    expect(await ratesOn(ward.sari, caseId)).toEqual([130, 150]);
    expect(await fetchAudit(ward.sari.session().client, caseId)).toMatchObject(
      Array(3).fill({ userName: 'Ani', status: 'ok' }),
    );
  });

  it('both arrive once she has set her facility up again', async () => {
    await loseEnrolment(NEW_FACILITY);

    await enrolAgain(NEW_FACILITY);

    expect((await labourOnServer(api, caseId)).observations).toHaveLength(2);
  });

  it('neither goes to another facility that she joins', async () => {
    await loseEnrolment(NEW_FACILITY);

    await enrolAgain(await join());

    expect(await labourOnServer(api, caseId)).toBeUndefined();
  });

  it('neither goes to a facility that she sets up under another name', async () => {
    await loseEnrolment(NEW_FACILITY);

    await enrolAgain({ name: 'Ani', facility: { ...NEW_FACILITY.facility, name: 'PMB Ani' } });

    expect(await labourOnServer(api, caseId)).toBeUndefined();
  });
});
