import type { ObservationType } from '../observations/observationTypes';
import { HOUR, isAhead, MINUTE } from '../time';
import { AFTER_BIRTH_TYPES, EVERY_CHECK_TYPES } from './afterBirthChecks';
import type { BleedingWatch } from './closerWatches';
import { fourthStageOf, secondStageSince } from './milestones';
import type { Timeline } from './timeline';
import { LATE_ALLOWANCE, type Interval, type Watch } from './watch';

const THROUGHOUT_LABOUR: Interval[] = [
  { types: ['pulse'], every: 30 * MINUTE },
  { types: ['temp'], every: 2 * HOUR },
  { types: ['bp'], every: 4 * HOUR },
];

export const FIRST_STAGE_INTERVALS: Interval[] = [
  ...THROUGHOUT_LABOUR,
  { types: ['fhr', 'contraction'], every: 30 * MINUTE },
  { types: ['dilation'], every: 4 * HOUR },
];

export const SECOND_STAGE_INTERVALS: Interval[] = [
  ...THROUGHOUT_LABOUR,
  { types: ['fhr'], every: 5 * MINUTE },
  { types: ['contraction'], every: 15 * MINUTE },
];

/** `slowsAfter` counts from the placenta. */
export const AFTER_BIRTH_INTERVALS = {
  every: 15 * MINUTE,
  slowsAfter: HOUR,
  thenEvery: 30 * MINUTE,
  othersEvery: HOUR,
};

export const POSTNATAL_TYPES: ObservationType[] = [
  'bp',
  'pulse',
  'uterus',
  'blood_loss',
  'temp',
  'baby_check',
];

export const POSTNATAL_HOURS = [3, 4, 8, 12, 16, 20, 24];

/** The closer checks fall due when the stage begins, at the soonest. What was overdue by then stays so. */
function secondStageWatches(beganAt: number): Watch[] {
  const fromFirstStage = FIRST_STAGE_INTERVALS.filter(({ types }) => !types.includes('dilation'));
  const closer = SECOND_STAGE_INTERVALS.map((interval) => ({
    ...interval,
    from: beganAt - interval.every,
  }));
  return [...fromFirstStage, ...closer];
}

function twoHourWatches(birthAt: number, fourthStage?: { from: number; until: number }): Watch[] {
  const { every, slowsAfter, thenEvery, othersEvery } = AFTER_BIRTH_INTERVALS;
  const until = fourthStage?.until;
  const later = fourthStage ? { from: fourthStage.from + slowsAfter, every: thenEvery } : undefined;
  return [
    {
      types: [...EVERY_CHECK_TYPES, 'baby_check'],
      from: birthAt,
      every,
      later,
      until,
    },
    // The first check takes everything. What is not in every check is then taken hourly.
    {
      types: AFTER_BIRTH_TYPES,
      from: birthAt,
      every,
      later: { from: birthAt + MINUTE, every: othersEvery },
      until,
    },
  ];
}

/** The checks after bleeding replace a postnatal one that is due about then, but not one long missed. */
function takesPlaceOf(time: number, { from, until }: BleedingWatch): boolean {
  return from - LATE_ALLOWANCE <= time && time <= until;
}

function postnatalWatches(
  birthAt: number,
  postnatalAt: number,
  afterBleeding: BleedingWatch[],
): Watch[] {
  const times = POSTNATAL_HOURS.map((hours) => birthAt + hours * HOUR);
  return POSTNATAL_TYPES.map((type) => {
    const replacing = afterBleeding.filter(({ types }) => types.includes(type));
    const wanted = times.filter(
      (time) => time > postnatalAt && !replacing.some((watch) => takesPlaceOf(time, watch)),
    );
    return { types: [type], times: wanted, until: times.at(-1) };
  });
}

/** A 10 cm that is dated ahead does not end it, so that the examinations go on. */
export function isInFirstStage({ milestones }: Timeline, now: number): boolean {
  const { fullyDilatedAt, firstBirthAt } = milestones;
  const isFullyDilated = fullyDilatedAt !== undefined && !isAhead(fullyDilatedAt, now);
  return !isFullyDilated && firstBirthAt === undefined;
}

/** What falls due in her stage when all is well. */
export function routineWatches(
  timeline: Timeline,
  afterBleeding: BleedingWatch[],
  now: number,
): Watch[] {
  const { lastBirthAt } = timeline.milestones;
  if (lastBirthAt === undefined) {
    const secondStageAt = secondStageSince(timeline.milestones);
    if (secondStageAt === undefined || isInFirstStage(timeline, now)) {
      return FIRST_STAGE_INTERVALS;
    }
    return secondStageWatches(secondStageAt);
  }
  const fourthStage = fourthStageOf(timeline.milestones);
  const postnatal = fourthStage
    ? postnatalWatches(lastBirthAt, fourthStage.until, afterBleeding)
    : [];
  return [...twoHourWatches(lastBirthAt, fourthStage), ...postnatal];
}
