import { instantSchema } from '@lahira/domain';
import type { Locale, Words } from './locale';

const lookUp = (dictionary: Record<string, string>, key: string) =>
  Object.hasOwn(dictionary, key) ? dictionary[key] : undefined;

/** Each stage's problem, management and result share one label. */
export function labelOfField(name: string, { fields }: Words): string {
  const shared = /(Problem|Management|Result)$/.exec(name)?.[0].toLowerCase();
  return lookUp(fields, shared ?? name) ?? name;
}

/** Any field of any record, also a malformed one from a refused write. */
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
