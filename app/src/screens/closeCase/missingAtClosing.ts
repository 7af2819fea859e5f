import {
  CHECKS_WANTED,
  countChecksDone,
  injectionsOf,
  type Course,
  type Labour,
} from '@lahira/domain';
import type { Words } from '@i18n/locale';
import type { Closing } from './closing';

/** What a full record would have and this one lacks. It is pointed out, and never blocks. */
export function missingAtClosing(
  labour: Labour,
  course: Course,
  closing: Closing,
  words: Words,
): string[] {
  const babies = closing.babies.filter((baby) => baby !== null);
  if (babies.length === 0) {
    return [];
  }
  const checksDone = countChecksDone(course);
  return [
    babies.some(({ weightGrams }) => weightGrams === undefined) && words.fields.weightGrams,
    babies.some(({ liveBirth, apgar5 }) => liveBirth && apgar5 === undefined) &&
      words.fields.apgar5,
    injectionsOf(labour).length === 0 && words.form.injection,
    course.milestones.placentaAt === undefined && words.birth.placenta,
    course.bloodLossMl === undefined && words.types.blood_loss,
    checksDone < CHECKS_WANTED &&
      words.closeCase.checksMissing(CHECKS_WANTED - checksDone, CHECKS_WANTED),
  ].filter((missing) => missing !== false);
}
