import { compact } from '../compact';
import type { ObservationType } from '../observations/observationTypes';
import { MINUTE } from '../time';

interface Watched {
  types: ObservationType[];
  /** Set where it is about one baby only. */
  fetus?: number;
  /** Its last check falls here. Without it, the watch goes on. */
  until?: number;
}

interface AtIntervals extends Watched {
  every: number;
  /** The first check is one interval after this. Without it, what was never taken is due at once. */
  from?: number;
  /** A longer interval, which follows any check from that time on. */
  later?: { from: number; every: number };
}

interface AtTimes extends Watched {
  times: number[];
}

/** One reason to take some observations again, and how often. */
export type Watch = AtIntervals | AtTimes;

export type Interval = Pick<AtIntervals, 'types' | 'every'>;

/** A check made this long before its set time counts for it. */
const EARLY_ALLOWANCE = 30 * MINUTE;

/** A missed check stays due for this long after its watch has ended. */
export const LATE_ALLOWANCE = 30 * MINUTE;

export function hasLapsed({ until }: Watch, now: number): boolean {
  return until !== undefined && now > until + LATE_ALLOWANCE;
}

/** When the watch next wants what was last taken at `takenAt`. Undefined once it wants no more. */
export function nextCheckOf(
  watch: Watch,
  takenAt: number | undefined,
  admittedAt: number,
): number | undefined {
  if ('times' in watch) {
    return watch.times.find((time) => takenAt === undefined || takenAt < time - EARLY_ALLOWANCE);
  }
  const { from, later, until } = watch;
  const starts = compact([from, takenAt]);
  if (starts.length === 0) {
    return admittedAt;
  }
  const since = Math.max(...starts);
  const every = later && since >= later.from ? later.every : watch.every;
  if (until === undefined) {
    return since + every;
  }
  // Checks that each ran a little late must not push the last one past the end.
  const wasLastCheck = until - since < every / 2;
  return wasLastCheck ? undefined : Math.min(since + every, until);
}
