import type { OffScale } from '../observations/defineObservation';
import { OBSERVATIONS, type ObservationType } from '../observations/observationTypes';
import { offScaleOf, type Observation, type ObservationValues } from '../records/observation';
import { minuteOf } from '../time';
import { inEntryOrder, type Entered } from './entryOrder';
import { withoutDeleted } from './labour';

type Definitions = typeof OBSERVATIONS;

/** A type's values under their own names: `{ bpm }`, `{ systolic, diastolic }`. */
export type NamedValues<Type extends ObservationType> = ReturnType<Definitions[Type]['read']>;

/** The types that can be recorded as outside their scale. */
export type OffScaleType = {
  [Type in ObservationType]: Definitions[Type]['offScale'] extends readonly [] ? never : Type;
}[ObservationType];

type MeasuredValue = {
  [Type in ObservationType]: { type: Type } & NamedValues<Type>;
}[ObservationType];
type OffScaleValue = { type: OffScaleType; offScale: OffScale };

export type ReadingValue = MeasuredValue | OffScaleValue;

interface ReadingSource extends Entered {
  /** Which baby it is about. A reading of the mother has 1. */
  fetus: number;
  stored: ObservationValues;
}

export type Measured<Type extends ObservationType = ObservationType> = ReadingSource &
  Extract<MeasuredValue, { type: Type }>;

/** An observation as rules and screens read it. */
export type Reading = Measured | (ReadingSource & OffScaleValue);

export function isOffScale<Value extends ReadingValue>(
  value: Value,
): value is Extract<Value, OffScaleValue> {
  return 'offScale' in value;
}

export function isMeasured<Type extends ObservationType>(
  reading: Reading,
  type: Type,
): reading is Measured<Type> {
  return reading.type === type && !isOffScale(reading);
}

export function measuredOf<Type extends ObservationType>(
  readings: Reading[],
  type: Type,
): Measured<Type>[] {
  return readings.filter((reading) => isMeasured(reading, type));
}

/** The values must already have passed the type's schema. */
export function readingValueOf(type: ObservationType, stored: ObservationValues): ReadingValue {
  const offScale = offScaleOf(type, stored);
  if (offScale) {
    return { type: type as OffScaleType, offScale };
  }
  const read = OBSERVATIONS[type].read as (values: ObservationValues) => object;
  return { type, ...read(stored) } as MeasuredValue;
}

function toReading(observation: Observation): Reading {
  const { id, type, takenAt, fetus = 1, valueNum, valueNum2, code, code2 } = observation;
  return {
    id,
    at: minuteOf(takenAt),
    recordedBy: observation.recordedBy,
    entryNumber: observation.entryNumber,
    fetus: OBSERVATIONS[type].subject === 'mother' ? 1 : fetus,
    stored: { valueNum, valueNum2, code, code2 },
    ...readingValueOf(type, observation),
  };
}

const cmOf = (reading: Reading) => (reading.type === 'dilation' ? reading.cm : 0);

/** The oldest first. Of two midwives' dilations in one minute, the wider comes last. */
export function readingsOf(observations: Observation[]): Reading[] {
  return inEntryOrder(withoutDeleted(observations).map(toReading), cmOf);
}
