import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { deletedFlag, idSchema, instantSchema, numberIn, oneOf } from './fields';
import type { EntryMetadata } from './metadata';

export const BIRTH_MODES = ['spontaneous_vaginal', 'assisted_vaginal', 'caesarean'] as const;
export const BABY_SEXES = ['F', 'M', 'unknown'] as const;

/** One tap records the time, so every detail is optional. */
export const birthFieldsSchema = z.object({
  caseId: idSchema,
  fetus: numberIn('fetus').default(1),
  birthAt: instantSchema,
  mode: oneOf(BIRTH_MODES).optional(),
  liveBirth: z.boolean().default(true),
  babySex: oneOf(BABY_SEXES).default('unknown'),
  weightGrams: numberIn('weightGrams').optional(),
  lengthCm: numberIn('lengthCm').optional(),
  apgar1: numberIn('apgar').optional(),
  apgar5: numberIn('apgar').optional(),
  /** It was first recorded in Close case, so nobody was timing the placenta. */
  recordedAtClosing: z.boolean().optional(),
  deleted: deletedFlag,
});

export type BirthFields = z.output<typeof birthFieldsSchema>;
export type Birth = BirthFields & EntryMetadata;

const BIRTH_NAMESPACE = '6f1d3c0e-52b7-4c59-9a43-7d0be1a8c2f4';

/** The same on every phone, so that two midwives who record one birth make one record. */
export function birthId(caseId: string, fetus: number): string {
  return uuidFromName(`${caseId}/${fetus}`, BIRTH_NAMESPACE);
}
