import { series } from '@lahira/domain';
import { startPhone } from './phone';

/** The phones of Sari, a coordinator, and of two midwives. */
export function wardForTests(api, before = beforeAll, after = afterAll) {
  const ward = { sari: undefined, dewi: undefined, rina: undefined };

  before(async () => {
    const [sari, dewi, rina] = await Promise.all(series(3).map(() => startPhone(api)));
    await sari.enrol();
    const { joinCode } = sari.auth().credentials.facility;
    await dewi.enrol({ name: 'Dewi', joinCode });
    await rina.enrol({ name: 'Rina', joinCode });
    Object.assign(ward, { sari, dewi, rina });
  });
  after(() => Object.values(ward).forEach((phone) => phone.discard()));
  return ward;
}
