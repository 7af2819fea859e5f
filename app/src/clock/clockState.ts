import { isClockError, MINUTE } from '@lahira/domain';

/** The true time is `bootedAt` plus the phone's uptime, which nobody can set. */
export interface ClockState {
  /** When the phone was switched on, in true time. */
  bootedAt: number;
  /** How far the phone's own clock is ahead of the true time. */
  error: number;
  /** `measured` against the server, `assumed` until it can be, or `doubted` until she answers. */
  trust: 'measured' | 'assumed' | 'doubted';
  /** The last true time at which the app is known to have run. */
  seenAt: number;
  measuredAt?: number;
  /** Numbers a stretch of time throughout which the true time is out by one amount, if at all. */
  period: number;
  /** How far each period's time has been moved since it began. Most need no entry. */
  corrections: Record<number, number>;
}

export interface ClockReading {
  phoneTime: number;
  uptime: number;
}

export function firstState({ phoneTime, uptime }: ClockReading): ClockState {
  return {
    bootedAt: phoneTime - uptime,
    error: 0,
    trust: 'assumed',
    seenAt: phoneTime,
    period: 0,
    corrections: {},
  };
}

/** What can be told at start-up about the time in which the app was not running. */
export function afterStart(stored: ClockState, { phoneTime, uptime }: ClockReading): ClockState {
  const { bootedAt, error, trust, seenAt, period } = stored;
  const bootedAtByPhone = phoneTime - error - uptime;
  const hasUptimeGoneBack = bootedAt + uptime < seenAt;
  // What a measured clock stamped is right, so a later correction must not reach it.
  const continued = trust === 'measured' ? period + 1 : period;

  const isUnchanged = !hasUptimeGoneBack && !isClockError(bootedAtByPhone - bootedAt);
  if (isUnchanged) {
    // A clock that starts from the same wrong date at every boot also looks unchanged.
    const mayHaveRebooted = trust === 'measured' && isClockError(error);
    return mayHaveRebooted ? { ...stored, trust: 'assumed', period: continued } : stored;
  }

  const looksLikeReboot = bootedAtByPhone >= seenAt;
  if (looksLikeReboot) {
    // A clock that was wrong may have been put right meanwhile.
    return trust === 'doubted' || isClockError(error)
      ? { ...stored, bootedAt: bootedAtByPhone, trust: 'doubted', period: period + 1 }
      : { ...stored, bootedAt: bootedAtByPhone, trust: 'assumed', period: continued };
  }

  // The clock was changed. The best guess is the earliest time that it can be.
  const guess = Math.max(bootedAt + uptime, seenAt);
  return {
    ...stored,
    bootedAt: guess - uptime,
    error: phoneTime - guess,
    trust: 'doubted',
    period: hasUptimeGoneBack ? period + 1 : continued,
  };
}

/** The phone's clock was set while the app ran. Unless ours was measured, either may be right. */
export function afterJump(state: ClockState, error: number): ClockState {
  const raisesDoubt =
    state.trust !== 'measured' && isClockError(error) && isClockError(error - state.error);
  return { ...state, error, trust: raisesDoubt ? 'doubted' : state.trust };
}

/** Moves the true time by whole minutes, so that entries which shared a minute still do. */
export function corrected(state: ClockState, by: number): ClockState {
  const { bootedAt, error, trust, seenAt, period, corrections } = state;
  const shift = Math.round(by / MINUTE) * MINUTE;
  const moved = {
    ...state,
    bootedAt: bootedAt + shift,
    error: error - shift,
    seenAt: seenAt + shift,
  };
  // If two measurements differ, the server's clock was set, which says nothing of her entries.
  if (shift === 0 || trust === 'measured') {
    return moved;
  }
  return {
    ...moved,
    corrections: { ...corrections, [period]: correctionOf(state, period) + shift },
  };
}

export function correctionOf({ corrections }: ClockState, period: number): number {
  return corrections[period] ?? 0;
}
