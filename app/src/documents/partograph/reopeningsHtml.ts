import type { DocumentData } from '../documentData';
import { tableHtml } from '../html/blocks';

/** When the case was reopened, by whom and why. Empty if it never was. */
export function reopeningsHtml({ labour, locale, nameOf }: DocumentData): string {
  const { words, format } = locale;
  const rows = [...labour.reopenings]
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map(({ createdAt, recordedBy, reason }) => [
      format.dateTime(createdAt),
      nameOf(recordedBy),
      reason,
    ]);
  const headings = [words.entry.time, words.entry.recordedBy, words.fields.reason];
  return rows.length > 0 ? tableHtml(words.reopen.onPrint, headings, rows) : '';
}
