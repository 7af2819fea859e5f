import { babiesOf, unaskedAnswersIn, type DeliveryField } from '@lahira/domain';
import { describeField, labelOfField } from '@text/describeField';
import { babyFacts } from '../babyFacts';
import { describeAttendants } from '../describeAttendants';
import type { DocumentData } from '../documentData';
import type { Fact } from '../html/blocks';

/** Each baby, and then where the birth was, who attended and whether the placenta is out. */
export function birthFacts(documentData: DocumentData): Fact[] {
  const { labour, locale } = documentData;
  const notes = labour.deliveryNotes;
  const answers: DeliveryField[] = [
    ...unaskedAnswersIn('newborn', notes),
    'place',
    'placentaAt',
    ...unaskedAnswersIn('stage3', notes),
  ];

  return [
    ...babiesOf(labour).flatMap((birth) => babyFacts(birth, documentData)),
    ...answers.map((name) => ({
      label: labelOfField(name, locale.words),
      value: describeField('deliveryNotes', name, notes?.[name], locale),
    })),
    { label: locale.words.form.attendant, value: describeAttendants(documentData) },
  ];
}
