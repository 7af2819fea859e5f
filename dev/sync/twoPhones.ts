import { apiForTests } from '@lahira/server/test/apiForTests';
import { startPhone } from './phone';

/** Before each test: Sari, a coordinator, and Dewi, with one case that both their phones hold. */
export function twoPhones() {
  const api = apiForTests();
  const clinic = { api, sari: undefined, dewi: undefined, caseId: undefined };

  beforeEach(async () => {
    const [sari, dewi] = await Promise.all([startPhone(api), startPhone(api)]);
    await sari.enrol();
    const { id: caseId } = await sari.admit();
    await sari.sync();
    await dewi.enrol({ name: 'Dewi', joinCode: sari.auth().credentials.facility.joinCode });
    Object.assign(clinic, { sari, dewi, caseId });
  });
  afterEach(() => [clinic.sari, clinic.dewi].forEach((phone) => phone.discard()));
  return clinic;
}

export async function syncInTurn(...phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}

/** The heart rates that the phone shows, the lowest first. */
export async function ratesOn(phone, caseId) {
  const { observations } = await phone.labour(caseId);
  return observations
    .filter(({ deleted }) => !deleted)
    .map(({ valueNum }) => valueNum)
    .sort((a, b) => a - b);
}
