import { groupBy } from '../groupBy';
import type { Timeline } from '../labour/timeline';
import { runningInfusion } from '../labour/oxytocin';
import type { Reading } from '../labour/readings';
import type { ObservationType, OffScale } from '../records/observation';
import { collectEpisodes, type Verdict } from './collectEpisodes';
import type { Circumstances, ReadingRule } from './readingRule';
import { BABY_RULES } from './rules/baby';
import { CONTRACTION_RULES } from './rules/contractions';
import { MOTHER_RULES } from './rules/mother';
import type { Episode } from './warning';

type Rule = ReadingRule<ObservationType>;

const RULES = [...BABY_RULES, ...CONTRACTION_RULES, ...MOTHER_RULES] as Rule[];

/** Worse than any number on the scale. */
const OFF_SCALE_BADNESS: Record<OffScale, number> = { above: 1000, below: 2000, absent: 3000 };

function circumstancesAt(time: number, { infusions, progress }: Timeline): Circumstances {
  return {
    oxytocinRunning: runningInfusion(infusions, time) !== undefined,
    activePhaseBegun: progress !== undefined && progress.start.at <= time,
  };
}

function verdictOn(reading: Reading, rule: Rule, timeline: Timeline): Verdict | undefined {
  if (!('offScale' in reading) && !rule.isAbnormal(reading)) {
    const isNormal = rule.isNormal?.(reading) ?? true;
    return isNormal ? { reading, abnormal: false, urgent: false, severity: 0 } : undefined;
  }
  const circumstances = circumstancesAt(reading.at, timeline);
  if (rule.opensOnlyWhen && !rule.opensOnlyWhen(circumstances)) {
    return undefined;
  }
  if ('offScale' in reading) {
    const severity = OFF_SCALE_BADNESS[reading.offScale];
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

/** The runs of every rule that judges one reading at a time. */
export function readingEpisodes(timeline: Timeline, now: number): Episode[] {
  const byType = groupBy(timeline.readings, ({ type }) => type);
  return RULES.flatMap((rule) => {
    const verdicts = (byType.get(rule.type) ?? []).flatMap(
      (reading) => verdictOn(reading, rule, timeline) ?? [],
    );
    return collectEpisodes(rule.code, verdicts, now);
  });
}
