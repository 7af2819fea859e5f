import { compact } from '../compact';
import type { ObservationType } from '../observations/observationTypes';
import { HOUR, isAhead, MINUTE } from '../time';
import { AFTER_BIRTH_TYPES, EVERY_CHECK_TYPES } from './afterBirthChecks';
import { fourthStageOf } from './milestones';
import type { Timeline } from './timeline';
import type { Interval, Watch } from './watch';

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

function postnatalWatches(birthAt: number, postnatalAt: number, afterBleeding: Watch[]): Watch[] {
  const times = POSTNATAL_HOURS.map((hours) => birthAt + hours * HOUR);
  return POSTNATAL_TYPES.map((type) => {
    // The closer checks after bleeding take the place of these for as long as they last.
    const replacing = afterBleeding.filter(({ types }) => types.includes(type));
    const from = Math.max(postnatalAt, ...compact(replacing.map(({ until }) => until)));
    return { types: [type], times: times.filter((time) => time > from), until: times.at(-1) };
  });
}

/** What falls due in her stage when all is well. */
export function routineWatches(
  { stage, milestones }: Timeline,
  afterBleeding: Watch[],
  now: number,
): Watch[] {
  const { fullyDilatedAt, lastBirthAt } = milestones;
  if (lastBirthAt === undefined) {
    // A 10 cm that is dated ahead must not stop the examinations.
    const isDatedAhead = fullyDilatedAt !== undefined && isAhead(fullyDilatedAt, now);
    return stage === 'second' && !isDatedAhead ? SECOND_STAGE_INTERVALS : FIRST_STAGE_INTERVALS;
  }
  const fourthStage = fourthStageOf(milestones);
  const postnatal = fourthStage
    ? postnatalWatches(lastBirthAt, fourthStage.until, afterBleeding)
    : [];
  return [...twoHourWatches(lastBirthAt, fourthStage), ...postnatal];
}
