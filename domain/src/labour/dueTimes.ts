import {
  OBSERVATION_TYPES,
  OBSERVATIONS,
  type ObservationType,
} from '../observations/observationTypes';
import { HOUR, isAhead, MINUTE } from '../time';
import type { RuleCode } from '../warnings/ruleCodes';
import { isUnresolved, type Warning } from '../warnings/warning';
import { AFTER_BIRTH_TYPES } from './afterBirthChecks';
import type { Labour } from './labour';
import { unbornFetuses } from './milestones';
import type { Reading } from './readings';
import type { Timeline } from './timeline';

export interface Due {
  type: ObservationType;
  /** Which baby it is about. An observation of the mother has 1. */
  fetus: number;
  at: number;
}

/** How long after a due time its reminder rings. */
export const REMINDER_DELAY = 5 * MINUTE;

function lastTakenAt(readings: Reading[], type: ObservationType, fetus = 1): number | undefined {
  return readings.filter((reading) => reading.type === type && reading.fetus === fetus).at(-1)?.at;
}

function firstStageInterval(type: ObservationType, warnings: Warning[]): number | null {
  const hasWarning = (code: RuleCode) =>
    warnings.some((warning) => warning.ruleCode === code && isUnresolved(warning));
  if (type === 'fhr' && hasWarning('fhr_abnormal')) {
    return 15 * MINUTE;
  }
  if (type === 'dilation' && hasWarning('alert_line')) {
    return 2 * HOUR;
  }
  return OBSERVATIONS[type].dueEvery.firstStage;
}

function dueInLabour(
  labour: Labour,
  { readings, stage, milestones }: Timeline,
  warnings: Warning[],
  now: number,
): Due[] {
  const { admittedAt, fullyDilatedAt } = milestones;
  // A 10 cm that is dated ahead must not stop the examinations.
  const isDatedAhead = fullyDilatedAt !== undefined && isAhead(fullyDilatedAt, now);
  const isSecondStage = stage === 'second' && !isDatedAhead;

  const due: Due[] = [];
  for (const type of OBSERVATION_TYPES) {
    const { dueEvery, subject } = OBSERVATIONS[type];
    const interval = isSecondStage ? dueEvery.secondStage : firstStageInterval(type, warnings);
    if (interval === null) {
      continue;
    }
    for (const fetus of subject === 'fetus' ? unbornFetuses(labour) : [1]) {
      const takenAt = lastTakenAt(readings, type, fetus);
      due.push({ type, fetus, at: takenAt === undefined ? admittedAt : takenAt + interval });
    }
  }
  return due;
}

function nextAfterBirth(
  type: ObservationType,
  takenAt: number,
  placentaAt?: number,
): number | undefined {
  const { afterBirthCheck, dueEvery } = OBSERVATIONS[type];
  const isHourly = afterBirthCheck?.frequency === 'hourly';
  if (placentaAt === undefined || takenAt < placentaAt + HOUR) {
    return takenAt + (isHourly ? HOUR : 15 * MINUTE);
  }
  const checksEndAt = placentaAt + 2 * HOUR;
  if (takenAt <= checksEndAt - 15 * MINUTE) {
    // Checks that each ran a little late must not push the last one past the two hours.
    return Math.min(takenAt + (isHourly ? HOUR : 30 * MINUTE), checksEndAt);
  }
  return dueEvery.afterChecks === null ? undefined : takenAt + dueEvery.afterChecks;
}

function dueAfterBirth({ readings, milestones, stage }: Timeline, birthAt: number): Due[] {
  // A placenta that is out but has no time counts from the birth.
  const placentaAt = stage === 'fourth' ? (milestones.placentaAt ?? birthAt) : undefined;
  const due: Due[] = [];
  for (const type of AFTER_BIRTH_TYPES) {
    const takenAt = lastTakenAt(readings, type);
    const isFirstCheck = takenAt === undefined || takenAt < birthAt;
    const at = isFirstCheck ? birthAt + 15 * MINUTE : nextAfterBirth(type, takenAt, placentaAt);
    if (at !== undefined) {
      due.push({ type, fetus: 1, at });
    }
  }
  return due;
}

/** When each observation is next due, the soonest first. A reading dated ahead does not count. */
export function dueTimesOf(
  labour: Labour,
  timeline: Timeline,
  warnings: Warning[],
  now: number,
): Due[] {
  const soFar = { ...timeline, readings: timeline.readings.filter(({ at }) => !isAhead(at, now)) };
  const { lastBirthAt } = timeline.milestones;
  const due =
    lastBirthAt === undefined
      ? dueInLabour(labour, soFar, warnings, now)
      : dueAfterBirth(soFar, lastBirthAt);
  return due.sort((a, b) => a.at - b.at);
}
