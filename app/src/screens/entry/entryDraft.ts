import {
  ENTITIES,
  parseNumber,
  routeIn,
  toIso,
  withRoute,
  type EntityRecord,
  type Infusion,
} from '@lahira/domain';
import type { z } from 'zod';
import type { Draft } from '@db/saveDrafts';
import type { Format } from '@i18n/createFormat';
import type { InputValues } from '@observations/inputs';
import type { EditableEntry, Step } from './steps';

/** The name under which oxytocin is stored. Screens show it in her language. */
export const OXYTOCIN = 'Oxytocin';

function unitsPerLitre(units: number | undefined, bagMl = 1000): number | undefined {
  return units === undefined ? undefined : (units * 1000) / bagMl;
}

/** A route that she typed in the dose stands. Otherwise the one that she picked is added. */
function doseOf({ dose = '', route }: InputValues): string | undefined {
  return route && !routeIn(dose) ? withRoute(dose, route) : dose.trim() || undefined;
}

export function draftOf(
  { kind, fetus }: Step,
  values: InputValues,
  time: number,
  editing?: EditableEntry,
): Draft {
  const at = toIso(time);
  const number = (name: string) => parseNumber(values[name] ?? '');
  const text = (name: string) => values[name]?.trim() || undefined;
  const before = editing?.entity === 'medication' ? editing.record : undefined;

  switch (kind) {
    case 'note':
      return { entity: 'note', fields: { text: text('text'), notedAt: at } };
    case 'oxytocin': {
      const drip = {
        doseUnitsPerL: unitsPerLitre(number('doseUnitsPerL'), number('bagMl')),
        bagMl: number('bagMl'),
        dropsPerMin: number('dropsPerMin'),
      };
      return {
        entity: 'medication',
        before,
        fields: { kind, name: OXYTOCIN, ...drip, givenAt: at },
      };
    }
    case 'drug': {
      const given = {
        name: text('name'),
        dose: doseOf(values),
        patient: number('patient'),
        givenAt: at,
      };
      const isStillOxytocin =
        before?.kind === 'oxytocin' && given.name === before.name && given.dose;
      return {
        entity: 'medication',
        before,
        fields: { kind: isStillOxytocin ? 'oxytocin' : 'other', ...given },
      };
    }
    default: {
      const valueNum = number('valueNum');
      const valueNum2 = kind === 'contraction' && valueNum === 0 ? undefined : number('valueNum2');
      return {
        entity: 'observation',
        before: editing?.entity === 'observation' ? editing.record : undefined,
        fields: {
          type: kind,
          fetus,
          valueNum,
          valueNum2,
          code: text('code'),
          code2: text('code2'),
          takenAt: at,
        },
      };
    }
  }
}

/** The first thing that is wrong with her values. */
export interface Refusal {
  field: string;
  error: string;
}

export function refusalOf({ issues: [issue] }: z.ZodError): Refusal {
  return { field: issue?.path.join() ?? '', error: issue?.message ?? 'invalid' };
}

type Checked = { entry: EntityRecord } | ({ entry?: undefined } & Refusal);

/** The entry that the draft would make, or why it makes none. */
export function checkDraft({ entity, fields }: Draft, caseId: string): Checked {
  const { data, error } = ENTITIES[entity].schema.safeParse({ ...fields, caseId });
  return error ? refusalOf(error) : { entry: { entity, record: data } as EntityRecord };
}

/** A drip's bag as she entered it: 5 units in 500 mL, not 10 U/L. */
export function bagValuesOf(
  { unitsPerL, bagMl }: Pick<Infusion, 'unitsPerL' | 'bagMl'>,
  format: Format,
): InputValues {
  if (unitsPerL === undefined) {
    return {};
  }
  const units = (unitsPerL * (bagMl ?? 1000)) / 1000;
  return { doseUnitsPerL: format.plainNumber(units), bagMl: bagMl?.toString() };
}

/** An entry's own values, for correcting it. */
export function inputValuesOf({ entity, record }: EditableEntry, format: Format): InputValues {
  const show = (value?: number) => (value === undefined ? '' : format.plainNumber(value));
  if (entity === 'medication') {
    const { name, dose, patient, doseUnitsPerL, bagMl, dropsPerMin } = record;
    return {
      name,
      dose,
      patient: patient?.toString(),
      ...bagValuesOf({ unitsPerL: doseUnitsPerL, bagMl }, format),
      dropsPerMin: show(dropsPerMin),
    };
  }
  const { valueNum, valueNum2, code, code2 } = record;
  return { valueNum: show(valueNum), valueNum2: show(valueNum2), code, code2 };
}
