import {
  AFTER_BIRTH_CHECK,
  fetusNumbers,
  isAfterBirth,
  isInfusion,
  LABOUR_TYPES,
  MINUTE,
  OBSERVATION_TYPES,
  runningInfusion,
  twinNumberOf,
  unbornFetuses,
  type Assessment,
  type Entry,
  type Labour,
} from '@lahira/domain';
import type { EntryKind } from './inputs';

/** One sheet of a chain. */
export interface Step {
  kind: EntryKind;
  /** Which twin's heart. */
  fetus?: number;
}

export type EntryFlow = 'round' | 'fullExam' | EntryKind;

const ROUND: EntryKind[] = ['fhr', 'contraction', 'pulse'];

/** Found in the same vaginal examination as the dilation. */
const WITH_DILATION: EntryKind[] = ['descent', 'liquor', 'moulding'];

/** What falls due this soon joins the round, to save her coming back for it. */
const NEARLY_DUE = 15 * MINUTE;

function kindsOf(flow: EntryFlow, { stage, due }: Assessment, now: number): readonly EntryKind[] {
  if (flow === 'fullExam') {
    return LABOUR_TYPES;
  }
  if (flow === 'round') {
    const dueTypes = OBSERVATION_TYPES.filter((type) =>
      due.some((next) => next.type === type && next.at < now + NEARLY_DUE),
    );
    const always = isAfterBirth(stage) ? AFTER_BIRTH_CHECK : ROUND;
    return [
      ...new Set([...always, ...dueTypes, ...(dueTypes.includes('dilation') ? WITH_DILATION : [])]),
    ];
  }
  return [flow];
}

export function stepsOf(
  flow: EntryFlow,
  labour: Labour,
  assessment: Assessment,
  now: number,
): Step[] {
  // After the birth a heart rate can only be a late entry, and may be any baby's.
  const fetuses = isAfterBirth(assessment.stage)
    ? fetusNumbers(labour.case)
    : unbornFetuses(labour);
  return kindsOf(flow, assessment, now).flatMap((kind): Step[] =>
    kind === 'fhr'
      ? fetuses.map((fetus) => ({ kind, fetus: twinNumberOf(labour.case, fetus) }))
      : [{ kind }],
  );
}

export type EditableEntry = Extract<Entry, { entity: 'observation' | 'medication' }>;

export function stepOfEntry({ entity, record }: EditableEntry): Step {
  if (entity === 'observation') {
    return { kind: record.type, fetus: record.fetus };
  }
  return { kind: isInfusion(record) ? 'oxytocin' : 'drug' };
}

/** The times of the entries that a new one of this step must count as later than. */
export function followedTimes(
  { kind, fetus = 1 }: Step,
  { readings, infusions }: Assessment,
): number[] {
  if (kind !== 'oxytocin') {
    return readings
      .filter((reading) => reading.type === kind && reading.fetus === fetus)
      .map(({ at }) => at);
  }
  // A stop in the minute of the contractions that caused it would say that no drip was running.
  const isRunning = runningInfusion(infusions, Infinity) !== undefined;
  const contractions = readings.filter(({ type }) => isRunning && type === 'contraction');
  return [...infusions, ...contractions].map(({ at }) => at);
}
