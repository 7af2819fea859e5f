import { fieldTypeOf, keepingUnknownValues, parseFieldNumber, type Fields } from '@lahira/domain';
import { z } from 'zod';
import type { Format } from '@i18n/createFormat';

// A form holds what she typed: numbers as text, and '' where a record has nothing.

function parseValue(name: string, value: unknown, field: z.ZodType): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  if (fieldTypeOf(field).kind === 'number') {
    return parseFieldNumber(name, value);
  }
  return value.trim() === '' ? undefined : value.trim();
}

/** A record's schema, made to take a form's values. `record` is the one being edited, if any. */
export function formSchemaOf<Schema extends z.ZodObject>(
  schema: Schema,
  record?: object,
): z.ZodType<z.output<Schema>, Fields> {
  const parseValues = (values: Fields) =>
    Object.fromEntries(
      Object.entries(schema.shape).map(([name, field]) => [
        name,
        parseValue(name, values[name], field),
      ]),
    );
  return z.preprocess(parseValues, keepingUnknownValues(schema, record)) as z.ZodType<
    z.output<Schema>,
    Fields
  >;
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

/** The schema with these optional fields made required, for a form that asks more than its record. */
export function requiring<Schema extends z.ZodObject>(
  schema: Schema,
  names: readonly string[],
): Schema {
  const required = names.map((name) => [name, schema.shape[name].unwrap()]);
  return (schema as z.ZodObject).safeExtend(Object.fromEntries(required)) as Schema;
}
