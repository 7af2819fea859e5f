import { z } from 'zod';
import { series } from '../numbers';
import { LIMITS } from '../warnings/limits';
import { deletedFlag, instantSchema, manyOf, numberIn, oneOf, requiredText, text } from './fields';
import { identityFields } from './identity';
import { recordMetadataSchema } from './metadata';
import { storedEpisodeSchema } from './storedFinding';

export const MEMBRANES = ['intact', 'ruptured'] as const;

export const RISK_FACTORS = [
  'previous_caesarean',
  'bleeding',
  'not_head_down',
  'hypertension',
  'severe_anaemia',
  'infection',
  'jaundice',
  'large_fundal_height',
  'cord_prolapse',
] as const;

/**
 * An urgent arrival starts with only its time, so it is the forms that require the rest.
 * No check spans two fields, because two phones' edits are merged field by field.
 */
export const caseFieldsSchema = z.object({
  patientName: requiredText('line').optional(),
  mrn: text('short').optional(),
  age: numberIn('age').optional(),
  gravida: numberIn('gravida').optional(),
  para: numberIn('para').optional(),
  abortus: numberIn('abortus').optional(),
  gestationWeeks: numberIn('gestationWeeks').optional(),
  membranes: oneOf(MEMBRANES).optional(),
  ruptureAt: instantSchema.optional(),
  admittedAt: instantSchema,
  painsSince: instantSchema.optional(),
  bed: text('short').optional(),
  address: text('line').optional(),
  ...identityFields,
  fetusCount: numberIn('fetus').optional(),
  /** When an edit of the admission made it more than one baby. */
  twinsFoundAt: instantSchema.optional(),
  riskFactors: manyOf(RISK_FACTORS).optional(),
  riskNotes: text('paragraph').default(''),
  deleted: deletedFlag,
});

export type CaseFields = z.output<typeof caseFieldsSchema>;

export const caseMetadataSchema = recordMetadataSchema.extend({
  facilityId: z.string(),
  createdBy: z.string(),
  status: z.enum(['active', 'closed']),
  closedAt: z.string().optional(),
  /** Set by the server at closing, so that a later change of the rules leaves the case alone. */
  closedWarnings: z.array(storedEpisodeSchema).optional(),
  activePhaseStart: z.string().optional(),
  alertStartDilation: z.number().optional(),
});

export type Case = CaseFields & z.output<typeof caseMetadataSchema>;

export type Risk = (typeof RISK_FACTORS)[number] | 'multiple_pregnancy' | 'preterm';

/** The ticked risk factors, and those that follow from the rest of the admission. */
export function risksOf({ riskFactors = [], fetusCount = 1, gestationWeeks }: CaseFields): Risk[] {
  const risks: Risk[] = [...riskFactors];
  if (fetusCount > 1) {
    risks.push('multiple_pregnancy');
  }
  if (gestationWeeks !== undefined && gestationWeeks < LIMITS.gestation.below) {
    risks.push('preterm');
  }
  return risks;
}

/** `[1]` for one baby, `[1, 2]` for twins. */
export function fetusNumbers({ fetusCount = 1 }: Pick<CaseFields, 'fetusCount'>): number[] {
  return series(fetusCount, 1);
}

export function hasTwins({ fetusCount = 1 }: Pick<CaseFields, 'fetusCount'>): boolean {
  return fetusCount > 1;
}

/** The baby's number in a multiple pregnancy. Undefined for a single baby. */
export function twinNumberOf(
  { fetusCount = 1 }: Pick<CaseFields, 'fetusCount'>,
  fetus: number,
): number | undefined {
  return fetusCount > 1 ? fetus : undefined;
}
