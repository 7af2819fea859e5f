import { z } from 'zod';
import {
  deletedFlag,
  idSchema,
  instantSchema,
  numberIn,
  oneOf,
  type EntryMetadata,
} from './fields';
import { validationError } from './validationCodes';

export const LABOUR_TYPES = [
  'fhr',
  'contraction',
  'pulse',
  'bp',
  'temp',
  'dilation',
  'descent',
  'liquor',
  'moulding',
  'urine',
] as const;
export const OBSERVATION_TYPES = [...LABOUR_TYPES, 'uterus', 'bladder', 'blood_loss'] as const;
export type ObservationType = (typeof OBSERVATION_TYPES)[number];

export const LIQUOR_CODES = ['I', 'C', 'M', 'B', 'A'] as const;
export const MOULDING_CODES = ['0', '1', '2', '3'] as const;
export const DIPSTICK_CODES = ['0', '1', '2', '3', '4'] as const;
export const UTERUS_CODES = ['firm', 'soft'] as const;
export const BLADDER_CODES = ['empty', 'full'] as const;

export type OffScale = 'absent' | 'below' | 'above';

/** The codes that stand in for a number, so that the worst findings can still be recorded. */
export const OFF_SCALE_CODES: Partial<Record<ObservationType, readonly OffScale[]>> = {
  fhr: ['absent', 'below', 'above'],
  pulse: ['absent', 'below', 'above'],
  bp: ['absent', 'below', 'above'],
  contraction: ['above'],
};

export function offScaleOf({
  type,
  code,
}: {
  type: ObservationType;
  code?: string;
}): OffScale | undefined {
  return OFF_SCALE_CODES[type]?.find((offScale) => offScale === code);
}

const unused = z.undefined(validationError('invalid')).optional();
const noValues = z.object({ valueNum: unused, valueNum2: unused, code: unused, code2: unused });
const offScaleValues = noValues.omit({ code: true });

const VALUE_SCHEMAS: Record<ObservationType, z.ZodType> = {
  fhr: noValues.extend({ valueNum: numberIn('fhr') }),
  contraction: noValues
    .extend({
      valueNum: numberIn('contractionCount'),
      valueNum2: numberIn('contractionSeconds').optional(),
    })
    .refine(
      ({ valueNum, valueNum2 }) => valueNum === 0 || valueNum2 !== undefined,
      validationError('required', 'valueNum2'),
    )
    .refine(
      ({ valueNum, valueNum2 }) => valueNum !== 0 || valueNum2 === undefined,
      validationError('invalid', 'valueNum2'),
    ),
  pulse: noValues.extend({ valueNum: numberIn('pulse') }),
  bp: noValues
    .extend({ valueNum: numberIn('systolic'), valueNum2: numberIn('diastolic') })
    .refine(
      ({ valueNum, valueNum2 }) => valueNum > valueNum2,
      validationError('systolic_not_above_diastolic', 'valueNum'),
    ),
  temp: noValues.extend({ valueNum: numberIn('temp') }),
  dilation: noValues.extend({ valueNum: numberIn('dilation') }),
  descent: noValues.extend({ valueNum: numberIn('descent') }),
  liquor: noValues.extend({ code: oneOf(LIQUOR_CODES) }),
  moulding: noValues.extend({ code: oneOf(MOULDING_CODES) }),
  urine: noValues
    .extend({
      code: oneOf(DIPSTICK_CODES).optional(),
      code2: oneOf(DIPSTICK_CODES).optional(),
      valueNum: numberIn('urineVolume').optional(),
    })
    .refine(
      ({ code, code2, valueNum }) => (code ?? code2 ?? valueNum) !== undefined,
      validationError('required', 'code'),
    ),
  uterus: noValues.extend({
    code: oneOf(UTERUS_CODES),
    valueNum: numberIn('fundalHeight').optional(),
  }),
  bladder: noValues.extend({ code: oneOf(BLADDER_CODES) }),
  blood_loss: noValues.extend({ valueNum: numberIn('bloodLoss') }),
};

export const observationFieldsSchema = z
  .object({
    caseId: idSchema,
    type: oneOf(OBSERVATION_TYPES),
    takenAt: instantSchema,
    valueNum: z.union([z.number(), z.nan()]).optional(),
    valueNum2: z.union([z.number(), z.nan()]).optional(),
    code: z.string().optional(),
    code2: z.string().optional(),
    fetus: numberIn('fetus').optional(),
    deleted: deletedFlag,
  })
  // The type's own schema judges the values, unreadable numbers too, so a refusal names its range.
  .superRefine((fields, context) => {
    const schema = offScaleOf(fields) ? offScaleValues : VALUE_SCHEMAS[fields.type];
    for (const { message, path } of schema.safeParse(fields).error?.issues ?? []) {
      context.addIssue({ code: 'custom', message, path });
    }
  });

export type ObservationFields = z.output<typeof observationFieldsSchema>;
export type ObservationValues = Pick<
  ObservationFields,
  'valueNum' | 'valueNum2' | 'code' | 'code2'
>;
export type Observation = ObservationFields & EntryMetadata;
