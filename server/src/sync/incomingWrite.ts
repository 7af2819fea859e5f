import {
  cleanText,
  compact,
  ENTITIES,
  idSchema,
  isClockError,
  upgradedWriteFields,
  writeSchema,
  type Write,
} from '@lahira/domain';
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

function readIncomingWrite(sent: unknown, sentAt: number, now: number): IncomingWrite {
  const write = writeSchema.safeParse(sent).data;
  if (!write) {
    return { sent, writeId: anyWriteId.parse(sent).writeId.toLowerCase(), editedAt: now };
  }
  // A small difference is the time on the way. Adding it could reorder entries made seconds apart.
  const trulySentAt = isClockError(now - sentAt) ? now : sentAt;
  const age = Math.max(0, sentAt - Date.parse(write.editedAt));
  return { sent, writeId: write.writeId, write, editedAt: trulySentAt - age };
}

/** Writes from a version 1 phone are brought to today's format. */
export function readIncomingWrites(sent: unknown[], sentAt: number, now: number): IncomingWrite[] {
  const incoming = sent.map((each) => readIncomingWrite(each, sentAt, now));
  const batch = compact(incoming.map(({ write }) => write));
  for (const write of batch) {
    write.fields = { ...write.fields, ...upgradedWriteFields(write, batch) };
  }
  return incoming;
}

/** The case that the write itself names. An edit to an entry names none. */
export function namedCaseId({ entity, id, fields }: Write): string | undefined {
  return ENTITIES[entity].onePerCase ? id : idSchema.optional().safeParse(fields.caseId).data;
}
