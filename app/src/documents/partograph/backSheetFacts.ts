import {
  babiesOf,
  HOUR,
  injectionsOf,
  isReferred,
  MINUTE,
  minuteOf,
  outcomeOfCare,
  type Birth,
  type DeliverySection,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeTimeAndCause, withTwin } from '@text/describeBirth';
import { describeDiagnosis } from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import { joinParts } from '@utils/joinParts';
import { babyFacts } from '../babyFacts';
import { bloodLossFact } from '../bloodLossFact';
import { describeAttendants } from '../describeAttendants';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';
import { ticked, withWhyNot } from './backSheetAnswers';

/** Undefined unless both times are known. */
function isWithin(limit: number, birthAt?: number, time?: string): boolean | undefined {
  return birthAt === undefined || time === undefined
    ? undefined
    : Math.abs(minuteOf(time) - birthAt) <= limit;
}

function timeBetween(from: number | undefined, to: number | undefined, { format }: Locale): string {
  return from === undefined || to === undefined || to < from ? '' : format.duration(to - from);
}

function yesOrNo(label: string, answer: boolean | undefined, locale: Locale): Fact {
  return ticked(label, [true, false], answer, locale);
}

function routineCareFacts(label: string, wasGiven: boolean | undefined, locale: Locale): Fact[] {
  return withWhyNot(yesOrNo(label, wasGiven, locale), wasGiven, locale);
}

function generalFacts(documentData: DocumentData): Fact[] {
  const { labour, locale } = documentData;
  const { words, format } = locale;
  // The claim and the report also date a delivery by its first baby.
  const [firstBorn] = babiesOf(labour);
  const referral = joinParts([
    describeFieldValue(isReferred(labour), locale),
    labour.referral?.destination,
    labour.referral?.referralReason,
  ]);
  return [
    fact(words.form.date, firstBorn ? format.date(firstBorn.birthAt) : ''),
    fact(words.form.attendant, describeAttendants(documentData)),
    fact(words.entities.referral, referral),
  ];
}

function alertLineFact({ assessment: { progress, warnings }, locale }: DocumentData): Fact {
  const wasCrossed = warnings.some(({ ruleCode }) => ruleCode === 'alert_line');
  return yesOrNo(locale.words.form.alertCrossed, progress ? wasCrossed : undefined, locale);
}

function injectionFacts({ labour, assessment, locale }: DocumentData): Fact[] {
  const { form, printedForm } = locale.words;
  const { lastBirthAt } = assessment.milestones;
  const injections = injectionsOf(labour);
  const [first, ...repeats] = injections.map(({ dose, givenAt }) => {
    const delay = timeBetween(lastBirthAt, minuteOf(givenAt), locale);
    return joinParts([dose, locale.format.clock(givenAt), delay && form.afterBirth(delay)]);
  });
  // With an unexpected twin, the first injection may have come long before the last birth.
  const answers = injections.map(({ givenAt }) => isWithin(2 * MINUTE, lastBirthAt, givenAt));
  const isInTime = answers.includes(true) ? true : answers[0];
  return [
    fact(form.injection, first),
    ...routineCareFacts(printedForm.injectionInTime, isInTime, locale),
    fact(form.secondInjection, repeats.join('; ')),
  ];
}

function feedingFacts(birth: Birth, { labour, locale }: DocumentData): Fact[] {
  if (!birth.liveBirth || labour.deliveryNotes?.breastfedWithinHour !== undefined) {
    return [];
  }
  const isInTime = isWithin(HOUR, minuteOf(birth.birthAt), birth.imdAt);
  const { words } = locale;
  const label = withTwin(words.fields.breastfedWithinHour, labour.case, birth.fetus, words);
  return routineCareFacts(label, isInTime, locale);
}

function newbornFacts(documentData: DocumentData): Fact[] {
  const babies = babiesOf(documentData.labour);
  if (babies.length === 0) {
    return [fact(documentData.locale.words.birth.babyBorn)];
  }
  return babies.flatMap((birth) => [
    ...babyFacts(birth, documentData),
    ...feedingFacts(birth, documentData),
  ]);
}

function outcomeFacts({ labour, locale }: DocumentData): Fact[] {
  const { papers, closeCase, fields } = locale.words;
  const outcome = outcomeOfCare(labour);
  const condition = joinParts([
    describeFieldValue(outcome?.motherCondition, locale),
    describeTimeAndCause(outcome?.diedAt, outcome?.deathCause, locale),
  ]);
  return [
    fact(papers.finalDiagnosis, describeDiagnosis(outcome)),
    fact(closeCase.outcome, describeFieldValue(outcome?.mode, locale)),
    fact(fields.motherCondition, condition),
  ];
}

/** What the form asks and the record already knows, so that she never enters it twice. */
export function knownFacts(documentData: DocumentData): Record<DeliverySection, Fact[]> {
  const { assessment, locale } = documentData;
  const { form } = locale.words;
  const { fullyDilatedAt, lastBirthAt, placentaAt } = assessment.milestones;
  return {
    general: generalFacts(documentData),
    stage1: [alertLineFact(documentData)],
    stage2: [fact(form.stage2Length, timeBetween(fullyDilatedAt, lastBirthAt, locale))],
    stage3: [
      fact(form.stage3Length, timeBetween(lastBirthAt, placentaAt, locale)),
      bloodLossFact(documentData),
      ...injectionFacts(documentData),
    ],
    newborn: newbornFacts(documentData),
    stage4: outcomeFacts(documentData),
  };
}
