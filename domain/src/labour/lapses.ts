import { compact } from '../compact';
import { MINUTE } from '../time';
import type { Assessment } from './assessLabour';
import { dueTimesOf, REMINDER_DELAY, watchesOf, type Due } from './dueTimes';
import type { Labour } from './labour';
import { LATE_ALLOWANCE } from './watch';

/** The first minute in which each watch that holds now will have lapsed, the soonest first. */
export function lapseTimesOf(assessment: Assessment, now: number): number[] {
  const ends = compact(watchesOf(assessment, assessment.warnings, now).map(({ until }) => until));
  return [...new Set(ends)].sort((a, b) => a - b).map((end) => end + LATE_ALLOWANCE + MINUTE);
}

/** When each due observation falls due again, if it is missed until its watch has lapsed. */
export function dueAfterLapseOf(labour: Labour, assessment: Assessment, now: number): Due[] {
  const toCome = lapseTimesOf(assessment, now).flatMap((lapsedAt) =>
    dueTimesOf(labour, assessment, assessment.warnings, lapsedAt).filter(
      ({ at }) => at + REMINDER_DELAY >= lapsedAt,
    ),
  );
  return compact(
    assessment.due.map(({ type, fetus, at }) =>
      toCome.find((next) => next.type === type && next.fetus === fetus && next.at > at),
    ),
  );
}

/** The set times that come after a due check. Each needs a reminder, in case that one is missed. */
export function laterRoundsOf(assessment: Assessment, now: number): number[] {
  const times = watchesOf(assessment, assessment.warnings, now)
    .filter((watch) => 'times' in watch)
    .flatMap((watch) => {
      const due = assessment.due.filter(({ type }) => watch.types.includes(type));
      return watch.times.filter((time) => due.some(({ at }) => at < time));
    });
  return [...new Set(times)];
}
