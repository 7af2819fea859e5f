import { fetchAudit } from '@api/services/recordsApi';
import { openCaseIds } from '@db/caseIndex';
import { endSessions, filesOn, remove, signOutOffline, storedOn } from './leaving';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();
let sari;
let dewi;
let caseId;
let email;
let user;

beforeEach(() => {
  ({ sari, dewi, caseId } = clinic);
  ({ email, user } = dewi.auth().credentials);
});

describe('after she signs out with a reading unsent', () => {
  beforeEach(async () => {
    await dewi.admit({ patientName: 'Already Sent' });
    await dewi.sync();
    await dewi.observe(caseId);
    await signOutOffline(dewi);
  });

  it('her phone holds no trace of the records that were sent', () => {
    expect(filesOn(dewi)).not.toMatch(/Already ?Sent/i);
  });

  it('the reading goes at the next signal, also after a restart', async () => {
    await dewi.restart();

    await dewi.sendLeftovers();
    await sari.sync();

    expect((await sari.labour(caseId)).observations).toMatchObject([{ recordedBy: user.id }]);
  });

  it('nothing is left on her phone once it has gone', async () => {
    await dewi.sendLeftovers();

    expect(storedOn(dewi)).toEqual([]);
  });

  it('a lost reply does not double it', async () => {
    dewi.link.signal = 'loses replies';
    await dewi.sendLeftovers();
    dewi.link.signal = 'good';

    await dewi.sendLeftovers();
    await sari.sync();

    expect(await ratesOn(sari, caseId)).toEqual([140]);
  });

  it('the next sign-in lists no case until its records are back', async () => {
    await dewi.signIn(email);

    expect(await openCaseIds(dewi.session().db)).toEqual([]);
  });

  describe('and a colleague signs in on that phone', () => {
    async function syncedAuditLine() {
      await dewi.sync();
      const { userId, sentBy } = (await fetchAudit(sari.session().client, caseId)).at(-1);
      return { userId, sentBy };
    }

    beforeEach(() => dewi.signIn(sari.auth().credentials.email));

    it('it goes under her own session', async () => {
      expect(await syncedAuditLine()).toEqual({ userId: user.id, sentBy: undefined });
    });

    it('it is carried under both names if her session has ended', async () => {
      await endSessions(clinic.api, user.id);

      expect(await syncedAuditLine()).toEqual({ userId: user.id, sentBy: sari.session().user.id });
    });

    it('her tokens are deleted once it has gone', async () => {
      await dewi.sync();

      expect(storedOn(dewi)).not.toContain('signedOut');
    });

    it('her removal leaves the colleague signed in', async () => {
      await remove(sari, user.id);

      await dewi.sync();

      expect(await openCaseIds(dewi.session().db)).toContain(caseId);
    });

    it('carrying does not get it past her removal', async () => {
      await remove(sari, user.id);
      await endSessions(clinic.api, user.id);

      await dewi.sync();

      expect(await ratesOn(dewi, caseId)).toEqual([]);
    });
  });
});

it("gives a carried write only the sender's rights", async () => {
  const coordinatorId = sari.session().user.id;
  await sari.change('case', (await sari.labour(caseId)).case, { deleted: true });
  await signOutOffline(sari);
  await endSessions(clinic.api, coordinatorId);
  await sari.signIn(email);

  await sari.sync();

  expect((await sari.labour(caseId)).deniedWrites).toMatchObject([{ reason: 'not_allowed' }]);
});

describe('after she signs out with a conflict undecided', () => {
  beforeEach(async () => {
    await sari.observe(caseId);
    await syncInTurn(sari, dewi);
    const [reading] = (await dewi.labour(caseId)).observations;
    await sari.change('observation', reading, { valueNum: 150 });
    await dewi.change('observation', reading, { valueNum: 130 });
    await syncInTurn(sari, dewi);
    await dewi.auth().signOut();
  });

  it('she can choose when she is back', async () => {
    await dewi.signIn(email);
    await dewi.sync();

    expect((await dewi.labour(caseId)).conflicts).toMatchObject([
      { mine: { valueNum: 130 }, theirs: { valueNum: 150 } },
    ]);
  });

  it('her removal erases it', async () => {
    await remove(sari, user.id);

    await dewi.sendLeftovers();

    expect(storedOn(dewi)).toEqual([]);
  });
});

describe('signing out while the server may have lost the records', () => {
  it('erases nothing if it does not know her session', async () => {
    await endSessions(clinic.api, user.id);

    await dewi.auth().signOut();

    expect(filesOn(dewi)).toContain(caseId);
  });

  it('erases nothing after a restart with no signal either', async () => {
    await endSessions(clinic.api, user.id);
    await dewi.sync();
    await dewi.restart();

    await signOutOffline(dewi);

    expect(filesOn(dewi)).toContain(caseId);
  });

  it('erases everything once a server that was down answers again', async () => {
    dewi.link.proxyError = 502;
    await dewi.auth().signOut();
    expect(filesOn(dewi)).toContain(caseId);
    dewi.link.proxyError = undefined;

    await dewi.sendLeftovers();

    expect(storedOn(dewi)).toEqual([]);
  });
});

it('keeps the same sync loop when another member takes the phone over', async () => {
  const { sync } = dewi.session();

  await dewi.signIn(sari.auth().credentials.email);

  expect(dewi.session().sync).toBe(sync);
});
