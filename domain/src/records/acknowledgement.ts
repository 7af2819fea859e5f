import { z } from 'zod';
import { RULE_CODES } from '../warnings/ruleCodes';
import { idSchema, instantSchema, oneOf, text, type EntryMetadata } from './fields';

export const acknowledgementFieldsSchema = z.object({
  caseId: idSchema,
  ruleCode: oneOf(RULE_CODES),
  /** A fingerprint of each finding that she saw. A new or changed one opens the warning again. */
  seen: z.array(text('line')).min(1).max(1000),
  urgent: z.boolean().default(false),
  note: text('paragraph').optional(),
  acknowledgedAt: instantSchema,
});

export type AcknowledgementFields = z.output<typeof acknowledgementFieldsSchema>;
export type Acknowledgement = AcknowledgementFields & EntryMetadata;
