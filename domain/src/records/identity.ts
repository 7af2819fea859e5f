import { z } from 'zod';
import { oneOf, text } from './fields';
import { validationError, type ValidationCode } from './validationCodes';

export const PAYERS = ['jkn', 'local_cover', 'self_paid', 'other'] as const;

/** People type a long number in groups. It stays text, since it may start with zeros. */
function digits(count: number, error: ValidationCode) {
  return z
    .string()
    .overwrite((typed) => typed.normalize('NFKC').replace(/[\s.\p{Cf}-]/gu, ''))
    .regex(new RegExp(`^\\d{${count}}$`), validationError(error));
}

/** A NIK has no check digit, and the birth date inside it is often wrong, so only its length is checked. */
const nikSchema = digits(16, 'nik_invalid');

/** The part of a case that the papers and reports need, and an admission does not ask. */
export const identityFields = {
  nik: nikSchema.optional(),
  jknNumber: digits(13, 'jkn_number_invalid').optional(),
  payer: oneOf(PAYERS).optional(),
  /** Desa or kelurahan. The case's `address` holds the street, with RT and RW. */
  village: text('line').optional(),
  /** Kecamatan. */
  district: text('line').optional(),
  /** Kabupaten or kota. */
  regency: text('line').optional(),
  fatherName: text('line').optional(),
  fatherNik: nikSchema.optional(),
  fatherOccupation: text('line').optional(),
};

export function needsJknNumber({ payer = 'jkn' }: { payer?: string }): boolean {
  return payer === 'jkn';
}
