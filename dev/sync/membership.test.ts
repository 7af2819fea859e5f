import { changeFacility, changeProfile } from '@api/services/facilityApi';
import { readMembers } from '@db/members';
import { ratesOn, syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

const DETAILS = {
  name: 'Klinik Mawar',
  type: 'clinic',
  timeZone: 'Asia/Makassar',
  address: 'Jl. Merdeka 1',
  phone: '0411 123456',
};

describe("after a coordinator edits the facility, a colleague's phone", () => {
  const facilityOn = (phone) => phone.session().facility.getState();

  beforeEach(async () => {
    await changeFacility(clinic.sari.session().client, DETAILS);
    await clinic.dewi.sync();
  });

  it('has the new details', () => {
    expect(facilityOn(clinic.dewi)).toMatchObject(DETAILS);
  });

  it('still has them after a restart with no signal', async () => {
    clinic.dewi.link.signal = 'none';

    await clinic.dewi.restart();

    expect(facilityOn(clinic.dewi)).toMatchObject(DETAILS);
  });

  it('drops an address that is then cleared', async () => {
    await changeFacility(clinic.sari.session().client, { ...DETAILS, address: undefined });

    await clinic.dewi.sync();

    expect(facilityOn(clinic.dewi)).not.toHaveProperty('address');
  });
});

it("brings her new name and number to a colleague's phone", async () => {
  const { sari, dewi } = clinic;
  const profile = { name: 'Dewi Lestari', regNumber: 'STR-17' };

  await changeProfile(dewi.session().client, profile);
  await sari.sync();

  expect(await readMembers(sari.session().db)).toContainEqual(expect.objectContaining(profile));
});

describe('leaving a facility', () => {
  it('puts her unsent reading into the record first', async () => {
    const { sari, dewi, caseId } = clinic;
    await dewi.observe(caseId, 150);

    await dewi.auth().leaveFacility();
    await sari.sync();

    expect(await ratesOn(sari, caseId)).toEqual([150]);
  });

  it('erases its records from her phone', async () => {
    await clinic.dewi.auth().leaveFacility();

    expect(clinic.dewi.services.databases.files.size).toBe(0);
  });

  it('is refused with no signal', async () => {
    clinic.dewi.link.signal = 'none';

    await expect(clinic.dewi.auth().leaveFacility()).rejects.toThrow('unreachable');
  });

  it('is refused while a conflict waits for her choice', async () => {
    const { sari, dewi, caseId } = clinic;
    await sari.observe(caseId);
    await syncInTurn(sari, dewi);
    const [reading] = (await dewi.labour(caseId)).observations;
    await sari.change('observation', reading, { valueNum: 150 });
    await sari.sync();
    await dewi.change('observation', reading, { valueNum: 130 });

    await expect(dewi.auth().leaveFacility()).rejects.toThrow('entries_waiting');
  });
});
