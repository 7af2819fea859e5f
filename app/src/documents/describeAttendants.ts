import { babiesOf, knownAttendantOf } from '@lahira/domain';
import { describeAttendant, nameOfBaby } from '@text/describeBirth';
import type { DocumentData } from './documentData';

/** Who attended the birth: for each twin, where they differ. Empty if that is not known. */
export function describeAttendants({ labour, nameOf, locale: { words } }: DocumentData): string {
  const attendants = babiesOf(labour).map((birth) => ({
    baby: nameOfBaby(labour.case, birth.fetus, words),
    name: describeAttendant(
      { ...birth, attendedBy: knownAttendantOf(birth, labour) },
      nameOf,
      words,
    ),
  }));
  const names = [...new Set(attendants.map(({ name }) => name))];
  if (names.length <= 1) {
    return names[0] ?? '';
  }
  return attendants
    .map(({ baby, name }) => `${baby}: ${name || words.common.notRecorded}`)
    .join('; ');
}
