import { z } from 'zod';
import { RANGES } from './ranges';

export const MOTHER = 0;

/** Whom a drug or an action was for: `MOTHER`, or a baby's number. */
export const patientSchema = z.int().min(MOTHER).max(RANGES.fetus.max);

export function namesBaby({ patient }: { patient?: number }): boolean {
  return patient !== undefined && patient !== MOTHER;
}
