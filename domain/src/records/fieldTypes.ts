import { z } from 'zod';

export type FieldType =
  | { kind: 'text' | 'number' | 'time' | 'other' }
  | { kind: 'choice' | 'checkboxes'; options: readonly (string | boolean)[] };

/** How a field is entered and shown, read from its schema. */
export function fieldTypeOf(schema: z.core.$ZodType): FieldType {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    return fieldTypeOf(schema.unwrap());
  }
  if (schema instanceof z.ZodISODateTime) {
    return { kind: 'time' };
  }
  if (schema instanceof z.ZodString) {
    return { kind: 'text' };
  }
  if (schema instanceof z.ZodNumber) {
    return { kind: 'number' };
  }
  if (schema instanceof z.ZodBoolean) {
    return { kind: 'choice', options: [true, false] };
  }
  if (schema instanceof z.ZodEnum) {
    return { kind: 'choice', options: schema.options.map(String) };
  }
  if (schema instanceof z.ZodArray && schema.element instanceof z.ZodEnum) {
    return { kind: 'checkboxes', options: schema.element.options.map(String) };
  }
  return { kind: 'other' };
}
