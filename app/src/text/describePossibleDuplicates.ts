import { possibleDuplicatesIn, type Labour } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeEntry } from './describeRecord';

/** Names each dose or blood loss that counts twice until someone says if it was one. Or is empty. */
export function describePossibleDuplicates(labour: Labour, now: number, locale: Locale): string {
  const { words, format } = locale;
  return possibleDuplicatesIn(labour)
    .map(({ kept }) => `${describeEntry(kept, labour, locale)} (${format.moment(kept.at, now)})`)
    .map(words.duplicate.notice)
    .join('; ');
}
