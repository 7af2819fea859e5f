import { z } from 'zod';
import { idSchema, instantSchema, manyOf, text } from './fields';
import type { EntryMetadata } from './metadata';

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

export const referralFieldsSchema = z.object({
  caseId: idSchema,
  referralReason: text('paragraph').optional(),
  icdCode: text('short').optional(),
  icdTitle: text('line').optional(),
  destination: text('line').optional(),
  escort: text('line').optional(),
  decidedAt: instantSchema.optional(),
  leftAt: instantSchema.optional(),
  // What the form suggested and she left alone. Kept apart, so that it overwrites nothing typed.
  suggestedReason: text('paragraph').optional(),
  suggestedDecidedAt: instantSchema.optional(),
  checklist: manyOf(REFERRAL_CHECKLIST).optional(),
});

export type ReferralFields = z.output<typeof referralFieldsSchema>;
export type Referral = ReferralFields & EntryMetadata;

/** A referral whose fields have all been cleared was called off. */
export function hasReferralDetails(referral?: ReferralFields): boolean {
  if (!referral) {
    return false;
  }
  const { referralReason, icdCode, destination, escort, decidedAt, leftAt } = referral;
  const details = [referralReason, icdCode, destination, escort, decidedAt, leftAt];
  return details.some(Boolean) || (referral.checklist ?? []).length > 0;
}

/** A suggestion stands in for a field that nobody has filled. */
export function withSuggestions(referral: Referral): Referral {
  const { suggestedReason, suggestedDecidedAt, leftAt } = referral;
  // A colleague who was offline can open the form after the woman has left.
  const isTooLate =
    suggestedDecidedAt !== undefined && leftAt !== undefined && suggestedDecidedAt > leftAt;
  return {
    ...referral,
    referralReason: referral.referralReason ?? suggestedReason,
    decidedAt: referral.decidedAt ?? (isTooLate ? undefined : suggestedDecidedAt),
  };
}
