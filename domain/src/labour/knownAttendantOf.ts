import { attendedByOf, type Birth } from '../records/birth';
import { notedPlaceOf } from './deliveryAnswers';
import type { Labour } from './labour';
import { isClosedAsReferred } from './referralDecision';
import { whereBabyWasBorn } from './whereBabyWasBorn';

function mayBeBornAfterLeaving(birth: Birth, labour: Labour): boolean {
  if (labour.referral?.leftAt) {
    return whereBabyWasBorn(birth, labour) === 'after_leaving';
  }
  const { recordedAtClosing = false } = birth;
  return (
    recordedAtClosing && isClosedAsReferred(labour) && notedPlaceOf(birth, labour) !== 'facility'
  );
}

/** Whoever records a birth after a departure may only have heard of it, so she must be named. */
export function knownAttendantOf(birth: Birth, labour: Labour): string | undefined {
  return mayBeBornAfterLeaving(birth, labour) ? birth.attendedBy : attendedByOf(birth, labour.case);
}
