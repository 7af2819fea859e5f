import {
  CHECKS_WANTED,
  DELIVERY_SECTIONS,
  injectionsOf,
  isReferred,
  minuteOf,
  questionOf,
  series,
  twinOf,
  babiesOf,
  type DeliveryField,
  type DeliverySection,
} from '@lahira/domain';
import { describeChecks } from '@i18n/describeChecks';
import { describeField, describeFieldValue, labelOfField } from '@i18n/describeField';
import { describeBaby, nameOfBirth } from '@i18n/describeRecord';
import { joinParts } from '@i18n/joinParts';
import type { Locale } from '@i18n/locale';
import type { Dossier } from '../dossier';
import { factsHtml, tableHtml, type Fact } from '../html/blocks';

function ticked(label: string, options: readonly unknown[], answer: unknown, locale: Locale): Fact {
  const ticks = options.map((option) => ({
    name: describeFieldValue(option, locale),
    isTicked: [answer].flat().includes(option),
  }));
  return { label, value: '', ticks };
}

function answerTo(field: DeliveryField, { labour, locale }: Dossier): Fact {
  const label = labelOfField(field, locale.words);
  const answer = labour.deliveryNotes?.[field];
  const question = questionOf(field);
  return 'options' in question
    ? ticked(label, question.options, answer, locale)
    : { label, value: describeField('deliveryNotes', field, answer, locale) };
}

/** What the form asks and the record already knows, so that she never enters it twice. */
function knownFacts({
  labour,
  judgement,
  attendant,
  locale,
}: Dossier): Record<DeliverySection, Fact[]> {
  const { words, format } = locale;
  const { form, fields } = words;
  const {
    bloodLossMl,
    warnings,
    milestones: { fullyDilatedAt, lastBirthAt, placentaAt },
  } = judgement;
  const { referral, outcome } = labour;
  const between = (from?: number, to?: number) =>
    from === undefined || to === undefined || to < from ? '' : format.duration(to - from);
  const yesOrNo = (label: string, answer?: boolean) => ticked(label, [true, false], answer, locale);

  const [injection = '', ...repeats] = injectionsOf(labour).map(({ dose, givenAt }) => {
    const delay = between(lastBirthAt, minuteOf(givenAt));
    return joinParts([dose, format.clock(givenAt), delay && form.afterBirth(delay)]);
  });
  const babies = babiesOf(labour).map((birth) => ({
    label: nameOfBirth(twinOf(labour.case, birth.fetus), words),
    value: joinParts([format.dateTime(birth.birthAt), describeBaby(birth, locale)]),
  }));

  return {
    general: [
      { label: form.date, value: lastBirthAt === undefined ? '' : format.date(lastBirthAt) },
      { label: form.attendant, value: attendant.name },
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
        judgement.progress && warnings.some(({ ruleCode }) => ruleCode === 'alert_line'),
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
      {
        label: fields.motherCondition,
        value: describeFieldValue(outcome?.motherCondition, locale),
      },
    ],
  };
}

function checksHtml({ judgement, locale }: Dossier): string {
  const { titles, checks } = describeChecks(judgement, locale);
  const rows = series(Math.max(CHECKS_WANTED, checks.length)).map((row) => [
    String(row + 1),
    checks[row]?.time ?? '',
    ...titles.map((_, column) => checks[row]?.cells[column]?.text ?? ''),
  ]);
  return tableHtml(locale.words.birth.checks, ['No.', locale.words.chart.time, ...titles], rows);
}

export function backSheetHtml(dossier: Dossier): string {
  const known = knownFacts(dossier);
  const sections = DELIVERY_SECTIONS.map(({ section, fields }) =>
    factsHtml({
      title: dossier.locale.words.deliveryNotes[section],
      facts: [...known[section], ...fields.map((field) => answerTo(field, dossier))],
    }),
  );
  return sections.join('') + checksHtml(dossier);
}
