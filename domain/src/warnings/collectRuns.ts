import type { Reading } from '../labour/readings';
import { isAhead } from '../time';
import type { RuleCode } from './ruleCodes';
import { startRun, type Run } from './warning';

/** What one rule makes of one reading. A reading that it has no view on gets no verdict. */
export interface Verdict {
  reading: Reading;
  abnormal: boolean;
  urgent: boolean;
  badness: number;
}

function abnormalLastInAMinute(a: Verdict, b: Verdict): number {
  return a.reading.at - b.reading.at || Number(a.abnormal) - Number(b.abnormal);
}

function isAtLeastAsBad(a: Verdict, b: Verdict): boolean {
  return a.urgent === b.urgent ? a.badness >= b.badness : a.urgent;
}

/** Groups one rule's abnormal readings into runs, each ended by a normal reading. */
export function collectRuns(ruleCode: RuleCode, verdicts: Verdict[], now: number): Run[] {
  const runs: Run[] = [];
  // Twins share a run, so one baby's normal heart must not resolve the other's.
  const abnormalFetuses = new Set<number>();
  let open: { run: Run; worst: Verdict } | undefined;

  for (const verdict of [...verdicts].sort(abnormalLastInAMinute)) {
    const { reading, abnormal, urgent } = verdict;
    if (abnormal) {
      abnormalFetuses.add(reading.fetus);
    } else if (!isAhead(reading.at, now)) {
      abnormalFetuses.delete(reading.fetus);
    }

    if (abnormal && open) {
      open.worst = isAtLeastAsBad(verdict, open.worst) ? verdict : open.worst;
      open.run.findings.push(reading);
      open.run.latest = reading;
      open.run.worst = open.worst.reading;
      open.run.urgent = open.worst.urgent;
    } else if (abnormal) {
      open = { run: startRun(ruleCode, reading, urgent), worst: verdict };
      runs.push(open.run);
    } else if (open && abnormalFetuses.size === 0) {
      open.run.resolvedAt = reading.at;
      open = undefined;
    }
  }
  return runs;
}
