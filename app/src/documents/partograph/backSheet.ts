import {
  babiesOf,
  DELIVERY_SECTIONS,
  HOUR,
  injectionsOf,
  isReferred,
  MINUTE,
  minuteOf,
  outcomeOfCare,
  unaskedAnswersIn,
  type DeliveryField,
  type DeliverySection,
} from '@lahira/domain';
import { describeTimeAndCause } from '@text/describeBirth';
import { describeDiagnosis } from '@text/describeCase';
import { describeFieldValue, STAGE_FIELD } from '@text/describeField';
import { joinParts } from '@utils/joinParts';
import { babyFacts } from '../babyFacts';
import { describeAttendants } from '../describeAttendants';
import type { DocumentData } from '../documentData';
import { factsHtml, type Fact } from '../html/blocks';
import { answerTo, ticked, withWhyNot } from './backSheetAnswers';
import { checksHtml, counsellingHtml } from './backSheetTables';

/** Undefined unless both times are known. */
function isWithin(limit: number, birthAt?: number, time?: string): boolean | undefined {
  return birthAt === undefined || time === undefined
    ? undefined
    : Math.abs(minuteOf(time) - birthAt) <= limit;
}

/** What the form asks and the record already knows, so that she never enters it twice. */
function knownFacts(documentData: DocumentData): Record<DeliverySection, Fact[]> {
  const { labour, assessment, locale } = documentData;
  const { words, format } = locale;
  const { form, fields } = words;
  const {
    bloodLossMl,
    warnings,
    milestones: { fullyDilatedAt, lastBirthAt, placentaAt },
  } = assessment;
  const { referral } = labour;
  const outcome = outcomeOfCare(labour);
  // The claim and the report also date a delivery by its first baby.
  const [firstBorn] = babiesOf(labour);
  const between = (from?: number, to?: number) =>
    from === undefined || to === undefined || to < from ? '' : format.duration(to - from);
  const yesOrNo = (label: string, answer?: boolean) => ticked(label, [true, false], answer, locale);

  const [injection = '', ...repeats] = injectionsOf(labour).map(({ dose, givenAt }) => {
    const delay = between(lastBirthAt, minuteOf(givenAt));
    return joinParts([dose, format.clock(givenAt), delay && form.afterBirth(delay)]);
  });
  // With an unexpected twin, the first injection may have come long before the last birth.
  const answers = injectionsOf(labour).map(({ givenAt }) =>
    isWithin(2 * MINUTE, lastBirthAt, givenAt),
  );
  const isInjectedInTime = answers.includes(true) ? true : answers[0];
  const babies = babiesOf(labour).flatMap((birth) => {
    const isFedInTime = isWithin(HOUR, minuteOf(birth.birthAt), birth.imdAt);
    const feeding = withWhyNot(
      yesOrNo(fields.breastfedWithinHour, isFedInTime),
      isFedInTime,
      locale,
    );
    const asksFeeding = birth.liveBirth && labour.deliveryNotes?.breastfedWithinHour === undefined;
    return [...babyFacts(birth, documentData), ...(asksFeeding ? feeding : [])];
  });

  return {
    general: [
      { label: form.date, value: firstBorn ? format.date(firstBorn.birthAt) : '' },
      { label: form.attendant, value: describeAttendants(documentData) },
      {
        label: words.entities.referral,
        value: joinParts([
          describeFieldValue(isReferred(labour), locale),
          referral?.destination,
          referral?.referralReason,
        ]),
      },
    ],
    stage1: [
      yesOrNo(
        form.alertCrossed,
        assessment.progress
          ? warnings.some(({ ruleCode }) => ruleCode === 'alert_line')
          : undefined,
      ),
    ],
    stage2: [{ label: form.stage2Length, value: between(fullyDilatedAt, lastBirthAt) }],
    stage3: [
      { label: form.stage3Length, value: between(lastBirthAt, placentaAt) },
      {
        label: words.birth.totalLoss,
        value: bloodLossMl === undefined ? '' : format.millilitres(bloodLossMl),
      },
      { label: form.injection, value: injection },
      ...withWhyNot(
        yesOrNo(words.printedForm.injectionInTime, isInjectedInTime),
        isInjectedInTime,
        locale,
      ),
      { label: form.secondInjection, value: repeats.join('; ') },
    ],
    newborn: babies.length > 0 ? babies : [{ label: words.birth.babyBorn, value: '' }],
    stage4: [
      { label: words.papers.finalDiagnosis, value: describeDiagnosis(outcome) },
      { label: words.closeCase.outcome, value: describeFieldValue(outcome?.mode, locale) },
      {
        label: fields.motherCondition,
        value: joinParts([
          describeFieldValue(outcome?.motherCondition, locale),
          describeTimeAndCause(outcome?.diedAt, outcome?.deathCause, locale),
        ]),
      },
    ],
  };
}

export function backSheetHtml(documentData: DocumentData): string {
  const { labour, locale } = documentData;
  const known = knownFacts(documentData);
  const answersTo = (fields: DeliveryField[]) =>
    fields.flatMap((field) => answerTo(field, documentData));
  const sections = DELIVERY_SECTIONS.map(({ section, fields }) => {
    const asked = [...unaskedAnswersIn(section, labour.deliveryNotes), ...fields];
    const facts = [
      ...known[section],
      ...answersTo(asked.filter((field) => !STAGE_FIELD.test(field))),
    ];
    const problem = answersTo(asked.filter((field) => STAGE_FIELD.test(field)));
    return (
      factsHtml({ title: locale.words.deliveryNotes[section], facts }) +
      `<div class="thirds">${factsHtml({ title: '', facts: problem })}</div>`
    );
  });
  return sections.join('') + checksHtml(documentData) + counsellingHtml(documentData);
}
