import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { minuteOf } from '../time';
import { deletedFlag, idSchema, instantSchema, manyOf, numberIn, oneOf, text } from './fields';
import type { EntryMetadata } from './metadata';
import { OTHER_ATTENDANTS, personSchema } from './person';
import { transferFields } from './transfer';

export const BIRTH_MODES = ['spontaneous_vaginal', 'assisted_vaginal', 'caesarean'] as const;
export const BABY_SEXES = ['F', 'M', 'unknown'] as const;
export const RESUSCITATION_STEPS = [
  'dried',
  'warmed',
  'airway_cleared',
  'stimulated',
  'ventilated',
  'chest_compressions',
] as const;

/** The times of the routine care that every live baby gets. */
export const BABY_CARE_FIELDS = ['imdAt', 'vitaminKAt', 'eyeOintmentAt', 'hepatitisBAt'] as const;
export type BabyCareField = (typeof BABY_CARE_FIELDS)[number];

/** One tap records the time, so every detail is optional. */
export const birthFieldsSchema = z.object({
  caseId: idSchema,
  fetus: numberIn('fetus').default(1),
  birthAt: instantSchema,
  mode: oneOf(BIRTH_MODES).optional(),
  liveBirth: z.boolean().default(true),
  babySex: oneOf(BABY_SEXES).default('unknown'),
  weightGrams: numberIn('weightGrams').optional(),
  lengthCm: numberIn('lengthCm').optional(),
  headCm: numberIn('headCm').optional(),
  apgar1: numberIn('apgar').optional(),
  apgar5: numberIn('apgar').optional(),
  apgar10: numberIn('apgar').optional(),
  resuscitation: manyOf(RESUSCITATION_STEPS).optional(),
  /** IMD is the early start of breastfeeding, skin to skin. */
  imdAt: instantSchema.optional(),
  vitaminKAt: instantSchema.optional(),
  eyeOintmentAt: instantSchema.optional(),
  hepatitisBAt: instantSchema.optional(),
  referredAt: instantSchema.optional(),
  referralCause: text('line').optional(),
  ...transferFields,
  lastFeedAt: instantSchema.optional(),
  /** What a referred baby was given beyond the routine care, as free text. */
  babyTreatment: text('paragraph').optional(),
  /** For a baby who was born alive. */
  diedAt: instantSchema.optional(),
  deathCause: text('line').optional(),
  attendedBy: personSchema.optional(),
  /** For an attendant who is not a member. */
  attendantName: text('line').optional(),
  babyName: text('line').optional(),
  /** Anak ke. It is asked, since para + 1 is wrong after twins or a death. */
  childNumber: numberIn('childNumber').optional(),
  /** The facility's own number for the birth letter. */
  letterNumber: text('short').optional(),
  /** It was first recorded in Close case, so nobody was timing the placenta. */
  recordedAtClosing: z.boolean().optional(),
  deleted: deletedFlag,
});

export type BirthFields = z.output<typeof birthFieldsSchema>;
export type Birth = BirthFields & EntryMetadata;

export function isBirthMode(mode: unknown): boolean {
  return BIRTH_MODES.some((birthMode) => birthMode === mode);
}

export function isBornBeforeArrival(
  { birthAt }: Pick<BirthFields, 'birthAt'>,
  { admittedAt }: { admittedAt: string },
): boolean {
  return minuteOf(birthAt) < minuteOf(admittedAt);
}

export function isBornAfterLeaving(
  { birthAt }: Pick<BirthFields, 'birthAt'>,
  { leftAt }: { leftAt?: string } = {},
): boolean {
  return leftAt !== undefined && minuteOf(leftAt) < minuteOf(birthAt);
}

export function isMemberId(attendedBy: string): boolean {
  return !OTHER_ATTENDANTS.some((code) => code === attendedBy);
}

/** Whether `attendantName` says who this attendant was. */
export function takesAttendantName(attendedBy: unknown): boolean {
  return attendedBy === 'other_person' || attendedBy === 'traditional_attendant';
}

const BIRTH_NAMESPACE = '6f1d3c0e-52b7-4c59-9a43-7d0be1a8c2f4';

/** The same on every phone, so that two midwives who record one birth make one record. */
export function birthId(caseId: string, fetus: number): string {
  return uuidFromName(`${caseId}/${fetus}`, BIRTH_NAMESPACE);
}
