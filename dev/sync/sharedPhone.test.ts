import { changeProfile, fetchMembers } from '@api/services/facilityApi';
import { fetchFormerMemberEntries } from '@api/services/formerMemberApi';
import { fetchAudit } from '@api/services/recordsApi';
import { openCaseIds } from '@db/caseIndex';
import { resolveConflict } from '@db/resolveConflict';
import { endSessions, remove, signOutOffline, storedOn } from './leaving';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();
let coordinator;
let ward;
let caseId;
let dewi;
let ani;

const changeTo = ({ email, pin }) => ward.auth().unlockAs(email, pin);
const namesOnWard = () => ward.auth().signIns.map(({ user }) => user.name);

async function choosePin(pin) {
  const { email, user } = ward.session();
  await ward.lock().choosePin(email, pin);
  return { email, pin, id: user.id };
}

async function addCoordinator() {
  await ward.signIn(coordinator.session().email);
  return choosePin('3333');
}

/** Dewi records 130 and Ani 150. Ani stays in front. */
async function bothRecordOffline() {
  ward.link.signal = 'none';
  await changeTo(dewi);
  await ward.observe(caseId, 130);
  await changeTo(ani);
  await ward.observe(caseId, 150);
  ward.link.signal = 'good';
}

async function lastAuditLines(count) {
  const audit = await fetchAudit(coordinator.session().client, caseId);
  return audit.slice(-count).map(({ userId, sentBy }) => ({ userId, sentBy }));
}

beforeEach(async () => {
  ({ sari: coordinator, dewi: ward, caseId } = clinic);
  dewi = await choosePin('1111');
  await ward.enrol({ name: 'Ani', joinCode: coordinator.auth().credentials.facility.joinCode });
  ani = await choosePin('2222');
});

describe('after two midwives record offline on one phone', () => {
  beforeEach(bothRecordOffline);

  it("each entry goes under its own author's session, also after a restart", async () => {
    await ward.restart();
    await ward.sync();

    expect(await lastAuditLines(2)).toEqual([{ userId: dewi.id }, { userId: ani.id }]);
  });

  describe('and the session of the one in front has lapsed', () => {
    beforeEach(() => endSessions(clinic.api, ani.id));

    it("her entry is carried in her name under her colleague's session", async () => {
      await ward.sync();

      expect(await lastAuditLines(1)).toEqual([{ userId: ani.id, sentBy: dewi.id }]);
    });

    it('the phone still pulls', async () => {
      await coordinator.observe(caseId, 140);
      await syncInTurn(coordinator, ward);

      expect(await ratesOn(ward, caseId)).toEqual([130, 140, 150]);
    });

    it('only she is asked to sign in again', async () => {
      await ward.sync();

      const { senders, client } = ward.session();
      expect(senders.lapsed.getState().clients).toEqual([client]);
    });
  });

  describe('and the one in front is removed', () => {
    beforeEach(async () => {
      await remove(coordinator, ani.id);
      await syncInTurn(ward, coordinator);
    });

    it("her colleague's entry reaches the chart, and hers does not", async () => {
      expect(await ratesOn(coordinator, caseId)).toEqual([130]);
    });

    it('hers waits for a coordinator', async () => {
      expect(await fetchFormerMemberEntries(coordinator.session().client)).toHaveLength(1);
    });

    it('the keystore holds nothing of hers', () => {
      expect([...ward.services.keystore.values.values()].join()).not.toContain(ani.email);
    });

    it("the phone asks for her colleague's PIN", () => {
      expect([ward.session().user.id, ward.lock().isLocked]).toEqual([dewi.id, true]);
    });

    it('the labour still rings', async () => {
      expect(await ward.ringingCaseIds()).toEqual([caseId]);
    });
  });

  it("the facility's records go when both are removed", async () => {
    await remove(coordinator, ani.id);
    await remove(coordinator, dewi.id);
    await ward.sync();
    await ward.sendLeftovers();

    expect(storedOn(ward)).toEqual([]);
  });
});

it("takes a correction of a colleague's unsent reading without a conflict", async () => {
  const reading = await ward.observe(caseId, 130);
  await changeTo(dewi);
  await ward.change('observation', reading, { valueNum: 135 });
  await syncInTurn(ward, coordinator);

  expect(await ratesOn(coordinator, caseId)).toEqual([135]);
});

it('takes off a removed colleague who has nothing to send, without locking', async () => {
  await remove(coordinator, dewi.id);
  await ward.sync();

  expect([namesOnWard(), ward.lock().isLocked]).toEqual([['Ani'], false]);
});

it('lets a colleague open the labours offline after the other has signed out', async () => {
  await signOutOffline(ward);
  ward.link.signal = 'none';
  await ward.restart();

  expect(await changeTo(dewi)).toBe(true);
  expect(await openCaseIds(ward.session().db)).toEqual([caseId]);
});

it("does not change to a colleague for one's own PIN", async () => {
  await changeTo({ ...dewi, pin: ani.pin });

  expect(ward.session().user.id).toBe(ani.id);
});

it('signs out a newcomer who gives the phone back without choosing a PIN', async () => {
  await ward.signIn(coordinator.session().email);
  await changeTo(dewi);

  expect(namesOnWard()).toEqual(['Dewi', 'Ani']);
});

it('locks again when a stranger gives up signing in', async () => {
  await ward.signIn();
  await ward.auth().signOutHere();

  expect([ward.session().user.id, ward.lock().isLocked]).toEqual([ani.id, true]);
});

it("does not lend a coordinator's rights to a midwife on the same phone", async () => {
  await addCoordinator();
  await changeTo(dewi);

  await expect(fetchMembers(ward.session().client)).rejects.toThrow('coordinator_only');
});

it("does not lend them to a lapsed midwife's write that the coordinator carries", async () => {
  await ward.change('case', (await ward.labour(caseId)).case, { deleted: true });
  await endSessions(clinic.api, ani.id);
  await addCoordinator();
  await ward.sync();

  expect((await ward.labour(caseId)).deniedWrites).toMatchObject([{ reason: 'not_allowed' }]);
});

it('switches reminders on for the next midwife', async () => {
  await ward.preferences().change({ remindersOn: false });
  await changeTo(dewi);

  expect(await ward.ringingCaseIds()).toEqual([caseId]);
});

it('switches reminders on for whoever signs in after everyone has signed out', async () => {
  await ward.auth().signOut();
  await changeTo(dewi);
  await ward.preferences().change({ remindersOn: false });
  await ward.auth().signOut();
  await ward.signIn(ani.email);

  expect(ward.preferences().remindersOn).toBe(true);
});

it('lists her under her new name once it has synced', async () => {
  await changeProfile(ward.session().client, { name: 'Ani Lestari' });
  await ward.sync();

  expect(namesOnWard()).toEqual(['Ani Lestari', 'Dewi']);
});

it("takes Ani's answer to Dewi's conflict after the case was closed", async () => {
  await coordinator.observe(caseId, 140);
  await syncInTurn(coordinator, ward);
  const [reading] = (await ward.labour(caseId)).observations;
  await coordinator.change('observation', reading, { valueNum: 150 });
  await changeTo(dewi);
  await ward.change('observation', reading, { valueNum: 90 });
  await syncInTurn(coordinator, ward);
  await coordinator.closeCase(caseId);
  await syncInTurn(coordinator, ward);
  const [conflict] = (await ward.labour(caseId)).conflicts;

  await resolveConflict(ward.session().db, conflict, 'mine', Date.now(), ani.id);
  await syncInTurn(ward, coordinator);

  expect(await ratesOn(coordinator, caseId)).toEqual([90]);
});
