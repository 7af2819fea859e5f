import { HOUR, MINUTE } from '@lahira/domain';
import { at } from '@lahira/domain/test/labours';
import { syncInTurn } from './twoPhones';
import { clockOf, wardAtEight } from './wrongClock';

const ward = wardAtEight();
const stateOf = (phone) => phone.services.clock.state.getState();
const timeOn = (phone) => clockOf(phone.services.now());

describe.each([
  ['is set wrong while the app runs', (phone, error) => Object.assign(phone.clock, { error })],
  ['reboots wrong, online', (phone, error) => phone.reboot(error).then(phone.sync)],
  ['reboots wrong, offline', (phone, error) => phone.reboot(error)],
])('a clock that %s', (_, goWrong) => {
  it('two hours slow, brings FHR 80 to a colleague as an open warning', async () => {
    const { sari, dewi, caseId } = ward;
    ward.setTime('11:30');
    await dewi.observe(caseId, 140);
    ward.setTime('12:00');
    await goWrong(sari, -2 * HOUR);
    await sari.observe(caseId, 80);

    await syncInTurn(sari, dewi);

    expect((await ward.assessedOn(dewi)).warnings).toMatchObject([{ state: 'open', urgent: true }]);
  });

  it('two hours slow, files Stop oxytocin after the start', async () => {
    const { sari, dewi, caseId } = ward;
    ward.setTime('11:30');
    await ward.setDrip(dewi, 20);
    ward.setTime('12:00');
    await goWrong(sari, -2 * HOUR);
    await ward.setDrip(sari, 0);

    await syncInTurn(sari, dewi);

    const { medications } = await dewi.labour(caseId);
    expect(clockOf(medications.find((drug) => drug.dropsPerMin === 0).givenAt)).toBe('12:00');
  });

  it('three hours fast, raises no alert line', async () => {
    const { sari, dewi } = ward;
    await ward.dilate(dewi, 4);
    ward.setTime('12:00');
    await goWrong(sari, 3 * HOUR);
    await ward.dilate(sari, 8);

    await syncInTurn(sari, dewi);

    expect((await ward.assessedOn(dewi)).warnings).toEqual([]);
  });

  it('three hours fast, does not resolve a warning that opens later', async () => {
    const { sari, dewi, caseId } = ward;
    ward.setTime('09:00');
    await goWrong(sari, 3 * HOUR);
    await sari.observe(caseId, 140);
    ward.setTime('10:00');
    await dewi.observe(caseId, 80);
    ward.setTime('12:30');

    await syncInTurn(sari, dewi);

    expect((await ward.assessedOn(dewi)).warnings).toMatchObject([{ state: 'open', urgent: true }]);
  });
});

describe('a clock that was measured two hours slow', () => {
  beforeEach(async () => {
    ward.setTime('12:00');
    await ward.sari.reboot(-2 * HOUR);
    await ward.sari.sync();
    ward.setTime('13:00');
  });

  it.each([
    ['a restart', (phone) => phone.restart()],
    ['a reboot', (phone) => phone.reboot()],
    ['a sign-out', (phone) => phone.auth().signOut().then(phone.restart)],
  ])('is still allowed for after %s', async (_, interrupt) => {
    await interrupt(ward.sari);
    await ward.sari.services.clock.whenStored();

    expect(timeOn(ward.sari)).toBe('13:00');
  });

  it('is doubted once she has put it right with the app closed', async () => {
    await ward.sari.reboot(0);

    expect(stateOf(ward.sari).trust).toBe('doubted');
  });

  it('needs no answer from her if the server can be reached', async () => {
    await ward.sari.reboot(0);

    await ward.sari.sync();

    expect(stateOf(ward.sari)).toMatchObject({ trust: 'measured', error: 0 });
  });
});

it('keeps the time of entry of a reading that is slow to reach the server', async () => {
  const { sari, caseId } = ward;
  const first = await sari.observe(caseId);
  sari.session().client.interceptors.request.use((request) => {
    ward.api.clock.stoppedAt = at('08:00') + MINUTE / 3;
    return request;
  });

  await sari.sync();

  expect((await sari.labour(caseId)).observations[0].createdAt).toBe(first.createdAt);
});
