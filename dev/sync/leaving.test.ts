import { series } from '@lahira/domain';
import { removeMember } from '@api/services/facilityApi';
import { fetchAudit } from '@api/services/recordsApi';
import { openCaseIds } from '@db/caseIndex';
import { endSessions, storedOn } from './leaving';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

it('leaves nothing on the phone after a sign-out with everything sent', async () => {
  await clinic.dewi.auth().signOut();

  expect(storedOn(clinic.dewi)).toEqual([]);
});

it('deletes her documents at sign-out even if the database cannot be deleted', async () => {
  const { services, auth } = clinic.dewi;
  await services.files.writeCsv('register', 'Siti Aminah');
  services.databases.remove = () => Promise.reject(new Error('database is locked'));

  await expect(auth().signOut()).rejects.toThrow('database is locked');

  expect(services.cache.size).toBe(0);
});

describe('when she signs out with a write waiting and someone from another facility signs in', () => {
  beforeEach(async () => {
    const { dewi: phone, caseId } = clinic;
    await phone.observe(caseId);
    phone.link.signal = 'none';
    await phone.auth().signOut();
    phone.link.signal = 'good';
    await phone.enrol();
  });

  it('shows none of her cases', async () => {
    expect(await openCaseIds(clinic.dewi.session().db)).toEqual([]);
  });

  it('sends her write to her own facility', async () => {
    const { sari, dewi: phone, caseId } = clinic;

    await phone.sendLeftovers();
    await sari.sync();

    expect(await ratesOn(sari, caseId)).toEqual([140]);
  });
});

describe('when the server no longer knows her session', () => {
  beforeEach(async () => {
    await endSessions(clinic.api, clinic.dewi.session().user.id);
    await clinic.dewi.sync();
    await clinic.dewi.observe(clinic.caseId);
  });

  it('asks her to sign in again', async () => {
    expect((await clinic.dewi.sync()).failure).toBe('unauthorized');
  });

  it('lets her go on recording', async () => {
    expect(await ratesOn(clinic.dewi, clinic.caseId)).toEqual([140]);
  });

  it('sends what she recorded once she has signed in again', async () => {
    const { sari, dewi, caseId } = clinic;
    await dewi.signIn(dewi.auth().credentials.email);

    await syncInTurn(dewi, sari);

    expect(await ratesOn(sari, caseId)).toEqual([140]);
  });
});

describe('when she is removed with more writes waiting than one push holds', () => {
  beforeEach(async () => {
    const { sari, dewi, caseId } = clinic;
    await Promise.all(series(250).map(() => dewi.observe(caseId)));
    await removeMember(sari.session().client, dewi.session().user.id);
  });

  it('hands every one over to the audit', async () => {
    await clinic.dewi.sync();

    const audit = await fetchAudit(clinic.sari.session().client, clinic.caseId);
    expect(audit.filter(({ reason }) => reason === 'member_removed')).toHaveLength(250);
  });

  it('hands the rest over later if the signal fails halfway', async () => {
    const { sari, dewi, caseId } = clinic;
    dewi.link.inFlight = async () => {
      dewi.link.signal = 'none';
    };
    await dewi.sync();
    dewi.link.signal = 'good';

    await dewi.sendLeftovers();

    const audit = await fetchAudit(sari.session().client, caseId);
    expect(audit.filter(({ reason }) => reason === 'member_removed')).toHaveLength(250);
  });

  it('logs a wipe that fails', async () => {
    const { dewi } = clinic;
    dewi.services.databases.remove = () => Promise.reject(new Error('database is locked'));

    await dewi.sync();

    expect((await dewi.errorLog.read())[0]).toMatchObject({
      source: 'wipe',
      chain: ['Error SQLITE_BUSY'],
    });
  });

  it('then wipes her records, cursor and tokens', async () => {
    await clinic.dewi.sync();

    expect(storedOn(clinic.dewi)).toEqual([]);
  });
});
