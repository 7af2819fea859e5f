import { z } from 'zod';
import { idSchema, instantSchema, manyOf, text, type EntryMetadata } from './fields';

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
  checklist: manyOf(REFERRAL_CHECKLIST).optional(),
});

export type ReferralFields = z.output<typeof referralFieldsSchema>;
export type Referral = ReferralFields & EntryMetadata;

/** A referral whose fields have all been cleared was called off. */
export function hasReferralDetails(referral?: ReferralFields): boolean {
  const {
    referralReason,
    icdCode,
    destination,
    escort,
    decidedAt,
    leftAt,
    checklist = [],
  } = referral ?? {};
  return [referralReason, icdCode, destination, escort, decidedAt, leftAt, ...checklist].some(
    Boolean,
  );
}
