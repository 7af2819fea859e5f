import {
  compact,
  isMemberId,
  knownAttendantOf,
  takesAttendantName,
  type Birth,
} from '@lahira/domain';
import type { DocumentData, Signatory } from './documentData';

export type Signer = Signatory & { role: string };

function attendantOf(
  birth: Birth,
  { labour, findMember, locale: { words } }: DocumentData,
): Signer | undefined {
  const attendedBy = knownAttendantOf(birth, labour);
  if (takesAttendantName(attendedBy)) {
    const role =
      attendedBy === 'traditional_attendant'
        ? words.codes.traditional_attendant
        : words.form.attendant;
    return { role, name: birth.attendantName ?? '' };
  }
  if (attendedBy === undefined || !isMemberId(attendedBy)) {
    return undefined;
  }
  const member = findMember(attendedBy);
  return { role: words.form.attendant, name: member?.name ?? '', regNumber: member?.regNumber };
}

/** Whoever attended these births. Where nobody did, she who prints signs, but only as a midwife. */
export function signersOf(births: Birth[], documentData: DocumentData): Signer[] {
  const { midwife, locale } = documentData;
  const attendants = compact(births.map((birth) => attendantOf(birth, documentData)));
  if (attendants.length === 0) {
    return [{ role: locale.words.codes.midwife, name: midwife.name, regNumber: midwife.regNumber }];
  }
  return [...new Map(attendants.map((signer) => [signer.name, signer])).values()];
}
