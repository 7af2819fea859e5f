import { HOUR, MINUTE } from '@lahira/domain';
import { at } from '@lahira/domain/test/labours';
import { createErrorLog } from '@errors/createErrorLog';
import { fakeServices } from '../../test/fakeServices';
import { createClock } from './createClock';

let phone;
let device;
let clock;

async function startApp(changes = {}) {
  await clock?.whenStored();
  Object.assign(phone, changes);
  clock = createClock(device, createErrorLog(device));
  await clock.whenStored();
}

function setClock(error) {
  phone.error = error;
  clock.watch();
}

const measure = () => clock.measure(async () => phone.trueTime);
const trust = () => clock.state.getState().trust;

beforeEach(() => {
  phone = { trueTime: at('10:00'), bootedAt: at('06:00'), error: 0 };
  device = {
    ...fakeServices('', () => phone.trueTime + phone.error),
    uptime: () => phone.trueTime - phone.bootedAt,
  };
  return startApp();
});

it('takes a reply that is 20 s late for no error', async () => {
  await clock.measure(async () => {
    phone.trueTime = at('10:00:20');
    return at('10:00');
  });

  expect(clock.now()).toBe(at('10:00:20'));
});

it('does not step back for a server that is some seconds behind', async () => {
  await clock.measure(async () => at('09:59:25'));

  expect(clock.now()).toBe(at('10:00'));
});

it('refuses a reply that waited while the phone slept', async () => {
  const measuring = clock.measure(async () => {
    phone.trueTime = at('11:00');
    return at('10:00');
  });

  await expect(measuring).rejects.toMatchObject({ code: 'unreachable' });
});

it.each([
  [59, 0],
  [60, 1],
])('after %i minutes asks the server %i more times', async (minutes, times) => {
  await measure();
  phone.trueTime += minutes * MINUTE;
  const fetchServerTime = jest.fn(async () => phone.trueTime);

  await clock.measure(fetchServerTime);

  expect(fetchServerTime).toHaveBeenCalledTimes(times);
});

describe('once measured', () => {
  beforeEach(measure);

  it('asks nothing when the clock is set while the app runs', () => {
    setClock(3 * HOUR);

    expect(clock.state.getState()).toMatchObject({ trust: 'measured', error: 3 * HOUR });
  });

  it.each([
    ['a day with the app closed', 'measured', { trueTime: at('10:00+1') }],
    ['a reboot', 'assumed', { trueTime: at('12:00'), bootedAt: at('11:58') }],
    ['the clock was set forward', 'doubted', { error: 3 * HOUR }],
    ['the clock was set back', 'doubted', { trueTime: at('15:00'), error: -2 * HOUR }],
    ['a reboot into 1970', 'doubted', { bootedAt: at('10:00'), error: -at('10:00') }],
  ])('starts after %s as %s', async (_, expected, changes) => {
    await startApp(changes);

    expect(trust()).toBe(expected);
  });

  it('never starts earlier than a time that it has seen', async () => {
    await startApp({ bootedAt: at('10:00'), error: -at('10:00') });

    expect(clock.now()).toBe(at('10:00'));
  });
});

describe('when an unmeasured clock is set', () => {
  beforeEach(() => setClock(-2 * HOUR));

  it('is doubted', () => {
    expect(trust()).toBe('doubted');
  });

  it('keeps her answer after a restart, and asks no more', async () => {
    clock.answer(at('11:00'));
    await startApp();

    expect([clock.now(), trust()]).toEqual([at('11:00'), 'assumed']);
  });

  it('is not doubted again when she sets it to her answer', () => {
    clock.answer(at('10:00'));
    setClock(0);

    expect(trust()).toBe('assumed');
  });
});
