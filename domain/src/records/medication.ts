import { z } from 'zod';
import { namesOxytocinInFluid } from './drugNames';
import { isDripDose, routeIn } from './drugRoutes';
import { entryFields } from './entryFields';
import {
  deletedFlag,
  idSchema,
  instantSchema,
  numberIn,
  oneOf,
  requiredText,
  text,
} from './fields';
import type { EntryMetadata } from './metadata';
import { patientSchema } from './patient';
import { validationError } from './validationCodes';

/** Oxytocin is an infusion, with drops a minute, or an injection, with a dose. */
export const medicationFieldsSchema = z
  .object({
    caseId: idSchema,
    kind: oneOf(['oxytocin', 'other']),
    name: requiredText('line'),
    doseUnitsPerL: numberIn('oxytocinUnitsPerL').optional(),
    /** The bag in which she counted the units, if it was not a litre. */
    bagMl: z.int().min(1).max(1000).optional(),
    dropsPerMin: numberIn('oxytocinDrops').optional(),
    dose: text('line').optional(),
    givenAt: instantSchema,
    patient: patientSchema.optional(),
    ...entryFields,
    deleted: deletedFlag,
  })
  .refine(
    ({ kind, dropsPerMin, dose }) => kind === 'other' || dropsPerMin !== undefined || Boolean(dose),
    validationError('required', 'dropsPerMin'),
  );

export type MedicationFields = z.output<typeof medicationFieldsSchema>;
export type Medication = MedicationFields & EntryMetadata;

export function isInfusion({ kind, dose }: MedicationFields): boolean {
  return kind === 'oxytocin' && !dose;
}

/** She may have said so in the dose or in the name, as in `Drip oksitosin` or `RL + oksitosin`. */
export function isDrugByDrip({ name, dose = '' }: MedicationFields): boolean {
  const typed = `${name} ${dose}`;
  return isDripDose(typed) || (namesOxytocinInFluid(typed) && routeIn(typed) !== 'im');
}

export function isOxytocinInjection({ kind, dose }: MedicationFields): boolean {
  return kind === 'oxytocin' && Boolean(dose);
}
