import { z } from 'zod';
import { deletedFlag, idSchema, instantSchema, requiredText } from './fields';
import type { EntryMetadata } from './metadata';

/** An action taken, or an addendum after closing. Its words never change; it can be struck out. */
export const noteFieldsSchema = z.object({
  caseId: idSchema,
  text: requiredText('paragraph'),
  notedAt: instantSchema,
  deleted: deletedFlag,
});

export type Note = z.output<typeof noteFieldsSchema> & EntryMetadata;
