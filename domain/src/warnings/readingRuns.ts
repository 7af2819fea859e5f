import { groupBy } from '../groupBy';
import type { Course } from '../labour/course';
import { runningInfusion } from '../labour/oxytocin';
import type { Reading } from '../labour/readings';
import type { ObservationType, OffScale } from '../records/observation';
import { collectRuns, type Verdict } from './collectRuns';
import type { Circumstances, ReadingRule } from './readingRule';
import { BABY_RULES } from './rules/baby';
import { CONTRACTION_RULES } from './rules/contractions';
import { MOTHER_RULES } from './rules/mother';
import type { Run } from './warning';

type Rule = ReadingRule<ObservationType>;

const RULES = [...BABY_RULES, ...CONTRACTION_RULES, ...MOTHER_RULES] as Rule[];

/** Worse than any number on the scale. */
const OFF_SCALE_BADNESS: Record<OffScale, number> = { above: 1000, below: 2000, absent: 3000 };

function circumstancesAt(time: number, { infusions, progress }: Course): Circumstances {
  return {
    oxytocinRunning: runningInfusion(infusions, time) !== undefined,
    activePhaseBegun: progress !== undefined && progress.start.at <= time,
  };
}

function verdictOn(reading: Reading, rule: Rule, course: Course): Verdict | undefined {
  if (!('offScale' in reading) && !rule.isAbnormal(reading)) {
    const isNormal = rule.isNormal?.(reading) ?? true;
    return isNormal ? { reading, abnormal: false, urgent: false, badness: 0 } : undefined;
  }
  const circumstances = circumstancesAt(reading.at, course);
  if (rule.opensOnlyWhen && !rule.opensOnlyWhen(circumstances)) {
    return undefined;
  }
  if ('offScale' in reading) {
    const badness = OFF_SCALE_BADNESS[reading.offScale];
    return rule.offScale?.includes(reading.offScale)
      ? { reading, abnormal: true, urgent: true, badness }
      : undefined;
  }
  return {
    reading,
    abnormal: true,
    urgent: rule.isUrgent?.(reading, circumstances) ?? false,
    badness: rule.badness?.(reading) ?? 0,
  };
}

/** The runs of every rule that judges one reading at a time. */
export function readingRuns(course: Course, now: number): Run[] {
  const byType = groupBy(course.readings, ({ type }) => type);
  return RULES.flatMap((rule) => {
    const verdicts = (byType.get(rule.type) ?? []).flatMap(
      (reading) => verdictOn(reading, rule, course) ?? [],
    );
    return collectRuns(rule.code, verdicts, now);
  });
}
