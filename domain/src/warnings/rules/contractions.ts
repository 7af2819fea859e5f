import { LIMITS } from '../limits';
import { always, type ReadingRule } from '../readingRule';

const { countAbove, secondsAbove, weakCountUpTo, weakSecondsBelow } = LIMITS.contractions;

const excessiveContractions: ReadingRule<'contraction'> = {
  code: 'contractions_excessive',
  type: 'contraction',
  opensOnlyWhen: ({ onOxytocin }) => onOxytocin,
  isAbnormal: ({ count }) => count > countAbove,
  isUrgent: always,
  offScale: ['above'],
};

const frequentContractions: ReadingRule<'contraction'> = {
  code: 'contractions_frequent',
  type: 'contraction',
  opensOnlyWhen: ({ onOxytocin }) => !onOxytocin,
  isAbnormal: ({ count }) => count > countAbove,
  offScale: ['above'],
};

const longContractions: ReadingRule<'contraction'> = {
  code: 'contractions_long',
  type: 'contraction',
  isAbnormal: ({ seconds = 0 }) => seconds > secondsAbove,
  isUrgent: (_, { onOxytocin }) => onOxytocin,
  severity: ({ seconds = 0 }) => seconds,
};

const weakContractions: ReadingRule<'contraction'> = {
  code: 'contractions_weak',
  type: 'contraction',
  opensOnlyWhen: ({ activePhaseBegun }) => activePhaseBegun,
  isAbnormal: ({ count, seconds = 0 }) => count <= weakCountUpTo || seconds < weakSecondsBelow,
  severity: ({ count, seconds = 0 }) => -count * seconds,
};

export const CONTRACTION_RULES = [
  excessiveContractions,
  frequentContractions,
  longContractions,
  weakContractions,
];
