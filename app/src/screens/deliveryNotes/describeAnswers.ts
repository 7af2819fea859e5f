import type { DeliveryField } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeField, labelOfField } from '@text/describeField';

/** Those of these questions that have an answer, in a record or in a form. */
export function describeAnswers(
  names: readonly DeliveryField[],
  answers: Partial<Record<DeliveryField, unknown>> | undefined,
  locale: Locale,
): { name: DeliveryField; label: string; value: string }[] {
  return names
    .map((name) => ({
      name,
      label: labelOfField(name, locale.words),
      value: describeField('deliveryNotes', name, answers?.[name], locale),
    }))
    .filter(({ value }) => value !== '');
}
