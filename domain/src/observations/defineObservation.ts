import type { z } from 'zod';

/** A code that stands in for a number, so that the worst findings can still be recorded. */
export type OffScale = 'absent' | 'below' | 'above';

export interface ObservationDefinition<Stored, Named, Codes extends readonly OffScale[]> {
  /** Checks the stored values: `valueNum`, `valueNum2`, `code` and `code2`. */
  schema: z.ZodType<Stored>;
  /** Gives the stored values the names that rules and screens use. */
  read(stored: Stored): Named;
  offScale: Codes;
  /** A fetus's observation is taken once for each unborn baby, and a baby's for each born one. */
  subject: 'mother' | 'fetus' | 'baby';
  /** Its place in the checks after the birth, or null if they leave it out. */
  afterBirthCheck: { position: number; frequency: 'every check' | 'hourly' } | null;
}

/** Lets TypeScript infer the argument of `read` from `schema`. */
export function defineObservation<Stored, Named, const Codes extends readonly OffScale[]>(
  definition: ObservationDefinition<Stored, Named, Codes>,
): ObservationDefinition<Stored, Named, Codes> {
  return definition;
}
