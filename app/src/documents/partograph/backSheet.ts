import { DELIVERY_SECTIONS, unaskedAnswersIn, type DeliveryField } from '@lahira/domain';
import { STAGE_FIELD } from '@text/describeField';
import type { DocumentData } from '../documentData';
import { factsHtml } from '../html/blocks';
import { answerTo } from './backSheetAnswers';
import { knownFacts } from './backSheetFacts';
import { checksHtml, counsellingHtml } from './backSheetTables';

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
