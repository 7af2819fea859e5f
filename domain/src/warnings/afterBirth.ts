import type { Labour } from '../labour/labour';
import { unbornFetuses } from '../labour/milestones';
import { babiesHere } from '../labour/subjects';
import type { SignCode } from '../observations/observationTypes';
import type { RuleCode } from './ruleCodes';
import { newbornOf, splitByBaby, type Episode, type Finding, type Warning } from './warning';

const LABOUR_RULES: RuleCode[] = [
  'fhr_abnormal',
  'alert_line',
  'action_line',
  'moulding_severe',
  'contractions_excessive',
  'contractions_frequent',
  'contractions_long',
];
const SIGNS_ENDED_BY_BIRTH: SignCode[] = ['cord_prolapse', 'obstruction', 'shoulder_dystocia'];

export function isSignEndedByBirth(finding: Finding): boolean {
  return finding.type === 'sign' && SIGNS_ENDED_BY_BIRTH.includes(finding.code);
}

function isUrgentOnlyInLabour({ ruleCode, findings }: Episode): boolean {
  return LABOUR_RULES.includes(ruleCode) || findings.every(isSignEndedByBirth);
}

/** A warning about the labour stays listed after the last birth, but no longer calls for haste. */
export function isStillUrgent(warning: Episode, labour: Labour): boolean {
  const hasGivenBirth = unbornFetuses(labour).length === 0;
  return warning.urgent && !(hasGivenBirth && isUrgentOnlyInLabour(warning));
}

const RULES_ENDED_BY_BIRTH: RuleCode[] = [...LABOUR_RULES, 'liquor_abnormal', 'contractions_weak'];

function isEndedByBirth({ ruleCode, findings }: Episode): boolean {
  return RULES_ENDED_BY_BIRTH.includes(ruleCode) || findings.every(isSignEndedByBirth);
}

/** It is about a labour that has ended, or only about babies who have died or been referred. */
export function isOvertaken(warning: Warning, labour: Labour): boolean {
  if (newbornOf(warning) === undefined) {
    return isEndedByBirth(warning) && unbornFetuses(labour).length === 0;
  }
  const babies = splitByBaby(warning).map(newbornOf);
  return !babiesHere(labour).some(({ fetus }) => babies.includes(fetus));
}

/** The birth ends the warning of a risk factor, but not her pre-eclampsia or her anaemia. */
export function isLastingRisk({ ruleCode, state }: Warning): boolean {
  return ruleCode === 'admission_risk' && state === 'resolved';
}

/** A baby's warning is no reason to refer her. Nor, after the last birth, is how the labour went. */
export function isReasonToReferMother(
  warning: Episode,
  decidedAt: number,
  lastBirthAt: number | undefined,
): boolean {
  const hasGivenBirth = lastBirthAt !== undefined && lastBirthAt <= decidedAt;
  if (hasGivenBirth && isEndedByBirth(warning)) {
    return false;
  }
  return newbornOf(warning) === undefined;
}
