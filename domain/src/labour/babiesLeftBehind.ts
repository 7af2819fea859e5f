import { assessLabour } from './assessLabour';
import { patientOfDue } from './dueTimes';
import { isWithEscort, mayHaveStayed } from './escorts';
import type { Labour } from './labour';
import { isReferred } from './referralDecision';
import { babiesHere } from './subjects';

/**
 * The numbers of the babies who stay on the ward when their mother leaves. An escort's entry shows
 * that a baby went along only if the referral does not say.
 */
export function babiesLeftBehind(labour: Labour): number[] {
  const isRecordedAsStaying = labour.referral?.babyGoesAlong === false;
  return babiesHere(labour)
    .filter((baby) => mayHaveStayed(baby, labour))
    .filter((baby) => isRecordedAsStaying || !isWithEscort(baby, labour))
    .map(({ fetus }) => fetus);
}

/** Whether closing a referred woman's case at that time ends the checks of a baby who stayed. */
export function closingEndsBabyChecks(labour: Labour, time: number): boolean {
  if (!isReferred(labour)) {
    return false;
  }
  const babies = babiesLeftBehind(labour);
  const { due } = assessLabour({ ...labour, outcome: undefined }, time);
  return due.some((check) => babies.includes(patientOfDue(check)));
}
