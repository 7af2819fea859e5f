import { z } from 'zod';
import { QUALITY_FIGURES } from '../quality/figures';
import { caseFieldsSchema } from '../records/case';
import { idSchema, openCode } from '../records/fields';
import { OUTCOME_MODES } from '../records/outcome';
import { RULE_CODES } from '../warnings/ruleCodes';

/** Every count, in the order and the groups in which it is shown. */
export const COUNT_GROUPS = [
  { group: 'admissions', counts: ['cases', 'active', 'alertLine', 'actionLine'] },
  {
    group: 'births',
    counts: [
      'deliveries',
      'births',
      'liveBirths',
      'stillbirths',
      'boys',
      'girls',
      'lowBirthWeight',
      'normalBirthWeight',
    ],
  },
  { group: 'newbornCare', counts: ['imd', 'vitaminK', 'hepatitisB'] },
  { group: 'complications', counts: ['preEclampsia', 'haemorrhages', 'asphyxia'] },
  { group: 'referrals', counts: ['referrals', 'referredBeforeBirth', 'newbornReferrals'] },
  { group: 'deaths', counts: ['maternalDeaths', 'newbornDeaths'] },
] as const;

export const REPORT_COUNTS = COUNT_GROUPS.flatMap(({ counts }) => counts);
export type ReportCount = (typeof REPORT_COUNTS)[number];

/** The name of a count or an outcome. */
export type ReportTag = ReportCount | (typeof OUTCOME_MODES)[number];

export const reportQuerySchema = z.object({
  month: z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/),
});

const count = z.number();

function eachOf<Name extends string, Schema extends z.ZodType>(
  names: readonly Name[],
  schema: Schema,
) {
  return z.object(Object.fromEntries(names.map((name) => [name, schema])) as Record<Name, Schema>);
}

const countsSchema = eachOf(REPORT_COUNTS, count);
export type ReportCounts = z.output<typeof countsSchema>;

const figureSchema = z.object({
  done: count,
  outOf: count,
  medianMinutes: z.number().optional(),
  longestMinutes: z.number().optional(),
});
const figuresSchema = eachOf(QUALITY_FIGURES, figureSchema);

/** Her diagnosis or her own words. Failing those, the gravest warning at the decision. */
const referralReasonSchema = z.object({
  text: z.string().optional(),
  ruleCode: openCode(RULE_CODES).optional(),
});
export type ReferralReason = z.output<typeof referralReasonSchema>;

/** Cases go by admission, and births, referrals and deaths by their own dates, in the facility's zone. */
export const reportSchema = countsSchema.extend({
  month: z.string(),
  outcomes: z.record(openCode(OUTCOME_MODES), count),
  /** Six months, ending with this one. */
  trend: z.array(
    z.object({
      month: z.string(),
      cases: count,
      births: count,
      referrals: count,
      checksOnTime: figureSchema,
    }),
  ),
  /** The one with no name holds the women whose village is not recorded. */
  villages: z.array(
    z.object({ key: z.string(), name: z.string().optional(), counts: countsSchema }),
  ),
  referralReasons: z.array(referralReasonSchema.extend({ key: z.string(), count })),
  /** Of the closed cases among those admitted in the month. */
  quality: figuresSchema,
  midwives: z.array(z.object({ id: z.string(), quality: figuresSchema })),
});
export type Report = z.output<typeof reportSchema>;

export const reportCasesQuerySchema = reportQuerySchema.extend({
  tag: z.enum([...REPORT_COUNTS, ...OUTCOME_MODES, ...QUALITY_FIGURES]),
  /** The `key` of a village, or of a referral reason. */
  village: z.string().optional(),
  reason: z.string().optional(),
  midwifeId: idSchema.optional(),
  offset: z.coerce.number().int().min(0).default(0),
});

/** One number of the report, whose cases are wanted. */
export type ReportSelection = Omit<z.output<typeof reportCasesQuerySchema>, 'offset' | 'tag'> & {
  tag: string;
};

const reportCaseSchema = caseFieldsSchema
  .pick({ patientName: true, mrn: true })
  .extend({ id: z.string(), countedAt: z.string(), figure: figureSchema.optional() });
export type ReportCase = z.output<typeof reportCaseSchema>;

export const reportCasesSchema = z.object({
  cases: z.array(reportCaseSchema),
  nextOffset: z.number().optional(),
});
export type ReportCases = z.output<typeof reportCasesSchema>;
