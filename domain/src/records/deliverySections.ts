import {
  deliveryNotesFieldsSchema,
  VERSION_1_NEWBORN_FIELDS,
  type DeliveryNotesFields,
} from './deliveryNotes';
import { fieldTypeOf, type FieldType } from './fieldTypes';

export type DeliveryField = Exclude<keyof DeliveryNotesFields, 'caseId'>;

/** The delivery notes in the order of the back sheet, for the form and for print. */
export const DELIVERY_SECTIONS = [
  { section: 'general', fields: ['place', 'placeAddress'] },
  { section: 'stage1', fields: ['stage1Problem', 'stage1Management', 'stage1Result'] },
  {
    section: 'stage2',
    fields: [
      'episiotomy',
      'episiotomyReason',
      'companions',
      'fetalDistress',
      'fetalDistressCare',
      'shoulderDystocia',
      'shoulderDystociaCare',
      'stage2Problem',
      'stage2Management',
      'stage2Result',
    ],
  },
  {
    section: 'stage3',
    fields: [
      'placentaAt',
      'cordTraction',
      'fundalMassage',
      'placentaComplete',
      'placentaCare',
      'tearDegree',
      'suture',
      'atony',
      'atonyCare',
      'stage3Problem',
      'stage3Management',
      'stage3Result',
    ],
  },
  {
    section: 'newborn',
    fields: ['birthDefect', 'newbornProblem', 'newbornManagement', 'newbornResult'],
  },
  { section: 'stage4', fields: ['stage4Problem', 'stage4Management', 'stage4Result'] },
] as const satisfies { section: string; fields: DeliveryField[] }[];

export type DeliverySection = (typeof DELIVERY_SECTIONS)[number]['section'];

/** Answers that belong to a section, though its form does not ask them. */
const UNASKED_FIELDS: Partial<Record<DeliverySection, readonly DeliveryField[]>> = {
  stage3: ['placentaBeforeArrival'],
  newborn: VERSION_1_NEWBORN_FIELDS,
};

export function unaskedAnswersIn(
  section: DeliverySection,
  notes?: DeliveryNotesFields,
): DeliveryField[] {
  return (UNASKED_FIELDS[section] ?? []).filter((name) => notes?.[name] !== undefined);
}

export function deliveryFieldType(field: DeliveryField): FieldType {
  return fieldTypeOf(deliveryNotesFieldsSchema.shape[field]);
}
