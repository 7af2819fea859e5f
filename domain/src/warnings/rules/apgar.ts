import { babiesOf, type Labour } from '../../labour/labour';
import { minuteOf } from '../../time';
import type { Episode, Finding } from '../warning';

type LowScore = Extract<Finding, { type: 'apgar' }>;

function lowScores(labour: Labour): LowScore[] {
  const scores: LowScore[] = [];
  for (const { id, fetus, birthAt, liveBirth, apgar5 } of babiesOf(labour)) {
    if (liveBirth && apgar5 !== undefined && apgar5 < 7) {
      scores.push({ type: 'apgar', id, at: minuteOf(birthAt), score: apgar5, fetus });
    }
  }
  return scores.sort((a, b) => a.at - b.at);
}

/** A live baby under 7 at five minutes. It never resolves. */
export function apgarEpisodes(labour: Labour): Episode[] {
  const findings = lowScores(labour);
  const first = findings[0];
  const latest = findings.at(-1);
  if (!first || !latest) {
    return [];
  }
  const worst = findings.reduce((lowest, baby) => (baby.score < lowest.score ? baby : lowest));
  return [{ ruleCode: 'apgar_low', findings, first, latest, worst, urgent: true }];
}
