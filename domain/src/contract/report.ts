import { z } from 'zod';
import { birthFieldsSchema } from '../records/birth';
import { caseFieldsSchema } from '../records/case';
import { OUTCOME_MODES, outcomeFieldsSchema } from '../records/outcome';

export const reportQuerySchema = z.object({
  month: z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/),
});

const count = z.number();

/** Live births, stillbirths and low birth weight count babies. The rest count cases. */
const countsSchema = z.object({
  cases: count,
  active: count,
  alertLine: count,
  actionLine: count,
  referrals: count,
  liveBirths: count,
  stillbirths: count,
  lowBirthWeight: count,
  haemorrhages: count,
  maternalDeaths: count,
});

export const REPORT_COUNTS = countsSchema.keyof().options;

const reportTagSchema = z.enum([...REPORT_COUNTS, ...OUTCOME_MODES]);
export type ReportTag = z.output<typeof reportTagSchema>;

const reportCaseSchema = caseFieldsSchema
  .pick({ patientName: true, mrn: true, admittedAt: true })
  .extend({ id: z.string(), countedIn: z.array(reportTagSchema) });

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
  ...birthFieldsSchema.omit({ deleted: true }).shape,
  motherCondition: outcomeFieldsSchema.shape.motherCondition,
  bloodLossMl: z.number().optional(),
  referred: z.boolean(),
  attendant: z.string(),
});
export type RegisterRow = z.output<typeof registerRowSchema>;

/** A month goes by admission in the facility's time zone. The register alone goes by date of birth. */
export const reportSchema = countsSchema.extend({
  month: z.string(),
  outcomes: z.record(z.enum(OUTCOME_MODES), count),
  /** Six months, ending with this one. */
  trend: z.array(z.object({ month: z.string(), cases: count })),
  caseList: z.array(reportCaseSchema),
  register: z.array(registerRowSchema),
});
export type Report = z.output<typeof reportSchema>;
