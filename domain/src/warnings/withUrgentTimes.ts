import type { Assessment } from '../labour/assessLabour';
import type { Labour } from '../labour/labour';
import { splitByBaby, type Warning } from './warning';
import { applyRules } from './warningsOf';

/** For looking back: each twin's warnings apart, with when and by what each one turned urgent. */
export function withUrgentTimes(labour: Labour, assessment: Assessment, now: number): Warning[] {
  // A closed case stores its warnings without either, so the rules are asked again.
  const episodes = applyRules(labour, assessment, now);

  return assessment.warnings.flatMap(splitByBaby).map((warning) => {
    const { ruleCode, first, urgent } = warning;
    const same = episodes.find(
      (episode) =>
        episode.ruleCode === ruleCode && episode.first.id === first.id && episode.urgent === urgent,
    );
    const urgentSince = same?.urgentSince ?? (urgent ? first.at : undefined);
    return { ...warning, urgentSince, urgentFindings: same?.urgentFindings };
  });
}
