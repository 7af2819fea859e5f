import { cleanText, ENTITIES, idSchema, writeSchema, type Write } from '@lahira/domain';
import { z } from 'zod';

export interface IncomingWrite {
  /** Exactly what the phone sent, for the log. */
  sent: unknown;
  writeId: string;
  /** Undefined if it is too malformed to read. */
  write?: Write;
  /** When she made it, by the server's clock. */
  editedAt: number;
}

const anyWriteId = z
  .object({ writeId: z.string().max(100).overwrite(cleanText) })
  .catch({ writeId: '' });

/** Shifts the edit by the phone's clock error, so that a fast clock wins no later argument. */
export function readIncomingWrite(sent: unknown, sentAt: number, now: number): IncomingWrite {
  const write = writeSchema.safeParse(sent).data;
  if (!write) {
    return { sent, writeId: anyWriteId.parse(sent).writeId.toLowerCase(), editedAt: now };
  }
  const age = Math.max(0, sentAt - Date.parse(write.editedAt));
  return { sent, writeId: write.writeId, write, editedAt: now - age };
}

/** The case that the write itself names. An edit to an entry names none. */
export function namedCaseId({ entity, id, fields }: Write): string | undefined {
  return ENTITIES[entity].onePerCase ? id : idSchema.optional().safeParse(fields.caseId).data;
}
