import { z } from 'zod';
import { toIso } from '../time';
import { RANGES, TEXT_LIMITS, type RangeName, type TextSize } from './ranges';
import { validationError, type ValidationCode } from './validationCodes';

export const idSchema = z.guid().toLowerCase();

/** Any ISO 8601 time that PostgreSQL can hold, rewritten in UTC so that times sort as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, ...validationError('required') })
  .regex(/^[12]/, validationError('invalid'))
  .overwrite((iso) => toIso(Date.parse(iso)));

export function numberIn(name: RangeName) {
  const { min, max, step } = RANGES[name];
  const outOfRange = validationError(`range:${name}`);
  function whyNoNumber(input: unknown): ValidationCode {
    if (input === undefined) {
      return 'required';
    }
    return Number.isNaN(input) ? `unreadable:${name}` : `range:${name}`;
  }
  return z
    .number({ error: ({ input }) => whyNoNumber(input) })
    .min(min, outOfRange)
    .max(max, outOfRange)
    .multipleOf(step, validationError(`step:${name}`));
}

/** Tidies spaces, and drops what PostgreSQL cannot store: control codes and lone surrogates. */
export function cleanText(typed: string): string {
  return typed
    .replace(/[^\S\n]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, '')
    .replace(/ +/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

export function text(size: TextSize) {
  return z
    .string(validationError('required'))
    .overwrite(cleanText)
    .max(TEXT_LIMITS[size], validationError(`long:${size}`));
}

export function requiredText(size: TextSize) {
  return text(size).min(1, validationError('required'));
}

export function oneOf<const Code extends string>(codes: readonly Code[]) {
  return z.enum(codes, validationError('required'));
}

export function manyOf<const Code extends string>(codes: readonly Code[]) {
  return z.array(z.enum(codes)).max(codes.length);
}

export const deletedFlag = z.boolean().default(false);

/** A code in a reply. A newer server may send one that is not listed, so any text is accepted. */
export function openCode(codes: readonly string[]) {
  return z.string().meta({ enum: codes });
}
