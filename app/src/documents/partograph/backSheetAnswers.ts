import { compact, deliveryFieldType, recordedAnswers, type DeliveryField } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeField, describeFieldValue, labelOfField } from '@text/describeField';
import type { DocumentData } from '../documentData';
import { doubtAbout } from '../doubtAbout';
import type { Fact } from '../html/blocks';
import { labelOfPlace } from '../labelOfPlace';

const ROUTINE_CARE: DeliveryField[] = ['cordTraction', 'fundalMassage'];

export function ticked(
  label: string,
  options: readonly unknown[],
  answer: unknown,
  locale: Locale,
): Fact {
  const answers = compact([answer].flat());
  // An answer from a newer release is not among the options, and gets a box of its own.
  const ticks = [...new Set([...options, ...answers])].map((option) => ({
    name: describeFieldValue(option, locale),
    isTicked: answers.includes(option),
  }));
  return { label, value: '', ticks };
}

/** The form asks for a reason where routine care was left out. */
export function withWhyNot(fact: Fact, answer: unknown, { words }: Locale): Fact[] {
  return answer === false ? [fact, { label: words.printedForm.whyNot, value: '' }] : [fact];
}

export function answerTo(field: DeliveryField, documentData: DocumentData): Fact[] {
  const { labour, assessment, locale } = documentData;
  const label =
    field === 'place' ? labelOfPlace(labour, locale.words) : labelOfField(field, locale.words);
  const answer = labour.deliveryNotes?.[field] ?? recordedAnswers(labour, assessment)[field];
  const question = deliveryFieldType(field);
  const fact =
    question.kind === 'choice' || question.kind === 'checkboxes'
      ? ticked(label, question.options, answer, locale)
      : { label, value: describeField('deliveryNotes', field, answer, locale) };
  return ROUTINE_CARE.includes(field)
    ? withWhyNot(fact, answer, locale)
    : [fact, ...doubtAbout(field, documentData)];
}
