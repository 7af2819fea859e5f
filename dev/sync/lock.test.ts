import { HOUR, MINUTE } from '@lahira/domain';
import { apiForTests } from '@lahira/server/test/apiForTests';
import { startPhone } from './phone';
import { ratesOn } from './twoPhones';

const api = apiForTests();
const PIN = '2580';
let phone;
let email;

const tryPin = (pin = PIN) => phone.auth().unlockAs(email, pin);

async function guess(times) {
  for (let count = 0; count < times; count += 1) {
    await tryPin('0000');
  }
}

function stayAway(duration) {
  phone.lock().goAway();
  api.clock.ahead += duration;
}

beforeEach(async () => {
  phone = await startPhone(api);
  await phone.enrol();
  ({ email } = phone.session());
  await phone.lock().choosePin(email, PIN);
});

afterEach(() => phone.discard());

it('stores a different hash each time for the same PIN', async () => {
  const storedHash = async () => JSON.parse(await phone.services.keystore.get('pins'))[email].hash;
  const first = await storedHash();
  await phone.lock().choosePin(email, PIN);

  expect(await storedHash()).not.toBe(first);
});

it('is locked after a cold start', async () => {
  await phone.restart();

  expect(phone.lock().isLocked).toBe(true);
});

it('is not locked after a cold start once she has removed her PIN', async () => {
  await phone.lock().removePin(email);
  await phone.restart();

  expect(phone.lock().isLocked).toBe(false);
});

it.each([
  [4, false],
  [5, true],
])('after %i minutes away, being locked is %s', (minutes, isLocked) => {
  stayAway(minutes * MINUTE);
  phone.lock().comeBack();

  expect(phone.lock().isLocked).toBe(isLocked);
});

it('locks although the clock was set back while she was away', () => {
  stayAway(5 * MINUTE);
  phone.clock.error = -HOUR;
  phone.lock().comeBack();

  expect(phone.lock().isLocked).toBe(true);
});

it('takes the right PIN at once after four wrong ones', async () => {
  await guess(4);

  expect(await tryPin()).toBe(true);
});

describe('after five wrong tries', () => {
  beforeEach(() => guess(5));

  it.each([
    ['at once', () => {}],
    ['after a restart', () => phone.restart()],
    ['after a reboot with the clock a day ahead', () => phone.reboot(24 * HOUR)],
    ['after the clock is set ahead', () => Object.assign(phone.clock, { error: HOUR })],
  ])('refuses the right PIN %s', async (_, happen) => {
    await happen();

    expect(await tryPin()).toBe(false);
  });

  it('takes it after half a minute', async () => {
    api.clock.ahead += 30_000;

    expect(await tryPin()).toBe(true);
  });

  it('waits longer after the sixth', async () => {
    api.clock.ahead += 30_000;
    await guess(1);
    api.clock.ahead += 30_000;

    expect(await tryPin()).toBe(false);
  });
});

describe('when she has forgotten it and signs in by e-mail', () => {
  let caseId;

  beforeEach(async () => {
    ({ id: caseId } = await phone.admit());
    await phone.observe(caseId);
    await phone.restart();
    await guess(5);
    phone.lock().ask({ asks: 'sign_in', email });
    await phone.signIn(email);
  });

  it('she is let in and asked for a new one', () => {
    expect(phone.lock()).toMatchObject({ isLocked: false, prompt: { asks: 'new_pin' } });
  });

  it('her unsent entries are still there', async () => {
    expect(await ratesOn(phone, caseId)).toEqual([140]);
  });
});
