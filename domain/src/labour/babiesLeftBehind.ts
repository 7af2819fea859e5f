import { assessLabour } from './assessLabour';
import { patientOfDue } from './dueTimes';
import { isWithEscort, mayHaveStayed } from './escorts';
import type { Labour } from './labour';
import { isReferred } from './referralDecision';
import { babiesHere } from './subjects';

/** The numbers of the babies who stay on the ward when their mother leaves. */
export function babiesLeftBehind(labour: Labour): number[] {
  return babiesHere(labour)
    .filter((baby) => mayHaveStayed(baby, labour) && !isWithEscort(baby, labour))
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
