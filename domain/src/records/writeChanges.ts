import { z } from 'zod';
import type { Write } from '../contract/sync';
import { minuteOf } from '../time';
import { BABY_CARE_FIELDS } from './birth';
import { changedFields, isSameValue, type Fields } from './changes';
import { ENTITIES, type Entity } from './entities';
import { fieldTypeOf } from './fieldTypes';

export const APGAR_FIELDS = ['apgar1', 'apgar5', 'apgar10'] as const;

/** Whoever fills in one of these, with an Apgar score above 0, has said that the baby lived. */
export const SIGNS_OF_LIFE = [
  ...APGAR_FIELDS,
  ...BABY_CARE_FIELDS,
  'referredAt',
  'referralCause',
  'diedAt',
  'deathCause',
];

/** They tell which record it is or how it began, so only the write that creates it sets them. */
const SET_AT_CREATION: Partial<Record<Entity, string[]>> = {
  birth: ['fetus', 'recordedAtClosing'],
  outcome: ['closingNumber', 'careEndedAt'],
};

function changeableFieldsOf(entity: Entity): [string, z.ZodType][] {
  return Object.entries<z.ZodType>(ENTITIES[entity].schema.shape).filter(
    ([name]) => name !== 'caseId' && !SET_AT_CREATION[entity]?.includes(name),
  );
}

/** Only the write that creates an entry carries its `caseId`. */
export function createsEntry({ fields }: Pick<Write, 'fields'>): boolean {
  return 'caseId' in fields;
}

/** Whether it brings back a case that was deleted as empty. A handover adds nothing to keep. */
export function revivesCase({ entity, fields }: Pick<Write, 'entity' | 'fields'>): boolean {
  return entity !== 'handover' && fields.deleted !== true;
}

/** The fields that somebody filled in. A default, such as an unknown sex, is not among them. */
export function givenFields(entity: Entity, record: object): Fields {
  const values: Fields = { ...record };
  const given: Fields = {};
  for (const [name, schema] of changeableFieldsOf(entity)) {
    const defaultValue = schema instanceof z.ZodDefault ? schema.parse(undefined) : undefined;
    if (![undefined, '', [], defaultValue].some((empty) => isSameValue(empty, values[name]))) {
      given[name] = values[name];
    }
  }
  if (entity === 'birth' && SIGNS_OF_LIFE.some((name) => given[name])) {
    given.liveBirth ??= true;
  }
  return given;
}

export function ticksIn(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** `current`, plus what she ticked and less what she unticked. Null when nothing is left. */
export function mergeTicks(
  options: readonly unknown[],
  base: unknown[],
  hers: unknown[],
  current: unknown[],
): unknown[] | null {
  const ticks = [...new Set([...options, ...current, ...hers])].filter((tick) => {
    const isUntouched = hers.includes(tick) === base.includes(tick);
    return isUntouched ? current.includes(tick) : hers.includes(tick);
  });
  return ticks.length > 0 ? ticks : null;
}

function isSameMinute(a: unknown, b: unknown): boolean {
  return typeof a === 'string' && typeof b === 'string' && minuteOf(a) === minuteOf(b);
}

/** What the write would change in `current`, which may hold a colleague's work that she never saw. */
export function changesOf(
  write: Pick<Write, 'entity' | 'fields' | 'base'>,
  current: object,
): Fields {
  const { entity, fields, base = {} } = write;
  const values: Fields = { ...current };
  const hers = createsEntry(write) ? givenFields(entity, fields) : fields;
  const changes: Fields = {};
  for (const [name, schema] of changeableFieldsOf(entity)) {
    if (!(name in hers)) {
      continue;
    }
    const value = hers[name];
    const type = fieldTypeOf(schema);
    const isSameBirthTime =
      name === 'birthAt' && (isSameMinute(value, base[name]) || isSameMinute(value, values[name]));
    if (type.kind === 'checkboxes' && (value === null || Array.isArray(value))) {
      changes[name] = mergeTicks(
        type.options,
        ticksIn(base[name]),
        ticksIn(value),
        ticksIn(values[name]),
      );
    } else if (!isSameBirthTime) {
      changes[name] = value;
    }
  }
  return changedFields(current, changes);
}
