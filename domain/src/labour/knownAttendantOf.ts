import { isBornBeforeArrival, type Birth } from '../records/birth';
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

/** Where nobody was named, it is whoever recorded the birth, unless she may only have heard of it. */
export function knownAttendantOf(birth: Birth, labour: Labour): string | undefined {
  if (birth.attendedBy !== undefined) {
    return birth.attendedBy;
  }
  const mayBeElsewhere =
    isBornBeforeArrival(birth, labour.case) || mayBeBornAfterLeaving(birth, labour);
  return mayBeElsewhere ? undefined : birth.recordedBy;
}
