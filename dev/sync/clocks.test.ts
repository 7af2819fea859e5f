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

it.each([
  [1.9, false],
  [2.1, true],
  [-2.1, true],
])('finds a clock that is %d minutes out wrong: %s', async (minutes, isWrong) => {
  clinic.sari.clock.error = minutes * MINUTE;

  expect((await clinic.sari.sync()).isClockWrong).toBe(isWrong);
});

describe('a phone that restarts in 1970', () => {
  beforeEach(async () => {
    const { sari, caseId } = clinic;
    await sari.observe(caseId);
    await moveTo('before', sari);
    sari.clock.error = -Date.now();
    await sari.restart();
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

  it('finds that its clock is wrong', async () => {
    expect((await clinic.sari.sync()).isClockWrong).toBe(true);
  });
});
