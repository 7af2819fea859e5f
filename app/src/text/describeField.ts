import {
  DELIVERY_SECTIONS,
  ENTITIES,
  fieldTypeOf,
  instantSchema,
  type DeliverySection,
  type Entity,
  type NewFields,
} from '@lahira/domain';
import type { z } from 'zod';
import type { Locale, Words } from '@i18n/locale';
import { describeCode } from './describeCode';

type FieldName = { [E in Entity]: keyof NewFields<E> }[Entity];

/** Each stage's problem, management and result share one label. */
type StageField = `${DeliverySection}${'Problem' | 'Management' | 'Result'}`;
export const STAGE_FIELD = /(Problem|Management|Result)$/;

/** Undefined for any other field, even one with the same ending, such as a referral's `motherResult`. */
function stageOfField(name: string): DeliverySection | undefined {
  return DELIVERY_SECTIONS.find(({ section }) => name.replace(STAGE_FIELD, '') === section)
    ?.section;
}

export function labelOfField(name: string, words: Words): string {
  const labels: Record<Exclude<FieldName, StageField>, string> = words.fields;
  const shared = stageOfField(name) ? STAGE_FIELD.exec(name)?.[0].toLowerCase() : undefined;
  return describeCode(labels, shared ?? name, words);
}

/** For a field that is shown without its section's heading. */
export function labelWithStage(name: string, words: Words): string {
  const label = labelOfField(name, words);
  const stage = stageOfField(name);
  return stage ? `${words.deliveryNotes[stage]} · ${label}` : label;
}

/** A code, a number, a yes or no, or a list of them. */
export function describeFieldValue(value: unknown, locale: Locale): string {
  const { words, format } = locale;
  if (value === undefined || value === null || value === '') {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map((item) => describeFieldValue(item, locale)).join(', ');
  }
  switch (typeof value) {
    case 'boolean':
      return value ? words.common.yes : words.common.no;
    case 'number':
      return format.number(value);
    case 'string':
      // A code that is a digit, such as a tear's degree, needs no word.
      return /^\d$/.test(value) ? value : describeCode(words.codes, value, words);
    default:
      return JSON.stringify(value);
  }
}

/** Any field of any record. Free text is shown as typed, even if it equals a code such as "M". */
export function describeField(
  entity: Entity,
  name: string,
  value: unknown,
  locale: Locale,
): string {
  const { words } = locale;
  const shape: Record<string, z.ZodType> = ENTITIES[entity].schema.shape;
  const schema = shape[name];
  if (schema && typeof value === 'string') {
    const { kind } = fieldTypeOf(schema);
    if (kind === 'text') {
      return value;
    }
    if (name === 'type' || name === 'kind') {
      return describeCode({ ...words.codes, ...words.types }, value, words);
    }
    if (name === 'ruleCode') {
      return describeCode(words.rules, value, words);
    }
    if (kind === 'time') {
      // A denied write in the audit may hold a malformed time.
      return instantSchema.safeParse(value).success ? locale.format.dateTime(value) : value;
    }
  }
  return describeFieldValue(value, locale);
}
