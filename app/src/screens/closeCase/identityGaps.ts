import { needsJknNumber, type CaseFields } from '@lahira/domain';
import type { Words } from '@i18n/locale';
import type { Baby } from '../birth/babySchema';

const MOTHER = ['nik', 'payer', 'jknNumber', 'address', 'village', 'district', 'regency'] as const;
const FATHER = ['fatherName', 'fatherNik', 'fatherOccupation'] as const;
const BABY = ['babyName', 'childNumber', 'letterNumber'] as const;

/** What the claim and the birth letters would lack. Without a birth there is neither. */
export function identityGaps(caseRecord: CaseFields, babies: Baby[], words: Words): string[] {
  if (babies.length === 0) {
    return [];
  }
  const live = babies.filter(({ liveBirth }) => liveBirth);
  const family = [...MOTHER, ...(live.length > 0 ? FATHER : [])]
    .filter((name) => name !== 'jknNumber' || needsJknNumber(caseRecord))
    .filter((name) => !caseRecord[name]);
  const ofBabies = BABY.filter((name) => live.some((baby) => !baby[name]));
  return [...family, ...ofBabies].map((name) => words.fields[name]);
}
