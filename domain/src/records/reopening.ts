import { z } from 'zod';
import { idSchema, requiredText } from './fields';
import type { EntryMetadata } from './metadata';
import { closingNumberSchema } from './outcome';

/** It takes one closing back. The case is active until it is closed again. */
export const reopeningFieldsSchema = z.object({
  caseId: idSchema,
  closingNumber: closingNumberSchema,
  reason: requiredText('line'),
  /** False when only the record is corrected: nothing then falls due, and no time limit runs. */
  careGoesOn: z.boolean(),
});

export type Reopening = z.output<typeof reopeningFieldsSchema> & EntryMetadata;
