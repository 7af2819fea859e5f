import { z } from 'zod';
import { idSchema, instantSchema, requiredText } from './fields';
import type { EntryMetadata } from './metadata';
import { closingNumberSchema } from './outcome';

/** It takes one closing back. The case is active until it is closed again. */
export const reopeningFieldsSchema = z.object({
  caseId: idSchema,
  closingNumber: closingNumberSchema,
  /** Who made that closing and when. The next closing replaces its record. */
  closedBy: idSchema.optional(),
  closedAt: instantSchema.optional(),
  reason: requiredText('line'),
  /** False when only the record is corrected: nothing then falls due, and no time limit runs. */
  careGoesOn: z.boolean(),
});

export type Reopening = z.output<typeof reopeningFieldsSchema> & EntryMetadata;
