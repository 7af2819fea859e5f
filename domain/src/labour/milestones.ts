import { earliest } from '../earliest';
import { fetusNumbers } from '../records/case';
import { HOUR, minuteOf } from '../time';
import { careEndOf, outcomeOfCare } from './closings';
import { fetusFoundTimesOf, type FetusFoundTimes } from './fetusFoundTimes';
import { withoutDeleted, type Labour } from './labour';
import { ACTIVE_PHASE_CM, FULL_DILATION_CM } from './progress';
import { measuredOf, type Measured, type Reading } from './readings';

export type Stage =
  'unexamined' | 'latent' | 'active' | 'second' | 'third' | 'fourth' | 'postnatal';

/** When each event of the labour happened, in epoch milliseconds. */
export interface Milestones {
  admittedAt: number;
  fetusFoundAt: FetusFoundTimes;
  rupturedAt?: number;
  /** The first examination, if it found less than 4 cm. */
  latentAt?: number;
  activeAt?: number;
  fullyDilatedAt?: number;
  firstBirthAt?: number;
  /** Set once every baby is born. */
  lastBirthAt?: number;
  placentaAt?: number;
  /** The placenta's time. Without one: her arrival if it was out by then, or when the notes said so. */
  placentaOutBy?: number;
  /** When her care ended. It stays set while the record is reopened only to be corrected. */
  closedAt?: number;
  /** The mother's death, which may be long before anyone closes her case. */
  diedAt?: number;
}

const optionalMinute = (iso?: string) => (iso === undefined ? undefined : minuteOf(iso));

/**
 * A later finding under 10 cm shows that an earlier 10 cm was mistaken. An examination between
 * twins says nothing about when the second stage began.
 */
function fullyDilatedSince(
  dilations: Measured<'dilation'>[],
  firstBirthAt = Infinity,
): number | undefined {
  const beforeBirth = dilations.filter(({ at }) => at <= firstBirthAt);
  let since: number | undefined;
  for (const { at, cm } of beforeBirth) {
    if (cm < FULL_DILATION_CM) {
      since = undefined;
    } else if (since === undefined) {
      since = at;
    }
  }
  return since;
}

export function unbornFetuses(labour: Labour): number[] {
  const born = withoutDeleted(labour.births).map(({ fetus }) => fetus);
  const expected = fetusNumbers(labour.case);
  return born.length >= expected.length ? [] : expected.filter((fetus) => !born.includes(fetus));
}

function latestPlacentaTime({ deliveryNotes, case: { admittedAt } }: Labour): number | undefined {
  if (deliveryNotes?.placentaAt !== undefined) {
    return minuteOf(deliveryNotes.placentaAt);
  }
  if (deliveryNotes?.placentaBeforeArrival) {
    return minuteOf(admittedAt);
  }
  return deliveryNotes?.placentaComplete === undefined
    ? undefined
    : minuteOf(deliveryNotes.updatedAt);
}

/** A rupture at an unknown time counts from her admission, when it was found. */
function rupturedBy({ membranes, ruptureAt, admittedAt }: Labour['case']): number | undefined {
  return optionalMinute(ruptureAt ?? (membranes === 'ruptured' ? admittedAt : undefined));
}

export function milestonesOf(labour: Labour, readings: Reading[]): Milestones {
  const dilations = measuredOf(readings, 'dilation');
  const [firstDilation] = dilations;
  const birthTimes = withoutDeleted(labour.births)
    .map(({ birthAt }) => minuteOf(birthAt))
    .sort((a, b) => a - b);
  const firstFluid = measuredOf(readings, 'liquor').find(({ code }) => code !== 'I');

  return {
    admittedAt: minuteOf(labour.case.admittedAt),
    fetusFoundAt: fetusFoundTimesOf(labour.case, readings, birthTimes),
    rupturedAt: earliest([rupturedBy(labour.case) ?? firstFluid?.at, birthTimes[0]]),
    latentAt: firstDilation && firstDilation.cm < ACTIVE_PHASE_CM ? firstDilation.at : undefined,
    activeAt: dilations.find(({ cm }) => cm >= ACTIVE_PHASE_CM)?.at,
    fullyDilatedAt: fullyDilatedSince(dilations, birthTimes[0]),
    firstBirthAt: birthTimes[0],
    lastBirthAt: unbornFetuses(labour).length === 0 ? birthTimes.at(-1) : undefined,
    placentaAt: optionalMinute(labour.deliveryNotes?.placentaAt),
    placentaOutBy: latestPlacentaTime(labour),
    closedAt: optionalMinute(careEndOf(labour)),
    diedAt: optionalMinute(outcomeOfCare(labour)?.diedAt),
  };
}

/** A first twin's birth shows full dilation, even if nobody examined her. */
export function secondStageSince({ fullyDilatedAt, firstBirthAt }: Milestones): number | undefined {
  return fullyDilatedAt ?? firstBirthAt;
}

export function stageOf(milestones: Milestones): Stage {
  const { latentAt, activeAt, lastBirthAt } = milestones;
  if (lastBirthAt !== undefined) {
    return milestones.placentaOutBy === undefined ? 'third' : 'fourth';
  }
  if (secondStageSince(milestones) !== undefined) {
    return 'second';
  }
  if (activeAt !== undefined) {
    return 'active';
  }
  return latentAt === undefined ? 'unexamined' : 'latent';
}

export function isAfterBirth(stage: Stage): boolean {
  return stage === 'third' || stage === 'fourth' || stage === 'postnatal';
}

/** The two hours from the placenta. One that is out but has no time counts from the birth. */
export function fourthStageOf({
  lastBirthAt,
  placentaAt,
  placentaOutBy,
}: Milestones): { from: number; until: number } | undefined {
  if (lastBirthAt === undefined || placentaOutBy === undefined) {
    return undefined;
  }
  const from = placentaAt ?? lastBirthAt;
  return { from, until: from + 2 * HOUR };
}

/** A closed case stays in the stage in which she died, or her care ended. */
export function isPostnatal(milestones: Milestones, now: number): boolean {
  const fourthStage = fourthStageOf(milestones);
  const clock = milestones.diedAt ?? milestones.closedAt ?? now;
  return fourthStage !== undefined && clock >= fourthStage.until;
}
