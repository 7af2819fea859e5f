import { entriesOf, possibleDuplicatesIn, type Entry, type Labour } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeEntry } from './describeRecord';

/**
 * Names each dose, blood loss or fit that counts twice among the `listed` entries, until someone
 * says if it was one. Or is empty.
 */
export function describePossibleDuplicates(
  labour: Labour,
  now: number,
  locale: Locale,
  listed = entriesOf(labour),
): string {
  const { words, format } = locale;
  const isListed = (entry: Entry) => listed.some(({ record }) => record.id === entry.record.id);
  const doubted = possibleDuplicatesIn(labour)
    .filter(({ kept, extra }) => isListed(kept) && isListed(extra))
    .map(({ kept }) => `${describeEntry(kept, labour, locale)} (${format.moment(kept.at, now)})`);
  return [...new Set(doubted)].map(words.duplicate.notice).join('; ');
}
