import { ENTITIES, instantSchema, type Entity } from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';

const lookUp = (dictionary: Record<string, string>, key: string) =>
  Object.hasOwn(dictionary, key) ? dictionary[key] : undefined;

/** Each stage's problem, management and result share one label. */
export function labelOfField(name: string, { fields }: Words): string {
  const shared = /(Problem|Management|Result)$/.exec(name)?.[0].toLowerCase();
  return lookUp(fields, shared ?? name) ?? name;
}

/** A code, a time, a number, a yes or no, or a list of them. */
export function describeFieldValue(value: unknown, locale: Locale): string {
  const { words, format } = locale;
  if (Array.isArray(value)) {
    return value.map((item) => describeFieldValue(item, locale)).join(', ');
  }
  switch (typeof value) {
    case 'boolean':
      return value ? words.common.yes : words.common.no;
    case 'number':
      return format.number(value);
    case 'string':
      return instantSchema.safeParse(value).success
        ? format.dateTime(value)
        : (lookUp(words.codes, value) ?? value);
    default:
      return value ? JSON.stringify(value) : '';
  }
}

/** Any field of any record. What she typed stays as typed: bed M is not a boy. */
export function describeField(
  entity: Entity,
  name: string,
  value: unknown,
  locale: Locale,
): string {
  const [, schema] =
    Object.entries(ENTITIES[entity].schema.shape).find(([field]) => field === name) ?? [];
  const isFreeText = typeof value === 'string' && schema?.safeParse('any text').success;
  return isFreeText ? value : describeFieldValue(value, locale);
}
