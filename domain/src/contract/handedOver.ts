import { z } from 'zod';
import { idSchema } from '../records/fields';
import { auditEntrySchema } from './audit';
import { PUSH_LIMITS } from './sync';

const handedOverEntrySchema = auditEntrySchema
  .pick({ writeId: true, entity: true, userId: true, editedAt: true, fields: true, before: true })
  .extend({ caseId: z.string() });

/** A write that came after its author's membership had ended. */
export type HandedOverEntry = z.output<typeof handedOverEntrySchema>;

/** The oldest first, and no more than one decision can name. */
export const handedOverReplySchema = z.array(handedOverEntrySchema);

export const handOverDecisionSchema = z.object({
  decision: z.enum(['take', 'leave_out']),
  writeIds: z.array(idSchema).min(1).max(PUSH_LIMITS.writes),
});
export type HandOverDecision = z.output<typeof handOverDecisionSchema>;

/** `refused` counts the writes that were taken, but clash with the record. */
export const handOverResultSchema = z.object({ refused: z.number() });
export type HandOverResult = z.output<typeof handOverResultSchema>;
