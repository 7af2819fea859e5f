import { at } from '@lahira/domain/test/labours';
import { nativePhone } from '../../test/nativePhone';

const ANY_NETWORK = 1;
const TEXT = { title: 'Check due', body: 'Open Lahira', channel: 'Reminders' };
const hang = () => new Promise(() => {});

async function registered(task, { os = 'android', isInFront = false } = {}) {
  const phone = Object.assign(nativePhone(os), { isInFront });
  await phone.background.register(task);
  return phone;
}

beforeEach(() => jest.useFakeTimers({ now: at('10:00') }));

it('asks to be woken every 15 minutes, also once the app has ended or the phone restarted', async () => {
  const { jobs } = await registered(hang);

  expect(jobs.configure.mock.lastCall[0]).toMatchObject({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

it('asks Android to be woken at the next signal when she leaves the app', async () => {
  const phone = await registered(hang);

  phone.leaveApp();

  expect(phone.jobs.scheduleTask.mock.lastCall[0]).toMatchObject({
    delay: 0,
    requiredNetworkType: ANY_NETWORK,
  });
});

describe.each([
  ['Android with no screen', { os: 'android', isInFront: false }],
  ['iOS', { os: 'ios', isInFront: true }],
])('a job on %s', (_where, options) => {
  it('is kept open while the task runs', async () => {
    const phone = await registered(hang, options);

    phone.startJob('job');
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.jobs.finish).not.toHaveBeenCalled();
  });

  it('is finished after the task', async () => {
    const task = jest.fn(async () => {});
    const phone = await registered(task, options);

    phone.startJob('job');
    await jest.advanceTimersByTimeAsync(0);

    expect(task.mock.calls).toEqual([[]]);
    expect(phone.jobs.finish.mock.calls).toEqual([['job']]);
  });

  it('is finished when the system runs out of patience', async () => {
    const phone = await registered(hang, options);
    phone.startJob('job');

    await phone.endJob('job');

    expect(phone.jobs.finish).toHaveBeenCalledWith('job');
  });
});

it('runs the task when a reminder rings with the app closed', async () => {
  const task = jest.fn(async () => {});
  const phone = await registered(task);
  await phone.reminders.schedule('sari', 'fhr', at('10:35'), TEXT);

  await phone.ringUntil(at('10:35'));

  expect(task).toHaveBeenCalledTimes(1);
});

it('still reports taps on an iPhone that refuses background refresh', async () => {
  const phone = Object.assign(nativePhone('ios'), { allowsBackground: false });
  await expect(phone.background.register(async () => {})).rejects.toThrow();
  const onTap = jest.fn();
  phone.reminders.watchTaps(onTap);
  await phone.reminders.schedule('sari', 'fhr', at('10:00'), TEXT);

  await phone.tap();

  expect(onTap).toHaveBeenCalledWith('sari');
});
