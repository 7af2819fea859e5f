import { z } from 'zod';
import { numberIn, oneOf } from '../records/fields';
import { validationError } from '../records/validationCodes';
import { defineObservation } from './defineObservation';

export const LIQUOR_CODES = ['I', 'C', 'M', 'B', 'A'] as const;
export const MOULDING_CODES = ['0', '1', '2', '3'] as const;
export const DIPSTICK_CODES = ['0', '1', '2', '3', '4'] as const;
export const UTERUS_CODES = ['firm', 'soft'] as const;
export const BLADDER_CODES = ['empty', 'full'] as const;
export const REFLEX_CODES = ['present', 'absent'] as const;
/** The gravest first. */
export const SIGN_CODES = [
  'fit',
  'unconscious',
  'breathless',
  'bleeding_before_birth',
  'cord_prolapse',
  'obstruction',
  'shoulder_dystocia',
  'heavy_bleeding',
  'headache',
  'blurred_vision',
  'epigastric_pain',
  'foul_liquor',
] as const;
export type SignCode = (typeof SIGN_CODES)[number];
export const BABY_CHECK_CODES = [
  'well',
  'not_breathing',
  'hard_breathing',
  'blue',
  'floppy',
  'fit',
  'not_feeding',
  'cord_bleeding',
  'jaundice',
] as const;

const unused = z.undefined(validationError('invalid')).optional();
export const noValues = z.object({
  valueNum: unused,
  valueNum2: unused,
  code: unused,
  code2: unused,
});

const gradeOf = (code?: string) => (code === undefined ? undefined : Number(code));

/** Every type of observation, in the order of a full examination. */
export const OBSERVATIONS = {
  fhr: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('fhr') }),
    read: ({ valueNum }) => ({ bpm: valueNum }),
    offScale: ['absent', 'below', 'above'],
    subject: 'fetus',
    afterBirthCheck: null,
  }),
  contraction: defineObservation({
    schema: noValues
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
    read: ({ valueNum, valueNum2 }) => ({ count: valueNum, seconds: valueNum2 }),
    offScale: ['above'],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  pulse: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('pulse') }),
    read: ({ valueNum }) => ({ bpm: valueNum }),
    offScale: ['absent', 'below', 'above'],
    subject: 'mother',
    afterBirthCheck: { position: 2, frequency: 'every check' },
  }),
  bp: defineObservation({
    schema: noValues
      .extend({ valueNum: numberIn('systolic'), valueNum2: numberIn('diastolic') })
      .refine(
        ({ valueNum, valueNum2 }) => valueNum > valueNum2,
        validationError('systolic_not_above_diastolic', 'valueNum'),
      ),
    read: ({ valueNum, valueNum2 }) => ({ systolic: valueNum, diastolic: valueNum2 }),
    offScale: ['absent', 'below', 'above'],
    subject: 'mother',
    afterBirthCheck: { position: 1, frequency: 'every check' },
  }),
  temp: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('temp') }),
    read: ({ valueNum }) => ({ celsius: valueNum }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: { position: 6, frequency: 'hourly' },
  }),
  dilation: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('dilation') }),
    read: ({ valueNum }) => ({ cm: valueNum }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  descent: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('descent') }),
    read: ({ valueNum }) => ({ fifths: valueNum }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  liquor: defineObservation({
    schema: noValues.extend({ code: oneOf(LIQUOR_CODES) }),
    read: ({ code }) => ({ code }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  moulding: defineObservation({
    schema: noValues.extend({ code: oneOf(MOULDING_CODES) }),
    read: ({ code }) => ({ grade: Number(code) }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  urine: defineObservation({
    schema: noValues
      .extend({
        code: oneOf(DIPSTICK_CODES).optional(),
        code2: oneOf(DIPSTICK_CODES).optional(),
        valueNum: numberIn('urineVolume').optional(),
      })
      .refine(
        ({ code, code2, valueNum }) =>
          code !== undefined || code2 !== undefined || valueNum !== undefined,
        validationError('required', 'code'),
      ),
    read: ({ code, code2, valueNum }) => ({
      protein: gradeOf(code),
      acetone: gradeOf(code2),
      ml: valueNum,
    }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  uterus: defineObservation({
    schema: noValues.extend({
      code: oneOf(UTERUS_CODES),
      valueNum: numberIn('fundalHeight').optional(),
    }),
    read: ({ code, valueNum }) => ({ tone: code, fingersFromNavel: valueNum }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: { position: 3, frequency: 'every check' },
  }),
  bladder: defineObservation({
    schema: noValues.extend({ code: oneOf(BLADDER_CODES) }),
    read: ({ code }) => ({ state: code }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: { position: 4, frequency: 'every check' },
  }),
  blood_loss: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('bloodLoss') }),
    read: ({ valueNum }) => ({ ml: valueNum }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: { position: 5, frequency: 'every check' },
  }),
  breathing: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('breathing') }),
    read: ({ valueNum }) => ({ perMinute: valueNum }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  reflex: defineObservation({
    schema: noValues.extend({ code: oneOf(REFLEX_CODES) }),
    read: ({ code }) => ({ code }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  sign: defineObservation({
    schema: noValues.extend({ code: oneOf(SIGN_CODES) }),
    read: ({ code }) => ({ code }),
    offScale: [],
    subject: 'mother',
    afterBirthCheck: null,
  }),
  baby_check: defineObservation({
    schema: noValues.extend({ code: oneOf(BABY_CHECK_CODES) }),
    read: ({ code }) => ({ code }),
    offScale: [],
    subject: 'baby',
    afterBirthCheck: null,
  }),
  baby_breathing: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('babyBreathing') }),
    read: ({ valueNum }) => ({ perMinute: valueNum }),
    offScale: [],
    subject: 'baby',
    afterBirthCheck: null,
  }),
  baby_temp: defineObservation({
    schema: noValues.extend({ valueNum: numberIn('babyTemp') }),
    read: ({ valueNum }) => ({ celsius: valueNum }),
    offScale: [],
    subject: 'baby',
    afterBirthCheck: null,
  }),
};

export type ObservationType = keyof typeof OBSERVATIONS;

export const OBSERVATION_TYPES = Object.keys(OBSERVATIONS) as ObservationType[];

/** The types that have a position in some list, in that list's order. */
export function typesInOrder(
  positionOf: (type: ObservationType) => number | null,
): ObservationType[] {
  const listed = OBSERVATION_TYPES.filter((type) => positionOf(type) !== null);
  return listed.sort((a, b) => Number(positionOf(a)) - Number(positionOf(b)));
}
