import { z } from 'zod';
import { BABY_SEXES, BIRTH_MODES, birthFieldsSchema } from '../records/birth';
import { caseFieldsSchema } from '../records/case';
import { BIRTH_PLACES } from '../records/deliveryNotes';
import { openCode } from '../records/fields';
import { MOTHER_CONDITIONS, OUTCOME_MODES } from '../records/outcome';

export const reportQuerySchema = z.object({
  month: z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/),
});

const count = z.number();

/** Those from `liveBirths` to `newbornDeaths` count babies. The rest count cases. */
const countsSchema = z.object({
  cases: count,
  active: count,
  alertLine: count,
  actionLine: count,
  referrals: count,
  liveBirths: count,
  stillbirths: count,
  lowBirthWeight: count,
  newbornReferrals: count,
  newbornDeaths: count,
  haemorrhages: count,
  maternalDeaths: count,
});

export const REPORT_COUNTS = countsSchema.keyof().options;

const REPORT_TAGS = [...REPORT_COUNTS, ...OUTCOME_MODES];

/** The name of a count or an outcome. */
export type ReportTag = (typeof REPORT_TAGS)[number];

const reportCaseSchema = caseFieldsSchema
  .pick({ patientName: true, mrn: true, admittedAt: true })
  .extend({ id: z.string(), countedIn: z.array(openCode(REPORT_TAGS)) });

export const registerRowSchema = z.object({
  ...caseFieldsSchema.pick({
    patientName: true,
    mrn: true,
    age: true,
    address: true,
    gravida: true,
    para: true,
    abortus: true,
    gestationWeeks: true,
  }).shape,
  ...birthFieldsSchema.omit({ deleted: true, recordedAtClosing: true, resuscitation: true }).shape,
  mode: openCode(BIRTH_MODES).optional(),
  babySex: openCode(BABY_SEXES),
  motherCondition: openCode(MOTHER_CONDITIONS).optional(),
  motherDiedAt: z.string().optional(),
  motherDeathCause: z.string().optional(),
  place: openCode(BIRTH_PLACES).optional(),
  bloodLossMl: z.number().optional(),
  referred: z.boolean(),
  attendedBy: z.string().optional(),
  /** The name of the member who attended, if one did. */
  attendant: z.string().optional(),
});
export type RegisterRow = z.output<typeof registerRowSchema>;

/** A month goes by admission in the facility's time zone. The register alone goes by date of birth. */
export const reportSchema = countsSchema.extend({
  month: z.string(),
  outcomes: z.record(openCode(OUTCOME_MODES), count),
  /** Six months, ending with this one. */
  trend: z.array(z.object({ month: z.string(), cases: count })),
  caseList: z.array(reportCaseSchema),
  register: z.array(registerRowSchema),
});
export type Report = z.output<typeof reportSchema>;
