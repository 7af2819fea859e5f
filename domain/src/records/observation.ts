import { z } from 'zod';
import type { OffScale } from '../observations/defineObservation';
import {
  noValues,
  OBSERVATION_TYPES,
  OBSERVATIONS,
  type ObservationType,
} from '../observations/observationTypes';
import { entryFields } from './entryFields';
import { deletedFlag, idSchema, instantSchema, numberIn, oneOf } from './fields';
import type { EntryMetadata } from './metadata';

// NaN is let through here, so that the type's own schema can reject it and name the range.
const anyNumber = z.union([z.number(), z.nan()]);

/** What each of these holds depends on the type: see `OBSERVATIONS`. */
export const observationValuesSchema = z.object({
  valueNum: anyNumber.optional(),
  valueNum2: anyNumber.optional(),
  code: z.string().optional(),
  code2: z.string().optional(),
});

export type ObservationValues = z.output<typeof observationValuesSchema>;

export function offScaleOf(
  type: ObservationType,
  { code }: ObservationValues,
): OffScale | undefined {
  return OBSERVATIONS[type].offScale.find((offScale) => offScale === code);
}

const offScaleSchema = noValues.omit({ code: true });

/** Adds an issue for each value that the type does not allow. */
export function checkObservationValues(
  type: ObservationType,
  values: ObservationValues,
  context: z.RefinementCtx,
): void {
  const schema = offScaleOf(type, values) ? offScaleSchema : OBSERVATIONS[type].schema;
  for (const { message, path } of schema.safeParse(values).error?.issues ?? []) {
    context.addIssue({ code: 'custom', message, path });
  }
}

export const observationFieldsSchema = z
  .object({
    caseId: idSchema,
    type: oneOf(OBSERVATION_TYPES),
    takenAt: instantSchema,
    ...observationValuesSchema.shape,
    fetus: numberIn('fetus').optional(),
    ...entryFields,
    deleted: deletedFlag,
  })
  .superRefine((fields, context) => checkObservationValues(fields.type, fields, context));

export type ObservationFields = z.output<typeof observationFieldsSchema>;
export type Observation = ObservationFields & EntryMetadata;
