import { compact } from '../compact';
import { earliest } from '../earliest';
import { OBSERVATIONS } from '../observations/observationTypes';
import { isBornAfterLeaving, type Birth } from '../records/birth';
import type { Handover } from '../records/handover';
import { minuteOf } from '../time';
import { outcomeOfCare } from './closings';
import { entriesOf, isReadingOrDrug, type ReadingOrDrug } from './entries';
import { babiesOf, type Labour } from './labour';
import { mayBeForBaby } from './newbornDrugs';
import { referralDecisionOf } from './referralDecision';
import { handoversInOrder } from './responsibility';

/** She was referred and has set off, and her case has yet to be closed. */
export function hasLeft(labour: Labour): boolean {
  return labour.referral?.leftAt !== undefined && !outcomeOfCare(labour);
}

function isEscortStep({ step }: Handover): boolean {
  return step === 'escort_started' || step === 'escort_ended';
}

/** The escorts' steps since a referral was last called off. */
function escortStepsOf(labour: Labour): Handover[] {
  const decidedAt = referralDecisionOf(labour)?.decidedAt;
  // A colleague's departure can keep a referral that was called off offline.
  const wasKeptAfter = ({ createdAt }: Handover) =>
    decidedAt !== undefined && minuteOf(decidedAt) < minuteOf(createdAt);

  const handovers = handoversInOrder(labour);
  const callOff = handovers
    .filter((handover) => handover.step === 'referral_called_off' && !wasKeptAfter(handover))
    .at(-1);
  if (!callOff) {
    return handovers.filter(isEscortStep);
  }

  const since = handovers.slice(handovers.indexOf(callOff));
  // With no signal she may offer to go on a referral that is already called off.
  const hadHeard = ({ follows }: Handover) => since.some(({ id }) => id === follows);
  const isAfterNewDecision = ({ createdAt }: Handover) =>
    decidedAt !== undefined && minuteOf(createdAt) >= minuteOf(decidedAt);
  return since.filter(isEscortStep).filter((step) => hadHeard(step) || isAfterNewDecision(step));
}

function isSinceLeaving({ at }: ReadingOrDrug, { referral }: Labour): boolean {
  return referral?.leftAt !== undefined && at > minuteOf(referral.leftAt);
}

function entriesSinceLeaving(labour: Labour): ReadingOrDrug[] {
  if (labour.referral?.leftAt === undefined) {
    return [];
  }
  return entriesOf(labour)
    .filter(isReadingOrDrug)
    .filter((entry) => isSinceLeaving(entry, labour));
}

function isAbout(baby: Birth, { entity, record }: ReadingOrDrug): boolean {
  if (entity === 'medication') {
    return mayBeForBaby(record, baby);
  }
  return OBSERVATIONS[record.type].subject === 'baby' && (record.fetus ?? 1) === baby.fetus;
}

/** Born before she left, and not recorded as going along. */
export function mayHaveStayed(baby: Birth, { referral }: Labour): boolean {
  return !referral?.babyGoesAlong && !isBornAfterLeaving(baby, referral);
}

/** Only someone who goes with her can have taken or given it, so it makes its recorder an escort. */
export function isOnTheWay(entry: ReadingOrDrug, labour: Labour): boolean {
  const babiesOnWard = babiesOf(labour).filter((baby) => mayHaveStayed(baby, labour));
  return isSinceLeaving(entry, labour) && !babiesOnWard.some((baby) => isAbout(baby, entry));
}

function recordsOnTheWay(labour: Labour): ReadingOrDrug['record'][] {
  return entriesSinceLeaving(labour)
    .filter((entry) => isOnTheWay(entry, labour))
    .map(({ record }) => record);
}

/** Whoever said that she goes with her, or recorded on the way, and has not said otherwise since. */
function travellersOf(labour: Labour): string[] {
  const onTheWay = recordsOnTheWay(labour);
  const steps = escortStepsOf(labour);

  function isWithHer(userId: string): boolean {
    const last = steps.filter(({ recordedBy }) => recordedBy === userId).at(-1);
    if (last?.step !== 'escort_ended') {
      return true;
    }
    return onTheWay.some(
      ({ recordedBy, createdAt }) => recordedBy === userId && createdAt > last.createdAt,
    );
  }
  return [...new Set([...steps, ...onTheWay].map(({ recordedBy }) => recordedBy))].filter(
    isWithHer,
  );
}

/** When her own closing after they set off ended her escort, which a colleague's reopening does not undo. */
function closedOnTheWayAt(userId: string, labour: Labour): string | undefined {
  const leftAt = labour.referral?.leftAt;
  const ofHerClosings = labour.reopenings.filter(({ closedBy }) => closedBy === userId);
  const closedAt = ofHerClosings
    .map((reopening) => reopening.closedAt)
    .sort()
    .at(-1);
  if (!closedAt || !leftAt || minuteOf(closedAt) <= minuteOf(leftAt)) {
    return undefined;
  }
  const signsOfCare = [
    ...ofHerClosings.filter(({ careGoesOn }) => careGoesOn),
    ...escortStepsOf(labour),
    ...recordsOnTheWay(labour),
  ];
  const hasGoneOn = signsOfCare.some(
    ({ recordedBy, createdAt }) => recordedBy === userId && createdAt > closedAt,
  );
  return hasGoneOn ? undefined : closedAt;
}

/** Who goes with her now. */
export function escortsOf(labour: Labour): string[] {
  return travellersOf(labour).filter((userId) => closedOnTheWayAt(userId, labour) === undefined);
}

/** She has set off, and this member does not go with her. */
export function hasLeftWithout(userId: string, labour: Labour): boolean {
  return hasLeft(labour) && !escortsOf(labour).includes(userId);
}

/** The last entry for this baby since they set off is by someone who goes with the mother. */
export function isWithEscort(baby: Birth, labour: Labour): boolean {
  const last = entriesSinceLeaving(labour)
    .filter((entry) => isAbout(baby, entry))
    .at(-1);
  return last !== undefined && escortsOf(labour).includes(last.record.recordedBy);
}

/** Who said that she goes with her, and is still with her or was for some of the way. */
export function declaredEscortsOf(labour: Labour): string[] {
  const leftAt = labour.referral?.leftAt;
  const steps = escortStepsOf(labour);

  function wasKept(start: Handover): boolean {
    const end = steps
      .slice(steps.indexOf(start))
      .find(({ step, recordedBy }) => step === 'escort_ended' && recordedBy === start.recordedBy);
    if (!end) {
      return true;
    }
    const endedAt = minuteOf(end.createdAt);
    return (
      leftAt !== undefined && endedAt > minuteOf(leftAt) && endedAt > minuteOf(start.createdAt)
    );
  }
  const starts = steps.filter(({ step }) => step === 'escort_started').filter(wasKept);
  return [...new Set(starts.map(({ recordedBy }) => recordedBy))];
}

/** When a midwife first said that she goes with her. */
export function firstEscortedAt(labour: Labour): number | undefined {
  const starts = escortStepsOf(labour).filter(({ step }) => step === 'escort_started');
  return earliest(starts.map(({ createdAt }) => minuteOf(createdAt)));
}

/** When a referred woman was last with a member. Undefined while she is on the ward or escorted. */
export function partedAtOf(labour: Labour): number | undefined {
  const leftAt = labour.referral?.leftAt;
  if (leftAt === undefined || escortsOf(labour).length > 0) {
    return undefined;
  }
  const stepTimes = escortStepsOf(labour).map(({ createdAt }) => createdAt);
  const closingTimes = travellersOf(labour).map((userId) => closedOnTheWayAt(userId, labour));
  return Math.max(...compact([leftAt, ...closingTimes, ...stepTimes]).map(minuteOf));
}
