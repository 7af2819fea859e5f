import { z } from 'zod';
import { BABY_SEXES, BIRTH_MODES, birthFieldsSchema } from '../records/birth';
import { caseFieldsSchema } from '../records/case';
import { BIRTH_PLACES } from '../records/deliveryNotes';
import { idSchema, openCode } from '../records/fields';
import { PAYERS } from '../records/identity';
import { MOTHER_CONDITIONS } from '../records/outcome';
import { BABY_RESULTS } from '../records/referral';
import { REPORT_COUNTS, reportQuerySchema } from './report';

const optionalText = z.string().optional();

const motherSchema = caseFieldsSchema
  .pick({
    patientName: true,
    mrn: true,
    nik: true,
    jknNumber: true,
    age: true,
    address: true,
    village: true,
    district: true,
    regency: true,
    gravida: true,
    para: true,
    abortus: true,
    gestationWeeks: true,
    admittedAt: true,
  })
  .extend({
    caseId: z.string(),
    payer: openCode(PAYERS).optional(),
    contactPhone: optionalText,
    icdCode: optionalText,
    icdTitle: optionalText,
    /** For her claim. Each twin also has a mode of its own. */
    deliveryMode: openCode(BIRTH_MODES).optional(),
    condition: openCode(MOTHER_CONDITIONS).optional(),
    referredAt: optionalText,
    referralReason: optionalText,
    diedAt: optionalText,
    deathCause: optionalText,
  });
export type RegisterMother = z.output<typeof motherSchema>;

export const registerBabySchema = birthFieldsSchema
  .pick({
    fetus: true,
    liveBirth: true,
    weightGrams: true,
    lengthCm: true,
    headCm: true,
    apgar1: true,
    apgar5: true,
    apgar10: true,
    referredAt: true,
    referralCause: true,
    diedAt: true,
    deathCause: true,
    attendantName: true,
  })
  .extend({
    mode: openCode(BIRTH_MODES).optional(),
    babySex: openCode(BABY_SEXES),
    place: openCode(BIRTH_PLACES).optional(),
    attendedBy: optionalText,
  });

const rowSchema = z.object({
  at: z.string(),
  /** The counts of this month's report to which the row adds one. */
  countedIn: z.array(openCode(REPORT_COUNTS)),
  mother: motherSchema,

  // The course of the mother's referral. The row of a baby's referral has none.
  leftAt: optionalText,
  motherResult: openCode(MOTHER_CONDITIONS).optional(),
  resultBirthMode: openCode(BIRTH_MODES).optional(),
  babyResult: openCode(BABY_RESULTS).optional(),
});

/** A birth, a referral before the birth, or a death or complication that no other row shows. */
const registerRowSchema = rowSchema.extend({
  baby: registerBabySchema.optional(),
  bloodLossMl: z.number().optional(),
});
export type RegisterRow = z.output<typeof registerRowSchema>;

/** The referral of a mother or, with `fetus`, of a baby. */
const referralRowSchema = rowSchema.extend({
  fetus: z.number().optional(),
  reason: optionalText,
  icdCode: optionalText,
  icdTitle: optionalText,
  destination: optionalText,
  referredBy: optionalText,
  referrerName: optionalText,
});
export type ReferralRow = z.output<typeof referralRowSchema>;

export const registerQuerySchema = reportQuerySchema.extend({ after: idSchema.optional() });

export const registerPageSchema = z.object({
  register: z.array(registerRowSchema),
  referrals: z.array(referralRowSchema),
  /** While there is more: the `after` of the next page. */
  next: z.string().optional(),
});
export type RegisterPage = z.output<typeof registerPageSchema>;
