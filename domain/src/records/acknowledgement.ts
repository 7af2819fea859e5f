import { z } from 'zod';
import { RULE_CODES } from '../warnings/ruleCodes';
import { idSchema, instantSchema, oneOf, text } from './fields';
import type { EntryMetadata } from './metadata';
import { storedFindingSchema } from './storedFinding';

export const acknowledgementFieldsSchema = z.object({
  caseId: idSchema,
  ruleCode: oneOf(RULE_CODES),
  /** The findings that it covers. A new or changed finding opens the warning again. */
  seen: z.array(storedFindingSchema).min(1).max(1000),
  urgent: z.boolean().default(false),
  note: text('paragraph').optional(),
  acknowledgedAt: instantSchema,
});

export type AcknowledgementFields = z.output<typeof acknowledgementFieldsSchema>;
export type Acknowledgement = AcknowledgementFields & EntryMetadata;
