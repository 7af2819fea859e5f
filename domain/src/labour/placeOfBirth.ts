import { isBornAfterLeaving, isBornBeforeArrival, type Birth } from '../records/birth';
import type { DeliveryNotes } from '../records/deliveryNotes';
import { minuteOf } from '../time';
import { firstEscortedAt } from './escorts';
import { babiesOf, type Labour } from './labour';
import { isClosedAsReferred } from './referralDecision';

/** It is `unknown` where she may have left by then, and nobody recorded when. */
type WhereBorn = 'here' | 'before_arrival' | 'after_leaving' | 'unknown';

function whereByTimes(birth: Birth, labour: Labour): WhereBorn {
  if (isBornBeforeArrival(birth, labour.case)) {
    return 'before_arrival';
  }
  return isBornAfterLeaving(birth, labour.referral) ? 'after_leaving' : 'here';
}

/** The notes hold one place. If she arrived or left between twins, it is not the place of both. */
export function notedPlaceOf(birth: Birth, labour: Labour): DeliveryNotes['place'] {
  const place = labour.deliveryNotes?.place;
  const where = whereByTimes(birth, labour);
  if (babiesOf(labour).every((baby) => whereByTimes(baby, labour) === where)) {
    return place;
  }
  if (place === 'facility') {
    return where === 'after_leaving' ? undefined : place;
  }
  return where === 'here' ? undefined : place;
}

function mayHaveLeftBefore({ birthAt }: Birth, labour: Labour): boolean {
  const escortedAt = firstEscortedAt(labour);
  if (escortedAt !== undefined && escortedAt < minuteOf(birthAt)) {
    return true;
  }
  const decidedAt = labour.referral?.decidedAt;
  const wasDecidedLater = decidedAt !== undefined && minuteOf(decidedAt) >= minuteOf(birthAt);
  return isClosedAsReferred(labour) && !wasDecidedLater;
}

export function whereBorn(birth: Birth, labour: Labour): WhereBorn {
  // After a quick birth here her case may be opened later, so the times alone do not tell.
  if (notedPlaceOf(birth, labour) === 'facility') {
    return 'here';
  }
  const where = whereByTimes(birth, labour);
  if (where === 'here' && !labour.referral?.leftAt && mayHaveLeftBefore(birth, labour)) {
    return 'unknown';
  }
  return where;
}
