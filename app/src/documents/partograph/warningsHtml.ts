import { describeResponses } from '@text/describeResponses';
import { describeWarning } from '@text/describeWarning';
import type { DocumentData } from '../documentData';
import { tableHtml } from '../html/blocks';

/** Each acknowledged warning, with who answered it and how. Empty if there is none. */
export function warningsHtml({ labour, assessment, locale, nameOf, now }: DocumentData): string {
  const { words, format } = locale;
  const rows = assessment.warnings
    .filter(({ acknowledgement }) => acknowledgement !== undefined)
    .sort((a, b) => a.first.at - b.first.at)
    .map((warning) => [
      format.dateTime(warning.first.at),
      describeWarning(warning, labour.case, locale),
      describeResponses(warning, labour, nameOf, now, locale).join('; '),
    ]);
  const { acknowledgedTitle, title, response } = words.warnings;
  return rows.length > 0
    ? tableHtml(acknowledgedTitle, [words.entry.time, title, response], rows)
    : '';
}
