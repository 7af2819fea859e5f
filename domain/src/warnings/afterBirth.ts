import type { Labour } from '../labour/labour';
import { unbornFetuses } from '../labour/milestones';
import type { SignCode } from '../observations/observationTypes';
import type { RuleCode } from './ruleCodes';
import { newbornOf, type Episode } from './warning';

const LABOUR_RULES: RuleCode[] = [
  'fhr_abnormal',
  'alert_line',
  'action_line',
  'moulding_severe',
  'contractions_excessive',
  'contractions_frequent',
  'contractions_long',
];
const LABOUR_SIGNS: SignCode[] = [
  'cord_prolapse',
  'obstruction',
  'shoulder_dystocia',
  'foul_liquor',
];

function isUrgentOnlyInLabour({ ruleCode, findings }: Episode): boolean {
  if (ruleCode !== 'danger_sign') {
    return LABOUR_RULES.includes(ruleCode);
  }
  return findings.every(
    (finding) => 'code' in finding && LABOUR_SIGNS.some((code) => code === finding.code),
  );
}

/** A warning about the labour stays listed after the last birth, but no longer calls for haste. */
export function isStillUrgent(warning: Episode, labour: Labour): boolean {
  const hasGivenBirth = unbornFetuses(labour).length === 0;
  return warning.urgent && !(hasGivenBirth && isUrgentOnlyInLabour(warning));
}

const ENDED_BY_BIRTH: RuleCode[] = [...LABOUR_RULES, 'liquor_abnormal', 'contractions_weak'];

/** A baby's warning is no reason to refer her. Nor, after the last birth, is how the labour went. */
export function isReasonToReferMother(
  warning: Episode,
  decidedAt: number,
  lastBirthAt: number | undefined,
): boolean {
  const hasGivenBirth = lastBirthAt !== undefined && lastBirthAt <= decidedAt;
  if (hasGivenBirth && ENDED_BY_BIRTH.includes(warning.ruleCode)) {
    return false;
  }
  return newbornOf(warning) === undefined;
}
