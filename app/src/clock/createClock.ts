import { HOUR, isAhead, MINUTE, startOfMinute } from '@lahira/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '@errors/AppError';
import type { ErrorLog } from '@errors/createErrorLog';
import type { DeviceServices } from '@services/deviceServices';
import { createQueue } from '@utils/createQueue';
import { afterJump, afterStart, corrected, firstState, type ClockState } from './clockState';

/** The true time, as well as this phone can know it. One serves every member of the phone. */
export interface Clock {
  state: StoreApi<ClockState>;
  now(): number;
  /** What the phone's own clock says. */
  phoneTime(): number;
  /** Resolves once the stored state has been read, and every change to it stored. */
  whenStored(): Promise<void>;
  /** Notices that the phone's clock has been set. */
  watch(): void;
  /** Asks the server for the time, unless it has lately. Rejects if it must and cannot. */
  measure(fetchServerTime: () => Promise<number>): Promise<void>;
  /** Doubts an unmeasured clock that is earlier than a time which is known to have passed. */
  doubtIfBefore(pastTime: number): void;
  /** Takes her word for the time, unless the server has given it meanwhile. */
  answer(trueTime: number): void;
}

const KEY = 'clock';
const MEASURE_EVERY = HOUR;
/** A reply can wait while the phone sleeps, and then tells nothing. */
const LONGEST_ROUND_TRIP = MINUTE;
/** The two timers are not read at the same instant, and networks nudge the phone's clock. */
const SMALLEST_JUMP = 5_000;
/** Over the half minute that a correction can leave, so that the time never steps to and fro. */
const SMALLEST_CORRECTION = 45_000;

export function createClock(
  { now: phoneTime, uptime, settings }: Pick<DeviceServices, 'now' | 'uptime' | 'settings'>,
  errorLog: ErrorLog,
): Clock {
  const read = () => ({ uptime: uptime(), phoneTime: phoneTime() });
  const state = createStore(() => firstState(read()));
  const now = () => state.getState().bootedAt + uptime();
  const enqueue = createQueue();
  const inTurn = (task: () => Promise<void>) =>
    enqueue(task).catch((error: unknown) => errorLog.record('clock', error));
  let measuredAtUptime: number | undefined;

  const loading = inTurn(async () => {
    const stored = await settings.get(KEY);
    if (stored) {
      state.setState(afterStart(JSON.parse(stored), read()));
    }
  });

  const store = () => inTurn(() => settings.set(KEY, JSON.stringify(state.getState())));
  let storing = store();

  function change(changes: Partial<ClockState>): void {
    // Queued first, so that a subscriber can wait for it.
    storing = store();
    state.setState(changes);
  }

  function watch(): void {
    const error = phoneTime() - now();
    if (Math.abs(error - state.getState().error) > SMALLEST_JUMP) {
      change(afterJump(state.getState(), error));
    }
    if (Math.abs(now() - state.getState().seenAt) >= MINUTE) {
      change({ seenAt: now() });
    }
  }

  async function measure(fetchServerTime: () => Promise<number>): Promise<void> {
    await loading;
    watch();
    if (measuredAtUptime !== undefined && uptime() - measuredAtUptime < MEASURE_EVERY) {
      return;
    }
    const askedAtUptime = uptime();
    const serverTime = await fetchServerTime();
    const roundTrip = uptime() - askedAtUptime;
    if (roundTrip > LONGEST_ROUND_TRIP) {
      throw new AppError('unreachable');
    }
    measuredAtUptime = uptime();
    // The server read its clock at some point of the round trip, and nothing says at which.
    const margin = roundTrip / 2;
    const behindBy = serverTime + margin - now();
    const isOut = Math.abs(behindBy) > margin + SMALLEST_CORRECTION;
    change({
      ...corrected(state.getState(), isOut ? behindBy : 0),
      trust: 'measured',
      measuredAt: serverTime,
    });
  }

  return {
    state,
    now,
    phoneTime,
    whenStored: () => storing,
    watch,
    measure,
    doubtIfBefore(pastTime) {
      if (state.getState().trust === 'assumed' && isAhead(pastTime, now())) {
        change({ ...corrected(state.getState(), pastTime - now()), trust: 'doubted' });
      }
    },
    answer(trueTime) {
      if (state.getState().trust !== 'measured') {
        const behindBy = startOfMinute(trueTime) - startOfMinute(now());
        change({ ...corrected(state.getState(), behindBy), trust: 'assumed' });
      }
    },
  };
}
