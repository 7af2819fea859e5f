import { NEW_FACILITY } from '@lahira/server/test/callers';
import { fetchAudit } from '@api/services/recordsApi';
import { openCaseIds } from '@db/caseIndex';
import { readMembers } from '@db/members';
import { filesOn, remove, storedOn } from './leaving';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();
const PRACTICE = { name: 'Bidan Dewi', facility: { ...NEW_FACILITY.facility, name: 'PMB Dewi' } };
let sari;
let dewi;
let email;
let centre;
let practice;

const facilitiesOn = (phone) => phone.auth().signIns.map(({ facility }) => facility.name);

/** Dewi works at Sari's health centre, and is in front at her own practice. Each has one case. */
beforeEach(async () => {
  ({ sari, dewi } = clinic);
  ({ email } = dewi.session());
  centre = { ...dewi.session().user, caseId: clinic.caseId };
  await dewi.signIn(email, { addsWorkplace: true });
  await dewi.auth().enrol(PRACTICE);
  practice = { ...dewi.session().user, caseId: (await dewi.admit()).id };
  await syncInTurn(dewi, sari);
});

it("lists only each facility's own cases, changing between them offline after a restart", async () => {
  dewi.link.signal = 'none';
  await dewi.restart();
  expect(await openCaseIds(dewi.session().db)).toEqual([practice.caseId]);

  await dewi.auth().changeWorkplace(centre.facilityId);
  expect(await openCaseIds(dewi.session().db)).toEqual([centre.caseId]);
});

it("lists only each facility's own members", async () => {
  expect(await readMembers(dewi.session().db)).toMatchObject([{ name: 'Bidan Dewi' }]);
});

it("sends nothing of her practice to a colleague's phone", () => {
  expect(filesOn(sari)).not.toMatch(new RegExp(`${practice.caseId}|PMB Dewi`));
});

it("gives one facility's session nothing of the other's audit", async () => {
  await expect(fetchAudit(dewi.session().client, centre.caseId)).rejects.toThrow('not_found');
});

it('rings for the labours of both', async () => {
  expect((await dewi.ringingCaseIds()).sort()).toEqual([centre.caseId, practice.caseId].sort());
});

it('rings for a woman admitted at the other one meanwhile', async () => {
  const admitted = await sari.admit();
  await sari.sync();
  await dewi.sendLeftovers();

  expect(await dewi.ringingCaseIds()).toContain(admitted.id);
});

it('sends an entry to its own facility after she has changed to the other', async () => {
  await dewi.auth().changeWorkplace(centre.facilityId);
  await dewi.observe(centre.caseId);
  await dewi.auth().changeWorkplace(practice.facilityId);
  await dewi.sendLeftovers();
  await sari.sync();

  expect(await ratesOn(sari, centre.caseId)).toEqual([140]);
});

describe('when the health centre removes her', () => {
  beforeEach(async () => {
    await dewi.auth().changeWorkplace(centre.facilityId);
    await remove(sari, centre.id);
    await dewi.sync();
  });

  it('its records go from her phone', () => {
    expect(filesOn(dewi)).not.toContain(centre.caseId);
  });

  it('her practice comes to the front', async () => {
    expect(await openCaseIds(dewi.session().db)).toEqual([practice.caseId]);
  });
});

it('stays signed in at her practice when she leaves the health centre', async () => {
  await dewi.auth().changeWorkplace(centre.facilityId);
  await dewi.auth().leaveFacility();

  expect(facilitiesOn(dewi)).toEqual(['PMB Dewi']);
});

it('erases only the one that she signs out of', async () => {
  await dewi.auth().signOutHere();

  expect(filesOn(dewi)).not.toContain(practice.caseId);
  expect(filesOn(dewi)).toContain(centre.caseId);
});

it('erases both when she signs out', async () => {
  await dewi.auth().signOut();

  expect(storedOn(dewi)).toEqual([]);
});

it('brings both with one sign-in', async () => {
  await dewi.auth().signOut();
  await dewi.signIn(email);

  expect(facilitiesOn(dewi)).toEqual(['Puskesmas Melati', 'PMB Dewi']);
});

it("does not bring her practice to the health centre's phone", async () => {
  await sari.lock().choosePin(sari.session().email, '1111');
  await sari.signIn(email);

  expect(facilitiesOn(sari)).not.toContain('PMB Dewi');
});

it('adds a workplace that she set up on another phone', async () => {
  await dewi.auth().signOutHere();
  await dewi.signIn(email, { addsWorkplace: true });

  expect(dewi.session().user.id).toBe(practice.id);
});

it('keeps both when she gives up adding a third', async () => {
  await dewi.signIn(email, { addsWorkplace: true });
  await dewi.auth().signOutHere();

  expect(facilitiesOn(dewi)).toEqual(['Puskesmas Melati', 'PMB Dewi']);
});
