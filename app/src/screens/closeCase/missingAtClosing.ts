import {
  countChecksDone,
  injectionsOf,
  REQUIRED_CHECKS,
  type Labour,
  type Timeline,
} from '@lahira/domain';
import type { Words } from '@i18n/locale';
import type { Closing } from './closing';

/** What a full record would have and this one lacks. It is pointed out, and never blocks. */
export function missingAtClosing(
  labour: Labour,
  timeline: Timeline,
  closing: Closing,
  words: Words,
): string[] {
  const babies = closing.babies.filter((baby) => baby !== null);
  if (babies.length === 0) {
    return [];
  }
  const checksDone = countChecksDone(timeline);
  return [
    babies.some(({ weightGrams }) => weightGrams === undefined) && words.fields.weightGrams,
    babies.some(({ liveBirth, apgar5 }) => liveBirth && apgar5 === undefined) &&
      words.fields.apgar5,
    injectionsOf(labour).length === 0 && words.form.injection,
    timeline.milestones.placentaAt === undefined && words.birth.placenta,
    timeline.bloodLossMl === undefined && words.types.blood_loss,
    checksDone < REQUIRED_CHECKS &&
      words.closeCase.checksMissing(REQUIRED_CHECKS - checksDone, REQUIRED_CHECKS),
  ].filter((missing) => missing !== false);
}
