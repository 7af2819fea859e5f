import { z } from 'zod';
import { earlierAnswersSchema } from './earlierAnswers';

/** What the server adds to every record. */
export const recordMetadataSchema = z.object({
  id: z.string(),
  version: z.number(),
  /** When it was entered, which may be long after it was measured. */
  createdAt: z.string(),
  updatedAt: z.string(),
  /** Who last changed it. A record that was never changed has none. */
  updatedBy: z.string().optional(),
  earlierAnswers: earlierAnswersSchema.optional(),
});

/** The same for every record that belongs to a case. */
export const entryMetadataSchema = recordMetadataSchema.extend({
  caseId: z.string(),
  recordedBy: z.string(),
  /** It reached the server after the case was closed. */
  late: z.boolean().optional(),
  /** For a late record: the number of the closing that it came after, unless that was the first. */
  lateAfterClosing: z.number().optional(),
  /** For a late record that stood at closing: the values that it had then, where they differ. */
  beforeLateEdits: z.record(z.string(), z.unknown()).optional(),
});

export type EntryMetadata = z.output<typeof entryMetadataSchema>;

/** A record has version 0 until the server's copy of it has come back. */
export function isOnServer({ version }: { version: number }): boolean {
  return version > 0;
}
