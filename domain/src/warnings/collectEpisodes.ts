import { inEntryOrder } from '../labour/entryOrder';
import type { Reading } from '../labour/readings';
import { isAhead } from '../time';
import type { RuleCode } from './ruleCodes';
import type { Episode } from './warning';

/** What one rule says about one reading. */
export interface RuleResult {
  reading: Reading;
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

function toEpisode(ruleCode: RuleCode, results: AbnormalResults, resolvedAt?: number): Episode {
  const findings = results.map(({ reading }) => reading);
  const first = results[0].reading;
  const { reading: worst, urgent } = results.reduce(worseOf);
  return { ruleCode, findings, first, latest: findings.at(-1) ?? first, worst, urgent, resolvedAt };
}

/** Groups one rule's abnormal readings into episodes, each ended by a normal reading. */
export function collectEpisodes(ruleCode: RuleCode, results: RuleResult[], now: number): Episode[] {
  if (!results.some(({ abnormal }) => abnormal)) {
    return [];
  }

  const episodes: Episode[] = [];
  // Twins share an episode, so one baby's normal heart rate must not resolve the other's.
  const abnormalFetuses = new Set<number>();
  let open: AbnormalResults | undefined;

  for (const result of oldestFirst(results)) {
    const { at, fetus } = result.reading;
    if (result.abnormal) {
      abnormalFetuses.add(fetus);
      open = open ? [...open, result] : [result];
    } else if (open && !isAhead(at, now)) {
      abnormalFetuses.delete(fetus);
      if (abnormalFetuses.size === 0) {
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
