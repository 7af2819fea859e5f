import { z } from 'zod';
import { OBSERVATION_TYPES } from '../observations/observationTypes';
import { RULE_CODES } from '../warnings/ruleCodes';
import { idSchema, instantSchema, numberIn, oneOf, text } from './fields';
import { checkObservationValues, observationValuesSchema } from './observation';

const sourceSchema = z.object({ sourceId: idSchema, at: instantSchema });

/** A finding, as acknowledgements and closed cases store it. */
export const storedFindingSchema = z.discriminatedUnion('type', [
  sourceSchema
    .extend({
      type: oneOf(OBSERVATION_TYPES),
      fetus: numberIn('fetus'),
      ...observationValuesSchema.shape,
      /** For a dilation: how far right of the alert line it lay. */
      lagMinutes: z.number().optional(),
    })
    .superRefine((finding, context) => checkObservationValues(finding.type, finding, context)),
  sourceSchema.extend({ type: z.literal('blood_total'), ml: z.number() }),
  sourceSchema.extend({
    type: z.literal('apgar'),
    fetus: numberIn('fetus'),
    score: numberIn('apgar'),
    minute: z.literal(1).optional(),
  }),
  sourceSchema.extend({ type: z.literal('urine_total'), ml: z.number() }),
  sourceSchema.extend({
    type: z.literal('baby_weight'),
    fetus: numberIn('fetus'),
    grams: numberIn('weightGrams'),
  }),
  sourceSchema.extend({
    type: z.literal('gestation'),
    fetus: numberIn('fetus'),
    weeks: numberIn('gestationWeeks'),
  }),
  // Any code, so that a risk factor from a newer release can be acknowledged.
  sourceSchema.extend({ type: z.literal('risk'), code: text('short') }),
  sourceSchema.extend({ type: z.literal('tear'), degree: z.int() }),
  sourceSchema.extend({ type: z.literal('incomplete_placenta') }),
  sourceSchema.extend({ type: z.literal('waiting'), since: instantSchema }),
]);

export type StoredFinding = z.output<typeof storedFindingSchema>;

/** An episode, as a closed case stores it. */
export const storedEpisodeSchema = z.object({
  ruleCode: oneOf(RULE_CODES),
  findings: z.array(storedFindingSchema),
  first: storedFindingSchema,
  latest: storedFindingSchema,
  worst: storedFindingSchema,
  urgent: z.boolean(),
  resolvedAt: instantSchema.optional(),
});

export type StoredEpisode = z.output<typeof storedEpisodeSchema>;
