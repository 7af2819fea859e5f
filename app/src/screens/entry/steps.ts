import {
  AFTER_BIRTH_TYPES,
  babiesLeftBehind,
  EVERY_CHECK_TYPES,
  fetusNumbers,
  hasLeft,
  hasLeftWithout,
  isAfterBirth,
  isInfusion,
  MINUTE,
  OBSERVATION_TYPES,
  OBSERVATIONS,
  patientOfDue,
  POSTNATAL_TYPES,
  subjectsOf,
  twinNumberOf,
  type Assessment,
  type Labour,
  type ObservationType,
  type ReadingOrDrug,
} from '@lahira/domain';
import { viewOf } from '@observations/observationViews';
import { isObservationKind, type EntryKind } from './inputs';

/** One sheet of an entry flow. */
export interface Step {
  kind: EntryKind;
  /** Which twin it is about. */
  fetus?: number;
}

/** A kind gets a sheet for each baby that it applies to. A step is one sheet, for one baby. */
export type EntryFlow = 'round' | 'fullExam' | EntryKind | Step;

/** What falls due this soon joins the round, to save her coming back for it. */
export const NEARLY_DUE = 15 * MINUTE;

function roundTypes({ stage, due }: Assessment, now: number): ObservationType[] {
  const askedFor = (when: 'always' | 'with dilation') =>
    OBSERVATION_TYPES.filter((type) => viewOf(type).round === when);
  const nearlyDue = OBSERVATION_TYPES.filter((type) =>
    due.some((next) => next.type === type && next.at < now + NEARLY_DUE),
  );
  if (stage === 'postnatal') {
    const inCheckOrder = AFTER_BIRTH_TYPES.filter((type) => nearlyDue.includes(type));
    return nearlyDue.length > 0 ? [...new Set([...inCheckOrder, ...nearlyDue])] : POSTNATAL_TYPES;
  }
  if (isAfterBirth(stage)) {
    return [...new Set<ObservationType>([...EVERY_CHECK_TYPES, ...nearlyDue, 'baby_check'])];
  }
  const withDilation = nearlyDue.includes('dilation') ? askedFor('with dilation') : [];
  return [...new Set([...askedFor('always'), ...nearlyDue, ...withDilation])];
}

function kindsOf(flow: Exclude<EntryFlow, Step>, assessment: Assessment, now: number): EntryKind[] {
  if (flow === 'fullExam') {
    return OBSERVATION_TYPES.filter((type) => viewOf(type).inFullExam);
  }
  return flow === 'round' ? roundTypes(assessment, now) : [flow];
}

/** The sheet for the next reading of this type, from the mother or from this baby. */
export function stepFor(type: ObservationType, fetus: number, labour: Labour): Step {
  return OBSERVATIONS[type].subject === 'mother'
    ? { kind: type }
    : { kind: type, fetus: twinNumberOf(labour.case, fetus) };
}

export function stepsOf(
  flow: EntryFlow,
  labour: Labour,
  assessment: Assessment,
  now: number,
): Step[] {
  if (typeof flow === 'object') {
    return [flow];
  }
  return kindsOf(flow, assessment, now).flatMap((kind): Step[] => {
    if (!isObservationKind(kind) || OBSERVATIONS[kind].subject === 'mother') {
      return [{ kind }];
    }
    const present = subjectsOf(kind, labour);
    // With nobody to measure, as for a heart rate after the birth, it is a late entry about any baby.
    const isLateEntry = present.length === 0 && flow === kind;
    const fetuses = isLateEntry ? fetusNumbers(labour.case) : present;
    return fetuses.map((fetus) => stepFor(kind, fetus, labour));
  });
}

/** Where a referred mother has left her baby, a round asks only about whoever is with this midwife. */
export function roundStepsFor(
  userId: string,
  labour: Labour,
  assessment: Assessment,
  now: number,
): Step[] {
  // With no answer the baby may be with either midwife.
  const areApart = hasLeft(labour) && labour.referral?.babyGoesAlong === false;
  const onWard = areApart ? babiesLeftBehind(labour) : [];
  if (onWard.length > 0 && hasLeftWithout(userId, labour)) {
    return onWard.map((fetus) => stepFor('baby_check', fetus, labour));
  }
  const due = assessment.due.filter((check) => !onWard.includes(patientOfDue(check)));
  return stepsOf('round', labour, { ...assessment, due }, now).filter(
    ({ kind, fetus = 1 }) => !(kind === 'baby_check' && onWard.includes(fetus)),
  );
}

/** The steps so far, and then those of `wanted` that are not among them. */
export function withLaterSteps(soFar: Step[], wanted: Step[]): Step[] {
  const isNew = ({ kind, fetus }: Step) =>
    !soFar.some((step) => step.kind === kind && step.fetus === fetus);
  return [...soFar, ...wanted.filter(isNew)];
}

export type EditableEntry = ReadingOrDrug;

export function stepOfEntry({ entity, record }: EditableEntry): Step {
  if (entity === 'observation') {
    return { kind: record.type, fetus: record.fetus };
  }
  return { kind: isInfusion(record) ? 'oxytocin' : 'drug' };
}
