import { DAY } from '@lahira/domain';
import { endMembership } from '@api/services/facilityApi';
import {
  decideOnFormerMemberEntries,
  fetchFormerMemberEntries,
} from '@api/services/formerMemberApi';
import { fetchAudit } from '@api/services/recordsApi';
import { readMembers } from '@db/members';
import { remove, signOutOffline, storedOn } from './leaving';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();
let sari;
let dewi;
let caseId;
let user;

beforeEach(() => {
  ({ sari, dewi, caseId } = clinic);
  ({ user } = dewi.session());
});

const waiting = () => fetchFormerMemberEntries(sari.session().client);
const dewiOnSarisPhone = async () =>
  (await readMembers(sari.session().db)).find(({ id }) => id === user.id);

async function decide(decision) {
  const result = await decideOnFormerMemberEntries(
    sari.session().client,
    decision,
    await waiting(),
  );
  await sari.sync();
  return result;
}

/** Sari goes on using her phone meanwhile. */
async function passDays(days) {
  clinic.api.clock.ahead += days * DAY;
  await sari.sync();
}

describe('a woman whom a removed member admitted offline', () => {
  let admitted;

  beforeEach(async () => {
    admitted = await dewi.admit();
    await dewi.change('observation', await dewi.observe(admitted.id, 140), { valueNum: 90 });
    await remove(sari, user.id);
    await syncInTurn(sari, dewi, sari);
  });

  it("is announced on the coordinator's phone", async () => {
    expect((await dewiOnSarisPhone()).formerMemberEntries).toBe(3);
  });

  it('has every entry listed under her case', async () => {
    expect((await waiting()).map((entry) => entry.caseId)).toEqual(Array(3).fill(admitted.id));
  });

  it("comes into the record as corrected, under her midwife's name", async () => {
    await decide('take');

    expect((await sari.labour(admitted.id)).observations).toMatchObject([
      { valueNum: 90, recordedBy: user.id },
    ]);
  });

  it('has the coordinator who took her in named in the audit', async () => {
    await decide('take');

    const audit = await fetchAudit(sari.session().client, admitted.id);
    expect(audit.at(-1)).toMatchObject({ userId: user.id, sentBy: sari.session().user.id });
  });

  it('stays out of the record if the coordinator leaves her out', async () => {
    await decide('leave_out');

    expect(await sari.labour(admitted.id)).toBeUndefined();
  });

  it('is no longer announced after the decision', async () => {
    await decide('take');

    expect(await dewiOnSarisPhone()).not.toHaveProperty('formerMemberEntries');
  });

  it('cannot be decided on twice', async () => {
    const entries = await waiting();
    await decide('leave_out');

    await expect(
      decideOnFormerMemberEntries(sari.session().client, 'take', entries),
    ).rejects.toThrow('not_found');
  });

  it("is not listed for another facility's coordinator", async () => {
    await dewi.enrol();

    expect(await fetchFormerMemberEntries(dewi.session().client)).toEqual([]);
  });
});

it('does not list a former member’s entries for a midwife', async () => {
  await expect(fetchFormerMemberEntries(dewi.session().client)).rejects.toThrow('coordinator_only');
});

it("does not let a taken edit replace a colleague's correction", async () => {
  await sari.observe(caseId);
  await syncInTurn(sari, dewi);
  const [reading] = (await dewi.labour(caseId)).observations;
  await sari.change('observation', reading, { valueNum: 150 });
  await dewi.change('observation', reading, { valueNum: 130 });
  await remove(sari, user.id);
  await syncInTurn(sari, dewi);

  expect(await decide('take')).toEqual({ refused: 1 });
  expect(await ratesOn(sari, caseId)).toEqual([150]);
});

describe("a removed member's unsent reading", () => {
  beforeEach(() => dewi.observe(caseId));

  it('is sent and erased if she had signed out', async () => {
    await signOutOffline(dewi);
    await remove(sari, user.id);

    await dewi.sendLeftovers();

    expect(await waiting()).toHaveLength(1);
    expect(storedOn(dewi)).toEqual([]);
  });

  it('is sent and erased if her session had lapsed', async () => {
    await passDays(50);
    await passDays(50);
    expect((await dewi.sync()).failure).toBe('unauthorized');
    await remove(sari, user.id);

    await dewi.sync();

    expect(await waiting()).toHaveLength(1);
    expect(storedOn(dewi)).toEqual([]);
  });

  it('is sent and erased if her phone was off for two months', async () => {
    await remove(sari, user.id);
    await passDays(60);

    await dewi.sync();

    expect(await waiting()).toHaveLength(1);
    expect(storedOn(dewi)).toEqual([]);
  });

  it('can be taken into a case that the coordinator has closed since', async () => {
    await sari.closeCase(caseId);
    await remove(sari, user.id);
    await syncInTurn(sari, dewi);

    await decide('take');

    expect((await sari.labour(caseId)).observations).toMatchObject([{ late: true }]);
  });
});

describe('leaving a facility', () => {
  it('sends an entry that she saves while the request is in flight', async () => {
    dewi.link.inFlight = async () => {
      dewi.link.inFlight = () => dewi.observe(caseId);
    };

    await dewi.auth().leaveFacility();

    expect(await waiting()).toHaveLength(1);
  });

  it('is not called a removal on a phone that did not get the reply', async () => {
    dewi.link.signal = 'loses replies';
    await expect(endMembership(dewi.session().client)).rejects.toThrow('unreachable');
    dewi.link.signal = 'good';

    await dewi.sync();

    expect(dewi.auth().membershipEnd).toBe('left');
  });

  it('does not keep her off her first phone once her second has taken it back', async () => {
    await dewi.enrol();
    const { email } = dewi.session();
    await sari.signIn(email);
    await sari.admit();
    await dewi.auth().leaveFacility();
    await sari.sync();

    await dewi.signIn(email);
    await dewi.sync();

    expect(dewi.auth().signIns).toHaveLength(1);
  });

  it('is taken back if she was its only member and a case of hers then arrives', async () => {
    await dewi.enrol();
    const { id } = await dewi.admit();
    await endMembership(dewi.session().client);

    await dewi.sync();

    expect(await fetchAudit(dewi.session().client, id)).toMatchObject([{ status: 'ok' }]);
  });
});
