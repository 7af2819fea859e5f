import { z } from 'zod';
import { ENTITY_NAMES } from '../records/entities';
import { instantSchema } from '../records/fields';
import { PUSH_LIMITS } from './sync';

const heldCopySchema = z.object({
  entity: z.enum([...ENTITY_NAMES, 'member', 'facility']),
  /** The server's time when it gave the phone this copy. */
  heldAt: instantSchema,
  /** As a pull gave it. It is checked apart from the request, so that a bad one stops no other. */
  record: z.looseObject({ id: z.string() }),
});
export type HeldCopy = z.output<typeof heldCopySchema>;

/** What a phone holds, and a restored server may have lost. */
export const putBackRequestSchema = z.object({
  copies: z.array(heldCopySchema).max(PUSH_LIMITS.writes),
});

const putBackResultSchema = z.discriminatedUnion('status', [
  /** The server now has the copy, or something newer. */
  z.object({ status: z.literal('done') }),
  /** The server lacks it and may not take it yet. The phone keeps it. */
  z.object({ status: z.literal('waiting') }),
  /** `heldFields` were given other values after the restore, and she must choose. */
  z.object({
    status: z.literal('conflict'),
    record: z.looseObject({ id: z.string() }),
    heldFields: z.array(z.string()),
  }),
]);
export type PutBackResult = z.output<typeof putBackResultSchema>;

/** One result for each copy, in the same order. */
export const putBackReplySchema = z.object({ results: z.array(putBackResultSchema) });
