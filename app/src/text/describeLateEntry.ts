import type { Entry } from '@lahira/domain';
import type { Words } from '@i18n/locale';

/** A birth that stood at closing is late too, once a detail has been added to it since. */
export function describeLateEntry({ record }: Entry, words: Words): string {
  return record.updatedBy === undefined ? words.entry.late : words.entry.changedLate;
}
