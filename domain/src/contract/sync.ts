import { z } from 'zod';
import {
  ENTITIES,
  ENTITY_NAMES,
  type Entity,
  type RecordOf,
  type SyncedRecord,
} from '../records/entities';
import { idSchema, instantSchema, openCode } from '../records/fields';
import type { StoredWarning } from '../records/storedWarning';
import {
  facilitySchema,
  memberSchema,
  profileSchema,
  type Facility,
  type Member,
} from './facility';

export const PUSH_LIMITS = { writes: 500, bytes: 2 * 1024 * 1024 };

/** What one sync call may carry, both ways together: 12 s of the phone's 20 at 2 kB/s. */
export const BYTES_PER_CALL = 24_000;

/** The longest that the server holds a waiting request. */
export const MAX_WAIT_SECONDS = 90;

const cursorSchema = z.string().max(200);

/** The most that the reply's page may take once compressed. */
const maxBytesSchema = z.coerce.number().int().min(1).max(BYTES_PER_CALL).default(BYTES_PER_CALL);

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  maxBytes: maxBytesSchema,
});

export const waitQuerySchema = z.object({
  since: cursorSchema,
  seconds: z.coerce.number().int().min(1).max(MAX_WAIT_SECONDS).default(MAX_WAIT_SECONDS),
});

/** `cursor` is that of a phone that has every change. */
export const waitReplySchema = z.object({ cursor: z.string(), serverTime: z.iso.datetime() });
export type WaitReply = z.output<typeof waitReplySchema>;

const versionSchema = z.int().min(0).max(1_000_000_000);

export const writeSchema = z.object({
  writeId: idSchema,
  entity: z.enum(ENTITY_NAMES),
  id: idSchema,
  /** The server's version that she saw; 0 for a new record. */
  baseVersion: versionSchema,
  /** The case's version on the phone, which tells whether she knew that it was closed. */
  caseVersion: versionSchema.default(0),
  editedAt: instantSchema,
  /** Only what changed. Null clears a field. */
  fields: z.record(z.string(), z.unknown()),
  /** The record's fields as she saw them before the write. Version 1 sends none. */
  base: z.record(z.string(), z.unknown()).optional(),
  /** It is her answer to a conflict. */
  isChoice: z.boolean().optional(),
});
export type Write = z.output<typeof writeSchema>;

/** Each write is checked apart from the request, so that a bad one is denied alone. */
export const pushRequestSchema = z.object({
  sentAt: instantSchema,
  /** The colleague who made the writes, where the sender carries them for her. */
  authorId: idSchema.optional(),
  /** Her name, for a server that has lost her membership in a restore. */
  authorProfile: profileSchema.optional(),
  cursor: cursorSchema.nullish(),
  maxBytes: maxBytesSchema,
  writes: z.array(z.unknown()).max(PUSH_LIMITS.writes),
});

export const DENIAL_REASONS = [
  'invalid',
  'unknown_record',
  'case_closed',
  'case_not_empty',
  'not_allowed',
  'member_removed',
  'too_late_to_reopen',
] as const;
export type DenialReason = (typeof DENIAL_REASONS)[number];

export const WRITE_STATUSES = ['ok', 'conflict', 'denied'] as const;

/** With `heldFields`, only those fields were held back, and the rest of the write was applied. */
export type WriteResult =
  | { writeId: string; status: 'ok'; version: number }
  | { writeId: string; status: 'conflict'; record: SyncedRecord; heldFields?: string[] }
  | { writeId: string; status: 'denied'; reason: DenialReason; heldFields?: string[] };

export interface PushReply {
  results: WriteResult[];
  /** Given a cursor, the next page of a pull, so that a round takes one request. */
  changes?: PullReply;
}

export type RecordLists = { [E in Entity as (typeof ENTITIES)[E]['list']]?: RecordOf[E][] };

/** Only what changed since the cursor. An empty list is left out. */
export interface PullReply extends RecordLists {
  cursor: string;
  hasMore: boolean;
  serverTime: string;
  /** While there is more: how many records, notes aside, each case on this page has in all. */
  caseSizes?: Record<string, number>;
  warnings?: StoredWarning[];
  members?: Member[];
  facility?: Facility;
}

// The replies' schemas check the envelope alone. The server has checked each record, and a phone
// must keep the lists and fields that a newer release has added.
const recordSchema = z.looseObject({ id: z.string(), version: z.number() });
const listSchema = z.array(recordSchema).optional();

export const pullReplySchema = z.looseObject({
  cursor: z.string(),
  hasMore: z.boolean(),
  caseSizes: z.record(z.string(), z.number()).optional(),
  serverTime: z.iso.datetime(),
  ...Object.fromEntries(ENTITY_NAMES.map((entity) => [ENTITIES[entity].list, listSchema])),
  warnings: listSchema,
  members: z.array(memberSchema.loose()).optional(),
  facility: facilitySchema.omit({ joinCode: true }).loose().optional(),
}) as z.ZodType as z.ZodType<PullReply>;

const resultSchema = z.looseObject({
  writeId: z.string(),
  status: openCode(WRITE_STATUSES),
  reason: openCode(DENIAL_REASONS).optional(),
  heldFields: z.array(z.string()).optional(),
});

export const pushReplySchema = z.object({
  results: z.array(resultSchema),
  changes: pullReplySchema.optional(),
}) as z.ZodType as z.ZodType<PushReply>;
