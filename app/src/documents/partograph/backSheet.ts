import {
  babiesOf,
  compact,
  DELIVERY_SECTIONS,
  deliveryFieldType,
  injectionsOf,
  isReferred,
  minuteOf,
  outcomeOfCare,
  REQUIRED_CHECKS,
  series,
  unaskedAnswersIn,
  type DeliveryField,
  type DeliverySection,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeTimeAndCause } from '@text/describeBirth';
import { describeChecks } from '@text/describeChecks';
import { describeField, describeFieldValue, labelOfField } from '@text/describeField';
import { joinParts } from '@utils/joinParts';
import { babyFacts } from '../babyFacts';
import { describeAttendants } from '../describeAttendants';
import type { DocumentData } from '../documentData';
import { factsHtml, tableHtml, type Fact } from '../html/blocks';

function ticked(label: string, options: readonly unknown[], answer: unknown, locale: Locale): Fact {
  const answers = compact([answer].flat());
  // An answer from a newer release is not among the options, and gets a box of its own.
  const ticks = [...new Set([...options, ...answers])].map((option) => ({
    name: describeFieldValue(option, locale),
    isTicked: answers.includes(option),
  }));
  return { label, value: '', ticks };
}

function answerTo(field: DeliveryField, { labour, locale }: DocumentData): Fact {
  const label = labelOfField(field, locale.words);
  const answer = labour.deliveryNotes?.[field];
  const question = deliveryFieldType(field);
  return question.kind === 'choice' || question.kind === 'checkboxes'
    ? ticked(label, question.options, answer, locale)
    : { label, value: describeField('deliveryNotes', field, answer, locale) };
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
  const between = (from?: number, to?: number) =>
    from === undefined || to === undefined || to < from ? '' : format.duration(to - from);
  const yesOrNo = (label: string, answer?: boolean) => ticked(label, [true, false], answer, locale);

  const [injection = '', ...repeats] = injectionsOf(labour).map(({ dose, givenAt }) => {
    const delay = between(lastBirthAt, minuteOf(givenAt));
    return joinParts([dose, format.clock(givenAt), delay && form.afterBirth(delay)]);
  });
  const babies = babiesOf(labour).flatMap((birth) => babyFacts(birth, documentData));

  return {
    general: [
      { label: form.date, value: lastBirthAt === undefined ? '' : format.date(lastBirthAt) },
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
      { label: form.secondInjection, value: repeats.join('; ') },
    ],
    newborn: babies.length > 0 ? babies : [{ label: words.birth.babyBorn, value: '' }],
    stage4: [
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

function checksHtml({ assessment, locale }: DocumentData): string {
  const { titles, checks } = describeChecks(assessment, locale);
  const rows = series(Math.max(REQUIRED_CHECKS, checks.length)).map((row) => [
    String(row + 1),
    checks[row]?.time ?? '',
    ...titles.map((_, column) => checks[row]?.cells[column]?.text ?? ''),
  ]);
  return tableHtml(locale.words.birth.checks, ['No.', locale.words.chart.time, ...titles], rows);
}

export function backSheetHtml(documentData: DocumentData): string {
  const known = knownFacts(documentData);
  const sections = DELIVERY_SECTIONS.map(({ section, fields }) =>
    factsHtml({
      title: documentData.locale.words.deliveryNotes[section],
      facts: [
        ...known[section],
        ...[...unaskedAnswersIn(section, documentData.labour.deliveryNotes), ...fields].map(
          (field) => answerTo(field, documentData),
        ),
      ],
    }),
  );
  return sections.join('') + checksHtml(documentData);
}
