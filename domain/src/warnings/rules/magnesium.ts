import { courseAt } from '../../labour/magnesium';
import { measuredOf } from '../../labour/readings';
import type { Timeline } from '../../labour/timeline';
import { sum } from '../../numbers';
import { collectEpisodes, type RuleResult } from '../collectEpisodes';
import { LIMITS } from '../limits';
import { always, type ReadingRule } from '../readingRule';
import type { Episode } from '../warning';

const { magnesium, urine } = LIMITS;

const slowBreathing: ReadingRule<'breathing'> = {
  code: 'magnesium_toxicity',
  type: 'breathing',
  opensOnlyWhen: ({ onMagnesium }) => onMagnesium,
  isAbnormal: ({ perMinute }) => perMinute < magnesium.breathingBelow,
  isUrgent: always,
  severity: ({ perMinute }) => magnesium.breathingBelow - perMinute,
};

const absentReflex: ReadingRule<'reflex'> = {
  code: 'magnesium_toxicity',
  type: 'reflex',
  opensOnlyWhen: ({ onMagnesium }) => onMagnesium,
  isAbnormal: ({ code }) => code === 'absent',
  isUrgent: always,
};

export const MAGNESIUM_RULES = [slowBreathing, absentReflex];

/** Each measured volume is judged together with the others of the hours before it. */
export function lowUrineEpisodes({ readings, magnesiumCourses }: Timeline, now: number): Episode[] {
  const volumes = measuredOf(readings, 'urine').filter(({ ml }) => ml !== undefined);
  const results: RuleResult[] = [];
  for (const reading of volumes) {
    const { id, at } = reading;
    const countedFrom = at - urine.within;
    const counted = volumes.filter((volume) => volume.at > countedFrom && volume.at <= at);
    const total = sum(counted.map(({ ml = 0 }) => ml));
    const course = courseAt(at, magnesiumCourses);
    const wasOnMagnesiumThroughout = course !== undefined && course.from <= countedFrom;
    const abnormal = total < urine.mlBelow;
    if (!abnormal || wasOnMagnesiumThroughout) {
      const finding = { type: 'urine_total', id, at, ml: total } as const;
      results.push({ reading, finding, abnormal, urgent: false, severity: -total });
    }
  }
  return collectEpisodes('urine_low', results, now);
}
