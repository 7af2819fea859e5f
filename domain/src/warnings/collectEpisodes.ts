import { inEntryOrder } from '../labour/entryOrder';
import type { Reading } from '../labour/readings';
import type { ObservationType } from '../observations/observationTypes';
import { isAhead } from '../time';
import type { RuleCode } from './ruleCodes';
import type { Episode, Finding } from './warning';

/** What one rule says about one reading. */
export interface RuleResult {
  reading: Reading;
  /** What the warning shows, where that is not the reading itself. */
  finding?: Finding;
  abnormal: boolean;
  urgent: boolean;
  severity: number;
}

type AbnormalResults = [RuleResult, ...RuleResult[]];

/** Between two midwives in one minute, the abnormal reading counts as the later. */
function oldestFirst(results: RuleResult[]): RuleResult[] {
  const readings = results.map((result) => ({ ...result.reading, result }));
  return inEntryOrder(readings, ({ result }) => (result.abnormal ? 1 : 0)).map(
    ({ result }) => result,
  );
}

/** An urgent result is worse than any other. Of two equal ones, the later is worse. */
function worseOf(earlier: RuleResult, later: RuleResult): RuleResult {
  if (earlier.urgent !== later.urgent) {
    return earlier.urgent ? earlier : later;
  }
  return earlier.severity > later.severity ? earlier : later;
}

const findingOf = ({ finding, reading }: RuleResult): Finding => finding ?? reading;

function toEpisode(ruleCode: RuleCode, results: AbnormalResults, resolvedAt?: number): Episode {
  const findings = results.map(findingOf);
  const first = findingOf(results[0]);
  const worst = results.reduce(worseOf);
  const urgentResults = results.filter(({ urgent }) => urgent);
  return {
    ruleCode,
    findings,
    first,
    latest: findings.at(-1) ?? first,
    worst: findingOf(worst),
    urgent: worst.urgent,
    urgentSince: urgentResults[0]?.reading.at,
    urgentFindings: urgentResults.map((result) => ({ finding: findingOf(result) })),
    resolvedAt,
  };
}

/** Groups one rule's abnormal readings into episodes, each ended by a normal reading. */
export function collectEpisodes(ruleCode: RuleCode, results: RuleResult[], now: number): Episode[] {
  if (!results.some(({ abnormal }) => abnormal)) {
    return [];
  }

  const episodes: Episode[] = [];
  // A normal reflex must not resolve a slow breathing rate.
  const stillAbnormal = new Set<ObservationType>();
  let open: AbnormalResults | undefined;

  for (const result of oldestFirst(results)) {
    const { at, type } = result.reading;
    if (result.abnormal) {
      stillAbnormal.add(type);
      open = open ? [...open, result] : [result];
    } else if (open && !isAhead(at, now)) {
      stillAbnormal.delete(type);
      if (stillAbnormal.size === 0) {
        episodes.push(toEpisode(ruleCode, open, at));
        open = undefined;
      }
    }
  }
  if (open) {
    episodes.push(toEpisode(ruleCode, open));
  }
  return episodes;
}
