import { ENTITIES, parseNumber, toIso, type EntityRecord, type Infusion } from '@lahira/domain';
import type { Draft } from '@db/saveDrafts';
import type { Format } from '@i18n/createFormat';
import type { InputValues } from '@observations/inputs';
import type { EditableEntry, Step } from './steps';

/** The name under which oxytocin is stored. Screens show it in her language. */
export const OXYTOCIN = 'Oxytocin';

function unitsPerLitre(units: number | undefined, bagMl = 1000): number | undefined {
  return units === undefined ? undefined : (units * 1000) / bagMl;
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
      const given = { name: text('name'), dose: text('dose'), givenAt: at };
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

type Checked = { entry: EntityRecord } | { entry?: undefined; field: string; error: string };

/** The entry that the draft would make, or the first thing wrong with it. */
export function checkDraft({ entity, fields }: Draft, caseId: string): Checked {
  const { data, error } = ENTITIES[entity].schema.safeParse({ ...fields, caseId });
  const [issue] = error?.issues ?? [];
  return issue
    ? { field: issue.path.join(), error: issue.message }
    : { entry: { entity, record: data } as EntityRecord };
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
    const { name, dose, doseUnitsPerL, bagMl, dropsPerMin } = record;
    return {
      name,
      dose,
      ...bagValuesOf({ unitsPerL: doseUnitsPerL, bagMl }, format),
      dropsPerMin: show(dropsPerMin),
    };
  }
  const { valueNum, valueNum2, code, code2 } = record;
  return { valueNum: show(valueNum), valueNum2: show(valueNum2), code, code2 };
}
