import { compact } from '../compact';
import { groupBy } from '../groupBy';
import { isOnOxytocin } from '../labour/oxytocin';
import { isOffScale, type Reading } from '../labour/readings';
import type { Timeline } from '../labour/timeline';
import type { OffScale } from '../observations/defineObservation';
import type { ObservationType } from '../observations/observationTypes';
import { collectEpisodes, type RuleResult } from './collectEpisodes';
import type { Circumstances, ReadingRule } from './readingRule';
import { BABY_RULES } from './rules/baby';
import { CONTRACTION_RULES } from './rules/contractions';
import { MOTHER_RULES } from './rules/mother';
import type { Episode } from './warning';

type Rule = ReadingRule<ObservationType>;

const RULES = [...BABY_RULES, ...CONTRACTION_RULES, ...MOTHER_RULES] as Rule[];

/** Worse than any number on the scale. */
const OFF_SCALE_SEVERITY: Record<OffScale, number> = { above: 1000, below: 2000, absent: 3000 };

function circumstancesOf(reading: Reading, { infusions, progress }: Timeline): Circumstances {
  return {
    onOxytocin: isOnOxytocin(reading, infusions),
    activePhaseBegun: progress !== undefined && progress.start.at <= reading.at,
  };
}

/** Undefined where the reading neither opens nor resolves the rule's warning. */
function applyRule(reading: Reading, rule: Rule, timeline: Timeline): RuleResult | undefined {
  if (!isOffScale(reading) && !rule.isAbnormal(reading)) {
    const isNormal = rule.isNormal?.(reading) ?? true;
    return isNormal ? { reading, abnormal: false, urgent: false, severity: 0 } : undefined;
  }
  const circumstances = circumstancesOf(reading, timeline);
  if (rule.opensOnlyWhen && !rule.opensOnlyWhen(circumstances)) {
    return undefined;
  }
  if (isOffScale(reading)) {
    const severity = OFF_SCALE_SEVERITY[reading.offScale];
    return rule.offScale?.includes(reading.offScale)
      ? { reading, abnormal: true, urgent: true, severity }
      : undefined;
  }
  return {
    reading,
    abnormal: true,
    urgent: rule.isUrgent?.(reading, circumstances) ?? false,
    severity: rule.severity?.(reading) ?? 0,
  };
}

/** The episodes of every rule that looks at one reading at a time. */
export function readingEpisodes(timeline: Timeline, now: number): Episode[] {
  const byType = groupBy(timeline.readings, ({ type }) => type);
  return RULES.flatMap((rule) => {
    const readings = byType.get(rule.type) ?? [];
    const results = compact(readings.map((reading) => applyRule(reading, rule, timeline)));
    return collectEpisodes(rule.code, results, now);
  });
}
