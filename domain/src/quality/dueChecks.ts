import type { Assessment } from '../labour/assessLabour';
import {
  dueTimeOf,
  owedSince,
  REMINDER_DELAY,
  satisfiesDueTime,
  type Due,
} from '../labour/dueTimes';
import type { Labour } from '../labour/labour';
import { subjectsOf } from '../labour/subjects';
import type { Watch } from '../labour/watch';
import { OBSERVATION_TYPES } from '../observations/observationTypes';
import { fetusNumbers } from '../records/case';
import { MINUTE } from '../time';
import { watchPeriodsOf, type WatchPeriod } from './watchPeriods';

interface DueCheck extends Due {
  /** It was made no later than the minute in which its reminder rings. */
  isOnTime: boolean;
}

/**
 * Follows one observation through her care. A check that is not made counts as missed once in each
 * interval, and several readings before one due time count as one check.
 */
function followCheck(
  check: Omit<Due, 'at'>,
  readingTimes: number[],
  periods: WatchPeriod[],
  since: number,
): DueCheck[] {
  const checks: DueCheck[] = [];
  let watches: Watch[] = [];
  let lastAt: number | undefined;
  let dueAt: number | undefined;
  let wasMissed = false;
  /** A reading before this only repeats the check that was last counted. */
  let countsFrom = since;

  function restartFrom(time: number): void {
    lastAt = time;
    dueAt = dueTimeOf(check, time, watches, since);
  }

  function missChecksUntil(time: number): void {
    while (dueAt !== undefined && dueAt + REMINDER_DELAY < time) {
      checks.push({ ...check, at: dueAt, isOnTime: false });
      wasMissed = true;
      restartFrom(dueAt);
    }
  }

  function takeReading(time: number): void {
    missChecksUntil(time);
    if (dueAt !== undefined) {
      // After a miss, an earlier reading is the missed check, made late.
      const isCounted = wasMissed ? time >= dueAt - REMINDER_DELAY : time >= countsFrom;
      if (isCounted) {
        checks.push({ ...check, at: dueAt, isOnTime: true });
        countsFrom = dueAt + MINUTE;
      }
    }
    wasMissed = false;
    restartFrom(time);
  }

  function startPeriod({ from, labour, ...period }: WatchPeriod): void {
    watches = subjectsOf(check.type, labour).includes(check.fetus) ? period.watches : [];
    const wanted = dueTimeOf(check, lastAt, watches, since);
    // A closer watch can want a check at a time that has passed. It is owed only from now,
    // unless it was already due.
    const owedFrom = dueAt !== undefined && dueAt < from ? dueAt : from;
    const next = wanted === undefined ? undefined : Math.max(wanted, owedFrom);
    if (next !== dueAt) {
      dueAt = next;
      countsFrom = from;
    }
  }

  let waiting = readingTimes;
  for (const period of periods) {
    startPeriod(period);
    waiting.filter((time) => time <= period.until).forEach(takeReading);
    waiting = waiting.filter((time) => time > period.until);
    missChecksUntil(period.until);
  }
  return checks;
}

/** Every check that fell due during her care, by the watches that set her reminders. */
export function dueChecksOf(labour: Labour, assessment: Assessment, now: number): DueCheck[] {
  const periods = watchPeriodsOf(labour, assessment);
  const readings = assessment.readings.filter((reading) => satisfiesDueTime(reading, now));
  return OBSERVATION_TYPES.flatMap((type) =>
    fetusNumbers(labour.case).flatMap((fetus) => {
      const times = readings
        .filter((reading) => reading.type === type && reading.fetus === fetus)
        .map(({ at }) => at);
      const check = { type, fetus };
      return followCheck(check, times, periods, owedSince(check, assessment));
    }),
  );
}
