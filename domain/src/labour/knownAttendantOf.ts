import { isBornBeforeArrival, type Birth } from '../records/birth';
import type { Labour } from './labour';
import { whereBorn } from './placeOfBirth';

function mayBeHearsay(birth: Birth, labour: Labour): boolean {
  const where = whereBorn(birth, labour);
  if (where === 'unknown') {
    return birth.recordedAtClosing === true;
  }
  return where === 'after_leaving' || isBornBeforeArrival(birth, labour.case);
}

/** Where nobody was named, it is whoever recorded the birth, unless she may only have heard of it. */
export function knownAttendantOf(birth: Birth, labour: Labour): string | undefined {
  if (birth.attendedBy !== undefined) {
    return birth.attendedBy;
  }
  return mayBeHearsay(birth, labour) ? undefined : birth.recordedBy;
}
