import type { Reading } from '../labour/readings';
import { isAhead } from '../time';
import type { RuleCode } from './ruleCodes';
import { startEpisode, type Episode } from './warning';

/** What one rule makes of one reading. A reading that it has no view on gets no verdict. */
export interface Verdict {
  reading: Reading;
  abnormal: boolean;
  urgent: boolean;
  severity: number;
}

function abnormalLastInAMinute(a: Verdict, b: Verdict): number {
  return a.reading.at - b.reading.at || Number(a.abnormal) - Number(b.abnormal);
}

function isAtLeastAsBad(a: Verdict, b: Verdict): boolean {
  return a.urgent === b.urgent ? a.severity >= b.severity : a.urgent;
}

/** Groups one rule's abnormal readings into runs, each ended by a normal reading. */
export function collectEpisodes(ruleCode: RuleCode, verdicts: Verdict[], now: number): Episode[] {
  const episodes: Episode[] = [];
  // Twins share a run, so one baby's normal heart must not resolve the other's.
  const abnormalFetuses = new Set<number>();
  let open: { episode: Episode; worst: Verdict } | undefined;

  for (const verdict of [...verdicts].sort(abnormalLastInAMinute)) {
    const { reading, abnormal, urgent } = verdict;
    if (abnormal) {
      abnormalFetuses.add(reading.fetus);
    } else if (!isAhead(reading.at, now)) {
      abnormalFetuses.delete(reading.fetus);
    }

    if (abnormal && open) {
      open.worst = isAtLeastAsBad(verdict, open.worst) ? verdict : open.worst;
      open.episode.findings.push(reading);
      open.episode.latest = reading;
      open.episode.worst = open.worst.reading;
      open.episode.urgent = open.worst.urgent;
    } else if (abnormal) {
      open = { episode: startEpisode(ruleCode, reading, urgent), worst: verdict };
      episodes.push(open.episode);
    } else if (open && abnormalFetuses.size === 0) {
      open.episode.resolvedAt = reading.at;
      open = undefined;
    }
  }
  return episodes;
}
