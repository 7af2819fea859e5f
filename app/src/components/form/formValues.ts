import { parseNumber, type Fields } from '@lahira/domain';
import { z } from 'zod';
import type { Format } from '@i18n/createFormat';

// A form holds what she typed: numbers as text, and '' where a record has nothing.

function isNumberField(field: z.core.$ZodType): boolean {
  return field instanceof z.ZodOptional
    ? isNumberField(field.unwrap())
    : field instanceof z.ZodNumber;
}

function readTyped(typed: unknown, field: z.ZodType): unknown {
  if (typeof typed !== 'string') {
    return typed;
  }
  return isNumberField(field) ? parseNumber(typed) : typed.trim() || undefined;
}

/** A record's schema, made to take a form's values. */
export function formSchemaOf<Schema extends z.ZodObject>(
  schema: Schema,
): z.ZodType<z.output<Schema>, Fields> {
  const read = (values: Fields) =>
    Object.fromEntries(
      Object.entries(schema.shape).map(([name, field]) => [name, readTyped(values[name], field)]),
    );
  return z.preprocess(read, schema) as z.ZodType<z.output<Schema>, Fields>;
}

/** A form's starting values, from a record or from nothing. */
export function toFormValues(
  schema: z.ZodObject,
  record: object | undefined,
  format: Format,
): Fields {
  const fields: Fields = { ...record };
  const show = (value: unknown = '') =>
    typeof value === 'number' ? format.plainNumber(value) : value;
  return Object.fromEntries(Object.keys(schema.shape).map((name) => [name, show(fields[name])]));
}
