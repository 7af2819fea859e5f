import {
  countChecksDone,
  DELIVERY_SECTIONS,
  injectionsOf,
  REQUIRED_CHECKS,
  type DeliveryField,
  type DeliverySection,
  type Labour,
  type Timeline,
} from '@lahira/domain';
import type { Words } from '@i18n/locale';
import type { Closing } from './closing';

/** The first and fourth stage's sections hold only problems, so they may rightly be blank. */
function blankDeliveryNotes(
  { deliveryNotes }: Labour,
  hasLiveBirth: boolean,
  words: Words,
): string | undefined {
  const expected: DeliverySection[] = ['general', 'stage2', 'stage3'];
  if (hasLiveBirth) {
    expected.push('newborn');
  }
  // The placenta's time comes from a tap outside the notes.
  const isAnswered = (name: DeliveryField) => {
    const answer = deliveryNotes?.[name];
    return Array.isArray(answer)
      ? answer.length > 0
      : name !== 'placentaAt' && answer !== undefined;
  };
  const blank = DELIVERY_SECTIONS.filter(
    ({ section, fields }) => expected.includes(section) && !fields.some(isAnswered),
  ).map(({ section }) => words.deliveryNotes[section]);
  if (blank.length === 0) {
    return undefined;
  }
  const title = words.entities.deliveryNotes;
  return blank.length === expected.length ? title : `${title} (${blank.join(', ')})`;
}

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
    babies.some(({ mode }) => mode === undefined) && words.fields.mode,
    babies.some(({ weightGrams }) => weightGrams === undefined) && words.fields.weightGrams,
    babies.some(({ liveBirth, apgar5 }) => liveBirth && apgar5 === undefined) &&
      words.fields.apgar5,
    injectionsOf(labour).length === 0 && words.form.injection,
    timeline.milestones.placentaAt === undefined && words.birth.placenta,
    timeline.bloodLossMl === undefined && words.types.blood_loss,
    checksDone < REQUIRED_CHECKS &&
      words.closeCase.checksMissing(REQUIRED_CHECKS - checksDone, REQUIRED_CHECKS),
    blankDeliveryNotes(
      labour,
      babies.some(({ liveBirth }) => liveBirth),
      words,
    ),
  ].filter((missing) => typeof missing === 'string');
}
