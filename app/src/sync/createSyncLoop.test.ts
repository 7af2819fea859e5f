import { HOUR, toIso } from '@lahira/domain';
import { AppError } from '@errors/AppError';
import { createSyncLoop } from './createSyncLoop';

let seconds;
let isReachable;
let loop;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  seconds = [];
  isReachable = true;
  async function sync() {
    seconds.push(Date.now() / 1000);
    if (!isReachable) {
      throw new AppError('unreachable');
    }
    return { serverTime: toIso(Date.now()) };
  }
  loop = createSyncLoop(sync, jest.fn());
});
afterEach(() => jest.useRealTimers());

it('syncs at once and then every 15 s', async () => {
  loop.keepSyncing();
  await jest.advanceTimersByTimeAsync(40_000);

  expect(seconds).toEqual([0, 15, 30]);
});

it('rests when it is let', async () => {
  const letRest = loop.keepSyncing();
  await jest.advanceTimersByTimeAsync(1000);

  letRest();
  await jest.advanceTimersByTimeAsync(HOUR);

  expect(seconds).toEqual([0]);
});

it('backs off to 5 minutes while it fails', async () => {
  isReachable = false;

  loop.keepSyncing();
  await jest.advanceTimersByTimeAsync(1_000_000);

  expect(seconds.slice(1).map((time, index) => time - seconds[index])).toEqual([
    5, 10, 20, 40, 80, 160, 300, 300,
  ]);
});

it('syncs at once on reconnecting', async () => {
  loop.setOnline(false);

  loop.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(seconds).toEqual([0]);
});

it('makes one sync of several calls that come together', async () => {
  await Promise.all([loop.syncNow(), loop.syncNow(), loop.syncNow()]);

  expect(seconds).toEqual([0]);
});

it('syncs no more once stopped', async () => {
  await loop.stop();

  loop.keepSyncing();
  await jest.advanceTimersByTimeAsync(HOUR);

  expect(seconds).toEqual([]);
});
