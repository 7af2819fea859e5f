import { always, type ReadingRule } from '../readingRule';

const abnormalHeartRate: ReadingRule<'fhr'> = {
  code: 'fhr_abnormal',
  type: 'fhr',
  isAbnormal: ({ bpm }) => bpm < 110 || bpm > 160,
  isUrgent: ({ bpm }) => bpm < 100 || bpm > 180,
  severity: ({ bpm }) => Math.max(110 - bpm, bpm - 160),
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
  isAbnormal: ({ grade }) => grade === 3,
  isUrgent: always,
};

export const BABY_RULES = [abnormalHeartRate, abnormalLiquor, severeMoulding];
