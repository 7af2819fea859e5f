import type { TimeZone } from '@lahira/domain';
import { createFormat, type Format } from './createFormat';
import { english } from './en';
import { indonesian } from './id';

export const LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that she can find hers from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { id: 'Bahasa Indonesia', en: 'English' };

export type Words = typeof english;

export interface Locale {
  language: Language;
  timeZone: TimeZone;
  words: Words;
  format: Format;
}

const CONVENTIONS = {
  id: { words: indonesian, tag: 'id-ID', decimalMark: ',', thousandsMark: '.', clockMark: '.' },
  en: { words: english, tag: 'en-GB', decimalMark: '.', thousandsMark: ',', clockMark: ':' },
};

export function wordsOf(language: Language): Words {
  return CONVENTIONS[language].words;
}

export function createLocale(language: Language, timeZone: TimeZone): Locale {
  const { words, ...marks } = CONVENTIONS[language];
  return {
    language,
    timeZone,
    words,
    format: createFormat({ ...marks, units: words.units }, timeZone),
  };
}
