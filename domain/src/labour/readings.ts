import { minuteOf } from '../time';
import {
  offScaleOf,
  type BLADDER_CODES,
  type LIQUOR_CODES,
  type Observation,
  type ObservationFields,
  type ObservationType,
  type ObservationValues,
  type OffScale,
  type UTERUS_CODES,
} from '../records/observation';
import { withoutDeleted } from './labour';

export type LiquorCode = (typeof LIQUOR_CODES)[number];

interface NamedValues {
  fhr: { bpm: number };
  contraction: { count: number; seconds?: number };
  pulse: { bpm: number };
  bp: { systolic: number; diastolic: number };
  temp: { celsius: number };
  dilation: { cm: number };
  descent: { fifths: number };
  liquor: { code: LiquorCode };
  moulding: { grade: number };
  urine: { protein?: number; acetone?: number; ml?: number };
  uterus: { tone: (typeof UTERUS_CODES)[number]; fingersFromNavel?: number };
  bladder: { state: (typeof BLADDER_CODES)[number] };
  blood_loss: { ml: number };
}

export type OffScaleType = 'fhr' | 'pulse' | 'bp' | 'contraction';

type MeasuredValue = {
  [Type in ObservationType]: { type: Type } & NamedValues[Type];
}[ObservationType];
type OffScaleValue = { type: OffScaleType; offScale: OffScale };

/** What an observation says, under the names that a midwife uses. */
export type ReadingValue = MeasuredValue | OffScaleValue;

interface Taken {
  /** The observation's id. */
  id: string;
  /** Epoch milliseconds, in whole minutes. */
  at: number;
  /** Which baby's heart was heard. Every other reading has 1. */
  fetus: number;
}

export type Measured<Type extends ObservationType = ObservationType> = Taken &
  Extract<MeasuredValue, { type: Type }>;
export type OffScaleReading = Taken & OffScaleValue;
export type Reading = Measured | OffScaleReading;

export function isMeasured<Type extends ObservationType>(
  reading: Reading,
  type: Type,
): reading is Measured<Type> {
  return reading.type === type && !('offScale' in reading);
}

export function measuredOf<Type extends ObservationType>(
  readings: Reading[],
  type: Type,
): Measured<Type>[] {
  return readings.filter((reading) => isMeasured(reading, type));
}

const gradeOf = (code?: string) => (code === undefined ? undefined : Number(code));

/** The fields must have passed `observationFieldsSchema`, which says what each type holds. */
export function readingValueOf(
  fields: ObservationValues & Pick<ObservationFields, 'type'>,
): ReadingValue {
  const { type, valueNum, valueNum2, code, code2 } = fields;
  const offScale = offScaleOf(fields);
  if (offScale) {
    return { type: type as OffScaleType, offScale };
  }
  const value = Number(valueNum);
  switch (type) {
    case 'fhr':
      return { type, bpm: value };
    case 'pulse':
      return { type, bpm: value };
    case 'contraction':
      return { type, count: value, seconds: valueNum2 };
    case 'bp':
      return { type, systolic: value, diastolic: Number(valueNum2) };
    case 'temp':
      return { type, celsius: value };
    case 'dilation':
      return { type, cm: value };
    case 'descent':
      return { type, fifths: value };
    case 'liquor':
      return { type, code: code as LiquorCode };
    case 'moulding':
      return { type, grade: Number(code) };
    case 'urine':
      return { type, protein: gradeOf(code), acetone: gradeOf(code2), ml: valueNum };
    case 'uterus':
      return { type, tone: code === 'soft' ? 'soft' : 'firm', fingersFromNavel: valueNum };
    case 'bladder':
      return { type, state: code === 'full' ? 'full' : 'empty' };
    case 'blood_loss':
      return { type, ml: value };
  }
}

function toReading(observation: Observation): Reading {
  const { id, type, takenAt, fetus = 1 } = observation;
  return {
    id,
    at: minuteOf(takenAt),
    fetus: type === 'fhr' ? fetus : 1,
    ...readingValueOf(observation),
  };
}

const cmOf = (reading: Reading) => (reading.type === 'dilation' ? reading.cm : 0);

/** The oldest first. Ties go by dilation and then id, never by the order of typing or syncing. */
export function readingsOf(observations: Observation[]): Reading[] {
  return withoutDeleted(observations)
    .map(toReading)
    .sort((a, b) => a.at - b.at || cmOf(a) - cmOf(b) || (a.id < b.id ? -1 : 1));
}
