import { z } from 'zod';
import { BIRTH_MODES } from './birth';
import { idSchema, instantSchema, oneOf, text } from './fields';
import type { EntryMetadata } from './metadata';

export const OUTCOME_MODES = [
  ...BIRTH_MODES,
  'referred_out',
  'not_in_labour',
  'died_undelivered',
] as const;

export const MOTHER_CONDITIONS = ['well', 'unwell', 'died'] as const;

/** Which of a case's closings is meant. The first has no number. */
export const closingNumberSchema = z.int().min(1).max(1000).optional();

/** Writing it closes the case. After a reopening, a new one takes its place. */
export const outcomeFieldsSchema = z.object({
  caseId: idSchema,
  mode: oneOf(OUTCOME_MODES),
  motherCondition: oneOf(MOTHER_CONDITIONS).optional(),
  /** The mother's. A baby's death is on its birth. */
  diedAt: instantSchema.optional(),
  deathCause: text('line').optional(),
  /** The final diagnosis. Where she picked no code, it is in her own words. */
  icdCode: text('short').optional(),
  icdTitle: text('line').optional(),
  diagnosisText: text('line').optional(),
  closingNumber: closingNumberSchema,
  /** When this closing only ended a correction: the time at which her care had ended. */
  careEndedAt: instantSchema.optional(),
});

export type Outcome = z.output<typeof outcomeFieldsSchema> & EntryMetadata;

export function hasMotherDied(outcome?: { mode?: unknown; motherCondition?: unknown }): boolean {
  return outcome?.mode === 'died_undelivered' || outcome?.motherCondition === 'died';
}
