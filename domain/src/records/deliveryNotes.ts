import { z } from 'zod';
import type { BabyCareField } from './birth';
import { idSchema, instantSchema, manyOf, oneOf, text } from './fields';
import type { EntryMetadata } from './metadata';

export const BIRTH_PLACES = ['facility', 'home', 'other'] as const;
const COMPANIONS = ['husband', 'family', 'friend', 'traditional_attendant', 'none'] as const;
const FETAL_DISTRESS_CARE = ['left_side', 'breathing', 'episiotomy'] as const;
const SHOULDER_DYSTOCIA_CARE = ['mcroberts', 'all_fours', 'other'] as const;
const PLACENTA_CARE = ['manual_removal', 'referred', 'other'] as const;
const TEAR_DEGREES = ['0', '1', '2', '3', '4'] as const;
const SUTURES = ['with_anaesthetic', 'without_anaesthetic', 'none'] as const;
const ATONY_CARE = ['bimanual_compression', 'methylergometrine', 'oxytocin_drip'] as const;
const NEWBORN_CARE = [
  'dried',
  'warmed',
  'airway_cleared',
  'stimulated',
  'ventilated',
  'vitamin_k',
  'eye_ointment',
  'hepatitis_b',
] as const;

const yesOrNo = z.boolean().optional();
const line = text('line').optional();

/** What the Indonesian back sheet asks and no other record holds. Flat, to merge field by field. */
export const deliveryNotesFieldsSchema = z.object({
  caseId: idSchema,
  place: oneOf(BIRTH_PLACES).optional(),
  placeAddress: line,

  stage1Problem: line,
  stage1Management: line,
  stage1Result: line,

  episiotomy: yesOrNo,
  episiotomyReason: line,
  companions: manyOf(COMPANIONS).optional(),
  fetalDistress: yesOrNo,
  fetalDistressCare: manyOf(FETAL_DISTRESS_CARE).optional(),
  shoulderDystocia: yesOrNo,
  shoulderDystociaCare: manyOf(SHOULDER_DYSTOCIA_CARE).optional(),
  stage2Problem: line,
  stage2Management: line,
  stage2Result: line,

  placentaAt: instantSchema.optional(),
  /** It was already out when she arrived, at a time that nobody may know. */
  placentaBeforeArrival: yesOrNo,
  cordTraction: yesOrNo,
  fundalMassage: yesOrNo,
  placentaComplete: yesOrNo,
  placentaCare: manyOf(PLACENTA_CARE).optional(),
  tearDegree: oneOf(TEAR_DEGREES).optional(),
  suture: oneOf(SUTURES).optional(),
  atony: yesOrNo,
  atonyCare: manyOf(ATONY_CARE).optional(),
  stage3Problem: line,
  stage3Management: line,
  stage3Result: line,

  // Version 1 asked these two here. Each birth now holds them: see `VERSION_1_NEWBORN_FIELDS`.
  newbornCare: manyOf(NEWBORN_CARE).optional(),
  breastfedWithinHour: yesOrNo,
  birthDefect: line,
  newbornProblem: line,
  newbornManagement: line,
  newbornResult: line,

  stage4Problem: line,
  stage4Management: line,
  stage4Result: line,
});

export type DeliveryNotesFields = z.output<typeof deliveryNotesFieldsSchema>;
export type DeliveryNotes = DeliveryNotesFields & EntryMetadata;

/** No form asks them any more, but those that are stored still show and print. */
export const VERSION_1_NEWBORN_FIELDS = ['newbornCare', 'breastfedWithinHour'] as const;

const VERSION_1_TICKS = {
  vitaminKAt: 'vitamin_k',
  eyeOintmentAt: 'eye_ointment',
  hepatitisBAt: 'hepatitis_b',
} as const;

/** Version 1 recorded newborn care as one tick for the case, with no time. */
export function wasTickedInNotes(care: BabyCareField, notes?: DeliveryNotesFields): boolean {
  if (care === 'imdAt') {
    return notes?.breastfedWithinHour === true;
  }
  return notes?.newbornCare?.includes(VERSION_1_TICKS[care]) ?? false;
}
