import { MOTHER } from '@lahira/domain';
import type { Words } from '@i18n/locale';

/** Whom a drug or an action was for: `Mother`, `Baby` or `Baby 2`. */
export function nameOfRecipient(patient: number, hasTwins: boolean, words: Words): string {
  if (patient === MOTHER) {
    return words.baby.mother;
  }
  return hasTwins || patient > 1 ? words.readings.baby(patient) : words.baby.single;
}
