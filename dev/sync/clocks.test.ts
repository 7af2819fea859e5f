import { DAY, MINUTE } from '@lahira/domain';
import { syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();

const moveTo = async (bed, phone) =>
  phone.change('case', (await phone.labour(clinic.caseId)).case, { bed });

it('lets a later edit win over one from a phone that is a day fast', async () => {
  const { api, sari, dewi, caseId } = clinic;
  sari.clock.error = DAY;
  await moveTo('earlier', sari);
  api.clock.ahead = MINUTE;
  await moveTo('later', dewi);

  await syncInTurn(dewi, sari);

  expect((await sari.labour(caseId)).case.bed).toBe('later');
});

describe('a phone that restarts in 1970', () => {
  beforeEach(async () => {
    const { sari, caseId } = clinic;
    await sari.observe(caseId);
    await moveTo('before', sari);
    await sari.reboot(-Date.now());
  });

  it('loses no reading', async () => {
    const { sari, dewi, caseId } = clinic;
    await sari.observe(caseId);

    await syncInTurn(sari, dewi);

    expect((await dewi.labour(caseId)).observations).toHaveLength(2);
  });

  it('keeps its edits in order', async () => {
    const { sari, dewi, caseId } = clinic;
    await moveTo('after', sari);

    await syncInTurn(sari, dewi);

    expect((await dewi.labour(caseId)).case.bed).toBe('after');
  });
});
