import { babiesOf } from '@lahira/domain';
import { nameOfBaby } from '@text/describeBirth';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { fact, type FactSection } from '../html/blocks';
import { birthFacts } from '../referral/birthFacts';
import { filled, section } from '../referral/letter';
import { resultFacts } from '../referral/resultFacts';

/** A review needs these answers, though they have no time to place them among the events. */
export function untimedSections(documentData: DocumentData): FactSection[] {
  const { labour, locale } = documentData;
  const { letter } = locale.words;
  const treatments = babiesOf(labour).map(({ fetus, babyTreatment }) =>
    fact(
      joinParts([nameOfBaby(labour.case, fetus, locale.words), letter.treatment]),
      babyTreatment,
    ),
  );
  return filled([
    section(letter.delivery, [...birthFacts(documentData), ...treatments]),
    section(letter.result, resultFacts(documentData)),
  ]);
}
