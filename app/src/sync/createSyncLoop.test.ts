import { HOUR, toIso } from '@lahira/domain';
import { AppError } from '@errors/AppError';
import { createSyncLoop } from './createSyncLoop';
import { createWatcher } from './createWatcher';

/** When each sync began. */
let seconds;
/** How many seconds each waiting request asked for. */
let waits;
let isReachable;
let hasWrites;
let cursors;
let proxyLimit;
let answerWait;
let loop;

function commit() {
  cursors.server += 1;
  answerWait();
}

async function sync() {
  seconds.push(Date.now() / 1000);
  if (!isReachable) {
    throw new AppError('unreachable');
  }
  if (hasWrites) {
    hasWrites = false;
    commit();
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  cursors.phone = cursors.server;
  return { serverTime: toIso(Date.now()) };
}

function waitForChange(query, signal) {
  waits.push(query.seconds);
  return new Promise((resolve, reject) => {
    const fail = () => reject(new AppError('unreachable'));
    answerWait = () => resolve({ cursor: cursors.server, serverTime: toIso(Date.now()) });
    setTimeout(answerWait, query.seconds * 1000);
    setTimeout(fail, proxyLimit);
    signal.addEventListener('abort', fail);
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  seconds = [];
  waits = [];
  isReachable = true;
  hasWrites = false;
  cursors = { server: 1, phone: 1 };
  proxyLimit = HOUR;
  const watcher = createWatcher({
    waitForChange,
    readCursor: async () => cursors.phone,
    hasWritesToSend: async () => hasWrites,
    now: Date.now,
  });
  loop = createSyncLoop(sync, watcher, jest.fn());
});
afterEach(() => jest.useRealTimers());

async function keepSyncingFor(ms) {
  loop.keepSyncing();
  await jest.advanceTimersByTimeAsync(ms);
}

it('syncs at once, and then only waits while nothing changes', async () => {
  await keepSyncingFor(200_000);

  expect({ seconds, waits }).toEqual({ seconds: [0], waits: [90, 90, 90] });
});

it('counts a wait that ends with no change as being up to date', async () => {
  await keepSyncingFor(100_000);

  expect(loop.status.getState().syncedAt).toBe(90_000);
});

it('syncs as soon as the facility changes', async () => {
  await keepSyncingFor(2000);

  commit();
  await jest.advanceTimersByTimeAsync(0);

  expect(seconds).toEqual([0, 2]);
});

it('sends a write that started no sync after 15 s, and pulls nothing for its own push', async () => {
  await keepSyncingFor(2000);

  hasWrites = true;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(seconds).toEqual([0, 15]);
});

it('waits just under the limit of a proxy that has cut it short', async () => {
  proxyLimit = 60_000;

  await keepSyncingFor(150_000);

  expect(waits).toEqual([90, 58, 58]);
});

it('syncs every 15 s where no request can wait', async () => {
  proxyLimit = 10;

  await keepSyncingFor(40_000);

  expect(seconds).toEqual([0, 15, 30]);
});

it('waits on a new request after reconnecting', async () => {
  await keepSyncingFor(2000);
  loop.setOnline(false);

  loop.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(waits).toEqual([90, 90]);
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

it('syncs at once on reconnecting, though a sync ended after the signal was lost', async () => {
  const underWay = loop.syncNow();
  loop.setOnline(false);
  await underWay;
  await jest.advanceTimersByTimeAsync(2000);

  loop.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(seconds).toEqual([0, 2]);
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
