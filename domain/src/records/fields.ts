import { z } from 'zod';
import { toIso } from '../time';
import { validationError } from './validationCodes';
import { RANGES, TEXT_LIMITS, type RangeName, type TextSize } from './ranges';

export const idSchema = z.guid().toLowerCase();

/** Any ISO 8601 time that PostgreSQL can hold, rewritten in UTC so that times sort as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, ...validationError('required') })
  .regex(/^[12]/, validationError('invalid'))
  .overwrite((iso) => toIso(Date.parse(iso)));

export function numberIn(name: RangeName) {
  const { min, max, step } = RANGES[name];
  const outOfRange = validationError(`range:${name}`);
  return z
    .number({ error: ({ input }) => (input === undefined ? 'required' : outOfRange.error) })
    .min(min, outOfRange)
    .max(max, outOfRange)
    .multipleOf(step, validationError(`step:${name}`));
}

/** Drops what a paste can bring and PostgreSQL refuses: control codes and halves of an emoji. */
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

/** What the server puts on every record. A record that it has not seen yet has version 0. */
export interface RecordMetadata {
  id: string;
  version: number;
  /** When it was entered, which may be long after it was measured. */
  createdAt: string;
  updatedAt: string;
  /** Who last changed it. A record that was never changed has none. */
  updatedBy?: string;
}

export interface EntryMetadata extends RecordMetadata {
  caseId: string;
  recordedBy: string;
  /** It reached the server after the case was closed. */
  late?: boolean;
}
