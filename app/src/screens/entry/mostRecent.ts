import { DAY, FUTURE_ALLOWANCE } from '@lahira/domain';

/** The last time that the clock showed this: 23:55 chosen at 00:05 is yesterday's. */
export function mostRecent(clockTime: number, now: number): number {
  return clockTime + Math.floor((now + FUTURE_ALLOWANCE - clockTime) / DAY) * DAY;
}
