import { z } from 'zod';
import { minuteOf } from '../time';
import { BIRTH_MODES } from './birth';
import { idSchema, instantSchema, manyOf, numberIn, oneOf, text } from './fields';
import type { EntryMetadata } from './metadata';
import { MOTHER_CONDITIONS } from './outcome';
import { personSchema } from './person';
import { transferFields } from './transfer';

/** BAKSOKUDA: what goes with a woman who is referred. */
export const REFERRAL_CHECKLIST = [
  'escort',
  'equipment',
  'family',
  'letter',
  'drugs',
  'transport',
  'money',
  'donor',
] as const;

export const BLOOD_GROUPS = ['group_a', 'group_b', 'group_ab', 'group_o'] as const;
export const RHESUS_TYPES = ['rh_positive', 'rh_negative'] as const;
export const BABY_RESULTS = ['well', 'unwell', 'stillborn', 'died'] as const;

/** What a summary also says. These make no referral, and outlast one that is called off. */
const summaryFields = {
  icdCode: text('short').optional(),
  icdTitle: text('line').optional(),
  /** The diagnosis in her own words, where she picked no code. */
  diagnosisText: text('line').optional(),
  contactPhone: text('short').optional(),
  haemoglobin: numberIn('haemoglobin').optional(),
  bloodGroup: oneOf(BLOOD_GROUPS).optional(),
  rhesus: oneOf(RHESUS_TYPES).optional(),
  allergies: text('line').optional(),
};

export const SUMMARY_FIELDS = Object.keys(summaryFields);

export const referralFieldsSchema = z.object({
  caseId: idSchema,
  referralReason: text('paragraph').optional(),
  ...summaryFields,
  ...transferFields,
  decidedAt: instantSchema.optional(),
  leftAt: instantSchema.optional(),
  checklist: manyOf(REFERRAL_CHECKLIST).optional(),
  babyGoesAlong: z.boolean().optional(),

  // What the form suggested and she left alone. Kept apart, so that it overwrites nothing typed.
  suggestedReason: text('paragraph').optional(),
  suggestedDecidedAt: instantSchema.optional(),
  suggestedReferredBy: personSchema.optional(),

  // How it ended, as she heard later from the hospital or the family.
  motherResult: oneOf(MOTHER_CONDITIONS).optional(),
  resultBirthMode: oneOf(BIRTH_MODES).optional(),
  babyResult: oneOf(BABY_RESULTS).optional(),
  resultNote: text('paragraph').optional(),
});

/** What calling off a referral clears. */
export const CALLED_OFF_FIELDS = Object.keys(referralFieldsSchema.shape).filter(
  (name) => name !== 'caseId' && !SUMMARY_FIELDS.includes(name),
);

export type ReferralFields = z.output<typeof referralFieldsSchema>;
export type Referral = ReferralFields & EntryMetadata;

/** A suggestion stands in for a field that nobody has filled. */
export function withSuggestions<Stored extends Partial<ReferralFields>>(referral: Stored): Stored {
  const { suggestedReason, suggestedDecidedAt, leftAt } = referral;
  // A colleague who was offline can open the form after the woman has left.
  const isTooLate =
    suggestedDecidedAt !== undefined &&
    leftAt !== undefined &&
    minuteOf(suggestedDecidedAt) > minuteOf(leftAt);
  return {
    ...referral,
    referralReason: referral.referralReason ?? suggestedReason,
    referredBy: referral.referredBy ?? referral.suggestedReferredBy,
    decidedAt: referral.decidedAt ?? (isTooLate ? undefined : suggestedDecidedAt),
  };
}
