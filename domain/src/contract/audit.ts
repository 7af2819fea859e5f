import { z } from 'zod';
import { ENTITY_NAMES } from '../records/entities';
import { idSchema, openCode } from '../records/fields';
import { BYTES_PER_CALL, DENIAL_REASONS, WRITE_STATUSES } from './sync';

const fieldsSchema = z.record(z.string(), z.unknown());

export const auditEntrySchema = z.object({
  writeId: z.string(),
  entity: openCode(ENTITY_NAMES),
  id: z.string(),
  status: openCode(WRITE_STATUSES),
  reason: openCode(DENIAL_REASONS).optional(),
  /** It was accepted after the case had been closed. */
  late: z.boolean(),
  userId: z.string(),
  userName: z.string(),
  /** The member who sent it, or took it into the record, for its author. */
  sentBy: z.string().optional(),
  /** The member whose phone put it back after a restore. */
  putBackBy: z.string().optional(),
  /** When she entered it, corrected for her phone's clock. */
  editedAt: z.string(),
  receivedAt: z.string(),
  /** What the write set, as it was sent. In a denied write it may be malformed. */
  fields: fieldsSchema,
  /** The record's own fields before the write: as she saw them, if it was held back. A new record has none. */
  before: fieldsSchema.optional(),
  /** What she saw in place of each value of `before` that she replaced unseen. Null if nothing. */
  seen: fieldsSchema.optional(),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditQuerySchema = z.object({
  /** Asks for one page, of at most this size once compressed. An empty page is the end. */
  maxBytes: z.coerce.number().int().min(1).max(BYTES_PER_CALL).optional(),
  /** The last `writeId` of the page before. */
  after: idSchema.optional(),
});

/** The writes to a case, the oldest first. */
export const auditReplySchema = z.array(auditEntrySchema);
