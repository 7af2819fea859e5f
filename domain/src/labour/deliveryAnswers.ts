import { pickFields } from '../records/changes';
import type { DeliveryNotesFields } from '../records/deliveryNotes';
import type { DeliveryField } from '../records/deliverySections';
import { drugOf } from '../records/drugNames';
import { isDrugByDrip } from '../records/medication';
import type { CareAction } from '../records/note';
import { MINUTE, minuteOf } from '../time';
import { hasWarned, type Assessment } from './assessLabour';
import { babiesOf, withoutDeleted, type Labour } from './labour';
import { mothersDrugsOf } from './newbornDrugs';
import { whereBorn } from './placeOfBirth';
import { measuredOf } from './readings';

export type DeliveryAnswers = Pick<DeliveryNotesFields, DeliveryField>;

type ProblemQuestion = 'fetalDistress' | 'shoulderDystocia' | 'atony';

const FUNDAL_MASSAGE_WITHIN = 15 * MINUTE;

/** The answers of a normal birth here. */
export const USUAL_ANSWERS: DeliveryAnswers = {
  place: 'facility',
  episiotomy: false,
  fetalDistress: false,
  shoulderDystocia: false,
  cordTraction: true,
  fundalMassage: true,
  placentaComplete: true,
  tearDegree: '0',
  atony: false,
};

/** Leaves out the questions that the delivery notes already answer. */
function unansweredOf(answers: DeliveryAnswers, { deliveryNotes }: Labour): DeliveryAnswers {
  return Object.fromEntries(
    Object.entries(answers).filter(
      ([name]) => deliveryNotes?.[name as DeliveryField] === undefined,
    ),
  );
}

function wasDone(action: CareAction, { notes }: Labour): boolean {
  return withoutDeleted(notes).some((note) => note.action === action);
}

/** The form asks about the massage that follows the placenta, and not about later care for bleeding. */
function wasMassagedAtPlacenta(
  { notes }: Labour,
  { milestones: { placentaAt } }: Assessment,
): boolean {
  if (placentaAt === undefined) {
    return false;
  }
  // She may tap the placenta after the massage that followed it.
  return withoutDeleted(notes).some(
    ({ action, notedAt }) =>
      action === 'massage' && Math.abs(minuteOf(notedAt) - placentaAt) <= FUNDAL_MASSAGE_WITHIN,
  );
}

function atonyCareOf(labour: Labour, { milestones: { lastBirthAt } }: Assessment) {
  const drugs = withoutDeleted(mothersDrugsOf(labour)).filter(
    ({ givenAt }) => lastBirthAt !== undefined && minuteOf(givenAt) >= lastBirthAt,
  );
  const care: DeliveryAnswers['atonyCare'] = [];
  if (wasDone('bimanual_compression', labour)) {
    care.push('bimanual_compression');
  }
  if (drugs.some((drug) => drugOf(drug) === 'methylergometrine')) {
    care.push('methylergometrine');
  }
  if (drugs.some((drug) => drugOf(drug) === 'oxytocin' && isDrugByDrip(drug))) {
    care.push('oxytocin_drip');
  }
  return care;
}

/** A uterotonic alone does not, since it is also given to prevent one. */
function pointsToAtony(labour: Labour, assessment: Assessment): boolean {
  const hasSign = hasWarned(assessment, 'uterus_soft', 'haemorrhage');
  return labour.deliveryNotes?.atony ?? (hasSign || wasDone('bimanual_compression', labour));
}

function hadShoulderDystocia({ readings }: Assessment): boolean {
  return measuredOf(readings, 'sign').some(({ code }) => code === 'shoulder_dystocia');
}

/** The answers that her drugs, actions and signs already give. */
export function recordedAnswers(labour: Labour, assessment: Assessment): DeliveryAnswers {
  const answers: DeliveryAnswers = {};
  const atonyCare = atonyCareOf(labour, assessment);
  if (atonyCare.length > 0 && pointsToAtony(labour, assessment)) {
    answers.atonyCare = atonyCare;
  }
  if (hadShoulderDystocia(assessment)) {
    answers.shoulderDystocia = true;
  }
  if (wasMassagedAtPlacenta(labour, assessment)) {
    answers.fundalMassage = true;
  }
  if (wasDone('manual_removal', labour)) {
    answers.placentaCare = ['manual_removal'];
  }
  return unansweredOf(answers, labour);
}

/** The questions that the notes answer with No, though a sign of that problem is recorded. */
export function doubtfulAnswers(labour: Labour, assessment: Assessment): ProblemQuestion[] {
  const notes = labour.deliveryNotes;
  const hasAtonySign =
    hasWarned(assessment, 'uterus_soft') || wasDone('bimanual_compression', labour);
  const questions: ProblemQuestion[] = [];
  if (notes?.fetalDistress === false && hasWarned(assessment, 'fhr_abnormal')) {
    questions.push('fetalDistress');
  }
  if (notes?.shoulderDystocia === false && hadShoulderDystocia(assessment)) {
    questions.push('shoulderDystocia');
  }
  if (notes?.atony === false && hasAtonySign) {
    questions.push('atony');
  }
  return questions;
}

/** The usual answers, except any that the record puts in doubt. */
export function usualAnswers(labour: Labour, assessment: Assessment): DeliveryAnswers {
  const { milestones } = assessment;
  const isNormalBirth = babiesOf(labour).every(
    ({ liveBirth, mode = 'spontaneous_vaginal' }) => liveBirth && mode === 'spontaneous_vaginal',
  );
  const places = babiesOf(labour).map((baby) => whereBorn(baby, labour));
  const wasElsewhere = places.includes('before_arrival') || places.includes('after_leaving');
  if (milestones.lastBirthAt === undefined || !isNormalBirth || wasElsewhere) {
    return {};
  }
  // A haemorrhage has a cause, which any of the usual answers might deny.
  if (hasWarned(assessment, 'haemorrhage')) {
    return {};
  }

  const questions: DeliveryField[] = [];
  if (!places.includes('unknown')) {
    questions.push('place');
  }
  questions.push('episiotomy', 'tearDegree');
  if (!hasWarned(assessment, 'fhr_abnormal', 'liquor_abnormal')) {
    questions.push('fetalDistress');
  }
  if (!hadShoulderDystocia(assessment)) {
    questions.push('shoulderDystocia');
  }
  const isPlacentaOut = milestones.placentaAt !== undefined;
  if (
    isPlacentaOut &&
    !hasWarned(assessment, 'placenta_retained') &&
    !wasDone('manual_removal', labour)
  ) {
    questions.push('cordTraction', 'fundalMassage', 'placentaComplete');
  }
  if (
    isPlacentaOut &&
    !hasWarned(assessment, 'uterus_soft') &&
    atonyCareOf(labour, assessment).length === 0
  ) {
    questions.push('atony');
  }
  return unansweredOf(pickFields(USUAL_ANSWERS, questions), labour);
}
