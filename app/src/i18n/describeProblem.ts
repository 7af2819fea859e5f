import {
  RANGES,
  TEXT_LIMITS,
  type PlainProblem,
  type RangeName,
  type TextSize,
} from '@lahira/domain';
import type { Locale } from './locale';

/** The words for a schema's `Problem` code. */
export function describeProblem(problem: string, { words, format }: Locale): string {
  const [kind, subject] = problem.split(':');
  if (kind === 'range') {
    const { min, max } = RANGES[subject as RangeName];
    return words.problems.range(format.number(min), format.number(max));
  }
  if (kind === 'step') {
    const { step } = RANGES[subject as RangeName];
    return step === 1 ? words.problems.whole : words.problems.step(format.number(step));
  }
  if (kind === 'long') {
    return words.problems.long(format.number(TEXT_LIMITS[subject as TextSize]));
  }
  return words.problems[problem as PlainProblem] ?? words.problems.invalid;
}
