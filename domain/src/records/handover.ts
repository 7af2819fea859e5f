import { z } from 'zod';
import { idSchema, oneOf, text } from './fields';
import type { EntryMetadata } from './metadata';
import { validationError } from './validationCodes';

const HANDOVER_STEPS = [
  'offered',
  'withdrawn',
  'declined',
  'accepted',
  'taken_over',
  'escort_started',
  'escort_ended',
  'referral_called_off',
] as const;

/** One step by its author in who looks after the woman. `responsibilityOf` adds the steps up. */
export const handoverFieldsSchema = z
  .object({
    caseId: idSchema,
    step: oneOf(HANDOVER_STEPS),
    /** The user id of the colleague who is asked. */
    offeredTo: idSchema.optional(),
    note: text('paragraph').optional(),
    /** The last step that its author's phone held. */
    follows: idSchema.optional(),
  })
  .refine(
    ({ step, offeredTo }) => step !== 'offered' || offeredTo !== undefined,
    validationError('required', 'offeredTo'),
  );

export type HandoverFields = z.output<typeof handoverFieldsSchema>;
export type Handover = HandoverFields & EntryMetadata;
