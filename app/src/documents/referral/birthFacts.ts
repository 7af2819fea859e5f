import {
  babiesOf,
  DELIVERY_SECTIONS,
  isNewbornDrug,
  unaskedAnswersIn,
  type DeliveryField,
  type DeliverySection,
} from '@lahira/domain';
import { describeField, labelWithStage } from '@text/describeField';
import { babyFacts } from '../babyFacts';
import { describeAttendants } from '../describeAttendants';
import type { DocumentData } from '../documentData';
import { doubtAbout } from '../doubtAbout';
import { fact, type Fact } from '../html/blocks';
import { labelOfPlace } from '../labelOfPlace';
import { drugEntriesOf, newbornDrugFacts } from './drugFacts';

/** The back sheet asks these, and they change nothing that a hospital does. */
const LEFT_OUT: DeliveryField[] = ['placeAddress', 'companions', 'cordTraction', 'fundalMassage'];

/** What these sections of the delivery notes say. */
export function deliveryFacts(sections: DeliverySection[], documentData: DocumentData): Fact[] {
  const { labour, locale } = documentData;
  const notes = labour.deliveryNotes;
  return DELIVERY_SECTIONS.filter(({ section }) => sections.includes(section))
    .flatMap(({ section, fields }) => [...unaskedAnswersIn(section, notes), ...fields])
    .filter((name) => !LEFT_OUT.includes(name))
    .flatMap((name) => [
      fact(
        name === 'place' ? labelOfPlace(labour, locale.words) : labelWithStage(name, locale.words),
        describeField('deliveryNotes', name, notes?.[name], locale),
      ),
      ...doubtAbout(name, documentData),
    ]);
}

/** The mother's side of the birth, and then each baby. */
export function birthFacts(documentData: DocumentData): Fact[] {
  const { labour, locale } = documentData;
  const newbornDrugs = drugEntriesOf(labour).filter((entry) => isNewbornDrug(entry, labour));
  return [
    ...deliveryFacts(['stage1', 'stage2', 'stage3', 'stage4'], documentData),
    ...babiesOf(labour).flatMap((birth) => babyFacts(birth, documentData)),
    ...newbornDrugFacts(newbornDrugs, documentData),
    ...deliveryFacts(['general', 'newborn'], documentData),
    fact(locale.words.form.attendant, describeAttendants(documentData)),
  ];
}
