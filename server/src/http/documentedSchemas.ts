import {
  DENIAL_REASONS,
  ENTITIES,
  ENTITY_NAMES,
  facilitySchema,
  memberSchema,
  PUSH_LIMITS,
  pushRequestSchema,
  storedWarningSchema,
  writeSchema,
} from '@lahira/domain';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

function ref(name: string) {
  return z.unknown().meta({ $ref: `#/components/schemas/${name}` });
}

function listOf(name: string) {
  return z.array(ref(name)).optional();
}

const recordLists = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [ENTITIES[entity].list, listOf(entity)]),
);

const pullPage = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.iso.datetime(),
  caseSizes: z
    .record(z.string(), z.int())
    .optional()
    .describe(
      'While there is more: how many records, notes aside, each case on this page has in all.',
    ),
  ...recordLists,
  warnings: listOf('warning'),
  members: listOf('member'),
  facility: facilitySchema.omit({ joinCode: true }).optional(),
});

const write = writeSchema.extend({
  fields: writeSchema.shape.fields.describe(
    'For a new record, the schema named after the entity, such as observationFields. ' +
      'For an edit, only the fields that changed, with null to clear one.',
  ),
});

const heldFields = z.array(z.string()).optional();

const writeResult = z.discriminatedUnion('status', [
  z.object({ writeId: z.string(), status: z.literal('ok'), version: z.int() }),
  z.object({
    writeId: z.string(),
    status: z.literal('conflict'),
    record: ref('record'),
    heldFields,
  }),
  z.object({
    writeId: z.string(),
    status: z.literal('denied'),
    reason: z.enum(DENIAL_REASONS),
    heldFields,
  }),
]);

/**
 * Documented in place of the sync routes' own schemas. Those are loose on purpose: a bad write must
 * not fail its whole push, and a phone must accept the records of a newer release.
 */
export const DOCUMENTED_SCHEMAS: Record<string, FastifySchema> = {
  'GET /sync': { response: { 200: ref('pullPage') } },
  'POST /sync': {
    body: pushRequestSchema.extend({ writes: z.array(ref('write')).max(PUSH_LIMITS.writes) }),
    response: {
      200: z.object({ results: z.array(ref('writeResult')), changes: ref('pullPage').optional() }),
    },
  },
};

function jsonSchema(io: 'input' | 'output', schema: z.ZodType): object {
  return z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override: (node) => {
      // Forms use NaN for an unreadable number. Left alone, it is documented as "any value".
      if (node.zodSchema instanceof z.ZodNaN) {
        node.jsonSchema.type = 'number';
      }
    },
  });
}

/** The document's `components.schemas`. */
export function componentSchemas(): Record<string, object> {
  const schemas: Record<string, object> = {
    write: jsonSchema('input', write),
    writeResult: jsonSchema('output', writeResult),
    pullPage: jsonSchema('output', pullPage),
    record: jsonSchema('output', z.union(ENTITY_NAMES.map(ref))),
    warning: jsonSchema('output', storedWarningSchema),
    member: jsonSchema('output', memberSchema),
  };
  for (const entity of ENTITY_NAMES) {
    schemas[entity] = jsonSchema('output', ENTITIES[entity].recordSchema);
    schemas[`${entity}Fields`] = jsonSchema('input', ENTITIES[entity].schema);
  }
  return schemas;
}
