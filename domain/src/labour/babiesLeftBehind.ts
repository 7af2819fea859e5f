import type { Birth } from '../records/birth';
import { mostPressingFirst } from '../warnings/byPriority';
import { warningsAbout } from '../warnings/warningsAbout';
import { assessLabour, type Assessment } from './assessLabour';
import { patientOfDue } from './dueTimes';
import { hasLeftWithout, isWithEscort, mayHaveStayed } from './escorts';
import { babiesOf, type Labour } from './labour';
import { isReferred } from './referralDecision';
import { babiesHere } from './subjects';

/** An escort's entry shows that a baby went along only if the referral does not say. */
function hasStayed(baby: Birth, labour: Labour): boolean {
  const isRecordedAsStaying = labour.referral?.babyGoesAlong === false;
  return mayHaveStayed(baby, labour) && (isRecordedAsStaying || !isWithEscort(baby, labour));
}

/** The numbers of the babies who stay on the ward when their mother leaves. */
export function babiesLeftBehind(labour: Labour): number[] {
  return babiesHere(labour)
    .filter((baby) => hasStayed(baby, labour))
    .map(({ fetus }) => fetus);
}

/**
 * The mother has left without this member, and a baby of hers may be on the ward. That includes a
 * referred baby, who is treated here until the transport comes.
 */
export function isLeftWithBaby(userId: string, labour: Labour): boolean {
  const livingBabies = babiesOf(labour).filter(({ liveBirth, diedAt }) => liveBirth && !diedAt);
  return hasLeftWithout(userId, labour) && livingBabies.some((baby) => hasStayed(baby, labour));
}

/** What the ward can still act on once she has left: the warnings and checks of the babies who stay. */
export function partLeftBehind(labour: Labour, assessment: Assessment): Assessment {
  const babies = babiesLeftBehind(labour);
  return {
    ...assessment,
    warnings: mostPressingFirst(warningsAbout(babies, assessment.warnings), labour),
    due: assessment.due.filter((check) => babies.includes(patientOfDue(check))),
  };
}

/** Whether closing a referred woman's case at that time ends the checks of a baby who stayed. */
export function closingEndsBabyChecks(labour: Labour, time: number): boolean {
  if (!isReferred(labour)) {
    return false;
  }
  const whileOpen = assessLabour({ ...labour, outcome: undefined }, time);
  return partLeftBehind(labour, whileOpen).due.length > 0;
}
