import { LIMITS } from '../limits';
import { always, type ReadingRule } from '../readingRule';

const { fhr, moulding, highHead, babyBreathing, babyTemp } = LIMITS;

const abnormalHeartRate: ReadingRule<'fhr'> = {
  code: 'fhr_abnormal',
  type: 'fhr',
  isAbnormal: ({ bpm }) => bpm < fhr.below || bpm > fhr.above,
  isUrgent: ({ bpm }) => bpm < fhr.urgentBelow || bpm > fhr.urgentAbove,
  severity: ({ bpm }) => Math.max(fhr.below - bpm, bpm - fhr.above),
  offScale: ['absent', 'below', 'above'],
};

const abnormalLiquor: ReadingRule<'liquor'> = {
  code: 'liquor_abnormal',
  type: 'liquor',
  isAbnormal: ({ code }) => code === 'M' || code === 'B' || code === 'A',
  // Membranes do not close again, so "intact" says nothing about the liquor.
  isNormal: ({ code }) => code === 'C',
};

const severeMoulding: ReadingRule<'moulding'> = {
  code: 'moulding_severe',
  type: 'moulding',
  isAbnormal: ({ grade }) => grade === moulding.grade,
  isUrgent: always,
};

const headStillHigh: ReadingRule<'descent'> = {
  code: 'head_high',
  type: 'descent',
  opensOnlyWhen: ({ mayBeFirstBirth, activePhaseBegun }) => mayBeFirstBirth && activePhaseBegun,
  isAbnormal: ({ fifths }) => fifths === highHead.fifths,
  resolvesAtBirth: true,
};

const unwellBaby: ReadingRule<'baby_check'> = {
  code: 'baby_danger',
  type: 'baby_check',
  isAbnormal: ({ code }) => code !== 'well',
  isUrgent: always,
  // A sign such as a fit is worse than any number in the same warning.
  severity: () => Infinity,
};

const abnormalBabyBreathing: ReadingRule<'baby_breathing'> = {
  code: 'baby_danger',
  type: 'baby_breathing',
  isAbnormal: ({ perMinute }) => perMinute < babyBreathing.below || perMinute > babyBreathing.above,
  isUrgent: always,
  severity: ({ perMinute }) =>
    Math.max(babyBreathing.below - perMinute, perMinute - babyBreathing.above),
};

const abnormalBabyTemperature: ReadingRule<'baby_temp'> = {
  code: 'baby_danger',
  type: 'baby_temp',
  isAbnormal: ({ celsius }) => celsius < babyTemp.below || celsius > babyTemp.above,
  isUrgent: ({ celsius }) => celsius < babyTemp.urgentBelow || celsius > babyTemp.above,
  severity: ({ celsius }) => Math.max(babyTemp.urgentBelow - celsius, celsius - babyTemp.above),
};

export const BABY_RULES = [
  abnormalHeartRate,
  abnormalLiquor,
  severeMoulding,
  headStillHigh,
  unwellBaby,
  abnormalBabyBreathing,
  abnormalBabyTemperature,
];
