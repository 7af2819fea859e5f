import type { Assessment } from '../labour/assessLabour';
import type { Labour } from '../labour/labour';
import { signsFirstUrgentAt } from './rules/dangerSigns';
import { splitByBaby, type Warning } from './warning';
import { applyRules } from './warningsOf';

/** For looking back: each twin's warnings apart, with `urgentSince` on all that were ever urgent. */
export function withUrgentTimes(labour: Labour, assessment: Assessment, now: number): Warning[] {
  // A closed case stores its warnings without that time, so the rules are asked again.
  const episodes = applyRules(labour, assessment, now);

  function turnedUrgentAt({ ruleCode, findings, first, urgent }: Warning): number | undefined {
    if (ruleCode === 'danger_sign') {
      return signsFirstUrgentAt(findings, episodes);
    }
    if (!urgent) {
      return undefined;
    }
    const same = episodes.find(
      (episode) => episode.ruleCode === ruleCode && episode.first.id === first.id,
    );
    return same?.urgentSince ?? first.at;
  }

  return assessment.warnings
    .flatMap(splitByBaby)
    .map((warning) => ({ ...warning, urgentSince: turnedUrgentAt(warning) }));
}
