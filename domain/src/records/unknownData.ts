import { z } from 'zod';
import type { Fields } from './changes';
import { ENTITIES, isEntity } from './entities';
import { storedWarningSchema } from './storedWarning';

// A newer release can send entities, fields and codes that this one does not know.

function fitsExactly(schema: z.ZodObject, record: object): boolean {
  return (
    Object.keys(record).every((name) => name in schema.shape) && schema.safeParse(record).success
  );
}

/**
 * Whether the rules may use the record. An observation or a drug with an unknown value would be
 * misread. Any other record is used for the fields that are known.
 */
export function isReadable(entity: string, record: object): boolean {
  if (entity === 'observation' || entity === 'medication') {
    return ENTITIES[entity].schema.safeParse(record).success;
  }
  return isEntity(entity);
}

export function hasUnknownData(entity: string, record: object): boolean {
  if (entity === 'warning') {
    return !fitsExactly(storedWarningSchema, record);
  }
  if (!isEntity(entity)) {
    return true;
  }
  return !isReadable(entity, record) || !fitsExactly(ENTITIES[entity].recordSchema, record);
}

/** The schema, widened to accept the unknown values that a record already has, so that an edit keeps them. */
export function keepingUnknownValues<Schema extends z.ZodObject>(
  schema: Schema,
  record?: object,
): Schema {
  const values: Fields = { ...record };
  const widened: Record<string, z.ZodType> = {};
  for (const [name, field] of Object.entries<z.ZodType>(schema.shape)) {
    const value = values[name];
    if (value === undefined || field.safeParse(value).success) {
      continue;
    }
    const kept = Array.isArray(value)
      ? z.array(z.string())
      : z.literal(value as z.core.util.Literal);
    widened[name] = field.or(kept);
  }
  if (Object.keys(widened).length === 0) {
    return schema;
  }
  return (schema as z.ZodObject).safeExtend(widened) as Schema;
}
