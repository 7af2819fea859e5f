import type { ObservationType } from '../records/observation';
import { HOUR, isAhead, MINUTE } from '../time';
import type { RuleCode } from '../warnings/ruleCodes';
import { isUnresolved, type Warning } from '../warnings/warning';
import type { Timeline } from './timeline';
import type { Labour } from './labour';
import { unbornFetuses, type Stage } from './milestones';

export interface Due {
  type: ObservationType;
  /** Whose heart rate. Every other type has 1. */
  fetus: number;
  at: number;
}

/** How long after a due time its reminder rings. */
export const REMINDER_DELAY = 5 * MINUTE;

type Interval = [ObservationType, number];
type LastTaken = (type: ObservationType, fetus?: number) => number | undefined;

const MOTHER_INTERVALS: Interval[] = [
  ['pulse', 30 * MINUTE],
  ['bp', 4 * HOUR],
  ['temp', 2 * HOUR],
];

/** What each of the six checks after the birth records. Temperature joins them hourly. */
export const AFTER_BIRTH_CHECK: ObservationType[] = [
  'bp',
  'pulse',
  'uterus',
  'bladder',
  'blood_loss',
];

function labourIntervals(stage: Stage, warnings: Warning[]): Interval[] {
  if (stage === 'second') {
    return [['fhr', 5 * MINUTE], ['contraction', 15 * MINUTE], ...MOTHER_INTERVALS];
  }
  const stands = (code: RuleCode) =>
    warnings.some((warning) => warning.ruleCode === code && isUnresolved(warning));
  return [
    ['fhr', stands('fhr_abnormal') ? 15 * MINUTE : 30 * MINUTE],
    ['contraction', 30 * MINUTE],
    ...MOTHER_INTERVALS,
    ['dilation', stands('alert_line') ? 2 * HOUR : 4 * HOUR],
  ];
}

/** The next check in the close watch after the birth, or undefined once that watch is over. */
function nextCloseCheck(
  type: ObservationType,
  takenAt: number,
  birthAt: number,
  placentaAt: number,
): number | undefined {
  if (takenAt < birthAt) {
    return birthAt + 15 * MINUTE;
  }
  const watchEndsAt = placentaAt + 2 * HOUR;
  if (takenAt > watchEndsAt - 15 * MINUTE) {
    return undefined;
  }
  const interval = takenAt < placentaAt + HOUR ? 15 * MINUTE : 30 * MINUTE;
  // Checks that each ran a little late must not push the last one out of the watch.
  return Math.min(takenAt + (type === 'temp' ? HOUR : interval), watchEndsAt);
}

function dueAfterBirth(birthAt: number, placentaAt: number, lastTaken: LastTaken): Due[] {
  const usualIntervals = new Map(MOTHER_INTERVALS);
  return [...AFTER_BIRTH_CHECK, 'temp' as const].flatMap((type) => {
    const takenAt = lastTaken(type) ?? -Infinity;
    const usualInterval = usualIntervals.get(type);
    const at =
      nextCloseCheck(type, takenAt, birthAt, placentaAt) ??
      (usualInterval && takenAt + usualInterval);
    return at === undefined ? [] : { type, fetus: 1, at };
  });
}

/** When each observation is next due, the soonest first. */
export function dueTimesOf(
  labour: Labour,
  timeline: Timeline,
  warnings: Warning[],
  now: number,
): Due[] {
  const {
    admittedAt,
    fullyDilatedAt = now,
    lastBirthAt,
    placentaAt = Infinity,
  } = timeline.milestones;
  const newestFirst = timeline.readings.filter(({ at }) => !isAhead(at, now)).reverse();
  const lastTaken: LastTaken = (type, fetus = 1) =>
    newestFirst.find((reading) => reading.type === type && reading.fetus === fetus)?.at;

  const dueInLabour = ([type, interval]: Interval): Due[] =>
    (type === 'fhr' ? unbornFetuses(labour) : [1]).map((fetus) => {
      const takenAt = lastTaken(type, fetus);
      return { type, fetus, at: takenAt === undefined ? admittedAt : takenAt + interval };
    });

  // A 10 cm that is dated ahead must not stop the examinations.
  const stage = isAhead(fullyDilatedAt, now) ? 'active' : timeline.stage;
  const due =
    lastBirthAt === undefined
      ? labourIntervals(stage, warnings).flatMap(dueInLabour)
      : dueAfterBirth(lastBirthAt, placentaAt, lastTaken);
  return due.sort((a, b) => a.at - b.at);
}
