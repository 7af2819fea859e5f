import {
  assessLabour,
  dueTimesOf,
  labourAsOf,
  MINUTE,
  timelineOf,
  type Due,
  type Labour,
} from '@lahira/domain';
import { viewOf } from '@observations/observationViews';
import { isObservationKind } from '../inputs';
import { NEARLY_DUE, stepsOf, type Step } from '../steps';

const PAPER_COLUMN = 30 * MINUTE;

/** When she sets a time well in the past, she is probably copying paper notes. */
export function isPaperTime(time: number, now: number): boolean {
  return now - time > PAPER_COLUMN + 5 * MINUTE;
}

/** What was due at that time. What she has skipped is not on the paper, so it waits its next turn. */
export function columnSteps(labour: Labour, time: number, skipped: Due[]): Step[] {
  const then = labourAsOf(labour, time);
  const assessment = assessLabour(then, time);
  const due = dueTimesOf(then, timelineOf(then), assessment.warnings, time, skipped);
  const isDue = ({ kind, fetus = 1 }: Step) =>
    due.some((next) => next.type === kind && next.fetus === fetus && next.at < time + NEARLY_DUE);
  const goesWithDilation = ({ kind }: Step) =>
    isObservationKind(kind) && viewOf(kind).round === 'with dilation';
  return stepsOf('round', then, { ...assessment, due }, time).filter(
    (step) => isDue(step) || goesWithDilation(step),
  );
}

/** The first column after `time` that has something to ask. Undefined if none has, up to now. */
export function nextColumn(
  time: number,
  now: number,
  stepsAt: (time: number) => Step[],
): { time: number; steps: Step[] } | undefined {
  for (let next = time + PAPER_COLUMN; next <= now; next += PAPER_COLUMN) {
    const steps = stepsAt(next);
    if (steps.length > 0) {
      return { time: next, steps };
    }
  }
  return undefined;
}
