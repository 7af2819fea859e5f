import { compact } from '../compact';
import { trueFirst } from '../compare';
import { earliest } from '../earliest';
import { groupBy } from '../groupBy';
import type { Labour } from '../labour/labour';
import { subjectsOf } from '../labour/subjects';
import { byAcknowledgedAt } from './acknowledge';
import { byPriority } from './byPriority';
import { babyOf, isUnresolved, type Warning } from './warning';

/** A heart rate's baby is yet to be born. Any other is alive and has not been referred. */
function isAboutBabyInCare(warning: Warning, labour: Labour): boolean {
  const type = warning.ruleCode === 'fhr_abnormal' ? 'fhr' : 'baby_check';
  return subjectsOf(type, labour).some((fetus) => fetus === babyOf(warning));
}

function share(ofOneRule: [Warning, ...Warning[]], labour: Labour): Warning {
  const [mostPressing] = ofOneRule.sort(byPriority);
  if (ofOneRule.length === 1) {
    return mostPressing;
  }
  const findings = ofOneRule.flatMap((own) => own.findings).sort((a, b) => a.at - b.at);
  const acknowledgements = compact(ofOneRule.map((own) => own.acknowledgement));
  return {
    ...mostPressing,
    findings,
    first: findings[0] ?? mostPressing.first,
    latest: findings.at(-1) ?? mostPressing.latest,
    urgentSince: earliest(ofOneRule.map((own) => own.urgentSince)),
    state: ofOneRule.some(({ state }) => state === 'open') ? 'open' : 'acknowledged',
    acknowledgement: acknowledgements.sort(byAcknowledgedAt).at(-1),
    sharedBy: ofOneRule.sort((a, b) =>
      trueFirst(isAboutBabyInCare(a, labour), isAboutBabyInCare(b, labour)),
    ),
  };
}

/** Each baby is judged alone, but a case has one unresolved warning for a rule, so twins share it. */
export function shareBetweenTwins(warnings: Warning[], labour: Labour): Warning[] {
  const byRule = groupBy(warnings.filter(isUnresolved), ({ ruleCode }) => ruleCode);
  return [
    ...[...byRule.values()].map((ofOneRule) => share(ofOneRule, labour)),
    ...warnings.filter((warning) => !isUnresolved(warning)),
  ];
}
