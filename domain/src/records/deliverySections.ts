import { z } from 'zod';
import { deliveryNotesFieldsSchema, type DeliveryNotesFields } from './deliveryNotes';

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
    fields: [
      'newbornCare',
      'breastfedWithinHour',
      'birthDefect',
      'newbornProblem',
      'newbornManagement',
      'newbornResult',
    ],
  },
  { section: 'stage4', fields: ['stage4Problem', 'stage4Management', 'stage4Result'] },
] as const satisfies { section: string; fields: DeliveryField[] }[];

export type DeliverySection = (typeof DELIVERY_SECTIONS)[number]['section'];

export type Question =
  { kind: 'text' | 'time' } | { kind: 'choice' | 'ticks'; options: readonly (string | boolean)[] };

/** How a field is asked, as its schema implies. */
export function questionOf(field: DeliveryField): Question {
  const schema = deliveryNotesFieldsSchema.shape[field].unwrap();
  if (schema instanceof z.ZodBoolean) {
    return { kind: 'choice', options: [true, false] };
  }
  if (schema instanceof z.ZodEnum) {
    return { kind: 'choice', options: schema.options };
  }
  if (schema instanceof z.ZodArray) {
    return { kind: 'ticks', options: schema.element.options };
  }
  return { kind: field === 'placentaAt' ? 'time' : 'text' };
}
