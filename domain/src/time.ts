export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Two phones never agree to the minute, so a time this far ahead still counts as now. */
export const FUTURE_ALLOWANCE = 5 * MINUTE;

export function toIso(time: number): string {
  return new Date(time).toISOString();
}

export function startOfMinute(time: number): number {
  return Math.floor(time / MINUTE) * MINUTE;
}

/** A stored time as the rules see it: epoch milliseconds, cut to the whole minute. */
export function minuteOf(iso: string): number {
  return startOfMinute(Date.parse(iso));
}

export function isAhead(time: number, now: number): boolean {
  return time > now + FUTURE_ALLOWANCE;
}

/** Whether two clocks differ by more than a slow network or a watch set by hand explains. */
export function isClockError(difference: number): boolean {
  return Math.abs(difference) > 2 * MINUTE;
}
