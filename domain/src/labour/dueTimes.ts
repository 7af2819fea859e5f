import { compact } from '../compact';
import { earliest } from '../earliest';
import {
  OBSERVATION_TYPES,
  OBSERVATIONS,
  type ObservationType,
} from '../observations/observationTypes';
import { MOTHER } from '../records/patient';
import { isAhead, MINUTE } from '../time';
import type { Warning } from '../warnings/warning';
import { closerWatches, watchesAfterBleeding } from './closerWatches';
import type { Labour } from './labour';
import type { Reading } from './readings';
import { routineWatches } from './routineWatches';
import { subjectsOf } from './subjects';
import type { Timeline } from './timeline';
import { hasLapsed, nextCheckOf, type Watch } from './watch';

export interface Due {
  type: ObservationType;
  /** Which baby it is about. An observation of the mother has 1. */
  fetus: number;
  at: number;
}

/** How long after a due time its reminder rings. */
export const REMINDER_DELAY = 5 * MINUTE;

/** A reading dated ahead satisfies nothing, and urine falls due only for its volume. */
export function satisfiesDueTime(reading: Reading, now: number): boolean {
  const isDipstickOnly = reading.type === 'urine' && reading.ml === undefined;
  return !isDipstickOnly && !isAhead(reading.at, now);
}

/** Every reason to take a check that holds now. */
export function watchesOf(timeline: Timeline, warnings: Warning[], now: number): Watch[] {
  const afterBleeding = watchesAfterBleeding(warnings);
  return [
    ...routineWatches(timeline, afterBleeding, now),
    ...afterBleeding,
    ...closerWatches(timeline, warnings, now),
  ].filter((watch) => !hasLapsed(watch, now));
}

/** A check is owed from her admission, also after a birth at home, or from when a twin was found. */
export function owedSince({ type, fetus }: Omit<Due, 'at'>, timeline: Timeline): number {
  const { admittedAt, fetusFoundAt, firstBirthAt = admittedAt } = timeline.milestones;
  if (type !== 'fhr' || fetus === 1) {
    return admittedAt;
  }
  const foundAt = fetusFoundAt[fetus];
  if (foundAt !== undefined) {
    return foundAt;
  }
  // A twin who was never heard before the first birth is taken to have been unexpected.
  const wasHeard = timeline.readings.some(
    (reading) => reading.type === 'fhr' && reading.fetus === fetus && reading.at < firstBirthAt,
  );
  return wasHeard ? admittedAt : Math.max(admittedAt, firstBirthAt);
}

/** When a check that was last taken at `takenAt` is next due. Of several watches, the soonest wins. */
export function dueTimeOf(
  { type, fetus }: Omit<Due, 'at'>,
  takenAt: number | undefined,
  watches: Watch[],
  since: number,
): number | undefined {
  const at = earliest(
    watches
      .filter((watch) => watch.types.includes(type))
      .filter((watch) => watch.fetus === undefined || watch.fetus === fetus)
      .map((watch) => nextCheckOf(watch, takenAt, since)),
  );
  return at === undefined ? undefined : Math.max(at, since);
}

/**
 * When each observation is next due, the soonest first. A check that was `skipped` at some time
 * counts as taken then.
 */
export function dueTimesOf(
  labour: Labour,
  timeline: Timeline,
  warnings: Warning[],
  now: number,
  skipped: Due[] = [],
): Due[] {
  const readings = timeline.readings.filter((reading) => satisfiesDueTime(reading, now));
  const taken = [...readings, ...skipped].sort((a, b) => a.at - b.at);
  const watches = watchesOf(timeline, warnings, now);

  function dueOf(type: ObservationType, fetus: number): Due | undefined {
    const last = taken.filter((reading) => reading.type === type && reading.fetus === fetus).at(-1);
    const check = { type, fetus };
    const at = dueTimeOf(check, last?.at, watches, owedSince(check, timeline));
    return at === undefined ? undefined : { ...check, at };
  }

  const due = OBSERVATION_TYPES.flatMap((type) =>
    subjectsOf(type, labour).map((fetus) => dueOf(type, fetus)),
  );
  return compact(due).sort((a, b) => a.at - b.at);
}

/** `MOTHER`, or the number of the born baby whose check it is. */
export function patientOfDue({ type, fetus }: Due): number {
  return OBSERVATIONS[type].subject === 'baby' ? fetus : MOTHER;
}
