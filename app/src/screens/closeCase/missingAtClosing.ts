import {
  BABY_CARE_FIELDS,
  careTimeOf,
  countChecksDone,
  DELIVERY_SECTIONS,
  injectionsOf,
  isBabyHere,
  REQUIRED_CHECKS,
  wasTickedInNotes,
  type BabyCareField,
  type DeliveryField,
  type DeliverySection,
  type Labour,
  type Timeline,
} from '@lahira/domain';
import type { Words } from '@i18n/locale';
import type { Baby } from '../birth/babySchema';
import { unknownAdmissionFields } from '../caseForm/admissionGaps';
import { bornBabies, type Closing } from './closing';

/** The other sections hold only problems, so they may rightly be blank. */
const EXPECTED_SECTIONS: DeliverySection[] = ['general', 'stage2', 'stage3'];

function blankDeliveryNotes({ deliveryNotes }: Labour, words: Words): string | undefined {
  function isAnswered(name: DeliveryField): boolean {
    // The placenta's time comes from a tap outside the notes.
    if (name === 'placentaAt') {
      return false;
    }
    const answer = deliveryNotes?.[name];
    return Array.isArray(answer) ? answer.length > 0 : answer !== undefined;
  }
  const blank = DELIVERY_SECTIONS.filter(
    ({ section, fields }) => EXPECTED_SECTIONS.includes(section) && !fields.some(isAnswered),
  ).map(({ section }) => words.deliveryNotes[section]);
  if (blank.length === 0) {
    return undefined;
  }
  const title = words.entities.deliveryNotes;
  return blank.length === EXPECTED_SECTIONS.length ? title : `${title} (${blank.join(', ')})`;
}

function missingCare(labour: Labour, babies: (Baby & { fetus: number })[]): BabyCareField[] {
  const stillHere = babies.filter(isBabyHere);
  return BABY_CARE_FIELDS.filter(
    (name) =>
      !wasTickedInNotes(name, labour.deliveryNotes) &&
      stillHere.some((baby) => careTimeOf(name, baby, labour) === undefined),
  );
}

/** What a full record would have and this one lacks. It is pointed out, and never blocks. */
export function missingAtClosing(
  labour: Labour,
  timeline: Timeline,
  closing: Closing,
  words: Words,
): string[] {
  const babies = bornBabies(closing.babies);
  const admission = unknownAdmissionFields(labour)
    .filter((name) => closing.admission[name] === undefined)
    .map((name) => words.fields[name]);
  if (babies.length === 0) {
    return admission;
  }
  const checksDone = countChecksDone(timeline);
  return [
    ...admission,
    babies.some(({ mode }) => mode === undefined) && words.fields.mode,
    babies.some(({ weightGrams }) => weightGrams === undefined) && words.fields.weightGrams,
    babies.some(({ liveBirth, apgar5 }) => liveBirth && apgar5 === undefined) &&
      words.fields.apgar5,
    injectionsOf(labour, babies).length === 0 && words.form.injection,
    timeline.milestones.placentaAt === undefined &&
      !labour.deliveryNotes?.placentaBeforeArrival &&
      words.birth.placenta,
    timeline.bloodLossMl === undefined && words.types.blood_loss,
    checksDone < REQUIRED_CHECKS &&
      words.closeCase.checksMissing(REQUIRED_CHECKS - checksDone, REQUIRED_CHECKS),
    ...missingCare(labour, babies).map((name) => words.fields[name]),
    blankDeliveryNotes(labour, words),
  ].filter((missing) => typeof missing === 'string');
}
