import { z } from 'zod';
import { idSchema } from './fields';

/** The fields that relate an observation or a drug to the other entries of its case. */
export const entryFields = {
  /** Rises with each new entry, and never changes. It gives the order within a minute. */
  entryNumber: z.int().min(1).optional(),
  /** Tells one midwife's two phones apart. It is random, and says nothing else about the phone. */
  phoneId: z
    .string()
    .regex(/^[0-9a-f]{8}$/)
    .optional(),
  /** The entries that look like this one, and that a midwife has said are not the same event. */
  separateFrom: z.array(idSchema).max(100).optional(),
  /** On a deleted entry: the other copy of the same event, which was meant to stay. */
  duplicateOf: idSchema.optional(),
};
