import type { Words } from '@i18n/locale';

/** The word for a code that came from the server, which may be newer than this app. */
export function describeCode(
  dictionary: Record<string, string>,
  code: string,
  words: Words,
): string {
  const word = Object.hasOwn(dictionary, code) ? dictionary[code] : undefined;
  return word ?? words.common.needsUpdate;
}
