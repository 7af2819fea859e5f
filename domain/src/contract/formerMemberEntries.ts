import { z } from 'zod';
import { idSchema } from '../records/fields';
import { auditEntrySchema } from './audit';
import { PUSH_LIMITS } from './sync';

const formerMemberEntrySchema = auditEntrySchema
  .pick({ writeId: true, entity: true, userId: true, editedAt: true, fields: true, before: true })
  .extend({ caseId: z.string() });

/** A write that came after its author's membership had ended. */
export type FormerMemberEntry = z.output<typeof formerMemberEntrySchema>;

/** The oldest first, and no more than one decision can name. */
export const formerMemberEntriesSchema = z.array(formerMemberEntrySchema);

export const entriesDecisionSchema = z.object({
  decision: z.enum(['take', 'leave_out']),
  writeIds: z.array(idSchema).min(1).max(PUSH_LIMITS.writes),
});
export type EntriesDecision = z.output<typeof entriesDecisionSchema>;

/** `refused` counts the writes that were taken, but clash with the record. */
export const decisionResultSchema = z.object({ refused: z.number() });
export type DecisionResult = z.output<typeof decisionResultSchema>;
