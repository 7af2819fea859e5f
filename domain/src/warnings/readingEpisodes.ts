import { compact } from '../compact';
import { earliest } from '../earliest';
import { groupBy } from '../groupBy';
import type { Labour } from '../labour/labour';
import { courseAt } from '../labour/magnesium';
import { isOnOxytocin } from '../labour/oxytocin';
import { isOffScale, type Reading } from '../labour/readings';
import type { Timeline } from '../labour/timeline';
import type { OffScale } from '../observations/defineObservation';
import type { ObservationType } from '../observations/observationTypes';
import { isAhead } from '../time';
import { collectEpisodes, type RuleResult } from './collectEpisodes';
import type { Circumstances, ReadingRule } from './readingRule';
import type { RuleCode } from './ruleCodes';
import { mayBeFirstBirth } from './rules/admission';
import { BABY_RULES } from './rules/baby';
import { CONTRACTION_RULES } from './rules/contractions';
import { MAGNESIUM_RULES } from './rules/magnesium';
import { MOTHER_RULES } from './rules/mother';
import type { Episode, Finding } from './warning';

type Rule = ReadingRule<ObservationType>;

const RULES = [...BABY_RULES, ...CONTRACTION_RULES, ...MOTHER_RULES, ...MAGNESIUM_RULES] as Rule[];
const RULES_BY_CODE = [...groupBy(RULES, ({ code }) => code)];

/** Worse than any number on the scale. */
const OFF_SCALE_SEVERITY: Record<OffScale, number> = { above: 1000, below: 2000, absent: 3000 };

/** Higher is worse. Zero for a finding that the rule does not rank. */
export function severityOf(ruleCode: RuleCode, finding: Finding): number {
  if (!('stored' in finding)) {
    return 0;
  }
  if (isOffScale(finding)) {
    return OFF_SCALE_SEVERITY[finding.offScale];
  }
  const rule = RULES.find(({ code, type }) => code === ruleCode && type === finding.type);
  return rule?.severity?.(finding) ?? 0;
}

function circumstancesOf(
  reading: Reading,
  labour: Labour,
  { dripChanges, magnesiumCourses, progress }: Timeline,
): Circumstances {
  return {
    onOxytocin: isOnOxytocin(reading, dripChanges),
    onMagnesium: courseAt(reading.at, magnesiumCourses) !== undefined,
    mayBeFirstBirth: mayBeFirstBirth(labour),
    activePhaseBegun: progress !== undefined && progress.start.at <= reading.at,
  };
}

/** Undefined where the reading neither opens nor resolves the rule's warning. */
function applyRule(
  reading: Reading,
  rule: Rule,
  labour: Labour,
  timeline: Timeline,
): RuleResult | undefined {
  if (!isOffScale(reading) && !rule.isAbnormal(reading)) {
    const isNormal = rule.isNormal?.(reading) ?? true;
    return isNormal ? { reading, abnormal: false, urgent: false, severity: 0 } : undefined;
  }
  const circumstances = circumstancesOf(reading, labour, timeline);
  if (rule.opensOnlyWhen && !rule.opensOnlyWhen(circumstances)) {
    return undefined;
  }
  const severity = severityOf(rule.code, reading);
  if (isOffScale(reading)) {
    return rule.offScale?.includes(reading.offScale)
      ? { reading, abnormal: true, urgent: true, severity }
      : undefined;
  }
  return {
    reading,
    abnormal: true,
    urgent: rule.isUrgent?.(reading, circumstances) ?? false,
    severity,
  };
}

function resolvedByBirth(episode: Episode, { milestones }: Timeline, now: number): Episode {
  const birthAt = compact([milestones.firstBirthAt, milestones.lastBirthAt]).find(
    (time) => time >= episode.latest.at && !isAhead(time, now),
  );
  return { ...episode, resolvedAt: earliest([episode.resolvedAt, birthAt]) };
}

/** The episodes of every rule that looks at one reading at a time. Each twin is judged alone. */
export function readingEpisodes(labour: Labour, timeline: Timeline, now: number): Episode[] {
  const byType = groupBy(timeline.readings, ({ type }) => type);
  const resultsOf = (rule: Rule) =>
    compact(
      (byType.get(rule.type) ?? []).map((reading) => applyRule(reading, rule, labour, timeline)),
    );

  return RULES_BY_CODE.flatMap(([code, rules]) => {
    const byBaby = groupBy(rules.flatMap(resultsOf), ({ reading }) => reading.fetus);
    const episodes = [...byBaby.values()].flatMap((results) => collectEpisodes(code, results, now));
    return rules.some(({ resolvesAtBirth }) => resolvesAtBirth)
      ? episodes.map((episode) => resolvedByBirth(episode, timeline, now))
      : episodes;
  });
}
