import { z } from 'zod';
import { deletedFlag, idSchema, instantSchema, oneOf, requiredText } from './fields';
import type { EntryMetadata } from './metadata';
import { patientSchema } from './patient';

/** What she can record having done in one tap. Lahira suggests none of them. */
export const CARE_ACTIONS = [
  'help_called',
  'doctor_phoned',
  'iv_line',
  'oxygen',
  'left_side',
  'catheter',
  'massage',
  'bimanual_compression',
  'manual_removal',
  'ventilation',
] as const;

export type CareAction = (typeof CARE_ACTIONS)[number];

/** An action taken, or an addendum after closing. Its words never change; it can be struck out. */
export const noteFieldsSchema = z.object({
  caseId: idSchema,
  /** With an `action`, its name as she saw it, for a release that does not know the code. */
  text: requiredText('paragraph'),
  action: oneOf(CARE_ACTIONS).optional(),
  patient: patientSchema.optional(),
  notedAt: instantSchema,
  deleted: deletedFlag,
});

export type Note = z.output<typeof noteFieldsSchema> & EntryMetadata;
