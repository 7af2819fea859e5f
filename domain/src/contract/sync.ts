import { z } from 'zod';
import {
  ENTITY_NAMES,
  ENTITIES,
  type Entity,
  type RecordOf,
  type SyncedRecord,
} from '../records/entities';
import { idSchema, instantSchema } from '../records/fields';
import type { RuleCode } from '../warnings/ruleCodes';
import type { WarningState } from '../warnings/warning';
import { memberSchema, type Member } from './facility';

export const PUSH_LIMITS = { writes: 500, bytes: 2 * 1024 * 1024 };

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
});
export type Write = z.output<typeof writeSchema>;

/** Each write is checked apart from the request, so that a bad one is refused alone. */
export const pushRequestSchema = z.object({
  sentAt: instantSchema,
  cursor: z.string().max(200).nullish(),
  writes: z.array(z.unknown()).max(PUSH_LIMITS.writes),
});

export const DENIAL_REASONS = [
  'invalid',
  'unknown_record',
  'case_closed',
  'case_not_empty',
  'not_allowed',
  'member_removed',
] as const;
export type DenialReason = (typeof DENIAL_REASONS)[number];

export type WriteResult =
  | { writeId: string; status: 'ok'; version: number }
  | { writeId: string; status: 'conflict'; record: SyncedRecord }
  | { writeId: string; status: 'denied'; reason: DenialReason };

export interface PushReply {
  results: WriteResult[];
  /** Given a cursor, the next page of a pull, so that a round takes one request. */
  changes?: PullReply;
}

/** A warning as the server derived it after the last push. */
export interface StoredWarning {
  id: string;
  version: number;
  caseId: string;
  ruleCode: RuleCode;
  message: string;
  triggeredAt: string;
  sourceId: string;
  state: WarningState;
  urgent: boolean;
  ackBy?: string;
  ackNote?: string;
  /** A correction removed it. */
  deleted: boolean;
}

export type RecordLists = { [E in Entity as (typeof ENTITIES)[E]['list']]?: RecordOf[E][] };

/** Only what changed since the cursor. An empty list is left out. */
export interface PullReply extends RecordLists {
  cursor: string;
  hasMore: boolean;
  serverTime: string;
  warnings?: StoredWarning[];
  members?: Member[];
}

// The replies' schemas check the envelope alone. The server has checked each record, and a phone
// must keep the fields that a newer release has added.
const recordSchema = z.looseObject({ id: z.string(), version: z.number() });
const listSchema = z.array(recordSchema).optional();

export const pullReplySchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.iso.datetime(),
  ...Object.fromEntries(ENTITY_NAMES.map((entity) => [ENTITIES[entity].list, listSchema])),
  warnings: listSchema,
  members: z.array(memberSchema).optional(),
}) as z.ZodType as z.ZodType<PullReply>;

const resultSchema = z.discriminatedUnion('status', [
  z.object({ writeId: z.string(), status: z.literal('ok'), version: z.number() }),
  z.object({ writeId: z.string(), status: z.literal('conflict'), record: recordSchema }),
  z.object({ writeId: z.string(), status: z.literal('denied'), reason: z.enum(DENIAL_REASONS) }),
]);

export const pushReplySchema = z.object({
  results: z.array(resultSchema),
  changes: pullReplySchema.optional(),
}) as z.ZodType as z.ZodType<PushReply>;
