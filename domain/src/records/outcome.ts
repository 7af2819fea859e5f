import { z } from 'zod';
import { BIRTH_MODES } from './birth';
import { idSchema, oneOf } from './fields';
import type { EntryMetadata } from './metadata';

export const OUTCOME_MODES = [...BIRTH_MODES, 'referred_out'] as const;

export const MOTHER_CONDITIONS = ['well', 'unwell', 'died'] as const;

/** Writing it closes the case. */
export const outcomeFieldsSchema = z.object({
  caseId: idSchema,
  mode: oneOf(OUTCOME_MODES),
  motherCondition: oneOf(MOTHER_CONDITIONS).optional(),
});

export type Outcome = z.output<typeof outcomeFieldsSchema> & EntryMetadata;
